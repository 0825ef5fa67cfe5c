import {z} from 'zod';

import {type MonthKey, monthKeySchema} from '../month/month';
import {LANGUAGES} from '../text/language';
import {timestampSchema} from '../userData/fieldSchemas';

export const SCHEMA_VERSION = 1;

export const DISPLAY_MODES = ['list', 'icons', 'tags'] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const LANGUAGE_SETTINGS = ['system', ...LANGUAGES] as const;

const DEFAULT_REMINDER_DAY_OF_MONTH = 28;

export const settingsSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  displayMode: z.enum(DISPLAY_MODES).default('list'),
  selectedMonth: monthKeySchema,
  appearance: z.enum(APPEARANCES).default('system'),
  language: z.enum(LANGUAGE_SETTINGS).default('system'),
  reminder: z
    .object({isEnabled: z.boolean(), dayOfMonth: z.int().min(1).max(31)})
    .default({isEnabled: false, dayOfMonth: DEFAULT_REMINDER_DAY_OF_MONTH}),
  lastExportedAt: timestampSchema.nullable().default(null),
});

export type Settings = z.infer<typeof settingsSchema>;

export type DisplayMode = Settings['displayMode'];

export type SettingsUpdate = Partial<
  Omit<Settings, 'schemaVersion' | 'selectedMonth'>
>;

export function createDefaultSettings(selectedMonth: MonthKey): Settings {
  return settingsSchema.parse({schemaVersion: SCHEMA_VERSION, selectedMonth});
}
