import {useShowToast} from '@components/organisms/ToastProvider';
import type {SettingsUpdate} from '@domain/settings/settings';
import {useActions, useAppStore} from '@hooks/useAppStore';
import {useSave} from '@hooks/useSave';
import {i18n} from '@i18n/i18n';
import {resolveLanguage} from '@i18n/resolveLanguage';

export function useSettingsScreen() {
  const actions = useActions();
  const showToast = useShowToast();
  const {runSave} = useSave();
  const {isSaving: isDeleting, runSave: runDeletion} = useSave();

  function deleteAllData() {
    return runDeletion(async () => {
      await actions.deleteAllData();
      // The deletion has reset the language setting.
      const t = i18n.getFixedT(resolveLanguage('system'));
      showToast(t('settings.deleteAll.success'));
    });
  }

  return {
    settings: useAppStore(state => state.settings),
    hasReminderError: useAppStore(state => state.hasReminderError),
    updateSettings: (update: SettingsUpdate) =>
      runSave(() => actions.updateSettings(update)),
    isDeleting,
    deleteAllData,
  };
}
