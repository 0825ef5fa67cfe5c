import {
  createDefaultSettings,
  type Settings,
  settingsSchema,
  type SettingsUpdate,
} from '@domain/settings/settings';
import {validateRecord} from '@domain/userData/records';
import {resolveLanguage} from '@i18n/resolveLanguage';
import type {ActionContext} from './actionContext';
import type {StorageActions} from './appState';
import {EMPTY_INDEXED_USER_DATA, indexUserData} from './indexUserData';

export function createStorageActions({
  store,
  services,
  queue,
  repository,
  publishWidgets,
  publishReminders,
}: ActionContext): StorageActions {
  async function loadStoredValues(): Promise<void> {
    store.setState({loadStatus: 'loading'});
    const loaded = await repository.load().catch(() => null);
    if (!loaded) {
      store.setState({loadStatus: 'failed'});
      return;
    }
    store.setState(state => ({
      ...indexUserData(repository.getUserData(), state),
      ...getSettingsState(loaded.settings ?? state.settings),
      hasCorruptData: loaded.hasCorruptData,
      loadStatus: 'ready',
    }));
    // The first snapshot builds the name indexes, so the first screen renders before it.
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    await Promise.all([publishWidgets(), publishReminders()]);
  }

  async function dismissCorruptDataNotice(): Promise<void> {
    store.setState({hasCorruptData: false});
    await queue
      .enqueue(() => repository.repairCorruptValues(store.getState().settings))
      // A failed repair loses nothing: the notice returns at the next launch.
      .catch(() => undefined);
  }

  async function updateSettings(update: SettingsUpdate): Promise<void> {
    const previous = store.getState();
    const settings = validateRecord(settingsSchema, {
      ...previous.settings,
      ...update,
      selectedMonth: previous.selectedMonth,
    });
    await repository.saveSettings(settings);
    store.setState(getSettingsState(settings));
    if (store.getState().language !== previous.language) {
      await publishWidgets();
    }
    await publishReminders();
  }

  async function deleteAllData(): Promise<void> {
    const {currentMonth} = store.getState();
    const settings = createDefaultSettings(currentMonth);
    await repository.reset(settings);
    store.setState({
      ...EMPTY_INDEXED_USER_DATA,
      ...getSettingsState(settings),
      selectedMonth: currentMonth,
      hasCorruptData: false,
      loadStatus: 'ready',
    });
    await Promise.all([publishWidgets(), publishReminders()]);
    await Promise.all([
      services.backupFileService.deleteTemporaryFiles(),
      services.photoPicker.deleteTemporaryFiles(),
    ]);
  }

  return {
    load: () => queue.enqueue(loadStoredValues),
    dismissCorruptDataNotice,
    updateSettings: queue.createAction(updateSettings),
    deleteAllData: () => queue.enqueue(deleteAllData),
  };
}

export function getSettingsState(settings: Settings) {
  return {settings, language: resolveLanguage(settings.language)};
}
