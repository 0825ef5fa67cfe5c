import type {Merchant} from '../merchant/merchant';
import {convertSavedMerchant} from '../merchant/merchantIndex';
import {sortByName} from '../text/sortByName';
import {createMerchantKind, type PurchaseKind} from './purchaseKind';

/** Returns the saved `merchants` alphabetically. */
export function listSavedMerchantKinds(
  merchants: readonly Merchant[],
): PurchaseKind[] {
  return sortByName(merchants, ({name}) => name).map(savedMerchant =>
    createMerchantKind(convertSavedMerchant(savedMerchant)),
  );
}
