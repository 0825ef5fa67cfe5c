import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {spacing} from '@theme/metrics';

/** One row of chips that scrolls from edge to edge of the screen. */
export function ChipScroller({children}: {children: ReactNode}) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: {flexGrow: 0, marginHorizontal: -spacing.page},
  content: {gap: 8, paddingHorizontal: spacing.page},
});
