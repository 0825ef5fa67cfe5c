import {
  addMonths,
  listMonths,
  listSelectableMonths,
  type MonthKey,
} from '../../month/month';
import type {ScreenshotHeading} from '../parseScreenshotHeading';

/** With the selected month, these span one year. A tie goes to the later month. */
const MAX_MONTHS_BEFORE = 5;
const MAX_MONTHS_AFTER = 6;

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
      ? listMonths(
          addMonths(selectedMonth, -MAX_MONTHS_BEFORE),
          addMonths(selectedMonth, MAX_MONTHS_AFTER),
        )
      : listMonths(`${year}-01`, `${year}-12`);
  const month = twelveMonths.find(key => Number(key.slice(-2)) === monthNumber);
  return month && listSelectableMonths(currentMonth).includes(month)
    ? month
    : null;
}
