import {
  buildCardDraft,
  buildCategoryDraft,
  buildUserData,
} from '@test/changeFactories';
import {buildCard, buildCards, buildCategory} from '@test/factories';
import {createFakeServices} from '@test/fakes/createFakeServices';
import {FakeStorage} from '@test/fakes/FakeStorage';
import storedValues from '@test/fixtures/v1/storedValues.json';
import {buildStorage, loadStore, loadStoreFromStorage} from '@test/loadStore';
import {createAppStore} from './createAppStore';

it('is loading until `load` completes', () => {
  expect(createAppStore(createFakeServices()).getState().loadStatus).toBe(
    'loading',
  );
});

it('a fresh install is ready and empty', async () => {
  const {getState} = await loadStore();

  expect(getState()).toMatchObject({
    loadStatus: 'ready',
    cards: [],
    hasCorruptData: false,
  });
});

it('writes nothing on a fresh install', async () => {
  const {storage} = await loadStore();

  expect(storage.writtenKeys).toEqual([]);
});

it('opens the values that version 1 stored, whole', async () => {
  const storage = new FakeStorage();
  for (const [key, value] of Object.entries(storedValues)) {
    await storage.set(key, JSON.stringify(value));
  }

  const {getState} = await loadStoreFromStorage(storage);

  expect(getState()).toMatchObject({
    cards: storedValues['whichback.v1.cards'],
    categories: storedValues['whichback.v1.categories'],
    merchants: storedValues['whichback.v1.merchants'],
    settings: storedValues['whichback.v1.settings'],
    hasCorruptData: false,
  });
});

it('sorts cards by their sort index', async () => {
  const {getState} = await loadStore({cards: buildCards('A', 'B').reverse()});

  expect(getState().cards.map(card => card.name)).toEqual(['A', 'B']);
});

describe('when a read rejects', () => {
  function loadUnreadableStore() {
    const storage = buildStorage({cards: [buildCard()]});
    storage.isReadFailing = true;
    return loadStoreFromStorage(storage);
  }

  it('loading fails', async () => {
    const {getState} = await loadUnreadableStore();

    expect(getState().loadStatus).toBe('failed');
  });

  it.each([
    ['addCard', buildCardDraft()],
    ['updateSettings', {displayMode: 'tags'}],
    ['replaceUserData', buildUserData()],
  ])('%s rejects and writes nothing', async (actionName, argument) => {
    const {actions, storage} = await loadUnreadableStore();

    await expect(actions[actionName](argument)).rejects.toThrow();
    expect(storage.writtenKeys).toEqual([]);
  });

  it('the widgets and reminders keep what they have', async () => {
    const {actions, clock, widgetBridge, reminderScheduler} =
      await loadUnreadableStore();

    clock.setNow(new Date('2027-04-01T08:00'));
    await actions.syncWithClock();

    expect(widgetBridge.snapshots).toEqual([]);
    expect(reminderScheduler.schedules).toEqual([]);
  });

  it('a retry loads the data', async () => {
    const {actions, getState, storage} = await loadUnreadableStore();

    storage.isReadFailing = false;
    await actions.load();

    expect(getState()).toMatchObject({
      loadStatus: 'ready',
      cards: [buildCard()],
    });
  });
});

it('deleting all data recovers from a value that can never be read', async () => {
  const storage = buildStorage({cards: [buildCard()]});
  jest.spyOn(storage, 'get').mockRejectedValue(new Error('Missing chunk.'));
  const {actions, getState} = await loadStoreFromStorage(storage);

  await actions.deleteAllData();

  expect(getState()).toMatchObject({loadStatus: 'ready', cards: []});
});

describe('a category whose card is missing', () => {
  const orphan = buildCategory({cardId: 'missing'});

  it('is left out of the state', async () => {
    const {getState} = await loadStore(buildUserData({categories: [orphan]}));

    expect(getState().categories).toEqual([]);
    expect(getState().categoriesByMonth.size).toBe(0);
  });

  it('stays stored after a save', async () => {
    const {actions, storage} = await loadStore(
      buildUserData({categories: [orphan]}),
    );

    await actions.addCategory(buildCategoryDraft(), null);

    expect(
      JSON.parse(await storage.get('whichback.v1.categories')),
    ).toContainEqual(orphan);
  });
});
