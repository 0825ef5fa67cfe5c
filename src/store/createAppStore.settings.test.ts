import {createDefaultSettings} from '@domain/settings/settings';
import {buildUserData} from '@test/changeFactories';
import {buildCategory, buildMerchant} from '@test/factories';
import {loadStore, loadStoreFromStorage} from '@test/loadStore';

describe('updateSettings', () => {
  it('changes add up and survive a restart', async () => {
    const {actions, storage} = await loadStore();

    await actions.updateSettings({displayMode: 'icons'});
    await actions.updateSettings({appearance: 'dark'});

    const {getState} = await loadStoreFromStorage(storage);
    expect(getState().settings).toMatchObject({
      displayMode: 'icons',
      appearance: 'dark',
    });
  });

  it('resolves the language', async () => {
    const {actions, getState} = await loadStore();

    await actions.updateSettings({language: 'ru'});

    expect(getState().language).toBe('ru');
  });

  it('refuses a value that could not be loaded again', async () => {
    const {actions} = await loadStore();

    await expect(
      actions.updateSettings({lastExportedAt: 'today'}),
    ).rejects.toMatchObject({code: 'invalidValue'});
  });
});

describe('deleteAllData', () => {
  async function loadAndDeleteAllData() {
    const app = await loadStore(
      buildUserData({
        categories: [buildCategory()],
        merchants: [buildMerchant()],
      }),
    );
    await app.actions.updateSettings({
      reminder: {isEnabled: true, dayOfMonth: 28},
    });
    await app.actions.deleteAllData();
    return app;
  }

  it('leaves a fresh install, also after a restart', async () => {
    const {getState, storage} = await loadAndDeleteAllData();

    const restarted = await loadStoreFromStorage(storage);

    const expected = {
      cards: [],
      categories: [],
      merchants: [],
      settings: createDefaultSettings('2027-03'),
    };
    expect(getState()).toMatchObject(expected);
    expect(restarted.getState()).toMatchObject(expected);
  });

  it('clears the widgets', async () => {
    const {widgetBridge} = await loadAndDeleteAllData();

    expect(widgetBridge.displayedSnapshot.cards).toEqual([]);
  });

  it('cancels the reminders', async () => {
    const {reminderScheduler} = await loadAndDeleteAllData();

    expect(reminderScheduler.reminders).toEqual([]);
  });

  it('deletes exported backups and picked images', async () => {
    const {backupFileService, photoPicker} = await loadAndDeleteAllData();

    expect(backupFileService.deleteCallCount).toBe(1);
    expect(photoPicker.deleteCallCount).toBe(1);
  });
});
