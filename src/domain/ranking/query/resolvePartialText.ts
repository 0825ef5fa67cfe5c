import type {CategoryTerm} from '../../category/names/categoryTerms';
import {findInflectedTerm} from '../../category/names/findInflectedTerm';
import {searchMerchants} from '../../merchant/searchMerchants';
import {hasWordPrefix} from '../../text/hasWordPrefix';
import {LANGUAGES} from '../../text/language';
import {
  type CategoryIndex,
  createTermKinds,
  hasCategory,
  hasStandardCategory,
} from '../indexing/categoryIndex';
import {
  createMerchantKind,
  isSavedMerchant,
  type PurchaseKind,
  removeDuplicateKinds,
  type Target,
} from '../purchaseKind';
import {searchTermsByPrefix, searchTermsBySubstring} from './searchTerms';

/** Resolves search text that equals no term, merchant or category name. */
export function resolvePartialText(
  index: CategoryIndex,
  searchText: string,
): Target {
  const merchantKinds = searchMerchants(searchText, index.merchants).map(
    createMerchantKind,
  );
  const savedKinds = merchantKinds.filter(isSavedMerchant);
  const prefixTerms = searchTermsByPrefix(searchText);
  const standardKinds = createTermKinds(index, prefixTerms);
  const nameKinds = searchNameKinds(index, standardKinds, text =>
    hasWordPrefix(text, searchText),
  );
  const term = findInflectedTerm(searchText.split(' '));
  const termKinds = createTermKinds(index, term ? [term] : []);
  // "hotel" is a whole word, but "tax" may be on its way to the user's Taxi.
  const isTerm =
    savedKinds.length === 0 &&
    termKinds.some(kind => nameKinds.length === 0 || hasCategory(index, kind));
  if (isTerm) {
    return {kinds: termKinds, isTerm, nameText: searchText};
  }

  const categoryKinds = [...new Set(nameKinds.concat(standardKinds))];
  const prefixKinds = [...categoryKinds, ...merchantKinds];
  // "caf" is likelier the user's Cafes than any bundled merchant.
  const likelyKinds = nameKinds.some(({type}) => type === 'category')
    ? categoryKinds
    : prefixKinds;
  const isGeneral = hasGeneralMatch(
    index,
    prefixTerms,
    nameKinds.concat(merchantKinds),
  );
  const extraKinds = isGeneral ? [] : standardKinds;
  const kinds =
    savedKinds.length > 0
      ? addOtherKinds(savedKinds, [...termKinds, ...nameKinds])
      : selectMatchedKinds(index, searchText, likelyKinds).concat(extraKinds);
  return {
    kinds: removeEquivalentKinds(index, kinds),
    completions: removeDuplicateKinds([
      ...savedKinds,
      ...nameKinds,
      ...categoryKinds.filter(kind => hasNamePrefix(kind, searchText)),
      ...kinds,
      ...prefixKinds,
    ]),
  };
}

/** A match on the name itself is a better suggestion than one on a synonym. */
function hasNamePrefix({name}: PurchaseKind, searchText: string): boolean {
  return LANGUAGES.some(language =>
    name[language].toLowerCase().startsWith(searchText),
  );
}

/** A saved merchant stands for its own standard category, since its code is more exact. */
function addOtherKinds(
  savedKinds: readonly PurchaseKind[],
  otherKinds: readonly PurchaseKind[],
): PurchaseKind[] {
  const savedKeys = new Set(savedKinds.map(kind => kind.standardCategory?.key));
  return [...savedKinds, ...otherKinds.filter(({id}) => !savedKeys.has(id))];
}

/** Returns the `prefixKinds` that a card has, or else widens the search. */
function selectMatchedKinds(
  index: CategoryIndex,
  searchText: string,
  prefixKinds: readonly PurchaseKind[],
): readonly PurchaseKind[] {
  const matchedKinds = prefixKinds.filter(kind => hasCategory(index, kind));
  if (matchedKinds.length > 0) {
    return matchedKinds;
  }
  // The prefix kinds stay: "lid" is as likely Lidl as the middle of "holidays".
  const kinds = [...searchSubstringKinds(index, searchText), ...prefixKinds];
  return kinds.length > 0
    ? kinds
    : index.resolveName(searchText).mentionedKinds;
}

/**
 * Whether a card has the standard category of one of `terms` or `kinds`. If none
 * has, the standard meanings stay candidates, so that "апт" is not given to
 * "Аптека Вита", nor "trav" to a small part of Travel.
 */
function hasGeneralMatch(
  index: CategoryIndex,
  terms: readonly CategoryTerm[],
  kinds: readonly PurchaseKind[],
): boolean {
  function isOnCard(kind: PurchaseKind): boolean {
    return hasStandardCategory(index, kind);
  }
  return (
    kinds.some(isOnCard) ||
    createTermKinds(
      index,
      terms.filter(({keys}) => keys.length === 1),
    ).some(isOnCard)
  );
}

function searchSubstringKinds(
  index: CategoryIndex,
  searchText: string,
): PurchaseKind[] {
  const kinds = createTermKinds(index, searchTermsBySubstring(searchText));
  return [
    ...searchNameKinds(index, kinds, text => text.includes(searchText)),
    ...kinds.filter(kind => hasCategory(index, kind)),
  ];
}

/**
 * Returns the kinds of the category names that satisfy `isMatch`.
 * `standardKinds` tell which part of a name such as "Taxi and car sharing" is meant.
 */
function searchNameKinds(
  index: CategoryIndex,
  standardKinds: readonly PurchaseKind[],
  isMatch: (searchText: string) => boolean,
): PurchaseKind[] {
  const standardIds = new Set(standardKinds.map(({id}) => id));
  const nameKinds = [...index.nameBySearchText.values()]
    .filter(({includedText}) => isMatch(includedText))
    .flatMap(({kinds}) => {
      const termKinds = kinds.filter(({id}) => standardIds.has(id));
      return termKinds.length > 0 ? termKinds : kinds;
    });
  return [...new Set(nameKinds)];
}

/**
 * Merchants without a code, an offer or a card's subcategory rank as their
 * category does, so one is enough.
 */
function removeEquivalentKinds(
  index: CategoryIndex,
  kinds: readonly PurchaseKind[],
): PurchaseKind[] {
  return removeDuplicateKinds(
    kinds,
    ({id, subcategoryKey, mccCode, standardCategory}) =>
      [id, subcategoryKey].find(key => key && index.entriesByKindId.has(key)) ??
      mccCode ??
      standardCategory?.key ??
      id,
  );
}
