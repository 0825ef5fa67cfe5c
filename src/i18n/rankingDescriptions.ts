import type {TFunction} from 'i18next';

import type {Match} from '@domain/ranking/match';
import {isSavedMerchant, type PurchaseKind} from '@domain/ranking/purchaseKind';
import type {Language} from '@domain/text/language';
import {joinDetails} from './descriptions';

/** "Everyday 5%". */
export function describeCardRate(
  {card, category}: Match,
  t: TFunction,
): string {
  return t('common.categoryRate', {name: card.name, percent: category.percent});
}

/**
 * "Groceries · lists this MCC", with the category's note on a second line. A
 * reason that the name or the status makes redundant is left out.
 */
export function describeMatch(
  {category: {name, status, note}, matchReason}: Match,
  t: TFunction,
): string {
  const isActive = status === 'active';
  const hasReason = isActive
    ? matchReason !== 'sameCategory' && matchReason !== 'baseRate'
    : matchReason === 'codeNotListed';
  const summary = joinDetails(
    name,
    !isActive && t(`common.status.${status}`),
    hasReason && t(`bestCard.reasons.${matchReason}`),
  );
  return note === null ? summary : `${summary}\n${note}`;
}

/** "MCC 5411 · Groceries" for a saved merchant, "Typically Groceries" for a bundled one. */
export function describeMerchant(
  kind: PurchaseKind,
  language: Language,
  t: TFunction,
): string {
  const {mccCode: code, standardCategory} = kind;
  const category = standardCategory?.name[language];
  return isSavedMerchant(kind)
    ? joinDetails(code && t('mcc.code', {code}), category)
    : t('mcc.merchants.typicalCategory', {category});
}
