import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {type Tone, TONES} from '@theme/colors';
import {radii, spacing} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import {Icon, type IconName} from '../atoms/Icon';
import {Text} from '../atoms/Text';

export interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconName;
  tone?: Tone;
  /** Artwork in place of `icon`. */
  illustration?: ReactNode;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** A centred explanation for a screen that is empty or has failed. */
export function EmptyState({
  title,
  message,
  icon,
  tone = 'neutral',
  illustration,
  children,
}: EmptyStateProps) {
  const {colors} = useTheme();
  const {background, foreground} = TONES[tone];
  return (
    <View style={styles.container}>
      {illustration}
      {icon && (
        <View style={[styles.circle, {backgroundColor: colors[background]}]}>
          <Icon name={icon} size={52} color={foreground} />
        </View>
      )}
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>

      <Text color="textSecondary" isCentered>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.gap,
    paddingHorizontal: 20,
    paddingVertical: spacing.page,
  },
  circle: {
    width: 112,
    height: 112,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.gap,
    borderRadius: radii.pill,
  },
  actions: {gap: spacing.gap, marginTop: 8},
});
