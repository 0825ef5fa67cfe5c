import {findInflectedTerm} from '../category/findInflectedTerm';
import {ALL_PURCHASES_KEY} from '../category/standardCategories';
import {searchMerchants} from '../merchant/searchMerchants';
import {LANGUAGES} from '../text/language';
import type {CategoryIndex} from './categoryIndex';
import {
  createCategoryKinds,
  createMerchantKind,
  isSavedMerchant,
  type PurchaseKind,
  removeDuplicateKinds,
  type Target,
} from './purchaseKind';
import {
  hasWordPrefix,
  searchKeysByPrefix,
  searchKeysBySubstring,
} from './searchTermKeys';

/** Resolves search text that equals no term, merchant or category name. */
export function resolvePartialText(
  index: CategoryIndex,
  searchText: string,
): Target {
  const merchantKinds = searchMerchants(searchText, index.merchants).map(
    createMerchantKind,
  );
  const savedKinds = merchantKinds.filter(isSavedMerchant);
  const keys = searchKeysByPrefix(searchText);
  const nameKinds = searchNameKinds(index, keys, text =>
    hasWordPrefix(text, searchText),
  );
  const termKinds = createCategoryKinds(
    findInflectedTerm(searchText.split(' '))?.keys ?? [],
  );
  // "hotel" is a whole word, but "tax" may be on its way to the user's Taxi.
  const isTerm =
    savedKinds.length === 0 &&
    termKinds.some(kind => nameKinds.length === 0 || hasCategory(index, kind));
  if (isTerm) {
    return {kinds: termKinds, isTerm, nameText: searchText};
  }

  const categoryKinds = [...nameKinds, ...createCategoryKinds([...keys])];
  const prefixKinds = [...categoryKinds, ...merchantKinds];
  // "caf" is likelier the user's Cafes than any bundled merchant.
  const likelyKinds = nameKinds.some(({type}) => type === 'category')
    ? categoryKinds
    : prefixKinds;
  const kinds =
    savedKinds.length > 0
      ? addOtherKinds(savedKinds, [...termKinds, ...nameKinds])
      : selectMatchedKinds(index, searchText, likelyKinds);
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
    : index.resolveName(searchText).kinds.filter(({type}) => type !== 'name');
}

function searchSubstringKinds(
  index: CategoryIndex,
  searchText: string,
): PurchaseKind[] {
  const keys = searchKeysBySubstring(searchText);
  return [
    ...searchNameKinds(index, keys, text => text.includes(searchText)),
    ...createCategoryKinds([...keys]).filter(kind => hasCategory(index, kind)),
  ];
}

/**
 * Returns the kinds of the category names that satisfy `isMatch`. `termKeys`
 * tell which part of a name such as "Taxi and car sharing" is meant.
 */
function searchNameKinds(
  index: CategoryIndex,
  termKeys: ReadonlySet<string>,
  isMatch: (searchText: string) => boolean,
): PurchaseKind[] {
  return [...index.nameBySearchText.values()]
    .filter(({includedText}) => isMatch(includedText))
    .flatMap(({kinds}) => {
      const termKinds = kinds.filter(({id}) => termKeys.has(id));
      return termKinds.length > 0 ? termKinds : kinds;
    });
}

/** Merchants without a code or an offer rank as their category does, so one is enough. */
function removeEquivalentKinds(
  index: CategoryIndex,
  kinds: readonly PurchaseKind[],
): PurchaseKind[] {
  return removeDuplicateKinds(kinds, ({id, mccCode, standardCategory}) =>
    index.entriesByKindId.has(id)
      ? id
      : (mccCode ?? standardCategory?.key ?? id),
  );
}

function hasCategory(
  index: CategoryIndex,
  {id, standardCategory}: PurchaseKind,
): boolean {
  if (id === ALL_PURCHASES_KEY) {
    return index.baseRateEntries.length > 0;
  }
  return (
    index.entriesByKindId.has(id) ||
    index.entriesByKindId.has(standardCategory?.key ?? id) ||
    index.entriesByPartlyCoveredId.has(id)
  );
}
