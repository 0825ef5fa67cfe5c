import {isSameRow, uniteBoxes} from '../geometry/box';
import {chainWords} from '../geometry/chainWords';
import {estimateFontSize} from '../geometry/estimateFontSize';
import {listNeighbors} from '../geometry/neighbors';
import {getConfidenceThreshold, type Word} from '../geometry/word';
import {correctLookalikes} from '../text/correctLookalikes';
import {startsWithClock} from '../text/statusBar';
import {removeIcons} from './removeIcons';
import type {TextBlock} from './textBlock';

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
  return {
    ...uniteBoxes(words),
    text: correctLookalikes(words.map(word => word.text).join(' ')),
    fontSize: estimateFontSize(words),
  };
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
