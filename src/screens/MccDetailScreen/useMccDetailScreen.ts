import {useMemo} from 'react';

import {listCategoriesAcceptingCode} from '@domain/ranking/codeAddition';
import {listSavedMerchantKinds} from '@domain/ranking/listSavedMerchantKinds';
import {createCodeKind} from '@domain/ranking/purchaseKind';
import {rankCards} from '@domain/ranking/rankCards';
import {useAppStore} from '@hooks/useAppStore';
import {useRankingData} from '@hooks/useRankingData';

export function useMccDetailScreen(code: string) {
  const data = useRankingData();
  const month = useAppStore(state => state.currentMonth);
  return useMemo(
    () => ({
      month,
      kind: createCodeKind(code),
      ranking: rankCards({query: code, ...data}),
      acceptingCategories: listCategoriesAcceptingCode(code, data),
      merchantKinds: listSavedMerchantKinds(
        data.merchants.filter(({mccCode}) => mccCode === code),
      ),
    }),
    [code, data, month],
  );
}
