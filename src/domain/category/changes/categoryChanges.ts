import type {MonthKey} from '../../month/month';
import {
  getRecord,
  replaceRecords,
  validateRecord,
} from '../../userData/records';
import type {Change, ChangeContext, UserData} from '../../userData/userData';
import {
  type CashbackCategory,
  type CategoryDraft,
  categorySchema,
  type CategoryStatus,
  type SeriesScope,
} from '../category';
import {
  indexCardNames,
  listLaterSeriesRows,
  listRepeatMonths,
  repeatCategory,
  type RepeatResult,
} from './series';

/**
 * Adds a category, as a series when `repeatThroughMonth` is a later month.
 * A duplicate name is refused in the draft's month and skipped in later ones.
 */
export function addCategory(
  data: UserData,
  request: {draft: CategoryDraft; repeatThroughMonth: MonthKey | null},
  context: ChangeContext,
): Change<RepeatResult> {
  const {draft, repeatThroughMonth} = request;
  const card = getRecord(data.cards, draft.cardId);
  const months = listRepeatMonths(draft.month, repeatThroughMonth);
  const category = validateRecord(categorySchema, {
    ...draft,
    id: context.createId(),
    seriesId: months.length > 0 ? context.createId() : null,
    source: 'manual',
    createdAt: context.timestamp,
  });
  indexCardNames(data.categories, card.id, [category.month]).add(category);

  const repeated = repeatCategory(
    {...data, categories: data.categories.concat(category)},
    {category, months},
    context,
  );
  return {
    data: repeated.data,
    result: {...repeated.result, addedCount: repeated.result.addedCount + 1},
  };
}

export function deleteCategory(
  data: UserData,
  {id, scope}: {id: string; scope: SeriesScope},
): UserData {
  const deletedRows = new Set(listRowsInScope(data.categories, id, scope));
  return {
    ...data,
    categories: data.categories.filter(row => !deletedRows.has(row)),
  };
}

export function setCategoryStatus(
  data: UserData,
  {id, status, scope}: {id: string; status: CategoryStatus; scope: SeriesScope},
): UserData {
  const updatedRows = listRowsInScope(data.categories, id, scope).map(row => ({
    ...row,
    status,
  }));
  return {...data, categories: replaceRecords(data.categories, updatedRows)};
}

function listRowsInScope(
  categories: CashbackCategory[],
  id: string,
  scope: SeriesScope,
): CashbackCategory[] {
  const category = getRecord(categories, id);
  return scope === 'series'
    ? [category, ...listLaterSeriesRows(categories, category)]
    : [category];
}
