import dayjs from 'dayjs';

import type {Card} from '../card/card';
import {addMonths, getMonthKey, type MonthKey} from '../month/month';
import {listCardsNeedingMonth, type RoutineData} from './listCardsNeedingMonth';

/** Banks publish next month's offers from about this day of the month. */
const NEXT_MONTH_START_DAY = 25;

interface MonthToSetUp {
  month: MonthKey;
  /** The cards that need `month`; never empty. */
  cards: Card[];
}

/**
 * Returns the month to prompt for on `today` ("YYYY-MM-DD"), or null when no
 * card needs one. Late in a month, the next month takes precedence.
 */
export function findMonthToSetUp({
  today,
  ...data
}: RoutineData & {today: string}): MonthToSetUp | null {
  const date = dayjs(today).toDate();
  const currentMonth = getMonthKey(date);
  const months =
    date.getDate() >= NEXT_MONTH_START_DAY
      ? [addMonths(currentMonth, 1), currentMonth]
      : [currentMonth];
  return (
    months
      .map(month => ({month, cards: listCardsNeedingMonth({...data, month})}))
      .find(({cards}) => cards.length > 0) ?? null
  );
}
