import {useTranslation} from 'react-i18next';

import type {BackupImportDialogProps} from '@components/organisms/BackupImportDialog/BackupImportDialog';
import {useShowToast} from '@components/organisms/ToastProvider';
import {
  type BackupFormatCause,
  BackupFormatError,
} from '@domain/backup/BackupFormatError';
import {parseBackup} from '@domain/backup/parseBackup';
import {summarizeImport} from '@domain/backup/summarizeImport';
import type {UserData} from '@domain/userData/userData';
import type {BackupFileService} from '@services/BackupFileService/BackupFileService';
import {useActions, useServices} from './useAppStore';
import {useOverlay} from './useOverlay';
import {useSave} from './useSave';
import {useUserData} from './useUserData';
import {waitForNextFrame} from './waitForNextFrame';

type PickResult = {backup: UserData} | {cause: BackupFormatCause | null};

/** Picks and validates a backup file, and replaces the data once the user confirms. */
export function useBackupImport() {
  const {t} = useTranslation();
  const {backupFileService} = useServices();
  const {replaceUserData} = useActions();
  const currentData = useUserData();
  const showToast = useShowToast();
  const {isSaving: isImporting, runSave} = useSave();
  const {overlay, openOverlay, closeOverlay} = useOverlay<PickResult>();

  function startImport() {
    return runSave(async () => {
      const result = await pickBackup(backupFileService);
      if (result) {
        openOverlay(result);
      }
    });
  }

  function confirmImport(backup: UserData) {
    return runSave(async () => {
      await waitForNextFrame();
      await replaceUserData(backup);
      showToast(t('backup.import.success'));
    });
  }

  function getDialogProps(result: PickResult): BackupImportDialogProps {
    return 'backup' in result
      ? {
          summary: summarizeImport(currentData, result.backup),
          onConfirm: () => confirmImport(result.backup),
          onClose: closeOverlay,
        }
      : {cause: result.cause, onPickFile: startImport, onClose: closeOverlay};
  }

  return {
    isImporting,
    startImport,
    importDialog: overlay && getDialogProps(overlay),
  };
}

/** Resolves null when the picker is cancelled. Never rejects. */
async function pickBackup(
  backupFileService: BackupFileService,
): Promise<PickResult | null> {
  try {
    const text = await backupFileService.pickFileText();
    await waitForNextFrame();
    return text === null ? null : {backup: parseBackup(text)};
  } catch (error) {
    return {cause: error instanceof BackupFormatError ? error.cause : null};
  }
}
