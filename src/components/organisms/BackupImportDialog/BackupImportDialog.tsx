import {
  ImportConfirmationDialog,
  type ImportConfirmationDialogProps,
} from './ImportConfirmationDialog';
import {
  ImportErrorDialog,
  type ImportErrorDialogProps,
} from './ImportErrorDialog';

export type BackupImportDialogProps =
  ImportConfirmationDialogProps | ImportErrorDialogProps;

/** The outcome of picking a backup file. `useBackupImport` supplies the props. */
export function BackupImportDialog(props: BackupImportDialogProps) {
  return 'summary' in props ? (
    <ImportConfirmationDialog {...props} />
  ) : (
    <ImportErrorDialog {...props} />
  );
}
