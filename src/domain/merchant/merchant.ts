import {z} from 'zod';

import {mccCodeSchema} from '../mcc/mccCode';

export const merchantSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1).max(40),
  mccCode: mccCodeSchema.nullable(),
  categoryKey: z.string().min(1),
});

/** A shop that the user saved. */
export type Merchant = z.infer<typeof merchantSchema>;
