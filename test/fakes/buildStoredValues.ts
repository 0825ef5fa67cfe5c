import {STORAGE_KEYS} from '@store/storageKeys';

export type ValuesByName = Partial<Record<keyof typeof STORAGE_KEYS, unknown>>;

/** Returns the texts by storage key. A string is stored as it is, and any other value as JSON. */
export function buildStoredValues(
  valuesByName: ValuesByName,
): Record<string, string> {
  const values = new Map(Object.entries(valuesByName));
  const textsByKey: Record<string, string> = {};
  for (const [name, key] of Object.entries(STORAGE_KEYS)) {
    const value = values.get(name);
    if (value !== undefined) {
      textsByKey[key] =
        typeof value === 'string' ? value : JSON.stringify(value);
    }
  }
  return textsByKey;
}
