import {z} from 'zod';

import {cardSchema} from '../card/card';
import {categorySchema} from '../category/category';
import {merchantSchema} from '../merchant/merchant';
import {SCHEMA_VERSION} from '../settings/settings';
import type {UserData} from '../userData/userData';
import {assertBackupRules} from './assertBackupRules';
import {assertBackupSize} from './assertBackupSize';
import {BackupFormatError} from './BackupFormatError';
import {isTruncatedJson} from './isTruncatedJson';
import {parseBackupRecords} from './parseBackupRecords';

export {BackupFormatError};

interface Backup extends UserData {
  schemaVersion: typeof SCHEMA_VERSION;
}

const newerEnvelopeSchema = z.object({
  schemaVersion: z.int().gt(SCHEMA_VERSION),
});

/** Visits no item, so that validation can stop at the first invalid record. */
const collectionSchema = z.custom<unknown[]>(Array.isArray);

const envelopeSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  cards: collectionSchema,
  categories: collectionSchema,
  merchants: collectionSchema.nullish(),
});

/** Returns all of the file's data, or throws `BackupFormatError`. */
export function parseBackup(text: string): Backup {
  // A code unit takes at least one byte.
  assertBackupSize(text.length);
  const {schemaVersion, cards, categories, merchants} = parseEnvelope(
    // `trim` also removes a byte-order mark.
    parseJson(text.trim()),
  );
  const data = {
    cards: parseBackupRecords('cards', cardSchema, cards),
    categories: parseBackupRecords('categories', categorySchema, categories),
    merchants: parseBackupRecords('merchants', merchantSchema, merchants ?? []),
  };
  assertBackupRules(data);
  return {schemaVersion, ...data};
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    const isTruncated = text === '' || isTruncatedJson(text);
    throw new BackupFormatError({type: isTruncated ? 'truncated' : 'notJson'});
  }
}

function parseEnvelope(json: unknown) {
  const newerEnvelope = newerEnvelopeSchema.safeParse(json);
  if (newerEnvelope.success) {
    throw new BackupFormatError({type: 'newerVersion', ...newerEnvelope.data});
  }
  const envelope = envelopeSchema.safeParse(json);
  if (!envelope.success) {
    throw new BackupFormatError({type: 'notBackup'});
  }
  return envelope.data;
}
