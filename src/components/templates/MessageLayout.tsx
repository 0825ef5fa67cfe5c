import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {spacing} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';

/** A full screen without navigation, for loading and fatal errors. */
export function MessageLayout({children}: {children: ReactNode}) {
  const {colors} = useTheme();
  return (
    <SafeAreaView style={[styles.screen, {backgroundColor: colors.background}]}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {flexGrow: 1, justifyContent: 'center', padding: spacing.page},
});
