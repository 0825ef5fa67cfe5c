/** Key-value storage. Every method rejects on failure. */
export interface Storage {
  /** Resolves null only when `key` is absent. */
  get(key: string): Promise<string | null>;
  getAllKeys(): Promise<string[]>;
  set(key: string, value: string): Promise<void>;
  /** Writes all of `valuesByKey` or none of it. */
  setMany(valuesByKey: Record<string, string>): Promise<void>;
  remove(key: string): Promise<void>;
}
