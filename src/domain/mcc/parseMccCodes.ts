import type {MccRange} from './mccCode';
import {mergeMccLists} from './mccList';

type ParsedMccCodes = {
  codes: string[];
  ranges: MccRange[];
  /** Distinct tokens that are neither a code nor an ascending range, as typed. */
  invalidTokens: string[];
};

/** Hyphens, dashes and minus signs, as the body of a character class. */
const DASHES = '\\-\\u2010-\\u2015\\u2212\\uFE58\\uFE63\\uFF0D';
/** Whitespace, zero-width and direction marks, list punctuation, quotes and brackets. */
const SEPARATORS =
  '\\s\\u200B-\\u200F\\u202A-\\u202E\\u2060,;:/&|•·*"\'`«»“”„‘’()[\\]{}';
const INLINE_SPACE = '[^\\S\\r\\n]';
const WORD = `[^${SEPARATORS}${DASHES}]+`;
const JOINING_DASH = `(?![${DASHES}]+\\s+[a-zа-я])[${DASHES}]+`;

/**
 * A dash joins the words around it into one token, also when the line wraps
 * after it. It joins nothing as a bullet at the start of a line, or before a
 * caption, as in "5411 – Groceries".
 */
const TOKEN_PATTERN = new RegExp(
  `${WORD}(?:${INLINE_SPACE}*${JOINING_DASH}(?:\\s*${WORD})?)*`,
  'gi',
);

/** "MCC", "MCC-коды", "codes" and the like. "МСС" is often typed in Cyrillic. */
const LABEL = `(?:(?:[mм][cс]{2}s?|codes?|коды?)[\\s${DASHES}]*){0,2}`;
const FILLER_PATTERN = new RegExp(`^(?:${LABEL}|and|or|и|или)\\.?$`, 'i');
/** A whole token. Captures a code and, for a range, its end. */
const RANGE_PATTERN = new RegExp(
  `^${LABEL}(\\d{4})(?:\\s*[${DASHES}]+\\s*(\\d{4}))?\\.?$`,
  'i',
);

/** "3000 to 3299", "с 3000 по 3299". */
const WORDED_RANGE_PATTERN =
  /(?:(?:from|от|[сc])\s+)?(\d{4})\s+(?:to|through|thru|по|до)\s+(\d{4})(?:\s+(?:inclusive|включительно))?/gi;

/**
 * Parses a typed or pasted list of codes and ranges. `codes` and `ranges` are
 * in the canonical form of `mergeMccLists`, however `text` groups them.
 */
export function parseMccCodes(text: string): ParsedMccCodes {
  const mccRanges: MccRange[] = [];
  const invalidTokens: string[] = [];
  const tokens = text
    .replace(WORDED_RANGE_PATTERN, '$1–$2')
    .match(TOKEN_PATTERN);
  for (const token of new Set(tokens)) {
    const range = parseRange(token);
    if (range) {
      mccRanges.push(range);
    } else if (!FILLER_PATTERN.test(token)) {
      invalidTokens.push(token);
    }
  }
  const list = mergeMccLists({mccCodes: [], mccRanges});
  return {codes: list.mccCodes, ranges: list.mccRanges, invalidTokens};
}

/** Reads a single code as a range of one. */
function parseRange(token: string): MccRange | null {
  const [, start, end = start] = RANGE_PATTERN.exec(token) ?? [];
  return start && end && start <= end ? {start, end} : null;
}
