import {countAlphanumerics} from '../text/cleanName';
import {isKnownName} from '../text/knownNames';
import {compileWords, CONNECTIVE} from '../text/vocabulary';
import {getFontSizeRatio, type TextBlock} from './textBlock';

const MAX_ICON_CHARACTER_COUNT = 3;
const MIN_FONT_SIZE_RATIO = 0.7;
const SHORT_WORD = compileWords(`^(?:${CONNECTIVE}|up|&)$`);
const SHORT_NAME = /^(?:\p{Lu}[\p{Lu}\d&/]+|\p{L}\p{Ll}{2})[»,.]?$/u;

/**
 * Removes the icons, which are read as a few characters, from both ends of a
 * phrase. They differ from short words in size and confidence.
 */
export function removeIcons(
  words: readonly TextBlock[],
  confidenceThreshold: number,
): TextBlock[] {
  const reference = words.find(isLongWord);
  const areText = words.map(word => {
    if (isLongWord(word)) {
      return true;
    }
    const isConfident = word.confidence >= confidenceThreshold;
    return reference
      ? isShortWord(word, reference, isConfident)
      : isShortName(word.text, isConfident);
  });
  return words.slice(areText.indexOf(true), areText.lastIndexOf(true) + 1);
}

function isLongWord({text}: TextBlock): boolean {
  return (
    text.includes('%') || countAlphanumerics(text) > MAX_ICON_CHARACTER_COUNT
  );
}

function isShortWord(
  word: TextBlock,
  reference: TextBlock,
  isConfident: boolean,
): boolean {
  if (reference.text === '%' && /\d$/.test(word.text)) {
    return true;
  }
  const isWordLike =
    SHORT_WORD.test(word.text) ||
    SHORT_NAME.test(word.text) ||
    (isConfident && countAlphanumerics(word.text) > 0);
  return isWordLike && getFontSizeRatio(word, reference) >= MIN_FONT_SIZE_RATIO;
}

function isShortName(text: string, isConfident: boolean): boolean {
  return (
    /^(?:до|up|to|и)$/i.test(text) ||
    (SHORT_NAME.test(text) && (isConfident || isKnownName(text)))
  );
}
