import {
  addMonths,
  listMonths,
  listSelectableMonths,
  type MonthKey,
} from '../../month/month';
import type {ScreenshotHeading} from '../parseScreenshotHeading';

/**
 * Returns the month that `heading` names: without a year, the one nearest to
 * `selectedMonth`. Null when it names none, or one that cannot be selected.
 */
export function resolveHeadingMonth(
  {monthNumber, year}: Pick<ScreenshotHeading, 'monthNumber' | 'year'>,
  selectedMonth: MonthKey,
  currentMonth: MonthKey,
): MonthKey | null {
  const twelveMonths =
    year === null
      ? listMonths(addMonths(selectedMonth, -5), addMonths(selectedMonth, 6))
      : listMonths(`${year}-01`, `${year}-12`);
  const month = twelveMonths.find(key => Number(key.slice(-2)) === monthNumber);
  return month && listSelectableMonths(currentMonth).includes(month)
    ? month
    : null;
}
