import {StyleSheet, View} from 'react-native';

import {type Tone, TONES} from '@theme/colors';
import {radii} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import {Text} from './Text';

/** Leaves room for a row's title between two badges. */
const MAX_FONT_SCALE = 1.3;

interface NumberBadgeProps {
  text: string;
  tone: Tone;
  shape?: 'rectangle' | 'pill';
}

/** A code or a rate on a tinted background. */
export function NumberBadge({
  text,
  tone,
  shape = 'rectangle',
}: NumberBadgeProps) {
  const {colors} = useTheme();
  const {background, foreground} = TONES[tone];
  return (
    <View style={[styles[shape], {backgroundColor: colors[background]}]}>
      <Text
        variant="label"
        color={foreground}
        isCentered
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  rectangle: {minWidth: 58, padding: 8, borderRadius: radii.badge},
  pill: {paddingHorizontal: 8, paddingVertical: 4, borderRadius: radii.pill},
  text: {fontWeight: '700', fontVariant: ['tabular-nums']},
});
