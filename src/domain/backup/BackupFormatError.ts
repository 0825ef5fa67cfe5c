import type {UserData} from '../userData/userData';

/** Identifies a record of a backup file to the user. */
export interface RecordReference {
  collection: keyof UserData;
  /** One-based. */
  recordNumber: number;
  /** Null when the record has no valid name. */
  name: string | null;
}

export type BackupFormatCause =
  | {type: 'notJson' | 'notUtf8' | 'truncated' | 'notBackup'}
  | {type: 'newerVersion'; schemaVersion: number}
  | {
      type: 'invalidValue';
      record: RecordReference;
      /** The JSON key, or null when the record is not an object. */
      field: string | null;
    }
  | {
      type: 'duplicateId' | 'duplicateName' | 'missingCard';
      record: RecordReference;
    }
  | {type: 'cardLimit' | 'categoryLimit' | 'merchantLimit'; maxCount: number}
  | {type: 'storageLimit' | 'tooLarge'; maxMegabytes: number};

/** A file that cannot be imported. Screens translate `cause`. */
export class BackupFormatError extends Error {
  override readonly name = 'BackupFormatError';
  readonly cause: BackupFormatCause;

  constructor(cause: BackupFormatCause) {
    super(`Invalid backup file: ${JSON.stringify(cause)}`);
    this.cause = cause;
  }
}
