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
  categoryDraftSchema,
  type SeriesScope,
} from '../category';
import {
  indexCardNames,
  listLaterSeriesRows,
  listRepeatMonths,
  repeatCategory,
  type RepeatResult,
} from './series';

export interface UpdateCategoryOptions {
  /** Has no effect on a category without later months. */
  scope: SeriesScope;
  /**
   * The last month of the series; null is the draft's own month. A later month
   * starts or extends the series. An earlier one shortens it, in the `series`
   * scope only.
   */
  repeatThroughMonth: MonthKey | null;
}

interface CategoryEdit {
  original: CashbackCategory;
  laterRows: CashbackCategory[];
  draft: CategoryDraft;
  repeatThroughMonth: MonthKey | null;
}

export function updateCategory(
  data: UserData,
  request: {id: string; draft: CategoryDraft} & UpdateCategoryOptions,
  context: ChangeContext,
): Change<RepeatResult> {
  const {id, scope, repeatThroughMonth} = request;
  const original = getRecord(data.categories, id);
  const draft = validateRecord(categoryDraftSchema, request.draft);
  getRecord(data.cards, draft.cardId);
  const laterRows = listLaterSeriesRows(data.categories, original);
  const lastRow = laterRows.at(-1);

  if (scope === 'series' || !lastRow) {
    const edit = {original, laterRows, draft, repeatThroughMonth};
    return updateSeries(data, edit, context);
  }

  const categories = replaceRow(data.categories, {
    ...original,
    ...draft,
    seriesId: isMoved(original, draft) ? null : original.seriesId,
  });
  const months = listRepeatMonths(lastRow.month, repeatThroughMonth);
  return repeatCategory(
    {...data, categories},
    {category: lastRow, months},
    context,
  );
}

/** Makes `original` and its later rows run from the draft's month through `repeatThroughMonth`. */
function updateSeries(
  data: UserData,
  {original, laterRows, draft, repeatThroughMonth}: CategoryEdit,
  context: ChangeContext,
): Change<RepeatResult> {
  const months = listRepeatMonths(draft.month, repeatThroughMonth);
  const keptSeriesId = isMoved(original, draft) ? null : original.seriesId;
  const seriesId =
    keptSeriesId ?? (months.length > 0 ? context.createId() : null);
  const category = {...original, ...draft, seriesId};

  const keptRows = laterRows.filter(row => months.includes(row.month));
  const deletedRows = new Set(laterRows.filter(row => !keptRows.includes(row)));
  const remainingRows = data.categories.filter(row => !deletedRows.has(row));
  const patched = patchRows(replaceRow(remainingRows, category), keptRows, {
    ...getEditedFields(original, draft),
    cardId: draft.cardId,
    seriesId,
  });

  // A gap inside the series was deleted or skipped before, and stays a gap.
  const lastMonth = (laterRows.at(-1) ?? original).month;
  const newMonths = months.filter(
    month => month <= original.month || month > lastMonth,
  );
  const repeated = repeatCategory(
    {...data, categories: patched.categories},
    {category, months: newMonths},
    context,
  );
  const skippedCount = repeated.result.skippedCount + patched.skippedCount;
  return {data: repeated.data, result: {...repeated.result, skippedCount}};
}

/** A moved category no longer continues the earlier months of its series. */
function isMoved(original: CashbackCategory, draft: CategoryDraft): boolean {
  return draft.month !== original.month || draft.cardId !== original.cardId;
}

/** Omits unedited fields, so that later months keep their own status, note or rate. */
function getEditedFields(
  original: CashbackCategory,
  {name, icon, percent, status, note, mccCodes, mccRanges}: CategoryDraft,
): Partial<CategoryDraft> {
  const hasEditedCodes =
    JSON.stringify([mccCodes, mccRanges]) !==
    JSON.stringify([original.mccCodes, original.mccRanges]);
  return {
    ...(name !== original.name && {name}),
    ...(icon !== original.icon && {icon}),
    ...(percent !== original.percent && {percent}),
    ...(status !== original.status && {status}),
    ...(note !== original.note && {note}),
    ...(hasEditedCodes && {mccCodes, mccRanges}),
  };
}

/** Throws `duplicateName` when another row of the card and month has the name. */
function replaceRow(
  categories: CashbackCategory[],
  category: CashbackCategory,
): CashbackCategory[] {
  const otherRows = categories.filter(row => row.id !== category.id);
  indexCardNames(otherRows, category.cardId, [category.month]).add(category);
  return replaceRecords(categories, [category]);
}

/** Applies `patch` to `rows`, except where it would duplicate a name. */
function patchRows(
  categories: CashbackCategory[],
  rows: CashbackCategory[],
  patch: Partial<CashbackCategory> & {cardId: string},
): {categories: CashbackCategory[]; skippedCount: number} {
  if (rows.length === 0) {
    return {categories, skippedCount: 0};
  }
  const nameIndex = indexCardNames(
    categories.filter(row => !rows.includes(row)),
    patch.cardId,
    rows.map(row => row.month),
  );
  const patchedRows = rows
    .map(row => ({...row, ...patch}))
    .filter(row => nameIndex.tryAdd(row));
  return {
    categories: replaceRecords(categories, patchedRows),
    skippedCount: rows.length - patchedRows.length,
  };
}
