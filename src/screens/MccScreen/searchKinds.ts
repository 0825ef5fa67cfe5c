import {memoizeByKey} from '@domain/collections/memoizeByKey';
import {listMccEntriesByCategory} from '@domain/mcc/mccEntries';
import {searchMccReference} from '@domain/mcc/searchMccReference';
import type {Merchant} from '@domain/merchant/merchant';
import {
  createCodeKind,
  createMerchantKind,
  type PurchaseKind,
} from '@domain/ranking/purchaseKind';
import type {Search} from '@hooks/useSearch';

export interface FoundKinds {
  merchantKinds: PurchaseKind[];
  codeKinds: PurchaseKind[];
  unknownCodeKind: PurchaseKind | null;
}

/** Returns one object per code, so that memoised rows do not render on each keystroke. */
const getCodeKind = memoizeByKey(createCodeKind);

/** Returns the rows for typed text, or for a category that was picked to browse. */
export function searchKinds(
  {query, kind}: Search,
  savedMerchants: readonly Merchant[],
): FoundKinds {
  const {entries, merchants, unknownCode} = kind
    ? {
        entries: listMccEntriesByCategory(kind.id),
        merchants: [],
        unknownCode: null,
      }
    : searchMccReference(query, savedMerchants);
  return {
    merchantKinds: merchants.map(createMerchantKind),
    codeKinds: entries.map(({code}) => getCodeKind(code)),
    unknownCodeKind: unknownCode === null ? null : getCodeKind(unknownCode),
  };
}
