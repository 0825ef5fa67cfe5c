import {useActions, useAppStore} from './useAppStore';

/** Returns the props of a `MonthSwitcher` for the app's selected month. */
export function useMonthSwitcher() {
  return {
    month: useAppStore(state => state.selectedMonth),
    currentMonth: useAppStore(state => state.currentMonth),
    onChange: useActions().selectMonth,
  };
}
