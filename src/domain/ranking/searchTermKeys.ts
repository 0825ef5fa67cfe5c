import {type CategoryTerm, getCategoryTerms} from '../category/categoryTerms';
import {findInflectedTerm} from '../category/findInflectedTerm';

type KeyedText = Pick<CategoryTerm, 'text' | 'keys'>;

let termWords: KeyedText[] | undefined;

/** Returns the keys of the standard names and synonyms that have `searchText` as a word prefix. */
export function searchKeysByPrefix(searchText: string): Set<string> {
  return collectKeys(
    searchText.includes(' ')
      ? getCategoryTerms().filter(({text}) => hasWordPrefix(text, searchText))
      : getTermWords().filter(({text}) => text.startsWith(searchText)),
  );
}

export function searchKeysBySubstring(searchText: string): Set<string> {
  return collectKeys(
    getCategoryTerms().filter(({text}) => text.includes(searchText)),
  );
}

export function hasWordPrefix(text: string, prefix: string): boolean {
  return text.includes(prefix) && ` ${text}`.includes(` ${prefix}`);
}

function collectKeys(terms: readonly KeyedText[]): Set<string> {
  return new Set(terms.flatMap(({keys}) => keys));
}

function getTermWords(): KeyedText[] {
  termWords ??= buildTermWords();
  return termWords;
}

/**
 * A word that is itself a term keeps that meaning alone, so "groc" leads where
 * "grocery" does, and not also to "grocery delivery".
 */
function buildTermWords(): KeyedText[] {
  const keysByWord = new Map<string, string[]>();
  for (const {words, keys} of getCategoryTerms()) {
    for (const word of words) {
      keysByWord.set(word, [...(keysByWord.get(word) ?? []), ...keys]);
    }
  }
  return [...keysByWord].map(([text, keys]) => ({
    text,
    keys: findInflectedTerm([text])?.keys ?? [...new Set(keys)],
  }));
}
