import {z} from 'zod';

import {mccCodeSchema, mccRangeSchema} from '../mcc/mccCode';
import {monthKeySchema} from '../month/month';
import {
  createOptionalTextSchema,
  idSchema,
  nameSchema,
  timestampSchema,
} from '../userData/fieldSchemas';
import {
  MAX_CATEGORY_NOTE_LENGTH,
  MAX_MCC_CHIP_COUNT,
  MAX_PERCENT,
  MIN_PERCENT,
} from '../userData/limits';

export const CATEGORY_STATUSES = [
  'active',
  'conditional',
  'notActivated',
  'capReached',
] as const;

export const percentSchema = z
  .number()
  .min(MIN_PERCENT)
  .max(MAX_PERCENT)
  .refine(
    percent => Math.round(percent * 10) / 10 === percent,
    'percent must have at most one decimal digit.',
  );

const POSSIBLE_MCC_COUNT = 10_000;

/** Refuses an oversized list at once, without validating each of its items. */
const boundedListSchema = z.custom<unknown[]>(
  list => Array.isArray(list) && list.length <= POSSIBLE_MCC_COUNT,
);

const chipLimitCheck = z.refine<{mccCodes: unknown[]; mccRanges: unknown[]}>(
  ({mccCodes, mccRanges}) =>
    mccCodes.length + mccRanges.length <= MAX_MCC_CHIP_COUNT,
  {
    path: ['mccCodes'],
    error: `mccCodes and mccRanges must have at most ${MAX_MCC_CHIP_COUNT} items together.`,
  },
);

export const categoryDraftSchema = z
  .object({
    cardId: idSchema,
    month: monthKeySchema,
    name: nameSchema,
    icon: z.string(),
    percent: percentSchema,
    mccCodes: boundedListSchema.pipe(
      z.array(mccCodeSchema).overwrite(codes => [...new Set(codes)]),
    ),
    mccRanges: boundedListSchema.pipe(z.array(mccRangeSchema)).default([]),
    status: z.enum(CATEGORY_STATUSES).default('active'),
    note: createOptionalTextSchema(MAX_CATEGORY_NOTE_LENGTH),
  })
  .check(chipLimitCheck);

/** Compiled, because a launch validates thousands of categories. */
export const categorySchema = z.compile(
  z
    .object({
      id: idSchema,
      ...categoryDraftSchema.shape,
      seriesId: idSchema.nullable().default(null),
      source: z.enum(['manual', 'screenshot', 'copied']),
      createdAt: timestampSchema,
    })
    .check(chipLimitCheck),
);

export type CashbackCategory = z.infer<typeof categorySchema>;

/** The fields of a category that the user edits. */
export type CategoryDraft = z.infer<typeof categoryDraftSchema>;

export type CategoryStatus = CashbackCategory['status'];

/** "This month", or "This and later months" of the category's series. */
export type SeriesScope = 'month' | 'series';
