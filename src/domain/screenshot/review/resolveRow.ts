import type {CashbackCategory, CategoryStatus} from '../../category/category';
import {suggestCategoryIcon} from '../../category/categoryIcons';
import type {ImportedRow} from '../../category/changes/importCategories';
import {indexLatestCategoriesByName} from '../../category/indexLatestCategoriesByName';
import {normalizeText} from '../../text/normalizeText';
import {MAX_NAME_LENGTH} from '../../userData/limits';
import {getNameCondition, type ImportCandidate} from '../importCandidate';
import type {ImportTarget} from './review';
import {
  getRowName,
  isRowChecked,
  parseRow,
  type ReviewRow,
  type RowErrors,
} from './reviewRow';

/** The stored categories that rows are compared with. Names are normalised. */
export interface ReviewContext {
  existingByName: ReadonlyMap<string, CashbackCategory>;
  /** The target card's most recent category of each name, in any month. */
  latestByName: ReadonlyMap<string, CashbackCategory>;
  otherCardCategories: readonly CashbackCategory[];
}

/** A row with the defaults for whatever the user has not picked. */
export interface ResolvedRow {
  icon: string;
  status: CategoryStatus;
  condition: ImportCandidate['condition'];
  isChecked: boolean;
  isRounded: boolean;
  /** The category of this name that the target card has in the target month. */
  existingCategory: CashbackCategory | undefined;
  /** What saving writes. Null when there are `errors`. */
  importedRow: ImportedRow | null;
  errors: RowErrors;
}

export function buildReviewContext(
  categories: CashbackCategory[],
  {cardId, month}: ImportTarget,
): ReviewContext {
  const monthCategories = categories.filter(row => row.month === month);
  return {
    existingByName: indexLatestCategoriesByName(monthCategories, cardId),
    latestByName: indexLatestCategoriesByName(categories, cardId),
    otherCardCategories: monthCategories.filter(row => row.cardId !== cardId),
  };
}

export function resolveRow(
  row: ReviewRow,
  context: ReviewContext,
): ResolvedRow {
  const {candidate, edits} = row;
  const result = parseRow(row);
  const draft = result.isValid ? result.draft : null;
  const name = draft?.name ?? getRowName(row).slice(0, MAX_NAME_LENGTH);
  const normalizedName = normalizeText(name);
  const existingCategory = context.existingByName.get(normalizedName);
  const condition = findCondition(candidate, name);
  const icon =
    edits.icon ??
    (existingCategory ?? context.latestByName.get(normalizedName))?.icon ??
    suggestCategoryIcon(name);
  const status =
    edits.status ??
    getDefaultStatus(condition, draft?.percent, existingCategory);
  return {
    icon,
    status,
    condition,
    isChecked: isRowChecked(row),
    isRounded: candidate.isRounded && edits.percentText === undefined,
    existingCategory,
    importedRow: draft && {...draft, icon, status},
    errors: result.isValid ? {} : result.errors,
  };
}

function findCondition(
  candidate: ImportCandidate,
  name: string,
): ImportCandidate['condition'] {
  if (candidate.condition === 'upTo' || name === candidate.name) {
    return candidate.condition;
  }
  return getNameCondition(name);
}

/** A repeated import keeps the status that the user has given the same rate. */
function getDefaultStatus(
  condition: ImportCandidate['condition'],
  percent: number | undefined,
  existing: CashbackCategory | undefined,
): CategoryStatus {
  if (
    existing &&
    (existing.percent === percent || existing.status !== 'active')
  ) {
    return existing.status;
  }
  return condition ? 'conditional' : 'active';
}
