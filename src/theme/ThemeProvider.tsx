import {type ReactNode, useEffect, useMemo} from 'react';
import {Appearance, StatusBar, useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {useReducedMotion} from 'react-native-reanimated';

import type {Settings} from '@domain/settings/settings';
import {createPaperTheme} from './libraryThemes';
import {darkTheme, lightTheme, ThemeContext} from './useTheme';

interface ThemeProviderProps {
  appearance: Settings['appearance'];
  children: ReactNode;
}

export function ThemeProvider({appearance, children}: ThemeProviderProps) {
  const systemScheme = useColorScheme();
  const isMotionReduced = useReducedMotion();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;
  const paperTheme = useMemo(
    () => createPaperTheme(theme, isMotionReduced),
    [theme, isMotionReduced],
  );

  // Pickers, edit menus and the window's background follow this.
  useEffect(() => {
    Appearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance,
    );
  }, [appearance]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}
