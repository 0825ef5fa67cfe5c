import {getDayKey} from '../month/month';

/** Returns a name such as "whichback-2027-03-08.json", for the local date. */
export function getBackupFileName(date: Date): string {
  return `whichback-${getDayKey(date)}.json`;
}
