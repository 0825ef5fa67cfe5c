import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {Column} from '@components/atoms/Column';
import {TextButton} from '@components/atoms/TextButton';
import {Disclaimer} from '@components/molecules/Disclaimer';
import {NoCardsState} from '@components/molecules/NoCardsState';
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
        <NoCardsState
          illustration={<CardStackIllustration />}
          message={t('cards.empty.message')}
          onAddCard={() => navigation.navigate('CardEdit', {})}>
          <TextButton
            label={t('cards.empty.restore')}
            isBusy={isImporting}
            onPress={startImport}
          />
        </NoCardsState>
        <Notice message={t('cards.empty.privacy')} icon="shield-lock" />
        <Disclaimer />
      </Column>
      {importDialog && <BackupImportDialog {...importDialog} />}
    </ScrollView>
  );
}
