import type {Settings} from '@domain/settings/settings';
import type {Language} from '@domain/text/language';

/** Maps a BCP 47 `locale` to one of the app's languages. */
export function parseLanguage(locale = ''): Language {
  return /^ru\b/.test(locale) ? 'ru' : 'en';
}

export function resolveLanguage(setting: Settings['language']): Language {
  return setting === 'system'
    ? parseLanguage(Intl.DateTimeFormat().resolvedOptions().locale)
    : setting;
}
