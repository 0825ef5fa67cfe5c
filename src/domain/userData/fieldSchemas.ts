import {z} from 'zod';

import {MAX_NAME_LENGTH} from './limits';

/** Neither whitespace, a zero-width format character nor a combining mark. */
const VISIBLE_CHARACTER = /[^\s\p{Cf}\p{Mn}]/u;

export const idSchema = z.string().min(1);

export const timestampSchema = z.iso.datetime({offset: true});

export const nameSchema = z
  .string()
  .trim()
  .regex(VISIBLE_CHARACTER)
  .max(MAX_NAME_LENGTH);

/** Returns a schema of trimmed text in which blank or absent text is null. */
export function createOptionalTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .transform(text => text || null)
    .nullable()
    .default(null);
}
