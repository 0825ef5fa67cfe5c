import {getHorizontalGap} from './box';
import {estimateFontSize} from './estimateFontSize';
import {type Chain, linkIntoChains} from './linkIntoChains';
import {listRowNeighbors} from './neighbors';
import type {Word} from './word';

const SPACE_EM = 0.4;
/** Words that are more than a space apart must also be alike in size, as a name and a logo are not. */
const MAX_WORD_GAP_EM = 0.8;
const MIN_FONT_SIZE_RATIO = 0.65;

/** Groups the `words` that are a space apart, each group from left to right. */
export function chainWords(words: readonly Word[]): Chain<Word>[] {
  return linkIntoChains(listRowNeighbors(words), isNextWord);
}

function isNextWord(word: Word, next: Word): boolean {
  const gap = getHorizontalGap(word, next);
  if (next.left <= word.left || gap > word.height + next.height) {
    return false;
  }
  const fontSizes = [word, next].every(hasMeasurableSize)
    ? [word, next].map(estimateFontSize)
    : [
        estimateFontSize({
          text: word.text + next.text,
          width: word.width + next.width,
        }),
      ];
  const fontSize = Math.min(...fontSizes);
  return (
    gap <= MAX_WORD_GAP_EM * fontSize &&
    (gap <= SPACE_EM * fontSize ||
      fontSize >= MIN_FONT_SIZE_RATIO * Math.max(...fontSizes))
  );
}

/** The width of one or two characters gives no reliable font size, except for a rate. */
function hasMeasurableSize({text}: Word): boolean {
  return text.length > 2 || /\d%/.test(text);
}
