import type {MonthKey} from '../../month/month';
import type {ImportCandidate} from '../importCandidate';
import {getMergeKey, mergeImportCandidates} from '../mergeImportCandidates';
import {
  parseScreenshotHeading,
  type ScreenshotHeading,
} from '../parseScreenshotHeading';
import {parseScreenshotLines} from '../parseScreenshotLines';
import {resolveHeadingMonth} from './resolveHeadingMonth';
import {getNextRowId, type Review} from './review';
import {isRowEdited, parseRow, type ReviewRow} from './reviewRow';

export interface Screenshot {
  uri: string;
  heading: ScreenshotHeading;
  candidates: ImportCandidate[];
}

export function parseScreenshot(
  uri: string,
  lines: readonly string[],
): Screenshot {
  return {
    uri,
    heading: parseScreenshotHeading(lines),
    candidates: parseScreenshotLines(lines),
  };
}

/** Appends the rows that `review` lacks. No edit is lost. */
export function addScreenshots(
  review: Review,
  screenshots: readonly Screenshot[],
  currentMonth: MonthKey,
): Review {
  const headings = screenshots.map(({heading}) => heading);
  const headingMonths = headings.flatMap(
    heading =>
      resolveHeadingMonth(heading, review.target.month, currentMonth) ?? [],
  );
  const [selectionLimit = null] = [review, ...headings].flatMap(
    source => source.selectionLimit ?? [],
  );
  return {
    target: review.target,
    rows: mergeRows(review.rows, screenshots),
    imageUris: [...review.imageUris, ...screenshots.map(({uri}) => uri)],
    headingMonths: [...new Set([...review.headingMonths, ...headingMonths])],
    selectionLimit,
    isSelectionConfirmed: false,
    suggestion: null,
  };
}

function mergeRows(
  rows: readonly ReviewRow[],
  screenshots: readonly Screenshot[],
): ReviewRow[] {
  const candidateByKey = new Map(
    mergeImportCandidates([
      rows.map(({candidate}) => candidate),
      ...screenshots.map(({candidates}) => candidates),
    ]).map(candidate => [getMergeKey(candidate), candidate]),
  );
  const keptRows = rows.flatMap(row => {
    if (isRowEdited(row)) {
      return row;
    }
    const candidate = candidateByKey.get(getMergeKey(row.candidate));
    return candidate ? {...row, candidate} : [];
  });
  const knownKeys = new Set(keptRows.flatMap(listMergeKeys));
  const firstId = getNextRowId(rows);
  const newRows = [...candidateByKey]
    .filter(([key]) => !knownKeys.has(key))
    .map(([, candidate], index) => ({
      id: firstId + index,
      candidate,
      edits: {},
    }));
  return [...keptRows, ...newRows];
}

/** A row stands both for what was read and for what the user corrected it to. */
function listMergeKeys(row: ReviewRow): string[] {
  const result = parseRow(row);
  return [row.candidate, ...(result.isValid ? [result.draft] : [])].map(
    getMergeKey,
  );
}
