import {z} from 'zod';

export const mccCodeSchema = z.string().regex(/^\d{4}$/);

export const mccRangeSchema = z
  .object({start: mccCodeSchema, end: mccCodeSchema})
  .refine(range => range.start <= range.end);

/** An inclusive run of consecutive codes. */
export type MccRange = z.infer<typeof mccRangeSchema>;
