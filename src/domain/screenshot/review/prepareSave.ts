import type {CashbackCategory} from '../../category/category';
import type {ImportCategoriesRequest} from '../../category/changes/importCategories';
import type {MonthKey} from '../../month/month';
import {normalizeText} from '../../text/normalizeText';
import {buildReviewContext, resolveRow} from './resolveRow';
import type {Review} from './review';
import {
  getRowName,
  listRowsToSave,
  parseRow,
  type ReviewRow,
} from './reviewRow';

export interface RowField {
  rowId: number;
  field: 'name' | 'percent';
}

type SaveStep =
  | {type: 'fixFields'; fields: RowField[]}
  | {type: 'askMonth'}
  | {type: 'askSelection'}
  | {type: 'save'; request: ImportCategoriesRequest};

/** Returns the first thing that blocks saving `review`, or else the request to store. */
export function prepareSave(
  review: Review,
  categories: CashbackCategory[],
): SaveStep {
  const fields = listInvalidFields(review.rows);
  if (fields.length > 0) {
    return {type: 'fixFields', fields};
  }
  if (listConflictingMonths(review).length > 0) {
    return {type: 'askMonth'};
  }
  if (isOverSelectionLimit(review)) {
    return {type: 'askSelection'};
  }
  const context = buildReviewContext(categories, review.target);
  const rows = listRowsToSave(review.rows).flatMap(
    row => resolveRow(row, context).importedRow ?? [],
  );
  return {type: 'save', request: {...review.target, rows}};
}

/** Returns the first invalid field of each row that is to be saved. */
export function listInvalidFields(rows: readonly ReviewRow[]): RowField[] {
  const duplicateRowIds = findDuplicateRowIds(rows);
  return listRowsToSave(rows).flatMap((row): RowField[] => {
    const result = parseRow(row);
    const errors = result.isValid ? {} : result.errors;
    if (errors.name || duplicateRowIds.has(row.id)) {
      return [{rowId: row.id, field: 'name'}];
    }
    return errors.percent ? [{rowId: row.id, field: 'percent'}] : [];
  });
}

/** Returns the ids of all checked rows that share a name with another checked row. */
export function findDuplicateRowIds(rows: readonly ReviewRow[]): Set<number> {
  const firstIdByName = new Map<string, number>();
  const duplicateRowIds = new Set<number>();
  for (const row of listRowsToSave(rows)) {
    const name = normalizeText(getRowName(row));
    const firstId = firstIdByName.get(name);
    if (firstId === undefined) {
      firstIdByName.set(name, row.id);
    } else if (name !== '') {
      duplicateRowIds.add(firstId).add(row.id);
    }
  }
  return duplicateRowIds;
}

/** Returns the months that headings name in place of the target month. */
export function listConflictingMonths({
  headingMonths,
  target,
}: Review): MonthKey[] {
  return headingMonths.filter(month => month !== target.month);
}

/** A higher limit that the user gave "Help me choose" overrides the heading's. */
function isOverSelectionLimit(review: Review): boolean {
  const {rows, selectionLimit, suggestion, isSelectionConfirmed} = review;
  return (
    selectionLimit !== null &&
    !isSelectionConfirmed &&
    listRowsToSave(rows).length >
      Math.max(selectionLimit, suggestion?.selectionLimit ?? 0)
  );
}
