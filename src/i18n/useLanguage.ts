import {useTranslation} from 'react-i18next';

import type {Language} from '@domain/text/language';
import {parseLanguage} from './resolveLanguage';

export function useLanguage(): Language {
  return parseLanguage(useTranslation().i18n.language);
}
