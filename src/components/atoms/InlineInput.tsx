import type {Ref} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';

import type {ColorName} from '@theme/colors';
import {sizes} from '@theme/metrics';
import {
  FONT_FAMILY,
  getMaxFontScale,
  type TextVariant,
  typography,
} from '@theme/typography';
import {useTheme} from '@theme/useTheme';

interface InlineInputProps extends TextInputProps {
  /** What a screen reader announces. */
  label: string;
  variant?: TextVariant;
  color?: ColorName;
  ref?: Ref<TextInput>;
}

/** A text input without an outline, for a container that draws its own. */
export function InlineInput({
  label,
  variant = 'body',
  color = 'text',
  style,
  ...props
}: InlineInputProps) {
  const {colors, isDark} = useTheme();
  // A line height misplaces the text of a single-line input on iOS.
  const {fontSize, fontWeight} = typography[variant];
  return (
    <TextInput
      aria-label={label}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={getMaxFontScale(fontSize)}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors[color]}
      style={[
        styles.input,
        {fontSize, fontWeight, color: colors[color]},
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    padding: 0,
    fontFamily: FONT_FAMILY,
  },
});
