import {StyleSheet, View, type ViewProps} from 'react-native';

import {radii, shadows} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';

export function Panel({style, ...props}: ViewProps) {
  const {colors} = useTheme();
  return (
    <View
      style={[styles.panel, {backgroundColor: colors.surface}, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  panel: {borderRadius: radii.panel, boxShadow: shadows.panel},
});
