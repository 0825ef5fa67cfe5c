import {useAppStore} from '@hooks/useAppStore';
import {useCard} from '@hooks/useCard';
import {useCopyMonth} from '@hooks/useCopyMonth';
import {useMonthSwitcher} from '@hooks/useMonthSwitcher';
import {selectCardCategories} from '@store/selectors';

export function useCardDetailScreen(cardId: string) {
  return {
    card: useCard(cardId),
    categories: useAppStore(state =>
      selectCardCategories(state, cardId, state.selectedMonth),
    ),
    monthSwitcher: useMonthSwitcher(),
    monthCopy: useCopyMonth(cardId),
  };
}
