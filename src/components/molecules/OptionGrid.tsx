import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ColorName} from '@theme/colors';
import {radii, sizes} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import {Touchable} from '../atoms/Touchable';

interface OptionGridProps<Value> {
  values: readonly Value[];
  selectedValue: Value | null;
  columnCount: number;
  getLabel: (value: Value) => string;
  renderContent: (value: Value, color: ColorName) => ReactNode;
  isDisabled?: (value: Value) => boolean;
  onSelect: (value: Value) => void;
}

/** A grid of mutually exclusive options, padded for a sheet. */
export function OptionGrid<Value extends string | number>({
  values,
  selectedValue,
  columnCount,
  getLabel,
  renderContent,
  isDisabled,
  onSelect,
}: OptionGridProps<Value>) {
  const {colors} = useTheme();
  // Rounded down, so that floating-point error cannot wrap the last column.
  const cellWidth = `${Math.floor(1000 / columnCount) / 10}%` as const;
  return (
    <View style={styles.grid}>
      {values.map(value => {
        const isSelected = value === selectedValue;
        return (
          <View key={value} style={[styles.cell, {width: cellWidth}]}>
            <Touchable
              role="radio"
              label={getLabel(value)}
              aria-checked={isSelected}
              disabled={isDisabled?.(value)}
              hitSlop={4}
              onPress={() => onSelect(value)}
              style={[
                styles.option,
                {
                  backgroundColor: isSelected
                    ? colors.primary
                    : colors.surfaceVariant,
                },
              ]}>
              {renderContent(value, isSelected ? 'onPrimary' : 'text')}
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 12},
  cell: {padding: 4},
  option: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
