import {
  type PlannedReminder,
  planReminders,
} from '@domain/routine/planReminders';
import {useAppStore, useServices} from '@hooks/useAppStore';

/** Returns undefined when every planned month is already set up. */
export function useNextReminder(
  dayOfMonth: number,
): PlannedReminder | undefined {
  const {clock} = useServices();
  const cards = useAppStore(state => state.cards);
  const categoriesByMonth = useAppStore(state => state.categoriesByMonth);
  // Subscribes to the date, so that the clock is read again on a new day.
  useAppStore(state => state.today);
  return planReminders({
    cards,
    categoriesByMonth,
    dayOfMonth,
    now: clock.getNow(),
  })[0];
}
