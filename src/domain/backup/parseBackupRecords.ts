import {z} from 'zod';

import {nameSchema} from '../userData/fieldSchemas';
import type {UserData} from '../userData/userData';
import {BackupFormatError, type RecordReference} from './BackupFormatError';

const namedRecordSchema = z.object({name: nameSchema});

export function getRecordReference(
  collection: keyof UserData,
  index: number,
  value: unknown,
): RecordReference {
  const name = namedRecordSchema.safeParse(value).data?.name ?? null;
  return {collection, recordNumber: index + 1, name};
}

/** Throws at the first of `values` that is invalid or repeats an id. */
export function parseBackupRecords<Item extends {id: string}>(
  collection: keyof UserData,
  schema: z.ZodType<Item>,
  values: unknown[],
): Item[] {
  const ids = new Set<string>();
  return values.map((value, index) => {
    const parsed = schema.safeParse(value);
    if (!parsed.success) {
      throw new BackupFormatError({
        type: 'invalidValue',
        record: getRecordReference(collection, index, value),
        field: parsed.error.issues[0]?.path[0]?.toString() ?? null,
      });
    }
    if (ids.has(parsed.data.id)) {
      throw new BackupFormatError({
        type: 'duplicateId',
        record: getRecordReference(collection, index, value),
      });
    }
    ids.add(parsed.data.id);
    return parsed.data;
  });
}
