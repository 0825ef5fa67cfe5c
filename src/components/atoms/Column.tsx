import {StyleSheet, View, type ViewProps} from 'react-native';

import {spacing} from '@theme/metrics';

/** Stacks its children with the standard gap. */
export function Column({style, ...props}: ViewProps) {
  return <View style={[styles.column, style]} {...props} />;
}

const styles = StyleSheet.create({
  column: {flexGrow: 1, gap: spacing.gap},
});
