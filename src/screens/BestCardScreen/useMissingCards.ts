import {useAppNavigation} from '@hooks/useAppNavigation';
import {useAppStore} from '@hooks/useAppStore';
import {useCardsNeedingMonth} from '@hooks/useCardsNeedingMonth';

/** Finds the cards whose categories for the current month have not been entered. */
export function useMissingCards() {
  const navigation = useAppNavigation();
  const month = useAppStore(state => state.currentMonth);
  return {
    month,
    missingCards: useCardsNeedingMonth(month),
    openChecklist: () => navigation.navigate('MonthSetup', {month}),
  };
}
