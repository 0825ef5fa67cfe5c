// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';

import type {Language} from '@domain/text/language';
import {
  formatDate,
  formatMonth,
  formatMonthGenitive,
  formatMonthPrepositional,
  formatMonthTitle,
  formatMonthYear,
  formatPercent,
} from './formatters';
import {en} from './locales/en';
import {ru} from './locales/ru';
import {parseLanguage, resolveLanguage} from './resolveLanguage';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: {en: {translation: en}, ru: {translation: ru}},
  lng: resolveLanguage('system'),
  initAsync: false,
  // Interpolated values are users' text, rendered as text and never as markup.
  interpolation: {escapeValue: false},
});

/** Makes `{{value, name}}` available to translations. */
function registerFormat<Value>(
  name: string,
  formatValue: (value: Value, language: Language) => string,
) {
  i18n.services.formatter?.add(name, (value: Value, locale) =>
    formatValue(value, parseLanguage(locale)),
  );
}

registerFormat('percent', formatPercent);
registerFormat('date', formatDate);
registerFormat('month', formatMonth);
registerFormat('monthTitle', formatMonthTitle);
registerFormat('monthYear', formatMonthYear);
registerFormat('monthGenitive', formatMonthGenitive);
registerFormat('monthPrepositional', formatMonthPrepositional);
