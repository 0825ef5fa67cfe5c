import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';

import {radii, spacing} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import {Text} from '../atoms/Text';
import {type CloseModal, useModalTransition} from './useModalTransition';

const DISMISS_DRAG_DISTANCE = 64;

interface BottomSheetProps {
  title: string;
  subtitle?: string;
  /** Stays in view below the scrolling content. */
  renderFooter?: (closeSheet: CloseModal) => ReactNode;
  /** Called once the sheet is gone. The parent then unmounts it. */
  onClose: () => void;
  children: (closeSheet: CloseModal) => ReactNode;
}

/** A scrolling sheet that is open while it is mounted. */
export function BottomSheet({
  title,
  subtitle,
  renderFooter,
  onClose,
  children,
}: BottomSheetProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const {
    modalProps,
    openProgress,
    closeModal: closeSheet,
  } = useModalTransition(onClose);
  const dragOffset = useSharedValue(0);

  const dragGesture = Gesture.Pan()
    .onUpdate(event => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd(event => {
      if (event.translationY > DISMISS_DRAG_DISTANCE) {
        scheduleOnRN(closeSheet);
      } else {
        dragOffset.set(withTiming(0));
      }
    });
  const backdropStyle = useAnimatedStyle(() => ({opacity: openProgress.get()}));
  const sheetStyle = useAnimatedStyle(() => ({
    transform: [
      {translateY: `${(1 - openProgress.get()) * 100}%`},
      {translateY: dragOffset.get()},
    ],
  }));

  return (
    <Modal aria-label={title} {...modalProps}>
      <GestureHandlerRootView
        style={styles.container}
        onAccessibilityEscape={() => closeSheet()}>
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            {backgroundColor: colors.backdrop},
            backdropStyle,
          ]}
        />
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={() => closeSheet()}
          style={styles.container}
        />
        <Animated.View
          style={[styles.sheet, {backgroundColor: colors.surface}, sheetStyle]}>
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <View
                style={[styles.handle, {backgroundColor: colors.outline}]}
              />
              <Text
                role="heading"
                variant="heading"
                maxFontSizeMultiplier={1.5}>
                {title}
              </Text>
            </View>
          </GestureDetector>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={{
              paddingBottom: renderFooter ? 0 : insets.bottom + spacing.page,
            }}>
            {subtitle !== undefined && (
              <Text color="textSecondary" style={styles.subtitle}>
                {subtitle}
              </Text>
            )}
            {children(closeSheet)}
          </ScrollView>
          {renderFooter && (
            <View style={[styles.footer, {marginBottom: insets.bottom}]}>
              {renderFooter(closeSheet)}
            </View>
          )}
        </Animated.View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
  sheet: {
    maxHeight: '86%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: {gap: 4, paddingHorizontal: spacing.page, paddingVertical: 8},
  footer: {paddingHorizontal: spacing.page, paddingVertical: 8},
  subtitle: {paddingHorizontal: spacing.page, paddingBottom: 8},
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginBottom: 8,
    borderRadius: radii.pill,
    opacity: 0.4,
  },
});
