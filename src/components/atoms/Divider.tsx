import {StyleSheet, View} from 'react-native';

import {spacing} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';

export function Divider() {
  const {colors} = useTheme();
  return <View style={[styles.divider, {backgroundColor: colors.divider}]} />;
}

const styles = StyleSheet.create({
  divider: {height: 1, marginHorizontal: spacing.page},
});
