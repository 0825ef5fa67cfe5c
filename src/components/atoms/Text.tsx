import {
  PixelRatio,
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import type {ColorName} from '@theme/colors';
import {
  FONT_FAMILY,
  getMaxFontScale,
  type TextVariant,
  typography,
} from '@theme/typography';
import {useTheme} from '@theme/useTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  maxFontSizeMultiplier = getMaxFontScale(typography[variant].fontSize),
  style,
  ...props
}: TextProps) {
  const {colors} = useTheme();
  // A fixed line height follows neither iOS's fitting nor Android's cap on the font size.
  const hasNaturalLineHeight =
    props.adjustsFontSizeToFit ||
    PixelRatio.getFontScale() > (maxFontSizeMultiplier ?? Infinity);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        styles.text,
        typography[variant],
        {color: colors[color]},
        isCentered && styles.centered,
        hasNaturalLineHeight && styles.naturalLineHeight,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: {fontFamily: FONT_FAMILY, flexShrink: 1},
  centered: {textAlign: 'center'},
  naturalLineHeight: {lineHeight: undefined},
});
