import {buildCard} from '@test/factories';
import {
  buildCategoriesByMonth,
  CARDS,
  type CategoryRow,
} from '@test/rankingFactories';
import {listCardsNeedingMonth} from './listCardsNeedingMonth';

const MONTHLY: CategoryRow = ['A', 'Taxi', 5];
const STANDING: CategoryRow = ['A', 'All purchases', 1, {seriesId: 'standing'}];
const WINTER: CategoryRow = ['A', 'Fuel', 5, {seriesId: 'winter'}];
const SPRING: CategoryRow = ['A', 'Hotels', 5, {seriesId: 'spring'}];

function listNamesNeedingApril(
  rowsByMonth: Record<string, CategoryRow[]>,
  cards = CARDS,
) {
  const categoriesByMonth = buildCategoriesByMonth(rowsByMonth);
  return listCardsNeedingMonth({
    cards,
    categoriesByMonth,
    month: '2027-04',
  }).map(({name}) => name);
}

it.each([
  ['it had a monthly category last month', {'2027-03': [MONTHLY]}],
  ['it had one three months ago', {'2027-01': [MONTHLY]}],
  [
    'only its standing rate continues',
    {'2027-03': [MONTHLY, STANDING], '2027-04': [STANDING]},
  ],
  [
    'a series has just ended',
    {'2027-03': [WINTER, STANDING], '2027-04': [STANDING]},
  ],
  ['a series ended three months ago', {'2027-01': [WINTER]}],
  [
    'it only gained a standing rate',
    {'2027-03': [MONTHLY], '2027-04': [STANDING]},
  ],
])('lists a card when %s', (_, rowsByMonth) => {
  expect(listNamesNeedingApril(rowsByMonth)).toEqual(['A']);
});

it.each([
  ['it never had categories', {}],
  ['its last category is four months old', {'2026-12': [MONTHLY]}],
  ['the month is entered', {'2027-03': [MONTHLY], '2027-04': [MONTHLY]}],
  ['all its series continue', {'2027-03': [STANDING], '2027-04': [STANDING]}],
  [
    'a new series follows the ended one',
    {'2027-03': [WINTER], '2027-04': [SPRING]},
  ],
  [
    'a category follows the ended series',
    {'2027-03': [WINTER], '2027-04': [MONTHLY]},
  ],
  ['its series ended four months ago', {'2026-12': [WINTER]}],
  [
    'a series replaces its monthly categories',
    {'2027-03': [MONTHLY], '2027-04': [SPRING]},
  ],
  [
    'such a series continues',
    {'2027-02': [MONTHLY], '2027-03': [SPRING], '2027-04': [SPRING]},
  ],
])('leaves out a card when %s', (_, rowsByMonth) => {
  expect(listNamesNeedingApril(rowsByMonth)).toEqual([]);
});

it('leaves out a card that skips the month', () => {
  const cards = [buildCard({id: 'A', skippedMonths: ['2027-04']})];
  expect(listNamesNeedingApril({'2027-03': [MONTHLY]}, cards)).toEqual([]);
});

it('leaves out a card that skipped a month after its series ended', () => {
  const cards = [buildCard({id: 'A', skippedMonths: ['2027-03']})];
  expect(listNamesNeedingApril({'2027-02': [WINTER]}, cards)).toEqual([]);
});
