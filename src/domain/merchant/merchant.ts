import {z} from 'zod';

import {mccCodeSchema} from '../mcc/mccCode';
import {idSchema, nameSchema} from '../userData/fieldSchemas';

export const merchantDraftSchema = z.object({
  name: nameSchema,
  mccCode: mccCodeSchema.nullable().default(null),
  categoryKey: z.string().min(1),
});

export const merchantSchema = z.object({
  id: idSchema,
  ...merchantDraftSchema.shape,
});

/** A merchant that the user saved. */
export type Merchant = z.infer<typeof merchantSchema>;

/** The fields of a merchant that the user edits. */
export type MerchantDraft = z.infer<typeof merchantDraftSchema>;
