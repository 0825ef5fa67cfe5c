import {getMccEntry} from '../mcc/mccEntries';
import {findBundledMerchant} from './bundledMerchants';
import type {MerchantFormValues} from './parseMerchantForm';

interface MerchantCategory {
  categoryKey: string;
  source: 'code' | 'selection' | 'name';
}

/**
 * Returns the category that a merchant's form saves. A known code decides it,
 * as it does in ranking. A bundled merchant's name only provides a default.
 */
export function resolveMerchantCategory({
  name,
  mccCode,
  categoryKey,
}: MerchantFormValues): MerchantCategory | null {
  const entry = getMccEntry(mccCode.trim());
  if (entry) {
    return {categoryKey: entry.categoryKey, source: 'code'};
  }
  if (categoryKey !== null) {
    return {categoryKey, source: 'selection'};
  }
  const merchant = findBundledMerchant(name);
  return merchant ? {categoryKey: merchant.categoryKey, source: 'name'} : null;
}
