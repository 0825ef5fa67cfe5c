import {StyleSheet} from 'react-native';
import {Chip as PaperChip} from 'react-native-paper';

import {radii} from '@theme/metrics';
import {getMaxFontScale, typography} from '@theme/typography';
import {useTheme} from '@theme/useTheme';
import {Icon, type IconName} from './Icon';

const COLORS_BY_SURFACE = {
  page: {
    selected: {background: 'primary', foreground: 'onPrimary'},
    unselected: {background: 'surfaceVariant', foreground: 'text'},
  },
  brand: {
    selected: {background: 'accent', foreground: 'onAccent'},
    unselected: {background: 'brandOverlay', foreground: 'onBrand'},
  },
} as const;

interface ChipProps {
  label: string;
  icon?: IconName;
  isSelected?: boolean;
  /** What the chip is drawn on. */
  surface?: keyof typeof COLORS_BY_SURFACE;
  onPress: () => void;
}

export function Chip({
  label,
  icon,
  isSelected = false,
  surface = 'page',
  onPress,
}: ChipProps) {
  const {colors} = useTheme();
  const {background, foreground} =
    COLORS_BY_SURFACE[surface][isSelected ? 'selected' : 'unselected'];
  return (
    <PaperChip
      compact
      accessibilityLabel={label}
      selected={isSelected}
      showSelectedCheck={false}
      selectedColor={colors[foreground]}
      icon={
        icon &&
        (() => (
          <Icon name={icon} size={18} color={foreground} style={styles.icon} />
        ))
      }
      maxFontSizeMultiplier={getMaxFontScale(typography.label.fontSize)}
      onPress={() => onPress()}
      style={[styles.chip, {backgroundColor: colors[background]}]}
      textStyle={styles.label}>
      {label}
    </PaperChip>
  );
}

const styles = StyleSheet.create({
  chip: {maxWidth: '100%', borderRadius: radii.pill, borderWidth: 0},
  icon: {marginLeft: 4},
  // Paper sizes the touch target from the label: 20 + 2 × 12 points.
  label: {
    ...typography.label,
    flexShrink: 1,
    lineHeight: 20,
    marginVertical: 12,
  },
});
