import {includesMccCode} from '../mcc/mccList';
import type {CategoryIndex, IndexEntry} from './categoryIndex';
import type {Match, MatchReason} from './match';
import type {PurchaseKind} from './purchaseKind';

/** Returns the categories, of any status and other than base rates, that match `kind`. */
export function matchKind(index: CategoryIndex, kind: PurchaseKind): Match[] {
  switch (kind.type) {
    case 'category':
      return createMatches(getEntries(index, kind.id), 'sameCategory');
    case 'name':
      return createMatches(getEntries(index, kind.id), 'matchesName');
    case 'code':
      return matchCodeOrKey(index, kind);
    case 'merchant':
      return [
        ...createMatches(
          getEntries(index, kind.id),
          'namesMerchant',
          kind.mccCode,
        ),
        ...matchCodeOrKey(index, kind),
      ];
  }
}

export function matchRelatedKeys(
  index: CategoryIndex,
  {standardCategory, mccCode}: PurchaseKind,
): Match[] {
  return (standardCategory?.relatedCategoryKeys ?? []).flatMap(key =>
    createMatches(getEntries(index, key), 'relatedCategory', mccCode),
  );
}

/** Returns the categories whose name contains `searchText` as whole words, except merchants' offers. */
export function matchWholeWords(
  index: CategoryIndex,
  searchText: string,
  isTerm: boolean,
): Match[] {
  const [rarestWordEntries = []] = searchText
    .split(' ')
    .map(word => index.entriesByWord.get(word) ?? [])
    .sort((first, second) => first.length - second.length);
  return rarestWordEntries
    .filter(
      ({name}) =>
        !name.isMerchantOffer &&
        ` ${name.searchText} `.includes(` ${searchText} `),
    )
    .map(({card, category, name}) => ({
      card,
      category,
      matchReason: isTerm && name.isFreeText ? 'matchesName' : 'similarName',
    }));
}

/** Returns the base rates, of any status, whose name rules out none of `kinds`. */
export function matchBaseRates(
  index: CategoryIndex,
  kinds: readonly PurchaseKind[],
): Match[] {
  const [kind] = kinds;
  const keys = kinds.map(({standardCategory}) => standardCategory?.key);
  return createMatches(
    index.baseRateEntries.filter(
      ({name}) => !name.excludedKeys.some(key => keys.includes(key)),
    ),
    kind?.mccEntry?.isExcludedFromBaseRate
      ? 'excludedFromBaseRate'
      : 'baseRate',
    kind?.mccCode,
  );
}

function matchCodeOrKey(index: CategoryIndex, kind: PurchaseKind): Match[] {
  const {standardCategory, mccCode} = kind;
  const keyEntries = standardCategory
    ? getEntries(index, standardCategory.key)
    : [];
  if (mccCode === null) {
    return createMatches(keyEntries, 'typicalForMerchant');
  }
  const listingEntries = index.entriesWithCodes.filter(
    ({category, name}) =>
      includesMccCode(category, mccCode) &&
      // One merchant's offer does not pay at another with the same code.
      !(kind.type === 'merchant' && name.isMerchantOffer),
  );
  const isListed = listingEntries.some(
    ({category}) => category.status === 'active',
  );
  const fallbackEntries = keyEntries.filter(({category, hasCodes}) =>
    isListed ? !hasCodes : !includesMccCode(category, mccCode),
  );
  return [
    ...createMatches(listingEntries, 'listsCode'),
    ...createMatches(fallbackEntries, 'typicalForCode', mccCode),
  ];
}

function getEntries(index: CategoryIndex, kindId: string): IndexEntry[] {
  return index.entriesByKindId.get(kindId) ?? [];
}

/** An entry whose own list omits `mccCode` gets 'codeNotListed' in place of `reason`. */
function createMatches(
  entries: readonly IndexEntry[],
  reason: MatchReason,
  mccCode: string | null = null,
): Match[] {
  return entries.map(({card, category, hasCodes}) => ({
    card,
    category,
    matchReason:
      mccCode !== null && hasCodes && !includesMccCode(category, mccCode)
        ? 'codeNotListed'
        : reason,
  }));
}
