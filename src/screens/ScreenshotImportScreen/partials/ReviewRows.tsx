import {useDeferredValue} from 'react';

import {Panel} from '@components/atoms/Panel';
import type {ReviewRow} from '@domain/screenshot/review/reviewRow';
import type {ReviewForm} from '../useReviewForm';
import {ReviewRowItem} from './row/ReviewRowItem';

/** Exceeds one screen of rows. The rest mount in an interruptible render after the first frame. */
const INITIAL_ROW_COUNT = 12;

interface ReviewRowsProps {
  rows: ReviewRow[];
  form: ReviewForm;
}

/** Not virtualised, so that any row's field can take the focus and keep it while scrolling. */
export function ReviewRows({rows, form}: ReviewRowsProps) {
  const mountedRowCount = useDeferredValue(Infinity, INITIAL_ROW_COUNT);
  const {review, focusRequest} = form;
  return (
    <Panel>
      {rows.slice(0, mountedRowCount).map((row, index) => (
        <ReviewRowItem
          key={row.id}
          row={row}
          context={form.context}
          explanation={review.suggestion?.explanationByRowId.get(row.id)}
          fieldToFocus={
            focusRequest?.rowId === row.id ? focusRequest.field : null
          }
          isDuplicate={form.duplicateRowIds.has(row.id)}
          hasBlockedSave={form.blockingRowIds.includes(row.id)}
          hasDivider={index > 0}
          actions={form.rowActions}
        />
      ))}
    </Panel>
  );
}
