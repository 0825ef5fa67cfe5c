import {resolveCategoryKeys} from '../category/resolveCategoryKeys';
import {
  getStandardCategory,
  type StandardCategory,
} from '../category/standardCategories';
import {getMccEntry, type MccEntry} from '../mcc/mccEntries';
import type {Merchant} from '../merchant/merchant';
import {
  findMerchant,
  isMerchantNamedBy,
  type KnownMerchant,
} from '../merchant/searchMerchants';
import type {Localized} from '../text/language';
import {findCategoryTerm, toSearchText} from './searchText';

interface BaseKind {
  /** Equal for the same kind. A standard category's `id` is its key. */
  id: string;
  /** A query for exactly this kind. */
  name: Localized;
  /** The category that such a purchase typically falls into. */
  standardCategory: StandardCategory | null;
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

export function createCategoryKinds(keys: readonly string[]): PurchaseKind[] {
  return keys
    .flatMap(key => getStandardCategory(key) ?? [])
    .map(standardCategory => ({
      type: 'category',
      id: standardCategory.key,
      name: standardCategory.name,
      standardCategory,
      mccCode: null,
      mccEntry: null,
    }));
}

export function createCodeKind(mccCode: string): PurchaseKind {
  const mccEntry = getMccEntry(mccCode) ?? null;
  return {
    type: 'code',
    id: `code:${mccCode}`,
    name: {en: mccCode, ru: mccCode},
    standardCategory:
      (mccEntry && getStandardCategory(mccEntry.categoryKey)) ?? null,
    mccCode,
    mccEntry,
  };
}

export function createMerchantKind(merchant: KnownMerchant): PurchaseKind {
  const {name, mccCode, categoryKey} = merchant;
  const mccEntry = mccCode === null ? null : (getMccEntry(mccCode) ?? null);
  return {
    type: 'merchant',
    id: `merchant:${name.en}`,
    name,
    standardCategory:
      getStandardCategory(mccEntry?.categoryKey ?? categoryKey) ?? null,
    mccCode,
    mccEntry,
    merchant,
  };
}

/**
 * Returns the standard categories and merchants that `categoryName` covers. A
 * name that covers neither is a kind of its own.
 */
export function resolveNameKinds(
  categoryName: string,
  merchants: readonly Merchant[],
): PurchaseKind[] {
  const searchText = toSearchText(categoryName);
  const term = findCategoryTerm(searchText);
  if (term) {
    return createCategoryKinds(term.keys);
  }
  const merchant = findMerchant(categoryName, merchants);
  if (merchant) {
    return [createMerchantKind(merchant)];
  }
  const kinds = removeDuplicateKinds([
    ...createCategoryKinds(resolveCategoryKeys(categoryName)),
    ...listPhrases(searchText)
      .flatMap(phrase => findMerchant(phrase, merchants) ?? [])
      .filter(candidate => isMerchantNamedBy(candidate, categoryName))
      .map(createMerchantKind),
  ]);
  return kinds.length > 0 ? kinds : [createNameKind(categoryName)];
}

export function removeDuplicateKinds(
  kinds: readonly PurchaseKind[],
): PurchaseKind[] {
  return [...new Map(kinds.map(kind => [kind.id, kind])).values()];
}

function createNameKind(name: string): PurchaseKind {
  return {
    type: 'name',
    id: `name:${toSearchText(name)}`,
    name: {en: name, ru: name},
    standardCategory: null,
    mccCode: null,
    mccEntry: null,
  };
}

/** Returns every run of consecutive words. */
function listPhrases(searchText: string): string[] {
  const words = searchText.split(' ');
  return words.flatMap((_, start) =>
    words
      .slice(start)
      .map((__, offset) => words.slice(start, start + offset + 1).join(' ')),
  );
}
