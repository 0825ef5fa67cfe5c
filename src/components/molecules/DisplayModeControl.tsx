import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {DISPLAY_MODES, type DisplayMode} from '@domain/settings/settings';
import {ANIMATION_DURATION_MS, radii, shadows} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import {Icon, type IconName} from '../atoms/Icon';
import {Text} from '../atoms/Text';
import {Touchable} from '../atoms/Touchable';

const ICONS: Record<DisplayMode, IconName> = {
  list: 'format-list-bulleted',
  icons: 'view-grid',
  tags: 'tag-multiple',
};

const SEGMENT_WIDTH_PERCENT = 100 / DISPLAY_MODES.length;

interface DisplayModeControlProps {
  value: DisplayMode;
  onChange: (displayMode: DisplayMode) => void;
}

export function DisplayModeControl({value, onChange}: DisplayModeControlProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const indicatorOffset =
    `${DISPLAY_MODES.indexOf(value) * SEGMENT_WIDTH_PERCENT}%` as const;
  const indicatorStyle = useAnimatedStyle(() => ({
    left: withTiming(indicatorOffset, {duration: ANIMATION_DURATION_MS}),
  }));

  return (
    <View
      role="radiogroup"
      aria-label={t('common.displayMode.title')}
      style={[styles.track, {backgroundColor: colors.surfaceVariant}]}>
      <Animated.View style={[styles.indicator, indicatorStyle]}>
        <View
          style={[styles.thumb, {backgroundColor: colors.surfaceSelected}]}
        />
      </Animated.View>
      {DISPLAY_MODES.map(mode => {
        const label = t(`common.displayMode.${mode}`);
        const color = mode === value ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={mode}
            role="radio"
            label={label}
            aria-checked={mode === value}
            onPress={() => onChange(mode)}
            style={styles.segment}>
            <Icon name={ICONS[mode]} size={18} color={color} />
            <Text variant="label" color={color} maxFontSizeMultiplier={1.5}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {flexDirection: 'row', borderRadius: radii.control},
  indicator: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: `${SEGMENT_WIDTH_PERCENT}%`,
    padding: 4,
  },
  thumb: {flex: 1, borderRadius: radii.control - 4, boxShadow: shadows.panel},
  segment: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
    padding: 8,
  },
});
