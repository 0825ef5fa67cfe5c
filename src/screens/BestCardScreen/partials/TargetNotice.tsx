import {useTranslation} from 'react-i18next';

import {CodeNotice} from '@components/molecules/CodeNotice';
import {Notice} from '@components/molecules/Notice';
import {isSavedMerchant, type PurchaseKind} from '@domain/ranking/purchaseKind';
import {useResultNavigation} from '@hooks/useResultNavigation';
import {describeMerchant} from '@i18n/rankingDescriptions';
import {useLanguage} from '@i18n/useLanguage';

/** Describes the code or merchant that the query resolved to, and opens it. */
export function TargetNotice({target}: {target: PurchaseKind}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const {openCode, openMerchant} = useResultNavigation();
  const name = target.name[language];

  if (target.type === 'merchant') {
    const message = isSavedMerchant(target)
      ? t('mcc.merchants.savedNotice', {
          name,
          description: describeMerchant(target, language, t),
        })
      : t('mcc.merchants.typicalNotice', {
          name,
          category: target.standardCategory?.name[language],
        });
    return (
      <Notice
        message={message}
        icon="storefront"
        onPress={() => openMerchant(target)}
      />
    );
  }
  return target.type === 'code' ? (
    <CodeNotice code={name} onPress={() => openCode(name)} />
  ) : null;
}
