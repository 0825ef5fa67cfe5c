import {
  buildNumberedCategories,
  buildUserData,
  CHANGE_CONTEXT,
  getErrorCode,
} from '@test/changeFactories';
import {buildCards, buildCategory} from '@test/factories';
import {copyMonth} from './copyMonth';

function copyMarchToApril(categories, cardId) {
  const {data, result} = copyMonth(
    buildUserData({cards: buildCards('card', 'other'), categories}),
    {sourceMonth: '2027-03', targetMonth: '2027-04', cardId},
    CHANGE_CONTEXT,
  );
  return {result, copies: data.categories.slice(categories.length)};
}

it('copies the fields into a new record outside any series', () => {
  const category = buildCategory({
    mccCodes: ['4511'],
    mccRanges: [{start: '3000', end: '3299'}],
    note: 'Up to 3,000',
    seriesId: 'series',
  });

  expect(copyMarchToApril([category]).copies).toEqual([
    {
      ...category,
      id: expect.stringMatching(/^created-/),
      month: '2027-04',
      source: 'copied',
      seriesId: null,
      createdAt: CHANGE_CONTEXT.timestamp,
    },
  ]);
});

it.each([
  ['capReached', 'active'],
  ['conditional', 'conditional'],
  ['notActivated', 'notActivated'],
])('copies the status %s as %s', (status, expected) => {
  expect(copyMarchToApril([buildCategory({status})]).copies).toMatchObject([
    {status: expected},
  ]);
});

it('skips a name that the card has in the target month', () => {
  const {result} = copyMarchToApril([
    buildCategory({name: 'Groceries'}),
    buildCategory({name: 'Cafes'}),
    buildCategory({name: 'Taxi'}),
    buildCategory({name: 'GROCERIES', month: '2027-04'}),
  ]);

  expect(result).toEqual({copiedCount: 2, skippedCount: 1});
});

it('copies a name that only another card has in the target month', () => {
  const {result} = copyMarchToApril([
    buildCategory(),
    buildCategory({cardId: 'other', month: '2027-04'}),
  ]);

  expect(result).toEqual({copiedCount: 1, skippedCount: 0});
});

it('copies one card alone', () => {
  const categories = [buildCategory(), buildCategory({cardId: 'other'})];

  expect(copyMarchToApril(categories, 'other').copies).toMatchObject([
    {cardId: 'other'},
  ]);
});

it('neither copies nor counts a category without a card', () => {
  const {result} = copyMarchToApril([buildCategory({cardId: 'missing'})]);

  expect(result).toEqual({copiedCount: 0, skippedCount: 0});
});

it('refuses a copy that would pass the category limit', () => {
  const categories = [
    buildCategory(),
    ...buildNumberedCategories(50, {month: '2027-04'}),
  ];

  expect(getErrorCode(() => copyMarchToApril(categories))).toBe(
    'categoryLimit',
  );
});
