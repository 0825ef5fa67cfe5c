import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {radii} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';

interface ProgressBarProps {
  label: string;
  value: number;
  maxValue: number;
}

/** A lime bar for a brand surface. */
export function ProgressBar({label, value, maxValue}: ProgressBarProps) {
  const {colors} = useTheme();
  const width = `${(value / maxValue) * 100}%` as const;
  const fillStyle = useAnimatedStyle(() => ({width: withTiming(width)}));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={maxValue}
      aria-valuenow={value}
      style={[styles.track, {backgroundColor: colors.brandOverlay}]}>
      <Animated.View
        style={[styles.track, {backgroundColor: colors.accent}, fillStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {height: 8, borderRadius: radii.pill},
});
