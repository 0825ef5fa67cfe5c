import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {Button} from '@components/atoms/Button';
import {Column} from '@components/atoms/Column';
import {TextButton} from '@components/atoms/TextButton';
import {Disclaimer} from '@components/molecules/Disclaimer';
import {EmptyState} from '@components/molecules/EmptyState';
import {Notice} from '@components/molecules/Notice';
import {BackupImportDialog} from '@components/organisms/BackupImportDialog/BackupImportDialog';
import {TAB_SCROLL_PROPS} from '@components/templates/TabScreenLayout';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useBackupImport} from '@hooks/useBackupImport';
import {CardStackIllustration} from './CardStackIllustration';

export function NoCards() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {isImporting, startImport, importDialog} = useBackupImport();
  return (
    <ScrollView {...TAB_SCROLL_PROPS}>
      <Column>
        <EmptyState
          illustration={<CardStackIllustration />}
          title={t('cards.empty.title')}
          message={t('cards.empty.message')}>
          <Button
            label={t('common.addCard')}
            icon="plus"
            onPress={() => navigation.navigate('CardEdit', {})}
          />
          <TextButton
            label={t('cards.empty.restore')}
            isBusy={isImporting}
            onPress={startImport}
          />
        </EmptyState>
        <Notice message={t('cards.empty.privacy')} icon="shield-lock" />
        <Disclaimer />
      </Column>
      {importDialog && <BackupImportDialog {...importDialog} />}
    </ScrollView>
  );
}
