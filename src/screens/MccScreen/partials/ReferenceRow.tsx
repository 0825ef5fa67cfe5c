import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Divider} from '@components/atoms/Divider';
import {getCategoryIconName} from '@components/atoms/Icon';
import {IconBadge} from '@components/atoms/IconBadge';
import {ListRow} from '@components/molecules/ListRow';
import {PurchaseKindRow} from '@components/molecules/PurchaseKindRow';
import {listMccEntriesByCategory} from '@domain/mcc/mccEntries';
import type {PurchaseKind} from '@domain/ranking/purchaseKind';
import {useLanguage} from '@i18n/useLanguage';
import {radii} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import {useKindRanking} from '../useKindRanking';

interface KindProps {
  kind: PurchaseKind;
  onPress: (kind: PurchaseKind) => void;
}

interface ReferenceRowProps extends KindProps {
  isFirst: boolean;
  isLast: boolean;
}

/** A virtualised row that draws its own part of its section's rounded panel. */
export const ReferenceRow = memo(function ReferenceRow({
  kind,
  isFirst,
  isLast,
  onPress,
}: ReferenceRowProps) {
  const {colors} = useTheme();
  const Row = kind.type === 'category' ? StandardCategoryRow : BestRateRow;
  return (
    <View
      style={[
        {backgroundColor: colors.surface},
        isFirst && styles.first,
        isLast && styles.last,
      ]}>
      {!isFirst && <Divider />}
      <Row kind={kind} onPress={onPress} />
    </View>
  );
});

function BestRateRow({kind, onPress}: KindProps) {
  const {bestMatch} = useKindRanking(kind);
  return (
    <PurchaseKindRow kind={kind} bestMatch={bestMatch} onPress={onPress} />
  );
}

function StandardCategoryRow({kind, onPress}: KindProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const icon = getCategoryIconName(kind.standardCategory?.icon ?? '');
  return (
    <ListRow
      title={kind.name[language]}
      subtitle={t('mcc.codeCount', {
        count: listMccEntriesByCategory(kind.id).length,
      })}
      leading={<IconBadge icon={icon} />}
      onPress={() => onPress(kind)}
    />
  );
}

const styles = StyleSheet.create({
  first: {borderTopLeftRadius: radii.panel, borderTopRightRadius: radii.panel},
  last: {
    borderBottomLeftRadius: radii.panel,
    borderBottomRightRadius: radii.panel,
  },
});
