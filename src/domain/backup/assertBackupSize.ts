import {BYTES_PER_MEGABYTE} from '../userData/limits';
import {BackupFormatError} from './BackupFormatError';

const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE;

/** Call before reading a file, since reading loads all of it into memory. */
export function assertBackupSize(byteCount: number): void {
  if (byteCount > MAX_BACKUP_BYTES) {
    throw new BackupFormatError({
      type: 'tooLarge',
      maxMegabytes: MAX_BACKUP_MEGABYTES,
    });
  }
}
