import {buildCategory} from '@test/factories';
import {findLatestCategoryByName} from './findLatestCategoryByName';

test('finds the latest month, whatever the stored order', () => {
  const categories = ['2027-01', '2027-03', '2027-02'].map(month =>
    buildCategory({month}),
  );

  expect(findLatestCategoryByName(categories, 'card', 'Groceries').month).toBe(
    '2027-03',
  );
});

test('compares normalised names', () => {
  const category = buildCategory({name: 'Пятёрочка'});

  expect(findLatestCategoryByName([category], 'card', ' пятерочка')).toBe(
    category,
  );
});

test('ignores other cards', () => {
  const category = buildCategory({cardId: 'other'});

  expect(
    findLatestCategoryByName([category], 'card', category.name),
  ).toBeUndefined();
});
