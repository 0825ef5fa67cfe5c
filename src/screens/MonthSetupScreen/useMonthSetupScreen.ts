import {useMemo} from 'react';

import type {MonthKey} from '@domain/month/month';
import {buildMonthChecklist} from '@domain/routine/buildMonthChecklist';
import {useAppStore} from '@hooks/useAppStore';

export function useMonthSetupScreen(month: MonthKey) {
  const cards = useAppStore(state => state.cards);
  const categoriesByMonth = useAppStore(state => state.categoriesByMonth);
  const checklist = useMemo(
    () => buildMonthChecklist({cards, categoriesByMonth, month}),
    [cards, categoriesByMonth, month],
  );
  return {...checklist, cardCount: cards.length};
}
