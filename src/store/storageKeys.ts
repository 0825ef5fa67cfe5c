export const STORAGE_KEYS = {
  cards: 'whichback.v1.cards',
  categories: 'whichback.v1.categories',
  merchants: 'whichback.v1.merchants',
  settings: 'whichback.v1.settings',
} as const;

const CORRUPT_KEY_INFIX = '.corrupt.';

/** Returns the key that keeps the unreadable text of `key`. */
export function getCorruptKey(key: string, now: Date): string {
  return `${key}${CORRUPT_KEY_INFIX}${now.getTime()}`;
}

export function isCorruptKey(key: string): boolean {
  return key.includes(CORRUPT_KEY_INFIX);
}
