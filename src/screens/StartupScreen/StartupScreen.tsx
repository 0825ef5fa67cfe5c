import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppIcon} from '@components/atoms/AppIcon';
import {Button} from '@components/atoms/Button';
import {LoadingIndicator} from '@components/atoms/LoadingIndicator';
import {EmptyState} from '@components/molecules/EmptyState';
import {MessageLayout} from '@components/templates/MessageLayout';
import {useActions, useAppStore} from '@hooks/useAppStore';

/** Shown until the stored data has loaded and any damage to it is acknowledged. */
export function StartupScreen() {
  const {t} = useTranslation();
  const {load, dismissCorruptDataNotice} = useActions();
  const loadStatus = useAppStore(state => state.loadStatus);

  return (
    <MessageLayout>
      {loadStatus === 'loading' && (
        <View style={styles.loading}>
          <AppIcon size={96} />
          <LoadingIndicator />
        </View>
      )}
      {loadStatus === 'failed' && (
        <EmptyState
          icon="database-alert-outline"
          tone="error"
          title={t('common.loadError.title')}
          message={t('common.loadError.message')}>
          <Button label={t('common.retry')} icon="refresh" onPress={load} />
        </EmptyState>
      )}
      {loadStatus === 'ready' && (
        <EmptyState
          icon="file-alert-outline"
          tone="warning"
          title={t('common.corruptData.title')}
          message={t('common.corruptData.message')}>
          <Button
            label={t('common.continue')}
            onPress={dismissCorruptDataNotice}
          />
        </EmptyState>
      )}
    </MessageLayout>
  );
}

const styles = StyleSheet.create({
  loading: {alignItems: 'center', gap: 24},
});
