import {countAlphanumerics} from '../text/cleanName';
import {isKnownName} from '../text/knownNames';
import {compileWords, CONNECTIVE} from '../text/vocabulary';
import {estimateFontSize} from '../geometry/estimateFontSize';
import type {Word} from '../geometry/word';

const MAX_ICON_CHARACTER_COUNT = 3;
const MAX_FONT_SIZE_RATIO = 1.45;
const SHORT_WORD = compileWords(`^(?:${CONNECTIVE}|&)$`);
const SHORT_NAME = /^(?:\p{Lu}[\p{Lu}\d&/]+|\p{Lu}\p{Ll}{2})[»,.]?$/u;

/**
 * Removes the icons, which are read as a few characters, from both ends of a
 * phrase. They differ from short words in size and confidence.
 */
export function removeIcons(
  words: readonly Word[],
  confidenceThreshold: number,
): Word[] {
  const isConfident = (word: Word) => word.confidence >= confidenceThreshold;
  const referenceWords = words.some(isLongWord)
    ? words.filter(isLongWord)
    : words.filter(isConfident);
  const isPhrase = isLongWord({
    text: referenceWords.map(word => word.text).join(''),
  });
  const maxFontSize = MAX_FONT_SIZE_RATIO * estimateFontSize(referenceWords);
  const areText = words.map(word =>
    isPhrase
      ? isLongWord(word) ||
        (isShortWord(word.text, isConfident(word)) &&
          estimateFontSize([word]) <= maxFontSize)
      : isShortName(word.text, isConfident(word)),
  );
  return words.slice(areText.indexOf(true), areText.lastIndexOf(true) + 1);
}

function isLongWord({text}: Pick<Word, 'text'>): boolean {
  return (
    /%|\d:\d\d/.test(text) ||
    countAlphanumerics(text) > MAX_ICON_CHARACTER_COUNT
  );
}

function isShortWord(text: string, isConfident: boolean): boolean {
  return (
    SHORT_WORD.test(text) ||
    SHORT_NAME.test(text) ||
    (isConfident && countAlphanumerics(text) > 0)
  );
}

function isShortName(text: string, isConfident: boolean): boolean {
  return (
    /^(?:до|up|to|и)$/i.test(text) ||
    (isConfident && SHORT_NAME.test(text)) ||
    (/^\p{Lu}../u.test(text) && isKnownName(text))
  );
}
