import {StyleSheet, View} from 'react-native';

import {radii, spacing} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface BrandTagProps {
  label: string;
  icon: IconName;
}

/** A read-only pill for a brand surface. */
export function BrandTag({label, icon}: BrandTagProps) {
  const {colors} = useTheme();
  return (
    <View style={[styles.tag, {backgroundColor: colors.brandOverlay}]}>
      <Icon name={icon} size={16} color="onBrand" />
      <Text variant="label" color="onBrand">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginTop: 4,
    paddingHorizontal: spacing.gap,
    paddingVertical: 8,
    borderRadius: radii.panel,
  },
});
