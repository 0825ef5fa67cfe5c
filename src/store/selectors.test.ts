import {buildCardDraft} from '@test/changeFactories';
import {buildCards, buildCategory} from '@test/factories';
import {loadStore} from '@test/loadStore';
import {selectCardCategories, selectMonthCategories} from './selectors';

const DATA = {
  cards: buildCards('A', 'B'),
  categories: [
    buildCategory({id: 'taxi', cardId: 'A', name: 'Taxi', percent: 3}),
    buildCategory({cardId: 'A', name: 'Cafes', percent: 7}),
    buildCategory({cardId: 'B', name: 'Fuel'}),
    buildCategory({cardId: 'A', name: 'Books', month: '2027-04'}),
  ],
};

it("selects one month's categories of all cards", async () => {
  const {getState} = await loadStore(DATA);

  expect(
    selectMonthCategories(getState(), '2027-03').map(row => row.name),
  ).toEqual(['Taxi', 'Cafes', 'Fuel']);
});

it("selects a card's categories, highest percent first", async () => {
  const {getState} = await loadStore(DATA);

  expect(
    selectCardCategories(getState(), 'A', '2027-03').map(row => row.name),
  ).toEqual(['Cafes', 'Taxi']);
});

it('selects an edited category', async () => {
  const {actions, getState} = await loadStore(DATA);

  await actions.setCategoryStatus('taxi', 'capReached', 'month');

  expect(selectCardCategories(getState(), 'A', '2027-03')[1].status).toBe(
    'capReached',
  );
});

it.each([
  ['the cards', state => state.cards],
  ['another month', state => selectMonthCategories(state, '2027-04')],
  ['an empty month', state => selectMonthCategories(state, '2027-05')],
  [
    "another card's categories",
    state => selectCardCategories(state, 'B', '2027-03'),
  ],
  [
    "a card's empty month",
    state => selectCardCategories(state, 'B', '2027-04'),
  ],
])('editing a category keeps the identity of %s', async (_name, select) => {
  const {actions, getState} = await loadStore(DATA);
  const expected = select(getState());

  await actions.setCategoryStatus('taxi', 'capReached', 'month');

  expect(select(getState())).toBe(expected);
});

it.each([
  ['another card', state => state.cards[1]],
  ['the categories', state => state.categories],
  ['a month', state => selectMonthCategories(state, '2027-03')],
])('editing a card keeps the identity of %s', async (_name, select) => {
  const {actions, getState} = await loadStore(DATA);
  const expected = select(getState());

  await actions.updateCard('A', buildCardDraft({name: 'Salary'}));

  expect(select(getState())).toBe(expected);
});
