import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {radii, shadows, spacing} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import {Text} from '../atoms/Text';

interface HeroPanelProps {
  overline: string;
  children: ReactNode;
}

/** The indigo panel that holds a screen's main figure. */
export function HeroPanel({overline, children}: HeroPanelProps) {
  const {colors} = useTheme();
  return (
    <View style={[styles.panel, {backgroundColor: colors.brand}]}>
      <Text role="heading" variant="overline" color="accent">
        {overline}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: 8,
    padding: spacing.hero,
    borderRadius: radii.panel,
    boxShadow: shadows.raised,
  },
});
