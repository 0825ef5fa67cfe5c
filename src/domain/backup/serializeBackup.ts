import {SCHEMA_VERSION} from '../settings/settings';
import type {UserData} from '../userData/userData';

/**
 * Returns the text of a backup file. It has no indentation, so the file is as
 * small as the stored data, and always under the size limit of an import.
 */
export function serializeBackup({
  cards,
  categories,
  merchants,
}: UserData): string {
  return JSON.stringify({
    schemaVersion: SCHEMA_VERSION,
    cards,
    categories,
    merchants,
  });
}
