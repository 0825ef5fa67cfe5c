import {
  findExactTerm,
  getCategoryTerms,
} from '../../category/names/categoryTerms';
import {memoizeByKey} from '../../collections/memoizeByKey';
import {hasWordPrefix} from '../../text/hasWordPrefix';
import type {Language} from '../../text/language';
import {getSearchText} from '../indexing/resolveName';
import type {PurchaseKind} from '../purchaseKind';

/** Shortest first. */
const listTermsByKey = memoizeByKey(key =>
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
