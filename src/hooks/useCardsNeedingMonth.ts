import {useMemo} from 'react';

import type {Card} from '@domain/card/card';
import type {MonthKey} from '@domain/month/month';
import {listCardsNeedingMonth} from '@domain/routine/listCardsNeedingMonth';
import {useAppStore} from './useAppStore';

export function useCardsNeedingMonth(month: MonthKey): Card[] {
  const cards = useAppStore(state => state.cards);
  const categoriesByMonth = useAppStore(state => state.categoriesByMonth);
  return useMemo(
    () => listCardsNeedingMonth({cards, categoriesByMonth, month}),
    [cards, categoriesByMonth, month],
  );
}
