import type {ReactNode} from 'react';
import {
  Modal,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {Dialog as PaperDialog} from 'react-native-paper';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import type {Tone} from '@theme/colors';
import {radii, spacing} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import {Button, type ButtonProps} from '../atoms/Button';
import type {IconName} from '../atoms/Icon';
import {IconBadge} from '../atoms/IconBadge';
import {Text} from '../atoms/Text';
import {useModalTransition} from './useModalTransition';

/** Applied in points: on iOS, Paper resolves a percentage against the dialog's own height. */
const MAX_HEIGHT_RATIO = 0.8;

interface DialogProps {
  title: string;
  message?: string;
  icon: IconName;
  tone?: Tone;
  /** Each closes the dialog, and then runs its `onPress`. */
  buttons: (Omit<ButtonProps, 'onPress'> & {onPress?: () => void})[];
  /** Called once the dialog is gone. The parent then unmounts it. */
  onClose: () => void;
  children?: ReactNode;
}

/** A badge-and-title dialog that is open while it is mounted. */
export function Dialog({
  title,
  message,
  icon,
  tone,
  buttons,
  onClose,
  children,
}: DialogProps) {
  const {colors} = useTheme();

  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const {modalProps, openProgress, closeModal} = useModalTransition(onClose);
  const fadeStyle = useAnimatedStyle(() => ({opacity: openProgress.get()}));

  // Unlike Paper's Portal, a Modal takes and confines a screen reader's focus.
  return (
    <Modal aria-label={title} {...modalProps}>
      <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
        <PaperDialog
          visible
          onDismiss={() => closeModal()}
          style={[styles.dialog, {maxHeight, backgroundColor: colors.surface}]}>
          <ScrollView
            role="alertdialog"
            aria-label={title}
            alwaysBounceVertical={false}
            style={styles.scrollView}
            contentContainerStyle={styles.content}>
            <View style={styles.header}>
              <IconBadge icon={icon} tone={tone} />
              <Text role="heading" variant="heading">
                {title}
              </Text>
            </View>
            {message !== undefined && (
              <Text color="textSecondary">{message}</Text>
            )}
            {children}
            <View style={styles.buttons}>
              {buttons.map(button => (
                <Button
                  key={button.label}
                  {...button}
                  onPress={() => closeModal(button.onPress)}
                  style={styles.button}
                />
              ))}
            </View>
          </ScrollView>
        </PaperDialog>
      </Animated.View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  dialog: {marginHorizontal: 20, borderRadius: radii.sheet},
  // Overrides the margin that Paper adds to a dialog's first child.
  scrollView: {marginTop: 0},
  content: {gap: spacing.gap, padding: 24},
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.gap},
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: spacing.gap,
    marginTop: 8,
  },
  button: {flexGrow: 1, minWidth: '45%', maxWidth: '100%'},
});
