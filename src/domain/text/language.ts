export const LANGUAGES = ['en', 'ru'] as const;

export type Language = (typeof LANGUAGES)[number];

/** One value for each language of the app. */
export type Localized<Value = string> = Record<Language, Value>;
