import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Button} from '../atoms/Button';
import {IconButton} from '../atoms/IconButton';
import {
  DiscardDialog,
  type DiscardDialogProps,
} from '../organisms/DiscardDialog';
import {StackScreenLayout} from './StackScreenLayout';

interface FormScreenLayoutProps {
  title: string;
  /** Absent for a record that is not saved yet. */
  deleteButton?: {label: string; onPress: () => void};
  discardDialog: DiscardDialogProps | null;
  isSaving: boolean;
  onSave: () => void;
  onBack: () => void;
  children: ReactNode;
}

export function FormScreenLayout({
  deleteButton,
  discardDialog,
  isSaving,
  onSave,
  children,
  ...layoutProps
}: FormScreenLayoutProps) {
  const {t} = useTranslation();
  return (
    <StackScreenLayout
      headerAction={
        deleteButton && (
          <IconButton
            icon="trash-can-outline"
            color="error"
            style={styles.deleteButton}
            {...deleteButton}
          />
        )
      }
      footer={
        <Button label={t('common.save')} isBusy={isSaving} onPress={onSave} />
      }
      {...layoutProps}>
      {children}
      {discardDialog && <DiscardDialog {...discardDialog} />}
    </StackScreenLayout>
  );
}

const styles = StyleSheet.create({
  // Aligns the glyph, not its touch target, with the page margin.
  deleteButton: {marginRight: -12},
});
