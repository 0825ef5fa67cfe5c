import {buildCategory} from '@test/factories';
import {buildReview} from '@test/reviewFactories';
import {editRow, setTargetCard} from './review';
import {getRowName, listRowsToSave} from './reviewRow';
import {hasUnusedPicks, suggestRows} from './suggestRows';

const categories = [
  buildCategory({cardId: 'other', name: 'Hotels', percent: 10}),
];

function listCheckedNames({rows}) {
  return listRowsToSave(rows).map(getRowName);
}

it('checks only the rows that add most', () => {
  const review = buildReview('Hotels 9%', 'Flowers 5%', 'Groceries 3%');

  expect(listCheckedNames(suggestRows(review, 1, categories))).toEqual([
    'Groceries',
  ]);
});

it('reconsiders the rows that a lower limit unchecked', () => {
  const review = suggestRows(
    buildReview('Flowers 5%', 'Groceries 3%'),
    1,
    categories,
  );

  expect(listCheckedNames(suggestRows(review, 2, categories))).toEqual([
    'Flowers',
    'Groceries',
  ]);
});

it('never checks a discount', () => {
  const review = buildReview('Flowers 5%', 'Groceries 30% off');

  expect(listCheckedNames(suggestRows(review, 2, categories))).toEqual([
    'Flowers',
  ]);
});

it('considers other text that the user has checked', () => {
  const review = editRow(buildReview('Flowers 5%', 'Groceries'), 2, {
    isChecked: true,
    percentText: '3',
  });

  expect(listCheckedNames(suggestRows(review, 1, categories))).toEqual([
    'Groceries',
  ]);
});

it('is dropped when the target card changes', () => {
  const review = suggestRows(
    buildReview('Flowers 5%', 'Groceries 3%'),
    1,
    categories,
  );

  expect(setTargetCard(review, 'other').suggestion).toBeNull();
});

it.each([
  [1, false],
  [2, true],
])(
  'with a limit of %d and one useful offer, has unused picks: %s',
  (limit, expected) => {
    const {suggestion} = suggestRows(
      buildReview('Hotels 9%', 'Groceries 3%'),
      limit,
      categories,
    );

    expect(hasUnusedPicks(suggestion)).toBe(expected);
  },
);
