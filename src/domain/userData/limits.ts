export const MAX_CARD_COUNT = 100;
export const MAX_CATEGORY_COUNT_PER_CARD_MONTH = 50;
export const MAX_MERCHANT_COUNT = 1000;
/** Codes and ranges of one category together. */
export const MAX_MCC_CHIP_COUNT = 200;

/** Applies to the names of cards, banks, categories and merchants. */
export const MAX_NAME_LENGTH = 40;
export const MAX_CARD_NOTE_LENGTH = 200;
export const MAX_CATEGORY_NOTE_LENGTH = 80;

export const MIN_PERCENT = 0.1;
export const MAX_PERCENT = 100;

export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_STORED_MEGABYTES = 20;
const MAX_STORED_BYTES = MAX_STORED_MEGABYTES * BYTES_PER_MEGABYTE;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** Returns whether the collections' JSON `texts` are too large to store, as UTF-8. */
export function isOverStorageLimit(texts: string[]): boolean {
  const codeUnitCount = texts.reduce((sum, text) => sum + text.length, 0);
  // Counting bytes costs more than a whole save, so it is done only near the limit.
  return (
    codeUnitCount * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_STORED_BYTES &&
    countUtf8Bytes(texts.join('')) > MAX_STORED_BYTES
  );
}

function countUtf8Bytes(json: string): number {
  // An unbounded run of megabytes can overflow the backtracking stack.
  const multiByteText = json.replace(/[ -\u007f]{1,4096}/g, '');
  // Each half of a surrogate pair accounts for two of the pair's four bytes.
  const threeByteText = multiByteText.replace(
    /[\u0080-\u07ff\ud800-\udfff]{1,4096}/g,
    '',
  );
  return json.length + multiByteText.length + threeByteText.length;
}
