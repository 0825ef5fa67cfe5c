import {estimateFontSize} from '../geometry/estimateFontSize';
import type {Word} from '../geometry/word';
import {countAlphanumerics} from '../text/cleanName';
import {isKnownName, isKnownWord} from '../text/knownNames';
import {isConnective} from '../text/wrapping';

const MAX_ICON_CHARACTER_COUNT = 3;
/** A short word is an icon above this multiple of the longest word's font size. */
const MAX_FONT_SIZE_RATIO = 1.45;
/** An abbreviation or a capitalised word of three characters: "АЗС", "H&M", "Gas", "Ж/д". */
const SHORT_NAME = /^\p{Lu}(?:[&/.]?[\p{Lu}\d]+|[\p{Ll}/]\p{Ll})[»,.]?$/u;
const UP_TO_WORD = /^(?:до|up|to)$/i;

/**
 * Removes the icons, which are read as a few characters, from both ends of a
 * phrase. They differ from short words in size and confidence.
 */
export function removeIcons(
  words: readonly Word[],
  confidenceThreshold: number,
): Word[] {
  const isConfident = (word: Word) => word.confidence >= confidenceThreshold;
  const candidates = words.filter(word =>
    isWordLike(word.text, isConfident(word)),
  );
  const textWords =
    candidates.length > 1 || candidates.some(({text}) => isTooLongForIcon(text))
      ? removeOversizedWords(candidates)
      : candidates.filter(word => canStandAlone(word.text, isConfident(word)));
  const [first] = textWords;
  const last = textWords.at(-1);
  return first && last
    ? words.slice(words.indexOf(first), words.indexOf(last) + 1)
    : [];
}

/** A percent sign or a time counts as long, since icons are seldom read as either. */
function isTooLongForIcon(text: string): boolean {
  return (
    /%|\d:\d\d/.test(text) ||
    countAlphanumerics(text) > MAX_ICON_CHARACTER_COUNT
  );
}

function isWordLike(text: string, isConfident: boolean): boolean {
  return (
    isTooLongForIcon(text) ||
    isConnective(text) ||
    (isConfident && /\d|\p{L}.*\p{L}/u.test(text)) ||
    (SHORT_NAME.test(text) && text.length > 2) ||
    (/^\p{Lu}./u.test(text) && isKnownWord(text))
  );
}

function removeOversizedWords(words: readonly Word[]): Word[] {
  const longestWord = words.reduce((longest, word) =>
    word.text.length > longest.text.length ? word : longest,
  );
  const maxFontSize = MAX_FONT_SIZE_RATIO * estimateFontSize(longestWord);
  return words.filter(
    word =>
      isTooLongForIcon(word.text) ||
      isConnective(word.text) ||
      estimateFontSize(word) <= maxFontSize,
  );
}

function canStandAlone(text: string, isConfident: boolean): boolean {
  return (
    UP_TO_WORD.test(text) ||
    (isConfident && SHORT_NAME.test(text)) ||
    (text.length > 2 &&
      (isConfident || /^\p{Lu}/u.test(text)) &&
      isKnownName(text))
  );
}
