import {buildCategory} from '@test/factories';
import {indexLatestCategoriesByName} from './indexLatestCategoriesByName';

it('keeps the latest month, whatever the stored order', () => {
  const categories = ['2027-01', '2027-03', '2027-02'].map(month =>
    buildCategory({name: 'Taxi', month}),
  );

  expect(
    indexLatestCategoriesByName(categories, 'card').get('taxi').month,
  ).toBe('2027-03');
});

it('indexes by normalised name', () => {
  const category = buildCategory({name: 'Пятёрочка'});

  expect(indexLatestCategoriesByName([category], 'card').get('пятерочка')).toBe(
    category,
  );
});

it('ignores other cards', () => {
  expect(
    indexLatestCategoriesByName([buildCategory({cardId: 'other'})], 'card')
      .size,
  ).toBe(0);
});
