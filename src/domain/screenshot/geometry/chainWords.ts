import {getHorizontalGap, isSameRow} from './box';
import {estimateFontSize} from './estimateFontSize';
import {type Chain, linkIntoChains} from './neighbors';
import type {Word} from './word';

const MAX_WORD_GAP_EM = 0.8;

/** Groups the `words` that are a space apart, each group from left to right. */
export function chainWords(words: readonly Word[]): Chain<Word>[] {
  return linkIntoChains(words, isNextWord);
}

function isNextWord(word: Word, next: Word): boolean {
  if (next.left <= word.left || !isSameRow(word, next)) {
    return false;
  }
  // A size estimated from one or two characters is unreliable.
  const fontSize =
    Math.min(word.text.length, next.text.length) > 2
      ? Math.min(estimateFontSize([word]), estimateFontSize([next]))
      : estimateFontSize([word, next]);
  return getHorizontalGap(word, next) <= MAX_WORD_GAP_EM * fontSize;
}
