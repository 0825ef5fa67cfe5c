import {
  type Dispatch,
  type SetStateAction,
  useCallback,
  useEffect,
  useMemo,
  useState,
} from 'react';

import type {ImportCategoriesRequest} from '@domain/category/changes/importCategories';
import {
  findDuplicateRowIds,
  listConflictingMonths,
  listInvalidFields,
  prepareSave,
  type RowField,
} from '@domain/screenshot/review/prepareSave';
import {buildReviewContext} from '@domain/screenshot/review/resolveRow';
import {
  addBlankRow,
  editRow,
  getNextRowId,
  type Review,
} from '@domain/screenshot/review/review';
import type {RowEdits} from '@domain/screenshot/review/reviewRow';
import {suggestRows} from '@domain/screenshot/review/suggestRows';
import {useAppStore} from '@hooks/useAppStore';
import {useOverlay} from '@hooks/useOverlay';

export interface ReviewFormOptions {
  review: Review;
  onChange: Dispatch<SetStateAction<Review>>;
  onSave: (request: ImportCategoriesRequest) => void;
}

/** Stable for the life of the form, so that rows can be memoised. */
export interface RowActions {
  editRow: (rowId: number, edits: RowEdits) => void;
  focusField: (rowField: RowField) => void;
}

type Question =
  | {type: 'month'; onAnswer: (answeredReview: Review) => void}
  | {type: 'selection'};

export type ReviewForm = ReturnType<typeof useReviewForm>;

export function useReviewForm({review, onChange, onSave}: ReviewFormOptions) {
  const categories = useAppStore(state => state.categories);
  const context = useMemo(
    () => buildReviewContext(categories, review.target),
    [categories, review.target],
  );
  const {overlay, openOverlay, closeOverlay} = useOverlay<Question>();
  const [isHelpOpen, setIsHelpOpen] = useState(review.suggestion !== null);
  const [focusRequest, setFocusRequest] = useState<RowField | null>(null);
  /** A field is not reported while it is first being typed, only once it has blocked a save. */
  const [blockingRowIds, setBlockingRowIds] = useState<number[]>([]);
  const rowActions = useMemo<RowActions>(
    () => ({
      editRow: (rowId, edits) =>
        onChange(current => editRow(current, rowId, edits)),
      focusField: setFocusRequest,
    }),
    [onChange],
  );
  const applySuggestion = useCallback(
    (limit: number) =>
      onChange(current => suggestRows(current, limit, categories)),
    [categories, onChange],
  );

  // Child effects run first, so the field has already handled `focusRequest`.
  useEffect(() => setFocusRequest(null), [focusRequest]);

  function addRow() {
    onChange(addBlankRow(review));
    setFocusRequest({rowId: getNextRowId(review.rows), field: 'name'});
  }

  /** The month comes first, since offers are compared with that month's other cards. */
  function openHelp(nextReview: Review) {
    if (listConflictingMonths(nextReview).length > 0) {
      openOverlay({type: 'month', onAnswer: openHelp});
      return;
    }
    onChange(nextReview);
    setIsHelpOpen(true);
    if (nextReview.selectionLimit !== null) {
      applySuggestion(nextReview.selectionLimit);
    }
  }

  function closeHelp() {
    setIsHelpOpen(false);
    onChange({...review, suggestion: null});
  }

  /** Saves `nextReview`, or shows the next thing that blocks it. */
  function submitReview(nextReview: Review) {
    onChange(nextReview);
    const step = prepareSave(nextReview, categories);
    if (step.type === 'save') {
      onSave(step.request);
    } else if (step.type === 'fixFields') {
      setBlockingRowIds(step.fields.map(({rowId}) => rowId));
      setFocusRequest(step.fields[0] ?? null);
    } else if (step.type === 'askMonth') {
      openOverlay({type: 'month', onAnswer: submitReview});
    } else {
      openOverlay({type: 'selection'});
    }
  }

  return {
    review,
    context,
    question: overlay,
    isHelpOpen,
    focusRequest,
    blockingRowIds,
    duplicateRowIds: findDuplicateRowIds(review.rows),
    invalidRowCount: listInvalidFields(
      review.rows.filter(({id}) => blockingRowIds.includes(id)),
    ).length,
    rowActions,
    setReview: onChange,
    addRow,
    askMonth: () => openOverlay({type: 'month', onAnswer: onChange}),
    openHelp: () => openHelp(review),
    closeHelp,
    applySuggestion,
    submitReview,
    closeQuestion: closeOverlay,
  };
}
