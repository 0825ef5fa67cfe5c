import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {IconBadge} from '@components/atoms/IconBadge';
import {TextButton} from '@components/atoms/TextButton';
import {AddMerchantPanel} from '@components/molecules/AddMerchantPanel';
import {ListRow} from '@components/molecules/ListRow';
import {RowPanel} from '@components/molecules/RowPanel';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {ShowMoreButton} from '@components/molecules/ShowMoreButton';
import type {PurchaseKind} from '@domain/ranking/purchaseKind';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useResultNavigation} from '@hooks/useResultNavigation';
import {useLanguage} from '@i18n/useLanguage';

/** The list is not virtualised, and all saved merchants may share one code. */
const PAGE_SIZE = 20;

interface CodeMerchantsProps {
  code: string;
  /** The saved merchants that have `code`. */
  merchantKinds: PurchaseKind[];
}

export function CodeMerchants({code, merchantKinds}: CodeMerchantsProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const {openMerchant} = useResultNavigation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const hasMerchants = merchantKinds.length > 0;

  function addMerchant() {
    navigation.navigate('MerchantEdit', {mccCode: code});
  }

  return (
    <>
      <SectionHeader
        title={t('mcc.merchants.saved')}
        variant="heading"
        accessory={
          hasMerchants && (
            <TextButton
              label={t('mcc.merchants.addAnother')}
              onPress={addMerchant}
            />
          )
        }
      />
      {hasMerchants ? (
        <RowPanel>
          {merchantKinds.slice(0, visibleCount).map(kind => (
            <ListRow
              key={kind.id}
              title={kind.name[language]}
              leading={<IconBadge icon="storefront" />}
              onPress={() => openMerchant(kind)}
            />
          ))}
        </RowPanel>
      ) : (
        <AddMerchantPanel
          title={t('mcc.merchants.saveQuery')}
          onPress={addMerchant}
        />
      )}
      <ShowMoreButton
        hiddenCount={merchantKinds.length - visibleCount}
        onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
      />
    </>
  );
}
