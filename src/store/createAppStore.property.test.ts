import fc from 'fast-check';

import {CATEGORY_STATUSES} from '@domain/category/category';
import {listMonths} from '@domain/month/month';
import {DISPLAY_MODES} from '@domain/settings/settings';
import {normalizeText} from '@domain/text/normalizeText';
import {ValidationError} from '@domain/userData/ValidationError';
import {
  buildCardDraft,
  buildCategoryDraft,
  buildSeries,
} from '@test/changeFactories';
import {buildCards, buildMerchant} from '@test/factories';
import {loadStore, loadStoreFromStorage} from '@test/loadStore';

const RUN_PARAMETERS = {seed: 20270315, numRuns: 60};

/** Generates a function of the state, because ids are not known in advance. */
function createIdArbitrary(collection) {
  return fc
    .nat()
    .map(
      index => state =>
        state[collection][index % state[collection].length]?.id ?? 'missing',
    );
}

function addCardId(fieldsArbitrary) {
  return fc
    .tuple(cardId, fieldsArbitrary)
    .map(([getCardId, fields]) => state => ({
      ...fields,
      cardId: getCardId(state),
    }));
}

const cardId = createIdArbitrary('cards');
const categoryId = createIdArbitrary('categories');
const merchantId = createIdArbitrary('merchants');
const name = fc.constantFrom(
  'Groceries',
  ' groceries',
  'Taxi',
  'Кафе "Ёлка"',
  '__proto__',
  ' ',
);
const month = fc.constantFrom(...listMonths('2027-02', '2027-06'));
const scope = fc.constantFrom('month', 'series');
const status = fc.constantFrom(...CATEGORY_STATUSES);
const terms = {
  name,
  status,
  percent: fc.constantFrom(0.1, 5, 7.3, 100, 1.25),
  icon: fc.constant('cart'),
};
const cardDraft = fc.record({name}).map(buildCardDraft);
const categoryDraft = addCardId(
  fc.record({...terms, month}).map(buildCategoryDraft),
);
const merchantDraft = name.map(text => ({
  name: text,
  mccCode: null,
  categoryKey: 'groceries',
}));

const ARGUMENTS_BY_ACTION = {
  addCard: [cardDraft],
  updateCard: [cardId, cardDraft],
  deleteCard: [cardId],
  reorderCards: [cardId.map(getCardId => state => [getCardId(state)])],
  setMonthSkipped: [cardId, month, fc.boolean()],
  addCategory: [categoryDraft, fc.option(month)],
  updateCategory: [
    categoryId,
    categoryDraft,
    fc.record({scope, repeatThroughMonth: fc.option(month)}),
  ],
  deleteCategory: [categoryId, scope],
  setCategoryStatus: [categoryId, status, scope],
  copyMonth: [fc.record({sourceMonth: month, targetMonth: month})],
  importCategories: [
    addCardId(
      fc.record({month, rows: fc.array(fc.record(terms), {maxLength: 3})}),
    ),
  ],
  addMerchant: [merchantDraft],
  updateMerchant: [merchantId, merchantDraft],
  deleteMerchant: [merchantId],
  updateSettings: [fc.record({displayMode: fc.constantFrom(...DISPLAY_MODES)})],
  replaceUserData: [fc.constant(buildInitialData)],
  deleteAllData: [],
};

const operations = fc.array(
  fc.oneof(
    ...Object.entries(ARGUMENTS_BY_ACTION).map(([actionName, args]) => ({
      weight: /^(add|update)Category$/.test(actionName) ? 6 : 1,
      arbitrary: fc.record({
        actionName: fc.constant(actionName),
        args: fc.tuple(...args),
        failingService: fc.constantFrom(
          'storage',
          'widgetBridge',
          'reminderScheduler',
          null,
        ),
      }),
    })),
  ),
  {maxLength: 40, size: 'max'},
);

function buildInitialData() {
  return {
    cards: buildCards('card', 'other'),
    categories: buildSeries('2027-03', '2027-04', '2027-05'),
    merchants: [buildMerchant()],
  };
}

function getPersistedState({getState}) {
  const {cards, categories, merchants, settings, hasCorruptData} = getState();
  return {cards, categories, merchants, settings, hasCorruptData};
}

/** Resolves whether the store acknowledged the operation. */
async function runOperation(app, {actionName, args, failingService}) {
  for (const service of ['storage', 'widgetBridge', 'reminderScheduler']) {
    app[service].isWriteFailing = service === failingService;
  }
  try {
    await app.actions[actionName](
      ...args.map(value =>
        typeof value === 'function' ? value(app.getState()) : value,
      ),
    );
    return true;
  } catch (error) {
    if (
      error instanceof ValidationError ||
      error.message === 'Injected storage write failure.'
    ) {
      return false;
    }
    throw error;
  }
}

it('after a reload the data equals the last acknowledged state', async () => {
  const property = fc.asyncProperty(operations, async sequence => {
    const app = await loadStore(buildInitialData());
    let acknowledgedState = getPersistedState(app);

    for (const operation of sequence) {
      if (await runOperation(app, operation)) {
        acknowledgedState = getPersistedState(app);
      }
      const reloaded = await loadStoreFromStorage(app.storage);
      expect(getPersistedState(app)).toEqual(acknowledgedState);
      expect(getPersistedState(reloaded)).toEqual(acknowledgedState);
    }
  });

  await fc.assert(property, RUN_PARAMETERS);
});

it.each([
  ['an id', row => row.id],
  [
    'a name, card and month',
    row => `${row.cardId} ${row.month} ${normalizeText(row.name)}`,
  ],
  ['a series and month', row => `${row.seriesId ?? row.id} ${row.month}`],
])('no two categories ever share %s', async (_description, getKey) => {
  const property = fc.asyncProperty(operations, async sequence => {
    const app = await loadStore(buildInitialData());

    for (const operation of sequence) {
      await runOperation(app, operation);
      const keys = app.getState().categories.map(getKey);
      expect(keys).toEqual([...new Set(keys)]);
    }
  });

  await fc.assert(property, RUN_PARAMETERS);
});
