import {StyleSheet, View} from 'react-native';

import {Icon} from '@components/atoms/Icon';
import {STATUS_ICONS} from '@components/atoms/statusIcons';
import {Text} from '@components/atoms/Text';
import type {CashbackCategory} from '@domain/category/category';
import {formatPercent} from '@i18n/formatters';
import {useLanguage} from '@i18n/useLanguage';
import {TONES} from '@theme/colors';
import {radii} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';

export function CategoryTag({category}: {category: CashbackCategory}) {
  const {colors} = useTheme();
  const language = useLanguage();
  const isActive = category.status === 'active';
  const {background, foreground} = TONES[isActive ? 'neutral' : 'warning'];
  return (
    <View style={[styles.tag, {backgroundColor: colors[background]}]}>
      {!isActive && (
        <Icon
          name={STATUS_ICONS[category.status]}
          size={16}
          color={foreground}
        />
      )}
      <Text
        variant="label"
        color={isActive ? 'text' : foreground}
        style={styles.name}>
        {category.name}{' '}
        <Text variant="label" color={foreground} style={styles.percent}>
          {formatPercent(category.percent, language)}
        </Text>
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: radii.panel,
  },
  name: {fontWeight: '500'},
  percent: {fontWeight: '700'},
});
