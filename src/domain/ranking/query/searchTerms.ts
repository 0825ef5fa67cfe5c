import {
  type CategoryTerm,
  getCategoryTerms,
} from '../../category/names/categoryTerms';
import {findInflectedTerm} from '../../category/names/findInflectedTerm';
import {memoizeByKey} from '../../collections/memoizeByKey';
import {hasWordPrefix} from '../../text/hasWordPrefix';

/**
 * Returns the words of all terms that start with a letter. A word that is
 * itself a term keeps that meaning alone, so "groc" leads where "grocery"
 * does, and not also to "grocery delivery".
 */
const listWordsByInitial = memoizeByKey(initial =>
  getCategoryTerms()
    .filter(({text}) => hasWordPrefix(text, initial))
    .flatMap(term =>
      term.words
        .filter(word => word.startsWith(initial))
        .map(word => ({word, term: findInflectedTerm([word]) ?? term})),
    ),
);

/** Returns the terms that have `searchText` as a word prefix. */
export function searchTermsByPrefix(searchText: string): CategoryTerm[] {
  if (searchText.includes(' ')) {
    return getCategoryTerms().filter(({text}) =>
      hasWordPrefix(text, searchText),
    );
  }
  const terms = listWordsByInitial(searchText.charAt(0))
    .filter(({word}) => word.startsWith(searchText))
    .map(({term}) => term);
  return [...new Set(terms)];
}

export function searchTermsBySubstring(searchText: string): CategoryTerm[] {
  return getCategoryTerms().filter(({text}) => text.includes(searchText));
}
