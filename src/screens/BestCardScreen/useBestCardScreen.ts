import {useCallback, useMemo} from 'react';

import {listBestRates} from '@domain/ranking/listBestRates';
import {rankCards} from '@domain/ranking/rankCards';
import {rankCardsByKind} from '@domain/ranking/rankCardsByKind';
import {useAppStore} from '@hooks/useAppStore';
import {useRankingData} from '@hooks/useRankingData';
import {type Search, useSearch} from '@hooks/useSearch';
import {useLanguage} from '@i18n/useLanguage';

export function useBestCardScreen() {
  const language = useLanguage();
  const data = useRankingData();
  const rankSearch = useCallback(
    ({query, kind}: Search) =>
      kind ? rankCardsByKind(kind, data) : rankCards({query, ...data}),
    [data],
  );
  return {
    ...useSearch(rankSearch),
    month: useAppStore(state => state.currentMonth),
    hasCards: data.cards.length > 0,
    hasCategories: data.categories.length > 0,
    bestRates: useMemo(
      () => listBestRates({language, ...data}),
      [language, data],
    ),
  };
}
