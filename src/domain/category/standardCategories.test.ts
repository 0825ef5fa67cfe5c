import {resolveCategoryKeys} from './resolveCategoryKeys';
import {
  getSpendingWeight,
  getStandardCategory,
  STANDARD_CATEGORIES,
} from './standardCategories';

const KEYS = STANDARD_CATEGORIES.map(category => category.key);

describe('STANDARD_CATEGORIES', () => {
  it('has each key once', () => {
    expect([...new Set(KEYS)]).toEqual(KEYS);
  });

  it.each(['en', 'ru'] as const)(
    'has %s names that resolve to their own key',
    language => {
      const keys = STANDARD_CATEGORIES.flatMap(({name}) =>
        resolveCategoryKeys(name[language]),
      );

      expect(keys).toEqual(KEYS);
    },
  );

  it('relates only to keys that exist', () => {
    const relatedKeys = STANDARD_CATEGORIES.flatMap(
      category => category.relatedCategoryKeys,
    );

    expect(KEYS).toEqual(expect.arrayContaining(relatedKeys));
  });

  it('is ordered from everyday to rare', () => {
    const weights = KEYS.map(getSpendingWeight);

    expect(weights).toEqual(
      [...weights].sort((first, second) => second - first),
    );
  });
});

describe('getStandardCategory', () => {
  it('returns undefined for an unknown key', () => {
    expect(getStandardCategory('constructor')).toBeUndefined();
  });
});

describe('getSpendingWeight', () => {
  it('is positive for every standard category', () => {
    expect(KEYS.filter(key => getSpendingWeight(key) <= 0)).toEqual([]);
  });

  it('values 3% on groceries above 5% on flowers', () => {
    expect(3 * getSpendingWeight('groceries')).toBeGreaterThan(
      5 * getSpendingWeight('flowers'),
    );
  });
});
