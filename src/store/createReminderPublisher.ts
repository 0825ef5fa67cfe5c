import {getDayKey} from '@domain/month/month';
import {planReminders} from '@domain/routine/planReminders';
import {i18n} from '@i18n/i18n';
import type {ReminderSchedule} from '@services/ReminderScheduler/ReminderScheduler';
import type {Services} from '@services/Services';
import type {AppState, AppStore} from './appState';

/**
 * Returns a function that replaces the system's schedule unless it is known to
 * be current, and reports failure as `hasReminderError`.
 */
export function createReminderPublisher(
  store: AppStore,
  {clock, reminderScheduler}: Services,
): () => Promise<void> {
  let acceptedScheduleJson: string | null = null;

  return async function publishReminders() {
    if (store.getState().loadStatus !== 'ready') {
      return;
    }
    try {
      const schedule = buildSchedule(store.getState(), clock.getNow());
      const scheduleJson = JSON.stringify(schedule);
      if (scheduleJson !== acceptedScheduleJson) {
        await reminderScheduler.replaceSchedule(schedule);
        acceptedScheduleJson = scheduleJson;
        store.setState({hasReminderError: false});
      }
    } catch {
      // A failed replacement may have cancelled the previous schedule.
      acceptedScheduleJson = null;
      store.setState({hasReminderError: true});
    }
  };
}

function buildSchedule(state: AppState, now: Date): ReminderSchedule {
  const {cards, categoriesByMonth, language} = state;
  const {isEnabled, dayOfMonth} = state.settings.reminder;
  const t = i18n.getFixedT(language);
  const plannedReminders = isEnabled
    ? planReminders({cards, categoriesByMonth, dayOfMonth, now})
    : [];

  return {
    channelName: t('notifications.reminder.channelName'),
    reminders: plannedReminders.map(({date, targetMonth}) => ({
      id: `setup-${getDayKey(date)}`,
      year: date.getFullYear(),
      month: date.getMonth() + 1,
      day: date.getDate(),
      hour: date.getHours(),
      title: t('notifications.reminder.title', {month: targetMonth}),
      body: t('notifications.reminder.body'),
      url: `whichback://setup/${targetMonth}`,
    })),
  };
}
