import {getMainMccCode} from '../../mcc/mccEntries';
import {includesMccCode} from '../../mcc/mccList';
import type {CategoryIndex, IndexEntry} from '../indexing/categoryIndex';
import type {Match, MatchReason} from '../match';
import type {PurchaseKind} from '../purchaseKind';

/** Returns the categories, of any status and other than base rates, that match `kind`. */
export function matchKind(index: CategoryIndex, kind: PurchaseKind): Match[] {
  switch (kind.type) {
    case 'category':
      return matchKey(index, kind, 'sameCategory');
    case 'name':
      return createMatches(getEntries(index, kind.id), 'matchesName');
    case 'code':
      return matchCodeOrKey(index, kind);
    case 'merchant':
      return matchMerchant(index, kind);
  }
}

/** Returns the other categories under which only some banks count one of `kinds`. */
export function matchRelatedCategories(
  index: CategoryIndex,
  kinds: readonly PurchaseKind[],
): Match[] {
  const queriedIds = new Set(kinds.map(({id}) => id));
  return kinds.flatMap(kind => matchRelatedKeys(index, kind, queriedIds));
}

function matchRelatedKeys(
  index: CategoryIndex,
  kind: PurchaseKind,
  queriedIds: ReadonlySet<string>,
): Match[] {
  const {standardCategory, mccCode, mccEntry} = kind;
  if (!standardCategory) {
    return [];
  }
  const entries = standardCategory.relatedCategoryKeys
    .concat(mccEntry?.secondaryCategoryKeys ?? [])
    .filter(key => !queriedIds.has(key))
    .flatMap(key =>
      getEntries(index, key).concat(getPartialEntries(index, key)),
    )
    .filter(entry => !isKindExcluded(kind, entry));
  const usualCode = mccCode === null && getMainMccCode(standardCategory.key);
  return createMatches(entries, 'relatedCategory', mccCode).map(match =>
    usualCode && includesMccCode(match.category, usualCode)
      ? {...match, matchReason: 'listsUsualCode'}
      : match,
  );
}

/**
 * Returns the categories whose name contains `searchText` as whole words,
 * except merchants' offers.
 */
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
  const {mccCode, mccEntry} = kinds[0] ?? {};
  return createMatches(
    index.baseRateEntries.filter(
      entry =>
        entry.name.excludedIds.length === 0 ||
        !kinds.some(kind => isKindExcluded(kind, entry)),
    ),
    mccEntry?.isExcludedFromBaseRate ? 'excludedFromBaseRate' : 'baseRate',
    mccCode,
  );
}

function matchMerchant(index: CategoryIndex, kind: PurchaseKind): Match[] {
  const {id, mccCode} = kind;
  return [
    ...createMatches(getEntries(index, id), 'namesMerchant', mccCode),
    ...matchCodeOrKey(index, kind),
    ...createMatches(getPartialEntries(index, id), 'similarName'),
  ];
}

function matchCodeOrKey(index: CategoryIndex, kind: PurchaseKind): Match[] {
  const {mccCode} = kind;
  if (mccCode === null) {
    return matchKey(index, kind, 'typicalForMerchant');
  }
  const listingEntries = index.entriesWithCodes.filter(
    entry =>
      includesMccCode(entry.category, mccCode) &&
      !(kind.type === 'merchant' && isForOtherMerchants(kind, entry)),
  );
  const isListed = listingEntries.some(
    ({category}) => category.status === 'active',
  );
  const fallbackMatches = matchKey(index, kind, 'typicalForCode').filter(
    ({category, matchReason}) =>
      matchReason === 'codeNotListed'
        ? !isListed
        : !includesMccCode(category, mccCode),
  );
  return [...createMatches(listingEntries, 'listsCode'), ...fallbackMatches];
}

/**
 * The category and the subcategory of `kind` get `reason`; the other
 * subcategories are narrower.
 */
function matchKey(
  index: CategoryIndex,
  kind: PurchaseKind,
  reason: MatchReason,
): Match[] {
  const {standardCategory, subcategoryKey, mccCode} = kind;
  if (!standardCategory) {
    return [];
  }
  const subcategoryEntries = subcategoryKey
    ? getEntries(index, subcategoryKey)
    : [];
  const coveringEntries = getEntries(index, standardCategory.key)
    .concat(subcategoryEntries)
    .filter(entry => !isKindExcluded(kind, entry));
  const narrowerEntries = getPartialEntries(index, standardCategory.key).filter(
    entry => !subcategoryEntries.includes(entry),
  );
  return createMatches(coveringEntries, reason, mccCode).concat(
    createMatches(narrowerEntries, 'narrowerCategory', mccCode),
  );
}

function isKindExcluded(kind: PurchaseKind, {name}: IndexEntry): boolean {
  return name.excludedIds.some(
    id => id === kind.id || id === kind.standardCategory?.key,
  );
}

/** Listing a merchant's code does not extend another merchant's offer to it. */
function isForOtherMerchants({id}: PurchaseKind, {name}: IndexEntry): boolean {
  return name.isMerchantOffer
    ? !name.kinds.some(kind => kind.id === id)
    : name.excludedIds.includes(id);
}

function getEntries(index: CategoryIndex, kindId: string): IndexEntry[] {
  return index.entriesByKindId.get(kindId) ?? [];
}

function getPartialEntries(index: CategoryIndex, kindId: string): IndexEntry[] {
  return index.entriesByPartlyCoveredId.get(kindId) ?? [];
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
