import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {ImportSummary} from '@domain/backup/summarizeImport';
import {Notice} from '../../molecules/Notice';
import {Dialog} from '../Dialog';
import {DataSummaryTile} from './DataSummaryTile';

export interface ImportConfirmationDialogProps {
  summary: ImportSummary;
  onConfirm: () => void;
  onClose: () => void;
}

export function ImportConfirmationDialog({
  summary: {current, backup, lostMerchantCount},
  onConfirm,
  onClose,
}: ImportConfirmationDialogProps) {
  const {t} = useTranslation();
  const action = current ? 'replace' : 'restore';
  return (
    <Dialog
      title={t(`backup.import.${action}Title`)}
      message={current ? t('backup.import.replaceMessage') : undefined}
      icon="tray-arrow-down"
      tone={current ? 'warning' : 'neutral'}
      buttons={[
        {label: t('common.cancel'), variant: 'secondary'},
        {
          label: t(`backup.import.${action}`),
          variant: current ? 'destructive' : 'primary',
          onPress: onConfirm,
        },
      ]}
      onClose={onClose}>
      <View style={styles.tiles}>
        {current && <DataSummaryTile source="current" summary={current} />}
        <DataSummaryTile source="file" summary={backup} />
      </View>
      {lostMerchantCount > 0 && (
        <Notice
          icon="store-remove"
          tone="warning"
          message={t('backup.import.lostMerchants', {count: lostMerchantCount})}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
});
