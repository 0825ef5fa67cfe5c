import {validate as isUuid} from 'uuid';

import {
  buildCardDraft,
  buildCategoryDraft,
  buildNumberedCategories,
  buildUserData,
} from '@test/changeFactories';
import {buildCards, buildCategory, buildMerchant} from '@test/factories';
import {loadStore} from '@test/loadStore';

it("a new record has a UUID and the clock's time", async () => {
  const {actions, clock} = await loadStore();

  const card = await actions.addCard(buildCardDraft());

  expect(isUuid(card.id)).toBe(true);
  expect(card.createdAt).toBe(clock.getNow().toISOString());
});

it('writes only the collection that changed', async () => {
  const {actions, storage} = await loadStore(buildUserData());

  await actions.addCategory(buildCategoryDraft(), '2027-06');

  expect(storage.writtenKeys).toEqual([['whichback.v1.categories']]);
});

it('writes a change to several collections at once', async () => {
  const {actions, storage} = await loadStore(
    buildUserData({categories: [buildCategory()]}),
  );

  await actions.deleteCard('card');

  expect(storage.writtenKeys).toEqual([
    ['whichback.v1.cards', 'whichback.v1.categories'],
  ]);
});

it('replaces all user data in one write', async () => {
  const {actions, getState, storage} = await loadStore(
    buildUserData({merchants: [buildMerchant()]}),
  );
  const data = {
    cards: buildCards('A'),
    categories: [buildCategory({cardId: 'A'})],
    merchants: [],
  };

  await actions.replaceUserData(data);

  expect(getState()).toMatchObject(data);
  expect(storage.writtenKeys).toHaveLength(1);
});

it('a failed write rejects and leaves the state as it was', async () => {
  const {actions, getState, storage} = await loadStore();
  const state = getState();
  storage.isWriteFailing = true;

  await expect(actions.addCard(buildCardDraft())).rejects.toThrow(
    'write failure',
  );
  expect(getState()).toBe(state);
});

describe('overlapping calls', () => {
  it('each builds on the result of the last', async () => {
    const {actions, getState} = await loadStore();

    await Promise.all(
      ['A', 'B', 'C'].map(name => actions.addCard(buildCardDraft({name}))),
    );

    expect(getState().cards.map(card => card.name)).toEqual(['A', 'B', 'C']);
  });

  it('a refused change does not stop the next', async () => {
    const {actions} = await loadStore();

    const outcomes = await Promise.allSettled([
      actions.deleteCard('missing'),
      actions.addCard(buildCardDraft()),
    ]);

    expect(outcomes).toMatchObject([
      {reason: {code: 'notFound'}},
      {status: 'fulfilled'},
    ]);
  });

  it('a double tap saves once', async () => {
    const {actions, getState} = await loadStore();

    const [first, second] = await Promise.all([
      actions.addCard(buildCardDraft()),
      actions.addCard(buildCardDraft()),
    ]);

    expect(second).toBe(first);
    expect(getState().cards).toEqual([first]);
  });

  it('the same call after the first has finished is not a double tap', async () => {
    const {actions, getState} = await loadStore();

    await actions.addCard(buildCardDraft());
    await actions.addCard(buildCardDraft());

    expect(getState().cards).toHaveLength(2);
  });

  it('returning to an earlier pending value is not a double tap', async () => {
    const {actions, getState} = await loadStore();

    await Promise.all(
      ['tags', 'icons', 'tags'].map(displayMode =>
        actions.updateSettings({displayMode}),
      ),
    );

    expect(getState().settings.displayMode).toBe('tags');
  });
});

describe('the storage limit', () => {
  const oversizedData = buildUserData({
    categories: [
      buildCategory({id: 'small'}),
      ...buildNumberedCategories(20, {icon: 'x'.repeat(1024 * 1024)}),
    ],
  });

  it('refuses data over 20 MB', async () => {
    const {actions, storage} = await loadStore();

    await expect(actions.replaceUserData(oversizedData)).rejects.toMatchObject({
      code: 'storageLimit',
    });
    expect(storage.writtenKeys).toEqual([]);
  });

  it('counts all collections together', async () => {
    const {actions} = await loadStore(oversizedData);

    await expect(actions.addCard(buildCardDraft())).rejects.toMatchObject({
      code: 'storageLimit',
    });
  });

  it('allows a deletion that leaves the data over the limit', async () => {
    const {actions, getState} = await loadStore(oversizedData);

    await actions.deleteCategory('small', 'month');

    expect(getState().categories.map(row => row.id)).not.toContain('small');
  });
});
