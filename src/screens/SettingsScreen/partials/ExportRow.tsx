import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';

import {IconBadge} from '@components/atoms/IconBadge';
import {Spinner} from '@components/atoms/Spinner';
import {ListRow} from '@components/molecules/ListRow';
import {hasRecords} from '@domain/backup/summarizeImport';
import type {UserData} from '@domain/userData/userData';
import {useAppStore} from '@hooks/useAppStore';
import {useUserData} from '@hooks/useUserData';
import {useBackupExport} from '../useBackupExport';

export function ExportRow() {
  const {t} = useTranslation();
  const data = useUserData();
  const lastExportedAt = useAppStore(state => state.settings.lastExportedAt);
  const {isExporting, exportBackup} = useBackupExport(data);
  // An empty backup could overwrite a full one that has the same dated name.
  const canExport = hasRecords(data);
  return (
    <ListRow
      title={t('backup.export.action')}
      subtitle={
        canExport
          ? describeExport(data, lastExportedAt, t)
          : t('backup.export.empty')
      }
      leading={<IconBadge icon="export-variant" />}
      trailing={isExporting ? <Spinner /> : undefined}
      aria-busy={isExporting}
      disabled={!canExport}
      onPress={exportBackup}
    />
  );
}

function describeExport(
  {cards, categories}: UserData,
  lastExportedAt: string | null,
  t: TFunction,
): string {
  const cardText = t('backup.cardCount', {count: cards.length});
  const categoryText = t('backup.categoryCount', {count: categories.length});
  const dateText = lastExportedAt
    ? t('backup.export.lastDate', {date: lastExportedAt})
    : t('backup.export.noDate');
  return `${cardText}, ${categoryText}\n${dateText}`;
}
