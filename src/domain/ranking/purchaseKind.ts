import {
  getStandardCategory,
  type StandardCategory,
} from '../category/standardCategories';
import {findSubcategoryKey, getSubcategory} from '../category/subcategories';
import {memoizeByKey} from '../collections/memoizeByKey';
import {getMccEntry, type MccEntry} from '../mcc/mccEntries';
import type {KnownMerchant} from '../merchant/merchantIndex';
import type {Localized} from '../text/language';

interface BaseKind {
  /** Equal for the same kind. A category's or subcategory's `id` is its key. */
  id: string;
  /** A query for exactly this kind. */
  name: Localized;
  /** The category that such a purchase typically falls into. */
  standardCategory: StandardCategory | null;
  /** The subcategory that it falls into, such as coffee shops for Starbucks. */
  subcategoryKey: string | null;
  mccCode: string | null;
  /** Null without `mccCode`, and for a code that is not in the reference. */
  mccEntry: MccEntry | null;
}

/** What a query asks about, and what a category's name covers. */
export type PurchaseKind = BaseKind &
  (
    | {type: 'category' | 'code' | 'name'}
    | {type: 'merchant'; merchant: KnownMerchant}
  );

/** A resolved query. */
export interface Target {
  /** What the query may mean, the likeliest first. Empty when it is not recognised. */
  kinds: readonly PurchaseKind[];
  /** Whether the query is a standard term, which asks for all its `kinds` at once. */
  isTerm?: boolean;
  /** Search text that also matches as whole words in a category's name. */
  nameText?: string;
  /** What a partly typed query may become, the user's own first. */
  completions?: readonly PurchaseKind[];
}

/** Cached, since a first letter asks for most keys. Empty for an unknown key. */
const getKindsByKey = memoizeByKey((key): PurchaseKind[] => {
  const subcategory = getSubcategory(key);
  const standardCategory = getStandardCategory(subcategory?.categoryKey ?? key);
  if (!standardCategory) {
    return [];
  }
  return [
    {
      type: 'category',
      id: key,
      name: (subcategory ?? standardCategory).name,
      standardCategory,
      subcategoryKey: subcategory?.key ?? null,
      mccCode: null,
      mccEntry: null,
    },
  ];
});

/** `keys` are those of standard categories or subcategories. */
export function createCategoryKinds(keys: readonly string[]): PurchaseKind[] {
  return keys.flatMap(getKindsByKey);
}

export function createCodeKind(mccCode: string): PurchaseKind {
  const mccEntry = getMccEntry(mccCode) ?? null;
  return {
    type: 'code',
    id: `code:${mccCode}`,
    name: {en: mccCode, ru: mccCode},
    standardCategory:
      (mccEntry && getStandardCategory(mccEntry.categoryKey)) ?? null,
    subcategoryKey: findSubcategoryKey(mccCode) ?? null,
    mccCode,
    mccEntry,
  };
}

export function createMerchantKind(merchant: KnownMerchant): PurchaseKind {
  const {name, spellings, mccCode, categoryKey} = merchant;
  const mccEntry = mccCode === null ? null : (getMccEntry(mccCode) ?? null);
  return {
    type: 'merchant',
    id: `merchant:${name.en}`,
    name,
    standardCategory:
      getStandardCategory(mccEntry?.categoryKey ?? categoryKey) ?? null,
    subcategoryKey:
      spellings.map(findSubcategoryKey).find(Boolean) ??
      findSubcategoryKey(mccCode ?? '') ??
      null,
    mccCode,
    mccEntry,
    merchant,
  };
}

export function createNameKind(name: string, searchText: string): PurchaseKind {
  return {
    type: 'name',
    id: `name:${searchText}`,
    name: {en: name, ru: name},
    standardCategory: null,
    subcategoryKey: null,
    mccCode: null,
    mccEntry: null,
  };
}

export function isSavedMerchant(kind: PurchaseKind): boolean {
  return kind.type === 'merchant' && kind.merchant.savedMerchant !== null;
}

/** Keeps the first of the `kinds` that share an id. */
export function removeDuplicateKinds(
  kinds: readonly PurchaseKind[],
  getId = (kind: PurchaseKind) => kind.id,
): PurchaseKind[] {
  const kindById = new Map<string, PurchaseKind>();
  for (const kind of kinds) {
    const id = getId(kind);
    if (!kindById.has(id)) {
      kindById.set(id, kind);
    }
  }
  return [...kindById.values()];
}
