import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {radii, spacing} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';

const LIGHT_GRADIENT = {startColor: '#93AAF0', endColor: '#E8B9D9'};
const DARK_GRADIENT = {startColor: '#45438C', endColor: '#4A2650'};
const PADDING = 10;

/** A home screen's background for the widget previews. */
export function Wallpaper({children}: {children: ReactNode}) {
  const {isDark} = useTheme();
  const {startColor, endColor} = isDark ? DARK_GRADIENT : LIGHT_GRADIENT;
  return (
    <View style={[styles.wallpaper, {backgroundColor: startColor}]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id="wallpaper" x1={0} y1={0} x2={0.2} y2={1}>
              <Stop offset={0} stopColor={startColor} />
              <Stop offset={1} stopColor={endColor} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#wallpaper)" />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  wallpaper: {
    gap: spacing.page,
    padding: PADDING,
    borderRadius: radii.panel + PADDING,
    overflow: 'hidden',
  },
});
