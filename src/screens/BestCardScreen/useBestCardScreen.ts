import {useCallback, useMemo} from 'react';

import {findMerchant} from '@domain/merchant/searchMerchants';
import type {RankingData} from '@domain/ranking/indexing/categoryIndex';
import {listBestRates} from '@domain/ranking/listBestRates';
import {createMerchantKind} from '@domain/ranking/purchaseKind';
import {rankCards, type Ranking} from '@domain/ranking/rankCards';
import {rankCardsByKind} from '@domain/ranking/rankCardsByKind';
import {useAppStore} from '@hooks/useAppStore';
import {useRankingData} from '@hooks/useRankingData';
import {type Search, useSearch} from '@hooks/useSearch';
import {useLanguage} from '@i18n/useLanguage';

export function useBestCardScreen() {
  const language = useLanguage();
  const data = useRankingData();
  return {
    ...useSearch(
      useCallback((search: Search) => rankSearch(search, data), [data]),
    ),
    month: useAppStore(state => state.currentMonth),
    hasCards: data.cards.length > 0,
    hasCategories: data.categories.length > 0,
    bestRates: useMemo(
      () => listBestRates({language, ...data}),
      [language, data],
    ),
  };
}

function rankSearch({query, kind}: Search, data: RankingData): Ranking {
  if (kind?.type === 'category') {
    return rankCardsByKind(kind, data);
  }
  // A picked merchant is looked up again, since it can be edited from its result.
  const merchant =
    kind?.type === 'merchant' && findMerchant(query, data.merchants);
  return merchant
    ? rankCardsByKind(createMerchantKind(merchant), data)
    : rankCards({query, ...data});
}
