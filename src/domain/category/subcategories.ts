import subcategories from '../../data/subcategories.json';
import {capitalizeText} from '../text/capitalizeText';
import type {Localized} from '../text/language';
import {STANDARD_CATEGORIES} from './standardCategories';

/** A part of a standard category. A rate on Bakeries does not pay for all Groceries. */
interface Subcategory {
  /** Differs from every standard category's key. */
  key: string;
  categoryKey: string;
  name: Localized;
  /** The codes that no other part of the category has. */
  mccCodes: string[];
}

interface NamedSubcategory extends Subcategory {
  synonyms: string[];
  keywords: string[];
  /** The English names of its bundled merchants. */
  merchantNames: string[];
}

export const NAMED_SUBCATEGORIES: readonly NamedSubcategory[] = subcategories;

let subcategoryByKey: Map<string, Subcategory> | undefined;
let keyByCodeOrMerchantName: Map<string, string> | undefined;

export function getSubcategory(key: string): Subcategory | undefined {
  subcategoryByKey ??= new Map(
    [...NAMED_SUBCATEGORIES, ...listKeywordSubcategories()].map(subcategory => [
      subcategory.key,
      subcategory,
    ]),
  );
  return subcategoryByKey.get(key);
}

export function findSubcategoryKey(
  codeOrMerchantName: string,
): string | undefined {
  keyByCodeOrMerchantName ??= new Map(
    NAMED_SUBCATEGORIES.flatMap(({key, mccCodes, merchantNames}) =>
      [...mccCodes, ...merchantNames].map(member => [member, key] as const),
    ),
  );
  return keyByCodeOrMerchantName.get(codeOrMerchantName);
}

/** Each keyword of a standard category is a subcategory of its own. */
export function getKeywordKey(keyword: string): string {
  return `keyword:${keyword}`;
}

function listKeywordSubcategories(): Subcategory[] {
  return STANDARD_CATEGORIES.flatMap(({key: categoryKey, keywords}) =>
    [...keywords.en, ...keywords.ru].map(keyword => ({
      key: getKeywordKey(keyword),
      categoryKey,
      name: {en: capitalizeText(keyword), ru: capitalizeText(keyword)},
      mccCodes: [],
    })),
  );
}
