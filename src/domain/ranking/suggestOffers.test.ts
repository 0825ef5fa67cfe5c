import {buildCategories, type CategoryRow} from '@test/rankingFactories';
import {suggestOffers} from './suggestOffers';

function suggestNames(
  selectionLimit: number,
  percentByName: Record<string, number>,
  otherRows: CategoryRow[] = [],
) {
  return suggestOffers({
    offers: Object.entries(percentByName).map(([name, percent]) => ({
      name,
      percent,
    })),
    selectionLimit,
    otherCardCategories: buildCategories(otherRows),
  }).map(({name}) => name);
}

it('prefers 3% on groceries to 5% on flowers', () => {
  expect(suggestNames(2, {Flowers: 5, Groceries: 3})).toEqual([
    'Groceries',
    'Flowers',
  ]);
});

it.each([0, 1, 2])('stops at a selection limit of %d', limit => {
  expect(suggestNames(limit, {Taxi: 5, Fuel: 5, Books: 5})).toHaveLength(limit);
});

it('passes over a high rate that another card beats', () => {
  expect(
    suggestNames(2, {Cafes: 7, Taxi: 3}, [['B', 'Рестораны', 10]]),
  ).toEqual(['Taxi']);
});

it("ignores another card's rate that is not active", () => {
  expect(
    suggestNames(1, {Cafes: 7, Taxi: 3}, [
      ['B', 'Cafes', 10, {status: 'capReached'}],
    ]),
  ).toEqual(['Cafes']);
});

it("counts only the gain over another card's base rate", () => {
  expect(
    suggestNames(1, {Groceries: 2, Books: 3}, [['B', 'All purchases', 2]]),
  ).toEqual(['Books']);
});

it.each([
  ['Groceries', 'Supermarkets'],
  ['Groceries', 'Пятёрочка'],
  ['Travel', 'Hotels'],
  ['All purchases', 'Fuel'],
])('does not add to %s an equal offer on %s', (name, overlappingName) => {
  expect(suggestNames(2, {[name]: 5, [overlappingName]: 5})).toEqual([name]);
});

it('counts an all-purchases offer on every kind of spending', () => {
  expect(suggestNames(1, {Taxi: 5, 'All purchases': 1})).toEqual([
    'All purchases',
  ]);
});

it('passes over an all-purchases offer that another card matches', () => {
  expect(
    suggestNames(2, {Taxi: 5, 'All purchases': 1}, [['B', 'На всё', 1]]),
  ).toEqual(['Taxi']);
});

it.each(['Пятёрочка', 'Супермаркеты в Городе', 'Zorblat'])(
  'prefers 3%% on groceries to 15%% on %s',
  name => {
    expect(suggestNames(1, {[name]: 15, Groceries: 3})).toEqual(['Groceries']);
  },
);

it('chooses an unrecognised name when there is room', () => {
  expect(suggestNames(2, {Zorblat: 5, Taxi: 5})).toEqual(['Taxi', 'Zorblat']);
});
