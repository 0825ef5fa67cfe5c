import {type Box, getCenterY, uniteBoxes} from '../geometry/box';
import {chainWords} from '../geometry/chainWords';
import {estimateFontSize} from '../geometry/estimateFontSize';
import {listRowNeighbors} from '../geometry/neighbors';
import {getConfidenceThreshold, type Word} from '../geometry/word';
import {correctLookalikes} from '../text/correctLookalikes';
import {startsWithClock} from '../text/statusBar';
import {removeIcons} from './removeIcons';
import type {TextBlock} from './textBlock';

const MAX_WORD_HEIGHT_EM = 0.95;

/** Joins `words` that are a space apart, leaving out icons and the status bar. */
export function buildPhrases(words: readonly Word[]): TextBlock[] {
  const confidenceThreshold = getConfidenceThreshold(words);
  const phrases = chainWords(words)
    .map(chain => removeIcons(chain, confidenceThreshold))
    .filter(chain => chain.length > 0)
    .map(createPhrase);
  return removeStatusBar(phrases);
}

function createPhrase(words: readonly Word[]): TextBlock {
  const text = correctLookalikes(words.map(word => word.text).join(' '));
  const fontSize = estimateFontSize({text, width: uniteBoxes(words).width});
  return {
    ...uniteBoxes(
      words.map(word => limitHeight(word, MAX_WORD_HEIGHT_EM * fontSize)),
    ),
    text,
    fontSize,
  };
}

/** Vision's boxes include the line spacing, and Tesseract's may include a badge's outline. */
function limitHeight(box: Box, maxHeight: number): Box {
  const height = Math.min(box.height, maxHeight);
  return {...box, top: getCenterY(box) - height / 2, height};
}

function removeStatusBar(phrases: readonly TextBlock[]): TextBlock[] {
  return listRowNeighbors(phrases)
    .filter(
      ([phrase, neighbors]) =>
        ![phrase, ...neighbors].some(({text}) => startsWithClock(text)),
    )
    .map(([phrase]) => phrase);
}
