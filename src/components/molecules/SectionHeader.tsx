import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '@theme/metrics';
import {Text} from '../atoms/Text';

interface SectionHeaderProps {
  title: string;
  variant?: 'overline' | 'heading';
  /** Shown opposite the title, or below it when both do not fit. */
  accessory?: ReactNode;
}

export function SectionHeader({
  title,
  variant = 'overline',
  accessory,
}: SectionHeaderProps) {
  const isOverline = variant === 'overline';
  return (
    <View
      style={[
        styles.header,
        isOverline && Boolean(accessory) && styles.compact,
      ]}>
      <Text
        role="heading"
        variant={variant}
        color={isOverline ? 'textSecondary' : 'text'}>
        {title}
      </Text>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.gap,
    marginTop: 8,
  },
  // The accessory's touch target extends into the gaps around the header.
  compact: {marginTop: -4, marginBottom: -12},
});
