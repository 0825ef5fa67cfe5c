import {StyleSheet, View} from 'react-native';

import {radii} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';

const OUTLINE_ALPHA_HEX = '40';

interface CardMarkerProps {
  color: string;
  height: number;
}

/** A bar in a card's colour, outlined so that it shows on a similar background. */
export function CardMarker({color, height}: CardMarkerProps) {
  const borderColor = useTheme().colors.text + OUTLINE_ALPHA_HEX;
  return (
    <View
      style={[styles.marker, {height, borderColor, backgroundColor: color}]}
    />
  );
}

const styles = StyleSheet.create({
  marker: {width: 4, borderWidth: 0.5, borderRadius: radii.pill},
});
