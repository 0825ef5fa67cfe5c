import {useMemo, useState} from 'react';

import {listPurchaseCategories} from '@domain/category/listPurchaseCategories';
import {listSavedMerchantKinds} from '@domain/ranking/listSavedMerchantKinds';
import {
  createCategoryKinds,
  type PurchaseKind,
} from '@domain/ranking/purchaseKind';
import {useAppStore} from '@hooks/useAppStore';
import {useLanguage} from '@i18n/useLanguage';
import type {FoundKinds} from './searchKinds';

/** Keeps the section below the merchants on the first screen. */
const COLLAPSED_MERCHANT_COUNT = 3;

export interface ReferenceSection {
  key: 'savedMerchants' | 'categories' | 'foundMerchants' | 'codes';
  data: PurchaseKind[];
  hiddenCount?: number;
}

/** Returns the sections of `result`, or those for browsing when it is null. */
export function useReferenceSections(query: string, result: FoundKinds | null) {
  const language = useLanguage();
  const merchants = useAppStore(state => state.merchants);
  const [expandedQuery, setExpandedQuery] = useState<string | null>(null);
  const savedKinds = useMemo(
    () => listSavedMerchantKinds(merchants),
    [merchants],
  );
  const categoryKinds = useMemo(
    () =>
      createCategoryKinds(listPurchaseCategories(language).map(({key}) => key)),
    [language],
  );

  const merchantKinds = result?.merchantKinds ?? savedKinds;
  const data =
    expandedQuery === query
      ? merchantKinds
      : merchantKinds.slice(0, COLLAPSED_MERCHANT_COUNT);
  const hiddenCount = merchantKinds.length - data.length;
  const sections: ReferenceSection[] = result
    ? [
        {key: 'foundMerchants', data, hiddenCount},
        {key: 'codes', data: result.codeKinds},
      ]
    : [
        {key: 'savedMerchants', data, hiddenCount},
        {key: 'categories', data: categoryKinds},
      ];

  return {
    sections: sections.filter(section => section.data.length > 0),
    showAllMerchants: () => setExpandedQuery(query),
  };
}
