import type {TFunction} from 'i18next';

import type {Card} from '@domain/card/card';
import type {CashbackCategory} from '@domain/category/category';
import {countMccCodes} from '@domain/mcc/mccList';

/** Joins the non-empty `parts` with middle dots. */
export function joinDetails(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

/** "•• 4821". */
export function formatLast4(last4: string): string {
  return `••\u00a0${last4}`;
}

/** "North Bank · •• 4821", or "" for a card that has neither. */
export function describeCard({bank, last4}: Card): string {
  return joinDetails(bank, last4 && formatLast4(last4));
}

/** "Limit reached · 6 MCC codes · Up to $25 a month". */
export function describeCategory(
  category: CashbackCategory,
  t: TFunction,
): string {
  const count = countMccCodes(category);
  return joinDetails(
    category.status !== 'active' && t(`common.status.${category.status}`),
    count > 0 && t('common.mccCodeCount', {count}),
    category.note,
  );
}
