import {
  buildNumberedCategories,
  buildUserData,
  CHANGE_CONTEXT,
  getErrorCode,
} from '@test/changeFactories';
import {buildCategory} from '@test/factories';
import {importCategories} from './importCategories';

const TAXI = {name: 'Taxi', percent: 3, icon: 'taxi', status: 'active'};
const CODES = {mccCodes: ['4121'], mccRanges: [{start: '3351', end: '3441'}]};

function importIntoMarch(categories, rows, repeatThroughMonth) {
  const {data, result} = importCategories(
    buildUserData({categories}),
    {cardId: 'card', month: '2027-03', repeatThroughMonth, rows},
    CHANGE_CONTEXT,
  );
  return {categories: data.categories, result};
}

it('adds a row to the card and month, from a screenshot', () => {
  expect(importIntoMarch([], [TAXI])).toMatchObject({
    categories: [
      {...TAXI, cardId: 'card', month: '2027-03', source: 'screenshot'},
    ],
    result: {addedCount: 1, updatedCount: 0, skippedCount: 0},
  });
});

it("a new row inherits the card's latest codes for its name", () => {
  const february = buildCategory({name: 'TAXI', month: '2027-02', ...CODES});

  expect(importIntoMarch([february], [TAXI]).categories[1]).toMatchObject(
    CODES,
  );
});

it('an existing row takes the percent and keeps its name, codes, note and series', () => {
  const existing = buildCategory({
    ...TAXI,
    ...CODES,
    name: 'taxi',
    percent: 1,
    note: 'Weekdays',
    seriesId: 'series',
  });

  expect(importIntoMarch([existing], [TAXI])).toEqual({
    categories: [{...existing, percent: 3, source: 'screenshot'}],
    result: {addedCount: 0, updatedCount: 1, skippedCount: 0},
  });
});

it.each([{status: 'conditional'}, {icon: 'car'}])(
  'an existing row takes the reviewed %j',
  edit => {
    const {categories} = importIntoMarch(
      [buildCategory(TAXI)],
      [{...TAXI, ...edit}],
    );

    expect(categories).toMatchObject([edit]);
  },
);

it('skips an unchanged row', () => {
  const existing = buildCategory(TAXI);

  expect(importIntoMarch([existing], [TAXI])).toEqual({
    categories: [existing],
    result: {addedCount: 0, updatedCount: 0, skippedCount: 1},
  });
});

it.each([
  ['duplicateName', [], [TAXI, {...TAXI, name: 'taxi '}]],
  [
    'categoryLimit',
    buildNumberedCategories(49),
    [TAXI, {...TAXI, name: 'Cafes'}],
  ],
  ['invalidValue', [], [{...TAXI, percent: 1.25}]],
])('refuses the whole import with %s', (expected, categories, rows) => {
  expect(getErrorCode(() => importIntoMarch(categories, rows))).toBe(expected);
});

it.each([
  ['a new row', []],
  ['an existing row', [buildCategory(TAXI)]],
])('repeats %s as a series', (_, storedRows) => {
  const {categories} = importIntoMarch(storedRows, [TAXI], '2027-05');

  const {seriesId} = categories[0];
  expect(seriesId).not.toBeNull();
  expect(categories).toMatchObject(
    ['2027-03', '2027-04', '2027-05'].map(month => ({
      ...TAXI,
      month,
      seriesId,
    })),
  );
});

it('does not repeat a category that the screenshot lacks', () => {
  const {categories} = importIntoMarch(
    [buildCategory({name: 'Fuel'})],
    [TAXI],
    '2027-04',
  );

  expect(categories.map(({name}) => name)).toEqual(['Fuel', 'Taxi', 'Taxi']);
});
