import {type ReactNode, useEffect} from 'react';
import {
  AccessibilityInfo,
  Keyboard,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {Dialog as PaperDialog, Portal} from 'react-native-paper';

import type {Tone} from '@theme/colors';
import {radii, spacing} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import {Button, type ButtonProps} from '../atoms/Button';
import type {IconName} from '../atoms/Icon';
import {IconBadge} from '../atoms/IconBadge';
import {Text} from '../atoms/Text';

interface DialogProps {
  title: string;
  message?: string;
  icon: IconName;
  tone?: Tone;
  /** Side by side, or stacked when their labels do not fit. */
  buttons: ButtonProps[];
  /** Called on a backdrop press and on Android's back button. */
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

  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Portal>
      <PaperDialog
        visible
        onDismiss={onClose}
        style={[styles.dialog, {backgroundColor: colors.surface}]}>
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
              <Button key={button.label} {...button} style={styles.button} />
            ))}
          </View>
        </ScrollView>
      </PaperDialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {maxHeight: '88%', marginHorizontal: 20, borderRadius: radii.sheet},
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
