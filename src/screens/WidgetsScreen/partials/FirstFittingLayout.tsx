import {type ReactNode, useState} from 'react';
import {type LayoutChangeEvent, StyleSheet, View} from 'react-native';

/** Measured heights are rounded to physical pixels. */
const HEIGHT_TOLERANCE = 2;

interface FirstFittingLayoutProps {
  layoutCount: number;
  maxHeight: number;
  renderLayout: (index: number) => ReactNode;
}

/**
 * Shows the first layout that is no taller than `maxHeight`, or else the last,
 * as SwiftUI's `ViewThatFits` does. Remount it when its content changes.
 */
export function FirstFittingLayout({
  layoutCount,
  maxHeight,
  renderLayout,
}: FirstFittingLayoutProps) {
  const [index, setIndex] = useState(0);
  const [isVisible, setIsVisible] = useState(false);

  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent) {
    const isTooTall = layout.height > maxHeight + HEIGHT_TOLERANCE;
    if (isTooTall && index < layoutCount - 1) {
      setIndex(index + 1);
    } else {
      setIsVisible(true);
    }
  }

  return (
    // The key makes `onLayout` fire for a layout as tall as the previous one.
    <View
      key={index}
      onLayout={handleLayout}
      style={!isVisible && styles.hidden}>
      {renderLayout(index)}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: {opacity: 0},
});
