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
      return matchMerchant(index, kind);
  }
}

export function matchRelatedKeys(
  index: CategoryIndex,
  kind: PurchaseKind,
): Match[] {
  const entries = (kind.standardCategory?.relatedCategoryKeys ?? [])
    .flatMap(key => getEntries(index, key))
    .filter(entry => !isRuledOut(kind, entry));
  return createMatches(entries, 'relatedCategory', kind.mccCode);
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
  const {mccCode, mccEntry} = kinds[0] ?? {};
  return createMatches(
    index.baseRateEntries.filter(
      entry =>
        entry.name.excludedIds.length === 0 ||
        !kinds.some(kind => isRuledOut(kind, entry)),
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
    ...createMatches(
      index.entriesByPartlyCoveredId.get(id) ?? [],
      'similarName',
    ),
  ];
}

function matchCodeOrKey(index: CategoryIndex, kind: PurchaseKind): Match[] {
  const {standardCategory, mccCode} = kind;
  const keyEntries = standardCategory
    ? getEntries(index, standardCategory.key).filter(
        entry => !isRuledOut(kind, entry),
      )
    : [];
  if (mccCode === null) {
    return createMatches(keyEntries, 'typicalForMerchant');
  }
  const listingEntries = index.entriesWithCodes.filter(
    entry =>
      includesMccCode(entry.category, mccCode) &&
      !(kind.type === 'merchant' && isForOtherMerchants(kind, entry)),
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

function isRuledOut(kind: PurchaseKind, {name}: IndexEntry): boolean {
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
