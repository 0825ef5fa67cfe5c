import type {CategoryStatus} from '../../category/category';
import {parsePercent, type PercentErrorCode} from '../../category/parsePercent';
import {nameSchema} from '../../userData/fieldSchemas';
import {
  type FormResult,
  getNameErrorCode,
  type NameErrorCode,
} from '../../userData/formResult';
import type {ImportCandidate} from '../importCandidate';

/** `name` and `percentText` are as typed. */
export interface RowEdits {
  name?: string;
  percentText?: string;
  icon?: string;
  status?: CategoryStatus;
  isChecked?: boolean;
}

/** What was read stays apart from what the user changed, so a later screenshot can be merged. */
export interface ReviewRow {
  id: number;
  candidate: ImportCandidate;
  edits: RowEdits;
}

export interface RowErrors {
  name?: NameErrorCode;
  percent?: PercentErrorCode;
}

export function getRowName({candidate, edits}: ReviewRow): string {
  return edits.name ?? candidate.name;
}

function getRowPercentText({candidate, edits}: ReviewRow): string {
  return edits.percentText ?? String(candidate.percent ?? '');
}

/** Typing a percent beside other text checks it, so that it is not left out unnoticed. */
export function isRowChecked({candidate, edits}: ReviewRow): boolean {
  return edits.isChecked ?? (candidate.selected || Boolean(edits.percentText));
}

export function isRowEdited({edits}: ReviewRow): boolean {
  return Object.keys(edits).length > 0;
}

/** Whether `row` was read as cashback or added manually. The rest is "Other text". */
export function isOfferRow({candidate}: ReviewRow): boolean {
  return candidate.selected;
}

/** Returns the checked rows, except those with neither a name nor a percent. */
export function listRowsToSave(rows: readonly ReviewRow[]): ReviewRow[] {
  return rows.filter(
    row =>
      isRowChecked(row) &&
      (getRowName(row) + getRowPercentText(row)).trim() !== '',
  );
}

export function parseRow(
  row: ReviewRow,
): FormResult<{name: string; percent: number}, RowErrors> {
  const name = nameSchema.safeParse(getRowName(row).replace(/\s+/g, ' '));
  const percent = parsePercent(getRowPercentText(row));
  if (name.success && percent.isValid) {
    return {isValid: true, draft: {name: name.data, percent: percent.percent}};
  }
  const [nameIssue] = name.error?.issues ?? [];
  return {
    isValid: false,
    errors: {
      ...(nameIssue && {name: getNameErrorCode(nameIssue)}),
      ...(!percent.isValid && {percent: percent.error}),
    },
  };
}
