import {listMonths, type MonthKey} from '../../month/month';
import {replaceRecords} from '../../userData/records';
import type {Change, ChangeContext, UserData} from '../../userData/userData';
import type {CashbackCategory} from '../category';
import {CategoryNameIndex} from './CategoryNameIndex';
import {copyCategoryToMonth} from './copyMonth';

export interface RepeatResult {
  addedCount: number;
  /** Months left as they were, because the card already has the name in them. */
  skippedCount: number;
}

/** Returns the rows of the series of `category` that come after it, oldest first. */
export function listLaterSeriesRows(
  categories: CashbackCategory[],
  {seriesId, cardId, month}: CashbackCategory,
): CashbackCategory[] {
  if (seriesId === null) {
    return [];
  }
  return categories
    .filter(
      row =>
        row.seriesId === seriesId && row.cardId === cardId && row.month > month,
    )
    .sort((first, second) => (first.month < second.month ? -1 : 1));
}

/** Returns the months after `month`, up to and including `repeatThroughMonth`. */
export function listRepeatMonths(
  month: MonthKey,
  repeatThroughMonth: MonthKey | null,
): MonthKey[] {
  return repeatThroughMonth === null
    ? []
    : listMonths(month, repeatThroughMonth).slice(1);
}

export function indexCardNames(
  categories: CashbackCategory[],
  cardId: string,
  months: MonthKey[],
): CategoryNameIndex {
  return new CategoryNameIndex(
    categories.filter(
      row => row.cardId === cardId && months.includes(row.month),
    ),
  );
}

/** Adds `category` to each of `months` in which its card lacks that name. */
export function repeatCategory(
  data: UserData,
  {category, months}: {category: CashbackCategory; months: MonthKey[]},
  context: ChangeContext,
): Change<RepeatResult> {
  if (months.length === 0) {
    return {data, result: {addedCount: 0, skippedCount: 0}};
  }
  const nameIndex = indexCardNames(data.categories, category.cardId, months);
  const addedRows = months
    .map(month => copyCategoryToMonth(category, month, context))
    .filter(row => nameIndex.tryAdd(row));

  return {
    data: {...data, categories: data.categories.concat(addedRows)},
    result: {
      addedCount: addedRows.length,
      skippedCount: months.length - addedRows.length,
    },
  };
}

/** Repeats through `months` each of the stored `rows` that is in no series. */
export function startSeries(
  data: UserData,
  {rows, months}: {rows: CashbackCategory[]; months: MonthKey[]},
  context: ChangeContext,
): UserData {
  let nextData = data;
  for (const row of rows) {
    if (months.length > 0 && row.seriesId === null) {
      const category = {...row, seriesId: context.createId()};
      const categories = replaceRecords(nextData.categories, [category]);
      nextData = repeatCategory(
        {...data, categories},
        {category, months},
        context,
      ).data;
    }
  }
  return nextData;
}
