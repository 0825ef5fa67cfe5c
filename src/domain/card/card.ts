import {z} from 'zod';

import {monthKeySchema} from '../month/month';

export const cardSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1).max(40),
  bank: z.string().max(40).nullable(),
  last4: z
    .string()
    .regex(/^\d{4}$/)
    .nullable(),
  color: z.string().regex(/^#[\da-f]{6}$/i),
  note: z.string().max(200).nullable(),
  sortIndex: z.int(),
  skippedMonths: z.array(monthKeySchema).default([]),
  createdAt: z.iso.datetime({offset: true}),
  updatedAt: z.iso.datetime({offset: true}),
});

export type Card = z.infer<typeof cardSchema>;
