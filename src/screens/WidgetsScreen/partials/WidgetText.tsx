import {StyleSheet, type TextProps} from 'react-native';

import {Text} from '@components/atoms/Text';
import type {ColorName} from '@theme/colors';
import {widgetMetrics} from '../widgetMetrics';

interface WidgetTextProps extends Omit<TextProps, 'style'> {
  variant: Exclude<keyof typeof styles, 'text'>;
  color?: ColorName;
}

/** Ignores the system text size, because a widget cannot grow or scroll. */
export function WidgetText({variant, ...props}: WidgetTextProps) {
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.text, styles[variant]]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: {lineHeight: widgetMetrics.lineHeight},
  overline: {
    flexShrink: 0,
    fontSize: 10,
    fontWeight: '600',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  message: {
    fontSize: 14,
    lineHeight: 18,
    fontWeight: '600',
    textAlign: 'center',
  },
  cardName: {fontSize: 12, fontWeight: '600'},
  categoryName: {fontSize: 11, fontWeight: '500'},
  percent: {flexShrink: 0, fontSize: 11, fontWeight: '700'},
  caption: {flexShrink: 0, fontSize: 11},
  smallCaption: {fontSize: 10, lineHeight: 12},
});
