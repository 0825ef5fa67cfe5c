import {StyleSheet, Text as NativeText} from 'react-native';

import {formatPercent} from '@i18n/formatters';
import {useLanguage} from '@i18n/useLanguage';
import type {ColorName} from '@theme/colors';
import {type TextVariant, typography} from '@theme/typography';
import {Text} from './Text';

const SUFFIX_SCALE = 0.66;

interface PercentTextProps {
  percent: number;
  variant?: TextVariant;
  color?: ColorName;
}

/** A bold percentage whose decimals and sign are smaller than its integer part. */
export function PercentText({
  percent,
  variant = 'heading',
  color,
}: PercentTextProps) {
  const text = formatPercent(percent, useLanguage());
  const integerPart = String(Math.trunc(percent));
  const suffixFontSize = Math.round(
    typography[variant].fontSize * SUFFIX_SCALE,
  );
  return (
    <Text variant={variant} color={color} style={styles.percent}>
      {integerPart}
      <NativeText style={{fontSize: suffixFontSize}}>
        {text.slice(integerPart.length)}
      </NativeText>
    </Text>
  );
}

const styles = StyleSheet.create({
  percent: {flexShrink: 0, fontWeight: '700', fontVariant: ['tabular-nums']},
});
