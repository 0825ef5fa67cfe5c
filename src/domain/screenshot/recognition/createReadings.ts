import {
  getBottom,
  getHorizontalGap,
  getRight,
  uniteBoxes,
} from '../geometry/box';
import {chainWords} from '../geometry/chainWords';
import type {Word} from '../geometry/word';
import {correctLookalikes} from '../text/correctLookalikes';
import {findRates} from '../text/findRates';
import {TRUNCATION_MARK} from '../text/parsedOffer';
import {
  type ImageSize,
  PAGE_SEGMENTATION_MODES,
  type RecognitionPass,
} from './recognitionPass';

/** What one pass read at one position, in the coordinates of the image. */
export interface Reading extends Word {
  pass: RecognitionPass;
  /**
   * The digits of the rate in `text`, if any, without the characters that a pass
   * may lose and yet not contradict another: a separator and a repeated "1".
   */
  rateDigits: string | null;
  /** The width of the space after the word, in which the pass saw nothing else. */
  spaceWidth: number;
}

/** A word this near to the edge of a tile may be cut. */
const CUT_MARGIN_PIXELS = 3;
/** The same for the right edge of the image, relative to the word's height. */
const CUT_MARGIN_TO_HEIGHT_RATIO = 1 / 3;
/** A wider gap inside a rate is a digit that was not read. */
const MAX_SPACE_TO_HEIGHT_RATIO = 0.75;

/** Converts the `words` that the engine returned for `pass`. */
export function createReadings(
  words: readonly Word[],
  pass: RecognitionPass,
  image: ImageSize,
): Reading[] {
  const wholeWords = words
    .map(word => mapToImage(word, pass))
    .filter(word => word.text !== '' && !isCutByTileEdge(word, pass, image));
  return chainWords(wholeWords)
    .map(joinSplitRates)
    .flatMap(chain =>
      chain.map((word, index) => {
        const gap = (chain[index + 1]?.left ?? getRight(word)) - getRight(word);
        return {
          ...word,
          text:
            word.text + (isCutByRightEdge(word, image) ? TRUNCATION_MARK : ''),
          // Tesseract sometimes stretches a word's box over the words after it.
          width: word.width + Math.min(0, gap),
          spaceWidth: Math.max(0, gap),
          rateDigits: getRateDigits(word.text),
          pass,
        };
      }),
    );
}

function getRateDigits(text: string): string | null {
  const percent = findRates(text)[0]?.percent;
  return percent ? String(percent).replace('.', '').replace('11', '1') : null;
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

function isCutByTileEdge(
  word: Word,
  pass: RecognitionPass,
  image: ImageSize,
): boolean {
  if (pass.pageSegmentationMode === PAGE_SEGMENTATION_MODES.line) {
    return false;
  }
  const margin = CUT_MARGIN_PIXELS / pass.scale;
  return (
    (pass.top > 0 && word.top < pass.top + margin) ||
    (getBottom(pass) < image.height &&
      getBottom(word) > getBottom(pass) - margin)
  );
}

/** The last tile of a carousel is partly off the screen. */
function isCutByRightEdge(word: Word, image: ImageSize): boolean {
  return (
    image.width - getRight(word) < CUT_MARGIN_TO_HEIGHT_RATIO * word.height &&
    /\p{L}{3}[^%]*$/u.test(word.text)
  );
}

/** Joins "5" "%" and "1," "5%", so that every pass reports a rate as one word. */
function joinSplitRates(chain: readonly Word[]): Word[] {
  const words: Word[] = [];
  for (const word of chain) {
    const previous = words.at(-1);
    if (previous && isSplitRate(previous, word)) {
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

/** Whether `next` is the percent sign or the decimal digit of `word`. */
function isSplitRate(word: Word, next: Word): boolean {
  return (
    /\d %|^\+?\d[.,] \d%?$/.test(`${word.text} ${next.text}`) &&
    getHorizontalGap(word, next) < MAX_SPACE_TO_HEIGHT_RATIO * next.height
  );
}
