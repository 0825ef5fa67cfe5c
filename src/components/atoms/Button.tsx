import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';

import {type ColorName, TONES} from '@theme/colors';
import {radii, sizes} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import {Icon, type IconName} from './Icon';
import {Spinner} from './Spinner';
import {Text} from './Text';
import {Touchable} from './Touchable';

const VARIANTS = {
  primary: TONES.accent,
  secondary: TONES.neutral,
  destructive: {background: 'destructive', foreground: 'onDestructive'},
} satisfies Record<string, {background: ColorName; foreground: ColorName}>;

export interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers when several buttons share it. */
  accessibilityLabel?: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

export function Button({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'primary',
  isDisabled,
  isBusy,
  style,
  onPress,
}: ButtonProps) {
  const {colors} = useTheme();
  const {background, foreground} = VARIANTS[variant];
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.button, {backgroundColor: colors[background]}, style]}>
      {isBusy ? (
        <Spinner color={foreground} />
      ) : (
        icon && <Icon name={icon} color={foreground} />
      )}
      <Text variant="rowTitle" color={foreground} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: radii.control,
  },
});
