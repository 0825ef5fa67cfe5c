import dayjs from 'dayjs';

/** Returns a name such as "whichback-2027-03-08.json", for the local date. */
export function getBackupFileName(date: Date): string {
  return `whichback-${dayjs(date).format('YYYY-MM-DD')}.json`;
}
