import type {ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {radii, sizes, spacing} from '@theme/metrics';
import {Text} from '../atoms/Text';

interface TabScreenLayoutProps {
  title: string;
  /** Shown beside the title, or below it when both do not fit. */
  accessory?: ReactNode;
  /** Stays below the title while the content scrolls. */
  toolbar?: ReactNode;
  /** A scroll view or list with `TAB_SCROLL_PROPS`. */
  children: ReactNode;
}

export function TabScreenLayout({
  title,
  accessory,
  toolbar,
  children,
}: TabScreenLayoutProps) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, {paddingTop: insets.top}]}>
      <View style={styles.header}>
        <View style={styles.titleRow}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {accessory}
        </View>
        {toolbar}
      </View>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  header: {
    gap: spacing.gap,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.gap,
    paddingBottom: 8,
  },
  titleRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.page,
    paddingTop: 4,
    // The tab bar overlaps the screen by its corner radius, and "+" rises above it.
    paddingBottom: radii.sheet + 36,
  },
});

export const TAB_SCROLL_PROPS = {
  contentContainerStyle: styles.content,
  keyboardDismissMode: 'on-drag',
  keyboardShouldPersistTaps: 'handled',
} satisfies ScrollViewProps;
