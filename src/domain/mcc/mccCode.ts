import {z} from 'zod';

export const MCC_CODE_LENGTH = 4;

export const mccCodeSchema = z.string().regex(/^\d{4}$/);

export const mccRangeSchema = z
  .object({start: mccCodeSchema, end: mccCodeSchema})
  .refine(range => range.start <= range.end);

/** An inclusive run of consecutive codes. */
export type MccRange = z.infer<typeof mccRangeSchema>;

/** Restores the leading zeros of a numeric code: 742 is "0742". */
export function formatMccCode(value: number): string {
  return String(value).padStart(MCC_CODE_LENGTH, '0');
}
