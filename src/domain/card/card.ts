import {z} from 'zod';

import {monthKeySchema} from '../month/month';
import {
  createOptionalTextSchema,
  idSchema,
  nameSchema,
  timestampSchema,
} from '../userData/fieldSchemas';
import {MAX_CARD_NOTE_LENGTH, MAX_NAME_LENGTH} from '../userData/limits';

/** RGB, RGBA, RRGGBB or RRGGBBAA, with an optional "#". */
const HEX_COLOR = /^#?([\da-f]{3,4}|[\da-f]{6}|[\da-f]{8})$/i;

/** Returns "#RRGGBB" for a `HEX_COLOR`, without its alpha channel. */
function normalizeHexColor(color: string): string {
  const digits = color.replace('#', '').toUpperCase();
  const longDigits = digits.length < 6 ? digits.replace(/./g, '$&$&') : digits;
  return `#${longDigits.slice(0, 6)}`;
}

export const cardDraftSchema = z.object({
  name: nameSchema,
  bank: createOptionalTextSchema(MAX_NAME_LENGTH),
  last4: z
    .string()
    .regex(/^\d{4}$/)
    .nullable()
    .default(null),
  color: z.string().regex(HEX_COLOR).overwrite(normalizeHexColor),
  note: createOptionalTextSchema(MAX_CARD_NOTE_LENGTH),
});

export const cardSchema = z.object({
  id: idSchema,
  ...cardDraftSchema.shape,
  sortIndex: z.int(),
  skippedMonths: z.array(monthKeySchema).default([]),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type Card = z.infer<typeof cardSchema>;

/** The fields of a card that the user edits. */
export type CardDraft = z.infer<typeof cardDraftSchema>;
