import type {Theme as NavigationTheme} from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper';

import {FONT_FAMILY} from './typography';
import type {Theme} from './useTheme';

export function createPaperTheme(
  {isDark, colors}: Theme,
  isMotionReduced: boolean,
): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    animation: {scale: isMotionReduced ? 0 : 1},
    fonts: configureFonts({
      config: {fontFamily: FONT_FAMILY, letterSpacing: 0},
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.background,
      surface: colors.surface,
      surfaceVariant: colors.surfaceVariant,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.outline,
      error: colors.error,
      backdrop: colors.backdrop,
      inverseSurface: colors.toast,
      inverseOnSurface: colors.onBrand,
      inversePrimary: colors.accent,
    },
  };
}

export function createNavigationTheme({
  isDark,
  colors,
}: Theme): NavigationTheme {
  return {
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.divider,
      notification: colors.error,
    },
    fonts: {
      regular: {fontFamily: FONT_FAMILY, fontWeight: '400'},
      medium: {fontFamily: FONT_FAMILY, fontWeight: '500'},
      bold: {fontFamily: FONT_FAMILY, fontWeight: '600'},
      heavy: {fontFamily: FONT_FAMILY, fontWeight: '700'},
    },
  };
}
