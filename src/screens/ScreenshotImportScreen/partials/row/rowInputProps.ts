import type {RowEdits} from '@domain/screenshot/review/reviewRow';

export interface RowInputProps {
  /** Identifies the row to a screen reader. */
  name: string;
  value: string;
  hasError: boolean;
  isFocusRequested: boolean;
  onEdit: (edits: RowEdits) => void;
}
