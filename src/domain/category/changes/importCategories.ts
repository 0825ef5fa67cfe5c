import type {MonthKey} from '../../month/month';
import {normalizeText} from '../../text/normalizeText';
import {
  getRecord,
  replaceRecords,
  validateRecord,
} from '../../userData/records';
import type {Change, ChangeContext, UserData} from '../../userData/userData';
import {ValidationError} from '../../userData/ValidationError';
import {type CashbackCategory, categorySchema} from '../category';
import {indexLatestCategoriesByName} from '../indexLatestCategoriesByName';
import {CategoryNameIndex} from './CategoryNameIndex';
import {listRepeatMonths, startSeries} from './series';

export type ImportedRow = Pick<
  CashbackCategory,
  'name' | 'percent' | 'icon' | 'status'
>;

export interface ImportCategoriesRequest {
  cardId: string;
  month: MonthKey;
  /** Makes a series of each row that is not in one yet. */
  repeatThroughMonth?: MonthKey | null;
  rows: ImportedRow[];
}

export interface ImportCategoriesResult {
  addedCount: number;
  updatedCount: number;
  /** Rows that the card already has, unchanged. */
  skippedCount: number;
}

/**
 * Saves the reviewed rows of a screenshot. A name that the month already has is
 * updated and keeps its codes; a new one inherits the card's latest codes for it.
 */
export function importCategories(
  data: UserData,
  {cardId, month, repeatThroughMonth = null, rows}: ImportCategoriesRequest,
  context: ChangeContext,
): Change<ImportCategoriesResult> {
  getRecord(data.cards, cardId);
  const monthRows = data.categories.filter(
    row => row.month === month && row.cardId === cardId,
  );
  const nameIndex = new CategoryNameIndex(monthRows);
  const existingByName = indexLatestCategoriesByName(monthRows, cardId);
  const latestByName = indexLatestCategoriesByName(data.categories, cardId);

  const addedRows: CashbackCategory[] = [];
  const updatedRows: CashbackCategory[] = [];
  const rowsByName = indexRowsByName(rows);
  for (const [name, row] of rowsByName) {
    const existing = existingByName.get(name);
    if (!existing) {
      const fields = {...row, cardId, month};
      const category = createCategory(fields, latestByName.get(name), context);
      nameIndex.add(category);
      addedRows.push(category);
    } else if (hasChangedFields(existing, row)) {
      updatedRows.push(applyImportedRow(existing, row));
    }
  }

  const categories = replaceRecords(data.categories, updatedRows).concat(
    addedRows,
  );
  const savedRows = replaceRecords(monthRows, updatedRows)
    .filter(row => rowsByName.has(normalizeText(row.name)))
    .concat(addedRows);
  const months = listRepeatMonths(month, repeatThroughMonth);
  return {
    data: startSeries(
      {...data, categories},
      {rows: savedRows, months},
      context,
    ),
    result: {
      addedCount: addedRows.length,
      updatedCount: updatedRows.length,
      skippedCount: rows.length - addedRows.length - updatedRows.length,
    },
  };
}

/** Throws `duplicateName` when two of `rows` have one name. */
function indexRowsByName(rows: ImportedRow[]): Map<string, ImportedRow> {
  const rowsByName = new Map(rows.map(row => [normalizeText(row.name), row]));
  if (rowsByName.size < rows.length) {
    throw new ValidationError('duplicateName');
  }
  return rowsByName;
}

function createCategory(
  fields: ImportedRow & Pick<CashbackCategory, 'cardId' | 'month'>,
  latest: CashbackCategory | undefined,
  context: ChangeContext,
): CashbackCategory {
  return validateRecord(categorySchema, {
    ...fields,
    id: context.createId(),
    mccCodes: latest?.mccCodes ?? [],
    mccRanges: latest?.mccRanges ?? [],
    source: 'screenshot',
    createdAt: context.timestamp,
  });
}

/** Whether importing `row` changes the existing `category`. */
export function hasChangedFields(
  category: CashbackCategory,
  row: ImportedRow,
): boolean {
  return (
    row.percent !== category.percent ||
    row.icon !== category.icon ||
    row.status !== category.status
  );
}

function applyImportedRow(
  category: CashbackCategory,
  {percent, icon, status}: ImportedRow,
): CashbackCategory {
  return validateRecord(categorySchema, {
    ...category,
    percent,
    icon,
    status,
    source: 'screenshot',
  });
}
