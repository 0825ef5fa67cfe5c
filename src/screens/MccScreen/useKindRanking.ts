import {useMemo} from 'react';

import type {PurchaseKind} from '@domain/ranking/purchaseKind';
import type {Ranking} from '@domain/ranking/rankCards';
import {rankCardsByKind} from '@domain/ranking/rankCardsByKind';
import {useRankingData} from '@hooks/useRankingData';

/** Ranks the cards for `kind` in the current month. */
export function useKindRanking(kind: PurchaseKind): Ranking {
  const data = useRankingData();
  return useMemo(() => rankCardsByKind(kind, data), [kind, data]);
}
