import {splitIntoWords} from '../text/normalizeText';
import {getMccEntry, listMccEntries, type MccEntry} from './mccEntries';
import {searchMccEntriesByWords} from './searchMccEntriesByWords';

/** Bounds the work on pasted text. Every description is shorter. */
const MAX_QUERY_LENGTH = 200;

/** "MCC", also typed in Cyrillic or joined to the digits, and "code". */
const LABEL_PATTERN = /^(?:mcc|мсс|codes?|коды?)(?=\d|$)/;

/**
 * Returns the entries for a code, a code prefix, or words and word prefixes in
 * any order, best first.
 */
export function searchMccEntries(query: string): MccEntry[] {
  const words = splitIntoWords(query.trim().slice(0, MAX_QUERY_LENGTH))
    .map(word => word.replace(LABEL_PATTERN, ''))
    .filter(word => word !== '');

  const codes = words.filter(word => /^\d{4}$/.test(word));
  if (codes.length > 0) {
    return [...new Set(codes)].flatMap(code => getMccEntry(code) ?? []);
  }
  const digits = words.join('');
  return /^\d+$/.test(digits)
    ? searchByCodePrefix(digits)
    : searchMccEntriesByWords(words);
}

function searchByCodePrefix(prefix: string): MccEntry[] {
  const entries = listMccEntries().filter(({code}) => code.startsWith(prefix));
  // Statements and spreadsheets drop the leading zero: 742 is 0742.
  const paddedEntry = getMccEntry(`0${prefix}`);
  return paddedEntry ? [paddedEntry, ...entries] : entries;
}
