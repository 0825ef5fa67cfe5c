import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '@theme/metrics';
import {useWindowClass} from '@theme/useWindowClass';
import {useRowMetrics} from './useRowMetrics';

type RowLayoutProps = Record<
  'checkbox' | 'iconButton' | 'nameInput' | 'notes' | 'percentInput',
  ReactNode
> & {
  /** Whether the row is only a line of text so far, which needs no second line. */
  isTextOnly: boolean;
};

/** One line, or on a narrow screen two, of which the name has the first to itself. */
export function RowLayout({
  checkbox,
  iconButton,
  nameInput,
  notes,
  percentInput,
  isTextOnly,
}: RowLayoutProps) {
  const {isStacked} = useRowMetrics();
  const {isVeryNarrow} = useWindowClass();
  if (isStacked) {
    return (
      <View style={styles.stack}>
        <View style={styles.line}>
          {checkbox}
          <View style={[styles.texts, styles.padded]}>
            {nameInput}
            {isVeryNarrow && notes}
          </View>
        </View>
        {!isTextOnly && (
          <View style={[styles.line, styles.secondLine]}>
            {iconButton}
            <View style={styles.texts}>{!isVeryNarrow && notes}</View>
            {percentInput}
          </View>
        )}
      </View>
    );
  }
  return (
    <View style={[styles.line, styles.singleLine]}>
      {checkbox}
      {iconButton}
      <View style={[styles.texts, styles.padded]}>
        {nameInput}
        {notes}
      </View>
      {percentInput}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {paddingVertical: 4},
  secondLine: {marginBottom: 8},
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 6,
    paddingRight: spacing.gap,
  },
  singleLine: {minHeight: sizes.row + 8},
  texts: {flex: 1, marginHorizontal: 6},
  padded: {paddingVertical: spacing.gap},
});
