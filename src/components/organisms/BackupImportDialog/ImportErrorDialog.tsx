import {useTranslation} from 'react-i18next';

import type {BackupFormatCause} from '@domain/backup/BackupFormatError';
import {describeBackupError} from '@i18n/describeBackupError';
import {Notice} from '../../molecules/Notice';
import {Dialog} from '../Dialog';

export interface ImportErrorDialogProps {
  /** Null when the file could not be read, so nothing is known of its format. */
  cause: BackupFormatCause | null;
  onPickFile: () => void;
  onClose: () => void;
}

export function ImportErrorDialog({
  cause,
  onPickFile,
  onClose,
}: ImportErrorDialogProps) {
  const {t} = useTranslation();
  return (
    <Dialog
      title={t(cause ? 'backup.formatError.title' : 'backup.readError.title')}
      message={
        cause ? describeBackupError(cause, t) : t('backup.readError.message')
      }
      icon="file-alert-outline"
      tone="error"
      buttons={[
        {label: t('common.close'), variant: 'secondary'},
        {label: t('backup.import.chooseFile'), onPress: onPickFile},
      ]}
      onClose={onClose}>
      <Notice icon="shield-check" message={t('backup.import.unchanged')} />
    </Dialog>
  );
}
