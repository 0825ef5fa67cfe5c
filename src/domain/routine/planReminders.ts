import dayjs from 'dayjs';

import type {Card} from '../card/card';
import {
  addMonths,
  getMonthKey,
  listMonths,
  type MonthKey,
} from '../month/month';
import {listCardsNeedingMonth, type RoutineData} from './listCardsNeedingMonth';
import {summarizeMonth} from './summarizeMonth';

const PLANNED_MONTH_COUNT = 12;
const REMINDER_HOUR = 10;

/** A reminder up to this day of the month is about that month; a later one is about the next. */
const LAST_SAME_MONTH_DAY = 15;

export interface PlannedReminder {
  date: Date;
  /** The month that the reminder asks the user to set up. */
  targetMonth: MonthKey;
}

/** Returns the reminders of the 12 months after `now`, except those whose target month is set up. */
export function planReminders({
  dayOfMonth,
  now,
  ...data
}: RoutineData & {dayOfMonth: number; now: Date}): PlannedReminder[] {
  const currentMonth = getMonthKey(now);
  const months = listMonths(
    currentMonth,
    addMonths(currentMonth, PLANNED_MONTH_COUNT + 1),
  );
  const incompleteMonths = collectIncompleteMonths(data, months);
  const targetOffset = dayOfMonth > LAST_SAME_MONTH_DAY ? 1 : 0;
  return months
    .map(month => ({
      date: getReminderDate(month, dayOfMonth),
      targetMonth: addMonths(month, targetOffset),
    }))
    .filter(({date}) => date > now)
    .slice(0, PLANNED_MONTH_COUNT)
    .filter(({targetMonth}) => incompleteMonths.has(targetMonth));
}

function getReminderDate(month: MonthKey, dayOfMonth: number): Date {
  const firstDay = dayjs(month);
  return firstDay
    .date(Math.min(dayOfMonth, firstDay.daysInMonth()))
    .hour(REMINDER_HOUR)
    .toDate();
}

/**
 * Returns those of the consecutive `months` that are not set up. Reminders are
 * planned only while the app runs, so a card that needs one month is assumed
 * to need the following ones until it is updated.
 */
function collectIncompleteMonths(
  data: RoutineData,
  months: readonly MonthKey[],
): Set<MonthKey> {
  const incompleteMonths = new Set<MonthKey>();
  let pendingCards: Card[] = [];
  for (const month of months) {
    const {updatedCardIds} = summarizeMonth(data.categoriesByMonth, month);
    pendingCards = [
      ...pendingCards.filter(({id}) => !updatedCardIds.has(id)),
      ...listCardsNeedingMonth({...data, month}),
    ];
    if (
      pendingCards.some(card => !card.skippedMonths.includes(month)) ||
      isMonthEmpty(data, month)
    ) {
      incompleteMonths.add(month);
    }
  }
  return incompleteMonths;
}

function isMonthEmpty(
  {cards, categoriesByMonth}: RoutineData,
  month: MonthKey,
): boolean {
  const categories = categoriesByMonth.get(month) ?? [];
  return !cards.some(
    ({id, skippedMonths}) =>
      skippedMonths.includes(month) ||
      categories.some(({cardId}) => cardId === id),
  );
}
