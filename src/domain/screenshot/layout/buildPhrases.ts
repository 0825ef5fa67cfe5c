import {type Box, getCenterY, isSameRow, uniteBoxes} from '../geometry/box';
import {chainWords} from '../geometry/chainWords';
import {estimateFontSize} from '../geometry/estimateFontSize';
import {listNeighbors} from '../geometry/neighbors';
import {getConfidenceThreshold, type Word} from '../geometry/word';
import {correctLookalikes} from '../text/correctLookalikes';
import {startsWithClock} from '../text/statusBar';
import {removeIcons} from './removeIcons';
import type {TextBlock} from './textBlock';

const MAX_WORD_HEIGHT_EM = 1.1;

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
  const fontSize = estimateFontSize(words);
  return {
    ...uniteBoxes(
      words.map(word => limitHeight(word, MAX_WORD_HEIGHT_EM * fontSize)),
    ),
    text: correctLookalikes(words.map(word => word.text).join(' ')),
    fontSize,
  };
}

/** A word's box may take in the outline of its badge. */
function limitHeight(box: Box, maxHeight: number): Box {
  const height = Math.min(box.height, maxHeight);
  return {...box, top: getCenterY(box) - height / 2, height};
}

function removeStatusBar(phrases: readonly TextBlock[]): TextBlock[] {
  const clocks = new Set(phrases.filter(({text}) => startsWithClock(text)));
  return listNeighbors(phrases)
    .filter(
      ([phrase, neighbors]) =>
        !clocks.has(phrase) &&
        !neighbors.some(other => clocks.has(other) && isSameRow(phrase, other)),
    )
    .map(([phrase]) => phrase);
}
