import {
  getCenterX,
  getHorizontalGap,
  isSameRow,
  uniteBoxes,
} from '../geometry/box';
import {linkIntoChains, listNeighbors} from '../geometry/neighbors';
import {getConfidenceThreshold, type Word} from '../recognition/word';
import {correctLookalikes} from '../text/correctLookalikes';
import {startsWithClock} from '../text/statusBar';
import {estimateFontSize} from './estimateFontSize';
import {removeIcons} from './removeIcons';
import type {TextBlock} from './textBlock';

const MAX_WORD_GAP_EM = 0.7;

/** Joins `words` that are a space apart, leaving out icons and the status bar. */
export function buildPhrases(words: readonly Word[]): TextBlock[] {
  const confidenceThreshold = getConfidenceThreshold(words);
  const sizedWords = words.map(word => ({
    ...word,
    fontSize: estimateFontSize([word]),
  }));
  const phrases = linkIntoChains(sizedWords, isNextWord)
    .map(chain => removeIcons(chain, confidenceThreshold))
    .filter(chain => chain.length > 0)
    .map(createPhrase);
  return removeStatusBar(phrases);
}

function isNextWord(word: TextBlock, next: TextBlock): boolean {
  const {fontSize} = word.text.length > next.text.length ? word : next;
  return (
    getCenterX(next) > getCenterX(word) &&
    getHorizontalGap(word, next) <= MAX_WORD_GAP_EM * fontSize &&
    isSameRow(word, next)
  );
}

function createPhrase(words: readonly Word[]): TextBlock {
  return {
    ...uniteBoxes(words),
    text: correctLookalikes(words.map(word => word.text).join(' ')),
    fontSize: estimateFontSize(words),
    confidence: Math.min(...words.map(word => word.confidence)),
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
