import {StyleSheet, View} from 'react-native';

import type {WidgetCategory} from '@domain/widget/widgetSnapshot';
import {radii} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import {CategoryLabel} from './CategoryLabel';
import {FirstFittingLayout} from './FirstFittingLayout';
import {WidgetText} from './WidgetText';

const MAX_CHIP_COUNT = 8;
const LINE_GAP = 3;

interface CategoryChipsProps {
  categories: WidgetCategory[];
  chipHeight: number;
  maxHeight: number;
}

/** As many chips as fit `maxHeight` and two lines, followed by "+N" for the others. */
export function CategoryChips({
  categories,
  chipHeight,
  maxHeight,
}: CategoryChipsProps) {
  const {colors} = useTheme();
  const chipStyle = [
    styles.chip,
    {height: chipHeight, backgroundColor: colors.surfaceVariant},
  ];
  const maxChipCount = Math.min(categories.length, MAX_CHIP_COUNT);

  function renderChips(chipCount: number) {
    const hiddenCount = categories.length - chipCount;
    return (
      // A single chip is truncated instead of wrapped, so "+N" stays on its line.
      <View style={[styles.chips, chipCount > 1 && styles.wrapping]}>
        {categories.slice(0, chipCount).map(category => (
          <CategoryLabel
            key={category.name}
            category={category}
            style={chipStyle}
          />
        ))}
        {hiddenCount > 0 && (
          <WidgetText variant="caption" color="textSecondary">
            +{hiddenCount}
          </WidgetText>
        )}
      </View>
    );
  }

  return (
    <View style={styles.container}>
      <FirstFittingLayout
        layoutCount={maxChipCount}
        maxHeight={Math.min(maxHeight, 2 * chipHeight + LINE_GAP)}
        renderLayout={index => renderChips(maxChipCount - index)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
  chips: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: 4,
    rowGap: LINE_GAP,
  },
  wrapping: {flexWrap: 'wrap'},
  chip: {alignItems: 'center', paddingHorizontal: 7, borderRadius: radii.badge},
});
