import {
  clampToSelectableMonths,
  getDayKey,
  getMonthKey,
  type MonthKey,
} from '@domain/month/month';
import {resolveLanguage} from '@i18n/resolveLanguage';
import type {ActionContext} from './actionContext';
import type {CalendarActions} from './appState';

export function createCalendarActions({
  store,
  services,
  queue,
  publishWidgets,
  publishReminders,
}: ActionContext): CalendarActions {
  function selectMonth(month: MonthKey): void {
    store.setState(({currentMonth}) => ({
      selectedMonth: clampToSelectableMonths(month, currentMonth),
    }));
  }

  async function syncWithClock(): Promise<void> {
    const previous = store.getState();
    const now = services.clock.getNow();
    const today = getDayKey(now);
    const language = resolveLanguage(previous.settings.language);
    if (today === previous.today && language === previous.language) {
      return;
    }

    const currentMonth = getMonthKey(now);
    const selectedMonth =
      previous.selectedMonth === previous.currentMonth
        ? currentMonth
        : clampToSelectableMonths(previous.selectedMonth, currentMonth);
    store.setState({today, language, currentMonth, selectedMonth});

    if (
      currentMonth !== previous.currentMonth ||
      language !== previous.language
    ) {
      await queue.enqueue(publishWidgets);
    }
    await queue.enqueue(publishReminders);
  }

  return {selectMonth, syncWithClock};
}
