import type {Localized} from '../text/language';
import {splitIntoWords} from '../text/normalizeText';
import {BUNDLED_MERCHANTS} from './bundledMerchants';
import type {Merchant} from './merchant';

/** A saved or bundled shop. */
export interface KnownMerchant {
  name: Localized;
  /** Every way to write the shop, `name` included. */
  spellings: readonly string[];
  mccCode: string | null;
  categoryKey: string;
  /** Null for a bundled shop, whose category is only typical. */
  savedMerchant: Merchant | null;
}

export function findMerchant(
  query: string,
  savedMerchants: readonly Merchant[],
): KnownMerchant | undefined {
  return listMerchants(savedMerchants).find(merchant =>
    isMerchantNamedBy(merchant, query),
  );
}

export function searchMerchants(
  query: string,
  savedMerchants: readonly Merchant[],
): KnownMerchant[] {
  const prefix = joinWords(query);
  return listMerchants(savedMerchants).filter(
    merchant =>
      prefix !== '' &&
      merchant.spellings.some(spelling =>
        joinWords(spelling).startsWith(prefix),
      ),
  );
}

export function isMerchantNamedBy(
  merchant: KnownMerchant,
  categoryName: string,
): boolean {
  return merchant.spellings.map(joinWords).includes(joinWords(categoryName));
}

function joinWords(text: string): string {
  return splitIntoWords(text).join('');
}

function listMerchants(savedMerchants: readonly Merchant[]): KnownMerchant[] {
  return [
    ...savedMerchants.map(saved => ({
      name: {en: saved.name, ru: saved.name},
      spellings: [saved.name],
      mccCode: saved.mccCode,
      categoryKey: saved.categoryKey,
      savedMerchant: saved,
    })),
    ...BUNDLED_MERCHANTS.map(({name, spellings, categoryKey}) => ({
      name,
      spellings: [name.en, name.ru, ...spellings],
      mccCode: null,
      categoryKey,
      savedMerchant: null,
    })),
  ];
}
