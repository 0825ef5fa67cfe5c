import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {spacing} from '@theme/metrics';

interface ChipScrollerProps {
  /** The horizontal padding of the parent. */
  inset?: number;
  children: ReactNode;
}

/** One row of chips that scrolls from edge to edge of its parent. */
export function ChipScroller({
  inset = spacing.page,
  children,
}: ChipScrollerProps) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.scroller, {marginHorizontal: -inset}]}
      contentContainerStyle={[styles.content, {paddingHorizontal: inset}]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: {flexGrow: 0},
  content: {gap: 8},
});
