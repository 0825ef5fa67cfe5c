const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;

/**
 * Splits `text` into one or more chunks of at most `maxLength` UTF-16 code
 * units. A surrogate pair stays in one chunk, because half a pair does not
 * survive conversion to UTF-8. `maxLength` must be at least 2.
 */
export function splitIntoChunks(text: string, maxLength: number): string[] {
  const chunks: string[] = [];
  let start = 0;
  do {
    let end = start + maxLength;
    if ((text.codePointAt(end - 1) ?? 0) > MAX_SINGLE_UNIT_CODE_POINT) {
      end -= 1;
    }
    chunks.push(text.slice(start, end));
    start = end;
  } while (start < text.length);
  return chunks;
}
