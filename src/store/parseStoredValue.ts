import type {z} from 'zod';

/** What could be read of a stored text. */
interface ParsedValue<Value> {
  value: Value;
  /** Whether any of the text was left out of `value`. */
  isCorrupt: boolean;
}

/** Validates records one by one, so that only the invalid records are dropped. */
export function parseStoredRecords<Item>(
  text: string | undefined,
  schema: z.ZodType<Item>,
): ParsedValue<Item[]> {
  const rows = text === undefined ? [] : parseJson(text);
  if (!Array.isArray(rows)) {
    return {value: [], isCorrupt: true};
  }
  const records = rows
    .map(row => schema.safeParse(row).data)
    .filter(record => record !== undefined);
  return {value: records, isCorrupt: records.length < rows.length};
}

export function parseStoredRecord<Item>(
  text: string | undefined,
  schema: z.ZodType<Item>,
): ParsedValue<Item | null> {
  if (text === undefined) {
    return {value: null, isCorrupt: false};
  }
  const {data = null, success} = schema.safeParse(parseJson(text));
  return {value: data, isCorrupt: !success};
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
