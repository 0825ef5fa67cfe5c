import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {BrandTag} from '@components/atoms/BrandTag';
import {getCategoryIconName} from '@components/atoms/Icon';
import {Text} from '@components/atoms/Text';
import {HeroPanel} from '@components/molecules/HeroPanel';
import type {PurchaseKind} from '@domain/ranking/purchaseKind';
import {useLanguage} from '@i18n/useLanguage';

export function CodePanel({kind}: {kind: PurchaseKind}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const {mccCode, mccEntry, standardCategory} = kind;
  return (
    <HeroPanel overline={t('mcc.detail.overline')}>
      <View>
        <Text variant="display" color="onBrand" style={styles.code}>
          {mccCode}
        </Text>
        <Text variant="heading" color="onBrand" style={styles.description}>
          {mccEntry?.localizedDescription[language] ?? t('mcc.unknownCode')}
        </Text>
      </View>
      {standardCategory ? (
        <BrandTag
          label={t('mcc.detail.typicalCategory', {
            category: standardCategory.name[language],
          })}
          icon={getCategoryIconName(standardCategory.icon)}
        />
      ) : (
        <Text color="onBrandSecondary">{t('mcc.unknownCodeHint')}</Text>
      )}
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  code: {fontVariant: ['tabular-nums']},
  description: {fontWeight: '600'},
});
