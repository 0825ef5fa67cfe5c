import {getBottom, getRight, uniteBoxes} from '../geometry/box';
import {chainWords} from '../geometry/chainWords';
import type {Word} from '../geometry/word';
import {correctLookalikes} from '../text/correctLookalikes';
import {findRates} from '../text/findRates';
import type {ImageSize, RecognitionPass} from './recognitionPass';

/** What one pass read at one position, in the coordinates of the image. */
export interface Reading extends Word {
  pass: RecognitionPass;
  /** The percent that `text` states, if any. */
  percent: number | null;
  /** The width of the space after the word, in which the pass saw nothing else. */
  spaceWidth: number;
}

const CUT_MARGIN_PIXELS = 3;

/** Converts the `words` that the engine returned for `pass`. */
export function createReadings(
  words: readonly Word[],
  pass: RecognitionPass,
  image: ImageSize,
): Reading[] {
  const wholeWords = words
    .map(word => mapToImage(word, pass))
    .filter(word => word.text !== '' && !isCutByRegion(word, pass, image));
  return chainWords(wholeWords)
    .map(joinSplitRates)
    .flatMap(chain =>
      chain.map((word, index) => {
        const gap = (chain[index + 1]?.left ?? getRight(word)) - getRight(word);
        return {
          ...word,
          // Tesseract sometimes stretches a word's box over the words after it.
          width: word.width + Math.min(0, gap),
          spaceWidth: Math.max(0, gap),
          percent: findRates(word.text)[0]?.percent ?? null,
          pass,
        };
      }),
    );
}

function mapToImage(word: Word, pass: RecognitionPass): Word {
  return {
    text: correctLookalikes(word.text.trim()),
    confidence: word.confidence,
    left: pass.left + word.left / pass.scale,
    top: pass.top + word.top / pass.scale,
    width: word.width / pass.scale,
    height: word.height / pass.scale,
  };
}

function isCutByRegion(
  word: Word,
  pass: RecognitionPass,
  image: ImageSize,
): boolean {
  const margin = CUT_MARGIN_PIXELS / pass.scale;
  return (
    (pass.top > 0 && word.top < pass.top + margin) ||
    (getBottom(pass) < image.height &&
      getBottom(word) > getBottom(pass) - margin)
  );
}

/** Joins "5" "%" and "1," "5%", so that every pass reports a rate as one word. */
function joinSplitRates(chain: readonly Word[]): Word[] {
  const words: Word[] = [];
  for (const word of chain) {
    const previous = words.at(-1);
    if (
      previous &&
      /\d %|^\+?\d[.,] \d%?$/.test(`${previous.text} ${word.text}`)
    ) {
      words[words.length - 1] = {
        ...uniteBoxes([previous, word]),
        text: previous.text + word.text,
        confidence: Math.min(previous.confidence, word.confidence),
      };
    } else {
      words.push(word);
    }
  }
  return words;
}
