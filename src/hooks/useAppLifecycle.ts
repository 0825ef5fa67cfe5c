import {useEffect, useLayoutEffect} from 'react';
import {AppState} from 'react-native';

import {useShowToast} from '@components/organisms/ToastProvider';
import {i18n} from '@i18n/i18n';
import {useActions, useAppStore} from './useAppStore';

const CLOCK_SYNC_INTERVAL_MS = 5000;

/** Loads the store, synchronises it with the device, and reports a failed widget write. */
export function useAppLifecycle() {
  const {load, syncWithClock, refreshWidgets} = useActions();
  const language = useAppStore(state => state.language);
  const unwrittenSnapshot = useAppStore(state =>
    state.hasWidgetError ? state.widgetSnapshot : null,
  );
  const showToast = useShowToast();

  useEffect(() => {
    void load();
  }, [load]);

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  useEffect(() => {
    const interval = setInterval(
      () => void syncWithClock(),
      CLOCK_SYNC_INTERVAL_MS,
    );
    const subscription = AppState.addEventListener(
      'change',
      () => void syncWithClock(),
    );
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [syncWithClock]);

  useEffect(() => {
    if (unwrittenSnapshot) {
      showToast(i18n.t('common.errors.saveFailed'), {
        label: i18n.t('common.retry'),
        onPress: refreshWidgets,
      });
    }
  }, [unwrittenSnapshot, refreshWidgets, showToast]);
}
