import type {TFunction} from 'i18next';

import type {
  BackupFormatCause,
  RecordReference,
} from '@domain/backup/BackupFormatError';
import {en} from './locales/en';

/** Returns the line below "File not recognised". */
export function describeBackupError(
  cause: BackupFormatCause,
  t: TFunction,
): string {
  switch (cause.type) {
    case 'notJson':
    case 'notUtf8':
    case 'truncated':
    case 'notBackup':
    case 'newerVersion':
      return t(`backup.formatError.${cause.type}`);
    case 'invalidValue':
      return describeInvalidValue(
        describeRecord(cause.record, t),
        cause.field,
        t,
      );
    case 'duplicateId':
    case 'duplicateName':
    case 'missingCard':
      return t(`backup.formatError.${cause.type}`, {
        record: describeRecord(cause.record, t),
      });
    case 'cardLimit':
    case 'categoryLimit':
    case 'merchantLimit':
      return t(`backup.formatError.${cause.type}`, {limit: cause.maxCount});
    case 'storageLimit':
    case 'tooLarge':
      return t(`backup.formatError.${cause.type}`, {limit: cause.maxMegabytes});
  }
}

function describeRecord(
  {collection, recordNumber, name}: RecordReference,
  t: TFunction,
): string {
  const kind = t(`backup.records.${collection}`);
  return name === null
    ? t('backup.records.unnamed', {kind, recordNumber})
    : t('backup.records.named', {kind, recordNumber, name});
}

function describeInvalidValue(
  record: string,
  field: string | null,
  t: TFunction,
): string {
  return isFieldName(field)
    ? t('backup.formatError.invalidValue', {
        record,
        field: t(`backup.fields.${field}`),
      })
    : t('backup.formatError.invalidRecord', {record});
}

function isFieldName(
  field: string | null,
): field is keyof typeof en.backup.fields {
  return field !== null && Object.hasOwn(en.backup.fields, field);
}
