import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {spacing} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import {IconButton} from '../atoms/IconButton';
import {Text} from '../atoms/Text';
import {useFocusedInputScroll} from './useFocusedInputScroll';

interface StackScreenLayoutProps {
  title: string;
  /** A button at the end of the header. */
  headerAction?: ReactNode;
  /** Stays at the bottom of the screen, above the keyboard. */
  footer?: ReactNode;
  onBack: () => void;
  /** Scrolls, stacked with the standard gap. */
  children: ReactNode;
}

export function StackScreenLayout({
  title,
  headerAction,
  footer,
  onBack,
  children,
}: StackScreenLayoutProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const scrollProps = useFocusedInputScroll();
  const bottomInsetStyle = {paddingBottom: insets.bottom + spacing.gap};

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which the footer already pads.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.screen, {paddingTop: insets.top}]}>
      <View style={styles.header}>
        <IconButton
          label={t('common.back')}
          icon="chevron-left"
          size={30}
          onPress={onBack}
        />
        <Text
          role="heading"
          variant="heading"

          maxFontSizeMultiplier={1.5}
          style={styles.title}>
          {title}
        </Text>
        {headerAction}
      </View>
      <ScrollView
        {...scrollProps}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, !footer && bottomInsetStyle]}>
        {children}
      </ScrollView>
      {footer && (
        <View
          style={[
            styles.footer,
            bottomInsetStyle,
            {backgroundColor: colors.surface, borderColor: colors.divider},
          ]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 4,
    paddingRight: spacing.page,
    paddingTop: spacing.gap,
    paddingBottom: 8,
  },
  title: {flex: 1, marginRight: 4},
  content: {
    flexGrow: 1,
    gap: spacing.gap,
    paddingHorizontal: spacing.page,
    paddingTop: 4,
    paddingBottom: 24,
  },
  footer: {
    gap: 8,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.gap,
    borderTopWidth: 1,
  },
});
