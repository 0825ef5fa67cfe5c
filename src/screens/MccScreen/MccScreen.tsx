import {useTranslation} from 'react-i18next';

import {SearchField} from '@components/molecules/SearchField';
import {TabScreenLayout} from '@components/templates/TabScreenLayout';
import {MerchantSheet} from './partials/MerchantSheet';
import {ReferenceList} from './partials/ReferenceList';
import {useMccScreen} from './useMccScreen';

export function MccScreen() {
  const {t} = useTranslation();
  const {
    query,
    setQuery,
    result,
    resultQuery,
    openKind,
    openedMerchant,
    closeMerchant,
  } = useMccScreen();
  return (
    <TabScreenLayout
      title={t('common.tabs.Mcc')}
      toolbar={
        <SearchField
          label={t('mcc.searchLabel')}
          value={query}
          onChangeText={setQuery}
        />
      }>
      <ReferenceList query={resultQuery} result={result} onOpen={openKind} />
      {openedMerchant && (
        <MerchantSheet kind={openedMerchant} onClose={closeMerchant} />
      )}
    </TabScreenLayout>
  );
}
