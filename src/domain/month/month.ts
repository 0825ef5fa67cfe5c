import dayjs from 'dayjs';
import {z} from 'zod';

export const monthKeySchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);

/** A local calendar month as "YYYY-MM". Keys sort and compare as strings. */
export type MonthKey = z.infer<typeof monthKeySchema>;

const MONTH_KEY_FORMAT = 'YYYY-MM';

const PAST_MONTH_COUNT = 24;
export const FUTURE_MONTH_COUNT = 12;

/** A save calls `addMonths` about 100 times, which takes dayjs half a frame without a JIT. */
const monthSumCache = new Map<string, MonthKey>();

export function getMonthKey(date: Date): MonthKey {
  return dayjs(date).format(MONTH_KEY_FORMAT);
}

/** Returns the local calendar day as "YYYY-MM-DD". */
export function getDayKey(date: Date): string {
  return dayjs(date).format('YYYY-MM-DD');
}

export function addMonths(month: MonthKey, monthCount: number): MonthKey {
  const cacheKey = `${month} ${monthCount}`;
  const sum =
    monthSumCache.get(cacheKey) ??
    dayjs(month).add(monthCount, 'month').format(MONTH_KEY_FORMAT);
  monthSumCache.set(cacheKey, sum);
  return sum;
}

/** Returns `firstMonth` through `lastMonth`, inclusive. */
export function listMonths(
  firstMonth: MonthKey,
  lastMonth: MonthKey,
): MonthKey[] {
  // Rounded, because a month can start an hour late where the clocks change at midnight.
  const length =
    Math.round(dayjs(lastMonth).diff(firstMonth, 'month', true)) + 1;
  return Array.from({length}, (_, index) => addMonths(firstMonth, index));
}

/** Returns the months that the month switcher offers, oldest first. */
export function listSelectableMonths(currentMonth: MonthKey): MonthKey[] {
  return listMonths(
    addMonths(currentMonth, -PAST_MONTH_COUNT),
    addMonths(currentMonth, FUTURE_MONTH_COUNT),
  );
}

/** Returns the selectable month that is nearest to `month`. */
export function clampToSelectableMonths(
  month: MonthKey,
  currentMonth: MonthKey,
): MonthKey {
  const firstMonth = addMonths(currentMonth, -PAST_MONTH_COUNT);
  const lastMonth = addMonths(currentMonth, FUTURE_MONTH_COUNT);
  if (month < firstMonth) {
    return firstMonth;
  }
  return month > lastMonth ? lastMonth : month;
}
