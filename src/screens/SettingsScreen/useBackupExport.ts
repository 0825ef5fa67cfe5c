import {useTranslation} from 'react-i18next';

import {useShowToast} from '@components/organisms/ToastProvider';
import {getBackupFileName} from '@domain/backup/getBackupFileName';
import {serializeBackup} from '@domain/backup/serializeBackup';
import type {UserData} from '@domain/userData/userData';
import {useActions, useServices} from '@hooks/useAppStore';
import {useSave} from '@hooks/useSave';
import {waitForNextFrame} from '@hooks/waitForNextFrame';

export function useBackupExport(data: UserData) {
  const {t} = useTranslation();
  const {backupFileService, clock} = useServices();
  const {updateSettings} = useActions();
  const showToast = useShowToast();
  const {isSaving: isExporting, runSave} = useSave();

  async function recordExport(exportTime: Date) {
    await updateSettings({lastExportedAt: exportTime.toISOString()});
    showToast(t('backup.export.success'));
  }

  async function shareBackup() {
    await waitForNextFrame();
    const now = clock.getNow();
    const result = await backupFileService
      .shareFile(getBackupFileName(now), serializeBackup(data))
      .catch(() => 'failed' as const);

    if (result === 'failed') {
      showToast(t('backup.export.failed'));
    } else if (result === 'shared') {
      await recordExport(now);
    } else if (result === 'unknown') {
      showToast(t('backup.export.question'), {
        label: t('backup.export.confirm'),
        onPress: () => runSave(() => recordExport(now)),
      });
    }
  }

  return {isExporting, exportBackup: () => runSave(shareBackup)};
}
