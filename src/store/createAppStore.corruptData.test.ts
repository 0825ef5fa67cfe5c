import {buildCardDraft} from '@test/changeFactories';
import {buildCard, buildMerchant} from '@test/factories';
import {loadStore, loadStoreFromStorage} from '@test/loadStore';

const TRUNCATED_JSON = '[{"id":"card","na';

function listCorruptEntries(storage) {
  return [...storage.values].filter(([key]) => key.includes('corrupt'));
}

it.each([TRUNCATED_JSON, '', 'null', '{}'])(
  'the value %j counts as absent and is reported',
  async cards => {
    const merchants = [buildMerchant()];

    const {getState} = await loadStore({cards, merchants});

    expect(getState()).toMatchObject({
      loadStatus: 'ready',
      cards: [],
      merchants,
      hasCorruptData: true,
    });
  },
);

it('drops only the invalid records', async () => {
  const cards = [buildCard({id: 'invalid', last4: '12a4'}), null, buildCard()];

  const {getState} = await loadStore({cards});

  expect(getState()).toMatchObject({
    cards: [buildCard()],
    hasCorruptData: true,
  });
});

it('corrupt settings give the defaults and are reported', async () => {
  const {getState} = await loadStore({settings: '{"displayMode":"ta'});

  expect(getState()).toMatchObject({
    settings: {displayMode: 'list'},
    hasCorruptData: true,
  });
});

it('keeps the raw text in the write that overwrites it', async () => {
  const {actions, clock, storage} = await loadStore({cards: TRUNCATED_JSON});

  await actions.addCard(buildCardDraft());

  expect(storage.writtenKeys).toHaveLength(1);
  expect(listCorruptEntries(storage)).toEqual([
    [`whichback.v1.cards.corrupt.${clock.getNow().getTime()}`, TRUNCATED_JSON],
  ]);
});

it('keeps the raw text once', async () => {
  const {actions, storage} = await loadStore({cards: TRUNCATED_JSON});

  await actions.addCard(buildCardDraft());
  await actions.addCard(buildCardDraft());

  expect(storage.writtenKeys[1]).toEqual(['whichback.v1.cards']);
});

it('keeps the raw text when only a retried write succeeds', async () => {
  const {actions, storage} = await loadStore({cards: TRUNCATED_JSON});
  storage.isWriteFailing = true;
  await expect(actions.addCard(buildCardDraft())).rejects.toThrow();

  storage.isWriteFailing = false;
  await actions.addCard(buildCardDraft());

  expect(listCorruptEntries(storage)).toEqual([
    [expect.any(String), TRUNCATED_JSON],
  ]);
});

describe('dismissing the notice', () => {
  const cards = [buildCard(), null];

  it('keeps the raw text', async () => {
    const {actions, storage} = await loadStore({cards});

    await actions.dismissCorruptDataNotice();

    expect(listCorruptEntries(storage)).toEqual([
      [expect.any(String), JSON.stringify(cards)],
    ]);
  });

  it('lasts after a restart, with the valid records', async () => {
    const {actions, storage} = await loadStore({cards});

    await actions.dismissCorruptDataNotice();

    const {getState} = await loadStoreFromStorage(storage);
    expect(getState()).toMatchObject({
      cards: [buildCard()],
      hasCorruptData: false,
    });
  });

  it('hides it even when storage is failing', async () => {
    const {actions, getState, storage} = await loadStore({cards});
    storage.isWriteFailing = true;

    await actions.dismissCorruptDataNotice();

    expect(getState().hasCorruptData).toBe(false);
  });
});

it('deleting all data leaves no corrupt text behind', async () => {
  const {actions, storage} = await loadStore({
    cards: TRUNCATED_JSON,
    merchants: TRUNCATED_JSON,
  });
  await actions.addCard(buildCardDraft());

  await actions.deleteAllData();

  expect([...storage.values.values()]).not.toContain(TRUNCATED_JSON);
});
