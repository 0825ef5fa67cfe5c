import 'dayjs/locale/ru';

import dayjs from 'dayjs';

import type {MonthKey} from '@domain/month/month';
import {capitalizeText} from '@domain/text/capitalizeText';
import type {Language} from '@domain/text/language';

/** "5.5" or "5,5". */
export function formatDecimal(value: number, language: Language): string {
  return language === 'ru' ? String(value).replace('.', ',') : String(value);
}

/** "5.5%" or "5,5%". */
export function formatPercent(percent: number, language: Language): string {
  return `${formatDecimal(percent, language)}%`;
}

/** "March" or "март": the form inside a sentence, nominative and accusative. */
export function formatMonth(month: MonthKey, language: Language): string {
  return dayjs(month).locale(language).format('MMMM');
}

/** "March" or "Март". */
export function formatMonthTitle(month: MonthKey, language: Language): string {
  return capitalizeText(formatMonth(month, language));
}

/** "March 2027" or "Март 2027". */
export function formatMonthYear(month: MonthKey, language: Language): string {
  return `${formatMonthTitle(month, language)} ${dayjs(month).year()}`;
}

/** "March" or "марта". */
export function formatMonthGenitive(
  month: MonthKey,
  language: Language,
): string {
  // dayjs selects the genitive only when the pattern includes a day.
  return dayjs(month).locale(language).format('D MMMM').replace('1 ', '');
}

/** "March" or "марте". */
export function formatMonthPrepositional(
  month: MonthKey,
  language: Language,
): string {
  return formatMonthGenitive(month, language).replace(/[ая]$/, 'е');
}

/** "8 March 2027" or "8 марта 2027". */
export function formatDate(isoDateTime: string, language: Language): string {
  return dayjs(isoDateTime).locale(language).format('D MMMM YYYY');
}
