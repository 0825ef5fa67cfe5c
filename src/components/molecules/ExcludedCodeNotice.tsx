import {useTranslation} from 'react-i18next';

import type {PurchaseKind} from '@domain/ranking/purchaseKind';
import {Notice} from './Notice';

/** Renders nothing unless banks usually exclude the code of `kind` from cashback. */
export function ExcludedCodeNotice({kind}: {kind: PurchaseKind}) {
  const {t} = useTranslation();
  return kind.mccEntry?.isExcludedFromBaseRate ? (
    <Notice message={t('mcc.excludedCode')} icon="cash-off" tone="warning" />
  ) : null;
}
