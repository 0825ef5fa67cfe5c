import {type CategoryTerm, getCategoryTerms} from '../category/categoryTerms';
import {findInflectedTerm} from '../category/findInflectedTerm';
import {memoizeByName} from '../category/memoizeByName';

type KeyedText = Pick<CategoryTerm, 'text' | 'keys'>;

/**
 * Returns the words of all terms that start with a letter. A word that is
 * itself a term keeps that meaning alone, so "groc" leads where "grocery"
 * does, and not also to "grocery delivery".
 */
const listWordsByInitial = memoizeByName((initial): KeyedText[] =>
  getCategoryTerms()
    .filter(({text}) => hasWordPrefix(text, initial))
    .flatMap(({words, keys}) =>
      words
        .filter(word => word.startsWith(initial))
        .map(text => ({text, keys: findInflectedTerm([text])?.keys ?? keys})),
    ),
);

/** Returns the keys of the standard names and synonyms that have `searchText` as a word prefix. */
export function searchKeysByPrefix(searchText: string): Set<string> {
  return collectKeys(
    searchText.includes(' ')
      ? getCategoryTerms().filter(({text}) => hasWordPrefix(text, searchText))
      : listWordsByInitial(searchText.charAt(0)).filter(({text}) =>
          text.startsWith(searchText),
        ),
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
