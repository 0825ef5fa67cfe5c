import type {Merchant} from '../merchant/merchant';
import {sortByName} from '../text/sortByName';
import {createMerchantKind, type PurchaseKind} from './purchaseKind';

/** Returns the saved `merchants` alphabetically. */
export function listSavedMerchantKinds(
  merchants: readonly Merchant[],
): PurchaseKind[] {
  return sortByName(merchants, ({name}) => name).map(savedMerchant => {
    const {name, mccCode, categoryKey} = savedMerchant;
    return createMerchantKind({
      name: {en: name, ru: name},
      spellings: [name],
      mccCode,
      categoryKey,
      savedMerchant,
    });
  });
}
