import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {useTheme} from '@theme/useTheme';

const SCAN_DURATION_MS = 1800;
const GLOW_HEIGHT = 64;

/** Sweeps down an image of `imageHeight`. With reduced motion it rests near the middle. */
export function ScanLine({imageHeight}: {imageHeight: number}) {
  const {colors} = useTheme();
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(isMotionReduced ? 0.45 : 0);

  useEffect(() => {
    if (!isMotionReduced) {
      progress.set(withRepeat(withTiming(1, {duration: SCAN_DURATION_MS}), -1));
    }
  }, [isMotionReduced, progress]);

  const positionStyle = useAnimatedStyle(() => ({
    transform: [{translateY: progress.get() * (imageHeight + GLOW_HEIGHT)}],
  }));

  return (
    <Animated.View
      aria-hidden
      style={[styles.line, {borderColor: colors.accent}, positionStyle]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="scanGlow" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.accent} stopOpacity={0} />
            <Stop offset="1" stopColor={colors.accent} stopOpacity={0.6} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#scanGlow)" />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    top: -GLOW_HEIGHT,
    left: 0,
    right: 0,
    height: GLOW_HEIGHT,
    borderBottomWidth: 3,
    boxShadow: '0 3px 3px -1px rgba(29, 51, 5, 0.45)',
  },
});
