import {findExactTerm, getCategoryTerms} from '../category/categoryTerms';
import {memoizeByName} from '../category/memoizeByName';
import type {Language} from '../text/language';
import type {PurchaseKind} from './purchaseKind';
import {getSearchText} from './resolveName';
import {hasWordPrefix} from './searchTerms';

/** Shortest first. */
const listTermsByKey = memoizeByName(key =>
  getCategoryTerms()
    .filter(
      ({keys, narrowestKeys}) =>
        keys.includes(key) || narrowestKeys.includes(key),
    )
    .sort((first, second) => first.text.length - second.text.length),
);

/**
 * Returns the synonym that explains why `query` suggests `kind`: "cab" for "ca"
 * and Taxi. Returns undefined when the name or a whole term explains it.
 */
export function findMatchedSynonym(
  query: string,
  kind: PurchaseKind,
  language: Language,
): string | undefined {
  const searchText = getSearchText(query);
  if (
    kind.type !== 'category' ||
    findExactTerm(searchText.split(' ')) ||
    hasWordPrefix(getSearchText(kind.name[language]), searchText)
  ) {
    return undefined;
  }
  return listTermsByKey(kind.id).find(({text}) =>
    hasWordPrefix(text, searchText),
  )?.wording;
}
