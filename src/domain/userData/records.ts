import {z} from 'zod';

import {ValidationError} from './ValidationError';

interface Identified {
  id: string;
}

/** Throws `notFound` when no record has `id`. */
export function getRecord<Item extends Identified>(
  records: Item[],
  id: string,
): Item {
  const record = records.find(candidate => candidate.id === id);
  if (!record) {
    throw new ValidationError('notFound', `No record has id "${id}".`);
  }
  return record;
}

/** Puts each of `replacements` at the index of the record with its id. */
export function replaceRecords<Item extends Identified>(
  records: Item[],
  replacements: Item[],
): Item[] {
  const replacementsById = new Map(
    replacements.map(record => [record.id, record]),
  );
  return records.map(record => replacementsById.get(record.id) ?? record);
}

/** Throws `invalidValue`, so that nothing is saved that the next launch would refuse. */
export function validateRecord<Schema extends z.ZodType>(
  schema: Schema,
  record: z.input<Schema>,
): z.output<Schema> {
  const parsed = schema.safeParse(record);
  if (!parsed.success) {
    throw new ValidationError('invalidValue', z.prettifyError(parsed.error));
  }
  return parsed.data;
}
