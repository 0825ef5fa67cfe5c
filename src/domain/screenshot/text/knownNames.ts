import {getCategoryTerms} from '../../category/names/categoryTerms';
import {
  BUNDLED_MERCHANTS,
  listSpellings,
} from '../../merchant/bundledMerchants';
import {splitIntoWords} from '../../text/normalizeText';

interface NameIndex {
  names: Set<string>;
  words: Set<string>;
}

let nameIndex: NameIndex | undefined;

/** Whether `text` is a standard category, a synonym of one, or a bundled merchant. */
export function isKnownName(text: string): boolean {
  return getNameIndex().names.has(splitIntoWords(text).join(' '));
}

/** Whether `text` is one word, and occurs in a known name. */
export function isKnownWord(text: string): boolean {
  return getNameIndex().words.has(splitIntoWords(text).join(' '));
}

function getNameIndex(): NameIndex {
  nameIndex ??= buildNameIndex();
  return nameIndex;
}

function buildNameIndex(): NameIndex {
  const wordLists = [
    ...getCategoryTerms().map(term => term.words),
    ...BUNDLED_MERCHANTS.flatMap(listSpellings).map(splitIntoWords),
  ];
  return {
    names: new Set(wordLists.map(words => words.join(' '))),
    words: new Set(wordLists.flat()),
  };
}
