/** Records are immutable, so a save serialises only those that it changed. */
const jsonByRecord = new WeakMap<object, string>();

/** Returns the same text as `JSON.stringify(records)`. */
export function serializeRecords(records: object[]): string {
  return `[${records.map(serializeRecord).join(',')}]`;
}

function serializeRecord(record: object): string {
  let json = jsonByRecord.get(record);
  if (json === undefined) {
    json = JSON.stringify(record);
    jsonByRecord.set(record, json);
  }
  return json;
}
