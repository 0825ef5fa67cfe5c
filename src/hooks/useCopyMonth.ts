import {useTranslation} from 'react-i18next';

import {useShowToast} from '@components/organisms/ToastProvider';
import {
  addMonths,
  FUTURE_MONTH_COUNT,
  type MonthKey,
} from '@domain/month/month';
import type {AppState} from '@store/appState';
import {selectMonthCategories} from '@store/selectors';
import {useActions, useAppStore} from './useAppStore';
import {useSave} from './useSave';

/** Copies into or out of the selected month, for one card or for all cards. */
export function useCopyMonth(cardId?: string) {
  const {t} = useTranslation();
  const actions = useActions();
  const showToast = useShowToast();
  const {isSaving, runSave} = useSave();
  const month = useAppStore(state => state.selectedMonth);
  const currentMonth = useAppStore(state => state.currentMonth);
  const previousMonth = addMonths(month, -1);
  const isMonthEmpty = useAppStore(
    state => !hasCategories(state, month, cardId),
  );
  const hasPreviousMonth = useAppStore(state =>
    hasCategories(state, previousMonth, cardId),
  );

  function copyMonth(sourceMonth: MonthKey, targetMonth: MonthKey) {
    return runSave(async () => {
      const counts = await actions.copyMonth({
        sourceMonth,
        targetMonth,
        cardId,
      });
      showToast(t('common.copy.result', {...counts}));
    });
  }

  return {
    isMonthEmpty,
    isCopying: isSaving,
    canCopyFromPrevious: isMonthEmpty && hasPreviousMonth,
    canCopyToNext:
      !isMonthEmpty && month < addMonths(currentMonth, FUTURE_MONTH_COUNT),
    copyFromPrevious: () => copyMonth(previousMonth, month),
    copyToNext: () => copyMonth(month, addMonths(month, 1)),
  };
}

function hasCategories(
  state: AppState,
  month: MonthKey,
  cardId?: string,
): boolean {
  return selectMonthCategories(state, month).some(
    category => cardId === undefined || category.cardId === cardId,
  );
}
