import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Button} from '@components/atoms/Button';
import {RankingRows} from '@components/molecules/RankingRows';
import {BottomSheet} from '@components/organisms/BottomSheet';
import {isSavedMerchant, type PurchaseKind} from '@domain/ranking/purchaseKind';
import {useResultNavigation} from '@hooks/useResultNavigation';
import {describeMerchant} from '@i18n/rankingDescriptions';
import {useLanguage} from '@i18n/useLanguage';
import {spacing} from '@theme/metrics';
import {useKindRanking} from '../useKindRanking';

interface MerchantSheetProps {
  kind: PurchaseKind;
  onClose: () => void;
}

/** The user's cards for a saved or bundled merchant, and a button that opens its form. */
export function MerchantSheet({kind, onClose}: MerchantSheetProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const {openMatch, openMerchant} = useResultNavigation();
  const ranking = useKindRanking(kind);
  return (
    <BottomSheet
      title={kind.name[language]}
      subtitle={describeMerchant(kind, language, t)}
      onClose={onClose}>
      {closeSheet => (
        <>
          <RankingRows
            ranking={ranking}
            onPress={match => closeSheet(() => openMatch(match))}
          />
          <View style={styles.footer}>
            <Button
              label={t(
                isSavedMerchant(kind)
                  ? 'mcc.merchantEdit.editTitle'
                  : 'mcc.merchants.correct',
              )}
              icon="pencil"
              variant="secondary"
              onPress={() => closeSheet(() => openMerchant(kind))}
            />
          </View>
        </>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  footer: {paddingHorizontal: spacing.page, paddingTop: spacing.gap},
});
