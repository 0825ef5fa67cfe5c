import {compileWords, CONNECTIVE} from './vocabulary';

const CONNECTIVE_WORD = compileWords(`^(?:${CONNECTIVE}|&)$`);
/** Includes the first half of "5% cash back", and excludes the end of "Drive-in". */
const TRAILING_CONNECTIVE = compileWords(
  `(?<!-)(?:${CONNECTIVE}|(?<=% )cash)$`,
);
/** A final comma, hyphen or ampersand, or an unclosed quote. */
const OPEN_PUNCTUATION = /(?:\p{L}[,-]| &|«[^«»]*)$/u;

export function isConnective(word: string): boolean {
  return CONNECTIVE_WORD.test(word);
}

/** Whether `text` breaks off in the middle of a name or a sentence. */
export function isIncomplete(text: string): boolean {
  return TRAILING_CONNECTIVE.test(text) || OPEN_PUNCTUATION.test(text);
}

/** Whether the first word of `text` is in lower case, as "eBay" is not. */
export function startsInLowerCase(text: string): boolean {
  return /^(?:\p{Ll}+(?!\p{L})|& )/u.test(text);
}

/** Whether `text` is capitalised as a sentence of its own: "Online and in store". */
export function isSentenceCase(text: string): boolean {
  return /^\p{Lu}.* \p{Ll}+$/u.test(text);
}

/** Joins two lines of one text. A line that ends in a hyphen was broken inside a word. */
export function joinWrappedText(text: string, nextText: string): string {
  return /\p{L}-$/u.test(text) ? text + nextText : `${text} ${nextText}`;
}
