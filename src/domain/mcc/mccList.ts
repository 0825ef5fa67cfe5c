import {formatMccCode, type MccRange} from './mccCode';

/** Single codes and ranges. Each of either is one chip in a category's form. */
export type MccList = {mccCodes: string[]; mccRanges: MccRange[]};

/** Shorter runs of consecutive codes are stored as single codes. */
const MIN_RANGE_CODE_COUNT = 5;

/** An inclusive run of consecutive codes, as numbers. */
type Interval = {start: number; end: number};

export function includesMccCode(list: MccList, code: string): boolean {
  return (
    list.mccCodes.includes(code) ||
    list.mccRanges.some(range => range.start <= code && code <= range.end)
  );
}

/** Counts distinct codes, including those inside ranges. */
export function countMccCodes(list: MccList): number {
  return mergeIntoIntervals([list]).reduce(
    (codeCount, interval) => codeCount + getIntervalLength(interval),
    0,
  );
}

export function countMccChips(list: MccList): number {
  return list.mccCodes.length + list.mccRanges.length;
}

/**
 * Returns the union of `lists` in canonical form: ascending, without
 * duplicates, and with every run of 5 or more consecutive codes as one range.
 */
export function mergeMccLists(...lists: MccList[]): MccList {
  const union: MccList = {mccCodes: [], mccRanges: []};
  for (const interval of mergeIntoIntervals(lists)) {
    if (getIntervalLength(interval) >= MIN_RANGE_CODE_COUNT) {
      union.mccRanges.push({
        start: formatMccCode(interval.start),
        end: formatMccCode(interval.end),
      });
    } else {
      union.mccCodes.push(...listIntervalCodes(interval));
    }
  }
  return union;
}

export function formatMccRange(range: MccRange): string {
  return `${range.start}–${range.end}`;
}

/** Returns ascending intervals that neither overlap nor touch. */
function mergeIntoIntervals(lists: MccList[]): Interval[] {
  const intervals = lists
    .flatMap(list => [
      ...list.mccCodes.map(code => ({start: code, end: code})),
      ...list.mccRanges,
    ])
    .map(range => ({start: Number(range.start), end: Number(range.end)}))
    .sort((first, second) => first.start - second.start);

  const mergedIntervals: Interval[] = [];
  for (const interval of intervals) {
    const previous = mergedIntervals.at(-1);
    if (previous && interval.start <= previous.end + 1) {
      previous.end = Math.max(previous.end, interval.end);
    } else {
      mergedIntervals.push(interval);
    }
  }
  return mergedIntervals;
}

function getIntervalLength(interval: Interval): number {
  return interval.end - interval.start + 1;
}

function listIntervalCodes(interval: Interval): string[] {
  return Array.from({length: getIntervalLength(interval)}, (_, offset) =>
    formatMccCode(interval.start + offset),
  );
}
