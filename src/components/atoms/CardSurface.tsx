import {StyleSheet, View, type ViewProps} from 'react-native';

import {getContrastRatio, pickTextColor} from '@theme/contrast';
import {useTheme} from '@theme/useTheme';

const MIN_EDGE_CONTRAST = 1.3;

interface CardSurfaceProps extends ViewProps {
  color: string;
  /** The radius of the larger of the two circles in the top right corner. */
  patternRadius: number;
}

/** A bank card's colour and pattern, outlined when it is close to the page's colour. */
export function CardSurface({
  color,
  patternRadius,
  style,
  children,
  ...props
}: CardSurfaceProps) {
  const {colors} = useTheme();
  const isOutlined =
    getContrastRatio(color, colors.background) < MIN_EDGE_CONTRAST;
  // The pattern shifts the colour away from the text's, so contrast only rises.
  const patternStyle =
    pickTextColor(color) === colors.onBrand
      ? styles.darkCircle
      : styles.lightCircle;
  return (
    <View
      style={[
        styles.surface,
        {backgroundColor: color, borderColor: colors.cardOutline},
        isOutlined && styles.outlined,
        style,
      ]}
      {...props}>
      {[patternRadius, patternRadius * 0.56].map((radius, index) => (
        <View
          key={index}
          style={[
            patternStyle,
            {
              top: -radius,
              right: -radius,
              width: radius * 2,
              height: radius * 2,
              borderRadius: radius,
            },
          ]}
        />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {overflow: 'hidden'},
  outlined: {borderWidth: 1},
  darkCircle: {position: 'absolute', backgroundColor: 'rgba(0, 0, 0, 0.11)'},
  lightCircle: {
    position: 'absolute',
    backgroundColor: 'rgba(255, 255, 255, 0.24)',
  },
});
