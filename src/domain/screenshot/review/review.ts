import type {MonthKey} from '../../month/month';
import type {ExplainedOffer} from '../../ranking/offers/explainOffers';
import type {Offer} from '../../ranking/offers/spendingSegments';
import type {ImportCandidate} from '../importCandidate';
import {isRowChecked, type ReviewRow, type RowEdits} from './reviewRow';

export interface ImportTarget {
  cardId: string;
  month: MonthKey;
  repeatThroughMonth?: MonthKey | null;
}

/** The outcome of "Help me choose". */
export interface Suggestion {
  selectionLimit: number;
  explanationByRowId: ReadonlyMap<number, ExplainedOffer<Offer>>;
}

export interface Review {
  target: ImportTarget;
  rows: ReviewRow[];
  imageUris: string[];
  /** Months that headings have named since the user last chose one. */
  headingMonths: MonthKey[];
  /** How many offers a heading lets the user choose. */
  selectionLimit: number | null;
  /** Whether the user has said which of the offers were chosen. */
  isSelectionConfirmed: boolean;
  /** Dropped when the target or the screenshots change, since it depends on both. */
  suggestion: Suggestion | null;
}

const BLANK_CANDIDATE: ImportCandidate = {
  name: '',
  percent: null,
  selected: true,
  condition: null,
  isRounded: false,
};

export function createReview(target: ImportTarget): Review {
  return {
    target,
    rows: [],
    imageUris: [],
    headingMonths: [],
    selectionLimit: null,
    isSelectionConfirmed: false,
    suggestion: null,
  };
}

export function getNextRowId(rows: readonly ReviewRow[]): number {
  return (rows.at(-1)?.id ?? 0) + 1;
}

export function addBlankRow(review: Review): Review {
  const id = getNextRowId(review.rows);
  const row = {id, candidate: BLANK_CANDIDATE, edits: {isChecked: true}};
  return {...review, rows: [...review.rows, row]};
}

/** Every other row keeps its identity, so that only the edited one renders again. */
export function editRow(review: Review, id: number, edits: RowEdits): Review {
  return {
    ...review,
    rows: review.rows.map(row =>
      row.id === id ? applyEdits(row, edits) : row,
    ),
  };
}

/** Checks the rows of `rowIds` and unchecks all others. */
export function setCheckedRows(
  review: Review,
  rowIds: readonly number[],
): Review {
  const checkedIds = new Set(rowIds);
  return {
    ...review,
    rows: review.rows.map(row => {
      const isChecked = checkedIds.has(row.id);
      return isChecked === isRowChecked(row)
        ? row
        : applyEdits(row, {isChecked});
    }),
  };
}

export function confirmSelection(
  review: Review,
  rowIds: readonly number[],
): Review {
  return {...setCheckedRows(review, rowIds), isSelectionConfirmed: true};
}

export function setTargetCard(review: Review, cardId: string): Review {
  return setTarget(review, {...review.target, cardId});
}

/** Also answers the month question. */
export function setTargetMonth(review: Review, month: MonthKey): Review {
  return {...setTarget(review, {...review.target, month}), headingMonths: []};
}

export function setRepeatThroughMonth(
  review: Review,
  repeatThroughMonth: MonthKey | null,
): Review {
  return {...review, target: {...review.target, repeatThroughMonth}};
}

function setTarget(review: Review, target: ImportTarget): Review {
  const isUnchanged =
    target.cardId === review.target.cardId &&
    target.month === review.target.month;
  return isUnchanged ? review : {...review, target, suggestion: null};
}

function applyEdits(row: ReviewRow, edits: RowEdits): ReviewRow {
  return {...row, edits: {...row.edits, ...edits}};
}
