import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';

import {getCategoryIconName, Icon} from '@components/atoms/Icon';
import {STATUS_ICONS} from '@components/atoms/statusIcons';
import {Text} from '@components/atoms/Text';
import type {CashbackCategory} from '@domain/category/category';
import {formatPercent} from '@i18n/formatters';
import {useLanguage} from '@i18n/useLanguage';
import {TONES} from '@theme/colors';
import {radii} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';

const DISC_RADIUS = 26;
/** Fits a 12-letter word at the default text size. */
const MIN_CELL_WIDTH = 86;
const MIN_FOUR_COLUMN_WIDTH = 384;
const MAX_LABEL_SCALE = 1.6;

export function CategoryIconCell({category}: {category: CashbackCategory}) {
  const {colors} = useTheme();
  const language = useLanguage();
  const {width, fontScale} = useWindowDimensions();
  const isActive = category.status === 'active';
  const badgeTone = TONES[isActive ? 'accent' : 'warning'];
  const cellSize = {
    // Russian names are too long for four columns.
    width: width < MIN_FOUR_COLUMN_WIDTH || language === 'ru' ? '33.3%' : '25%',
    minWidth: MIN_CELL_WIDTH * Math.min(fontScale, MAX_LABEL_SCALE),
  } as const;

  return (
    <View style={[styles.cell, cellSize]}>
      <View style={styles.disc}>
        <Svg
          style={StyleSheet.absoluteFill}
          width={DISC_RADIUS * 2}
          height={DISC_RADIUS * 2}>
          <Circle
            cx={DISC_RADIUS}
            cy={DISC_RADIUS}
            r={DISC_RADIUS - 1}
            fill={isActive ? colors.surfaceVariant : 'none'}
            stroke={isActive ? 'none' : colors.outline}
            strokeDasharray="4 4"
          />
        </Svg>
        <Icon
          name={getCategoryIconName(category.icon)}
          size={26}
          color={isActive ? 'primary' : 'textSecondary'}
        />
      </View>
      <View
        style={[
          styles.badge,
          {
            backgroundColor: colors[badgeTone.background],
            borderColor: colors.surface,
          },
        ]}>
        {!isActive && (
          <Icon
            name={STATUS_ICONS[category.status]}
            size={12}
            color="warning"
          />
        )}
        <Text
          variant="small"
          color={badgeTone.foreground}
          maxFontSizeMultiplier={1.4}
          style={styles.percent}>
          {formatPercent(category.percent, language)}
        </Text>
      </View>
      <Text
        variant="small"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        isCentered>
        {category.name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {alignItems: 'center', gap: 4, paddingTop: 20},
  disc: {
    width: DISC_RADIUS * 2,
    height: DISC_RADIUS * 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    position: 'absolute',
    top: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderWidth: 2,
    borderRadius: radii.pill,
    transform: [{translateX: 20}],
  },
  percent: {fontSize: 12, fontWeight: '700'},
});
