import {useTranslation} from 'react-i18next';

import {IconBadge} from '@components/atoms/IconBadge';
import {Spinner} from '@components/atoms/Spinner';
import {ListRow} from '@components/molecules/ListRow';
import {BackupImportDialog} from '@components/organisms/BackupImportDialog/BackupImportDialog';
import {useBackupImport} from '@hooks/useBackupImport';

export function ImportRow() {
  const {t} = useTranslation();
  const {isImporting, startImport, importDialog} = useBackupImport();
  return (
    <>
      <ListRow
        title={t('backup.import.action')}
        leading={<IconBadge icon="tray-arrow-down" />}
        trailing={isImporting ? <Spinner /> : undefined}
        aria-busy={isImporting}
        onPress={startImport}
      />
      {importDialog && <BackupImportDialog {...importDialog} />}
    </>
  );
}
