import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Column} from '@components/atoms/Column';
import {AddMerchantPanel} from '@components/molecules/AddMerchantPanel';
import {NothingFoundPanel} from '@components/molecules/NothingFoundPanel';
import {Notice} from '@components/molecules/Notice';
import type {PurchaseKind} from '@domain/ranking/purchaseKind';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useAppStore} from '@hooks/useAppStore';
import {spacing} from '@theme/metrics';
import type {FoundKinds} from '../searchKinds';
import {UnknownCode} from './UnknownCode';

export interface ReferenceProps {
  query: string;
  /** Null before typing. */
  result: FoundKinds | null;
  onOpen: (kind: PurchaseKind) => void;
}

/** Precedes the sections: the introduction, or the states that have no codes to list. */
export function ReferenceHeader({query, result, onOpen}: ReferenceProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const hasSavedMerchants = useAppStore(state => state.merchants.length > 0);

  function addMerchant() {
    navigation.navigate('MerchantEdit', {name: query});
  }

  if (!result) {
    return (
      <Column style={styles.header}>
        <Notice message={t('mcc.introduction')} />
        {!hasSavedMerchants && (
          <AddMerchantPanel
            title={t('mcc.merchants.add')}
            onPress={addMerchant}
          />
        )}
      </Column>
    );
  }
  if (result.unknownCodeKind) {
    return (
      <Column style={styles.header}>
        <UnknownCode kind={result.unknownCodeKind} onOpen={onOpen} />
      </Column>
    );
  }
  return result.codeKinds.length + result.merchantKinds.length === 0 ? (
    <NothingFoundPanel
      title={t('mcc.nothingFound')}
      query={query}
      onSaveAsMerchant={addMerchant}
    />
  ) : null;
}

const styles = StyleSheet.create({
  header: {paddingBottom: spacing.gap},
});
