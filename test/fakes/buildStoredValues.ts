import type {UserData} from '@domain/userData/userData';
import {STORAGE_KEYS} from '@store/storageKeys';

/** Returns `data` as the app stores it. */
export function buildStoredValues({
  cards = [],
  categories = [],
  merchants = [],
}: Partial<UserData>): Record<string, string> {
  return {
    [STORAGE_KEYS.cards]: JSON.stringify(cards),
    [STORAGE_KEYS.categories]: JSON.stringify(categories),
    [STORAGE_KEYS.merchants]: JSON.stringify(merchants),
  };
}
