import {z} from 'zod';

import {mccCodeSchema, mccRangeSchema} from '../mcc/mccCode';
import {monthKeySchema} from '../month/month';

export const CATEGORY_STATUSES = [
  'active',
  'conditional',
  'notActivated',
  'capReached',
] as const;

export const categorySchema = z.object({
  id: z.string().min(1),
  cardId: z.string().min(1),
  month: monthKeySchema,
  name: z.string().min(1).max(40),
  icon: z.string(),
  percent: z.number().min(0.1).max(100),
  mccCodes: z.array(mccCodeSchema),
  mccRanges: z.array(mccRangeSchema).default([]),
  status: z.enum(CATEGORY_STATUSES).default('active'),
  note: z.string().max(80).nullable().default(null),
  seriesId: z.string().nullable().default(null),
  source: z.enum(['manual', 'screenshot', 'copied']),
  createdAt: z.iso.datetime({offset: true}),
});

export type CashbackCategory = z.infer<typeof categorySchema>;

export type CategoryStatus = CashbackCategory['status'];
