import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Match} from '@domain/ranking/match';
import {isSavedMerchant, type PurchaseKind} from '@domain/ranking/purchaseKind';
import {joinDetails} from '@i18n/descriptions';
import {formatPercent} from '@i18n/formatters';
import {describeCardRate, describeMerchant} from '@i18n/rankingDescriptions';
import {useLanguage} from '@i18n/useLanguage';
import {useWindowClass} from '@theme/useWindowClass';
import {Icon} from '../atoms/Icon';
import {IconBadge} from '../atoms/IconBadge';
import {NumberBadge} from '../atoms/NumberBadge';
import {ListRow} from './ListRow';

interface PurchaseKindRowProps {
  /** A code or a merchant. */
  kind: PurchaseKind;
  bestMatch?: Match | null;
  onPress: (kind: PurchaseKind) => void;
}

export function PurchaseKindRow({
  kind,
  bestMatch,
  onPress,
}: PurchaseKindRowProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const {isNarrow} = useWindowClass();
  const name = kind.name[language];
  const isCode = kind.type === 'code';
  const {title, subtitle, badge} = isCode
    ? {
        title:
          kind.mccEntry?.localizedDescription[language] ?? t('mcc.unknownCode'),
        subtitle:
          kind.standardCategory?.name[language] ?? t('mcc.unknownCodeHint'),
        badge: (
          <NumberBadge
            text={name}
            tone={kind.mccEntry ? 'neutral' : 'warning'}
          />
        ),
      }
    : {
        title: name,
        subtitle: describeMerchant(kind, language, t),
        badge: (
          <IconBadge
            icon={isSavedMerchant(kind) ? 'storefront' : 'storefront-outline'}
          />
        ),
      };
  const rate = bestMatch && (
    <NumberBadge
      text={formatPercent(bestMatch.category.percent, language)}
      shape="pill"
      tone={bestMatch.matchReason === 'baseRate' ? 'neutral' : 'positive'}
    />
  );
  const isRateBelowCode = isCode && isNarrow;

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      accessibilityLabel={joinDetails(
        isCode && name,
        title,
        subtitle,
        bestMatch && describeCardRate(bestMatch, t),
      )}
      leading={
        <View style={styles.leading}>
          {badge}
          {isRateBelowCode && rate}
        </View>
      }
      trailing={
        <View style={styles.trailing}>
          {!isRateBelowCode && rate}
          <Icon name="chevron-right" size={22} color="textSecondary" />
        </View>
      }
      onPress={() => onPress(kind)}
    />
  );
}

const styles = StyleSheet.create({
  leading: {gap: 4},
  trailing: {flexDirection: 'row', alignItems: 'center', gap: 4},
});
