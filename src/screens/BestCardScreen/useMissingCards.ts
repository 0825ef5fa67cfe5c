import {useMemo} from 'react';

import {listCardsNeedingMonth} from '@domain/routine/listCardsNeedingMonth';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useAppStore} from '@hooks/useAppStore';

/** Finds the cards whose categories for the current month have not been entered. */
export function useMissingCards() {
  const navigation = useAppNavigation();
  const cards = useAppStore(state => state.cards);
  const categoriesByMonth = useAppStore(state => state.categoriesByMonth);
  const month = useAppStore(state => state.currentMonth);
  return {
    month,
    missingCards: useMemo(
      () => listCardsNeedingMonth({cards, categoriesByMonth, month}),
      [cards, categoriesByMonth, month],
    ),
    openChecklist: () => navigation.navigate('MonthSetup', {month}),
  };
}
