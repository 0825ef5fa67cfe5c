import {buildMerchant} from '@test/factories';
import type {Merchant} from './merchant';
import {
  findMerchant,
  isMerchantNamedBy,
  searchMerchants,
} from './searchMerchants';

describe('findMerchant', () => {
  it('returns a bundled merchant with its typical category', () => {
    expect(findMerchant('пятерочка', [])).toMatchObject({
      name: {en: 'Pyaterochka', ru: 'Пятёрочка'},
      categoryKey: 'groceries',
      mccCode: null,
      savedMerchant: null,
    });
  });

  it.each([
    ['mcdonalds', "McDonald's"],
    ['wal mart', 'Walmart'],
    ['chick fil a', 'Chick-fil-A'],
    ['marks and spencer', 'Marks & Spencer'],
    ['hm', 'H&M'],
    ['home depot', 'The Home Depot'],
    ['красное и белое', 'Krasnoe & Beloe'],
  ])('reads "%s" as %s', (query, expectedName) => {
    expect(findMerchant(query, [])?.name.en).toBe(expectedName);
  });

  it.each(['', 'walm', 'groceries'])('finds nothing for "%s"', query => {
    expect(findMerchant(query, [])).toBeUndefined();
  });

  it('finds a saved merchant by a spelling of the bundled one that it overrides', () => {
    const savedMerchant = buildMerchant({name: 'Пятёрочка', mccCode: '5499'});

    expect(findMerchant('Pyaterochka', [savedMerchant])).toMatchObject({
      mccCode: '5499',
      savedMerchant,
    });
  });

  it("prefers a saved merchant's own name to an inherited spelling", () => {
    const merchants = [
      buildMerchant({name: 'Lenta'}),
      buildMerchant({name: 'Лента'}),
    ];

    expect(findMerchant('лента', merchants)?.savedMerchant).toBe(merchants[1]);
  });

  it('finds a saved merchant whose name has no letters', () => {
    const merchants = [
      buildMerchant({name: '☕'}),
      buildMerchant({name: '🍕'}),
    ];

    expect(findMerchant('🍕', merchants)?.savedMerchant).toBe(merchants[1]);
  });
});

describe('searchMerchants', () => {
  function searchNames(query: string, savedMerchants: Merchant[] = []) {
    return searchMerchants(query, savedMerchants).map(({name}) => name.en);
  }

  it.each([
    ['starb', 'Starbucks'],
    ['joe', "Trader Joe's"],
    ['marks an', 'Marks & Spencer'],
    ['перекр', 'Perekrestok'],
  ])('completes "%s" to %s', (query, expectedName) => {
    expect(searchNames(query)).toEqual([expectedName]);
  });

  it.each(['', ' ', 'bucks'])('finds nothing for "%s"', query => {
    expect(searchNames(query)).toEqual([]);
  });

  it('ranks a first word above a later one', () => {
    expect(searchNames('kin')).toEqual([
      'Kinopoisk',
      'Burger King',
      'Formula Kino',
    ]);
  });

  it('ranks a saved merchant above a bundled one', () => {
    expect(
      searchNames('starb', [buildMerchant({name: 'Cafe Starboard'})]),
    ).toEqual(['Cafe Starboard', 'Starbucks']);
  });

  it('ranks an exact match first', () => {
    expect(
      searchNames('lidl', [buildMerchant({name: 'Lidlington Farm'})]),
    ).toEqual(['Lidl', 'Lidlington Farm']);
  });

  it('leaves out a bundled merchant that a saved one overrides', () => {
    expect(searchNames('walm', [buildMerchant({name: 'Wal-Mart'})])).toEqual([
      'Wal-Mart',
    ]);
  });
});

describe('isMerchantNamedBy', () => {
  function isNamedBy(merchantName: string, categoryName: string) {
    const merchant = findMerchant(merchantName, []);
    return merchant && isMerchantNamedBy(merchant, categoryName);
  }

  it.each([
    ['Pyaterochka', 'Пятёрочка'],
    ['Pyaterochka', 'Покупки в Пятёрочке'],
    ['Rigla', 'Здравсити, Ригла'],
    ['Whole Foods Market', 'Amazon.com and Whole Foods'],
    ['Walmart', 'Wal-Mart'],
  ])('finds %s in "%s"', (merchantName, categoryName) => {
    expect(isNamedBy(merchantName, categoryName)).toBe(true);
  });

  it('does not match part of a word', () => {
    expect(isNamedBy('Shell', 'Shellfish')).toBe(false);
  });

  it("does not match part of another merchant's name", () => {
    expect(isNamedBy('Uber', 'Uber Eats')).toBe(false);
  });

  it('does not match a category term with the same stem', () => {
    expect(isNamedBy('Самокат', 'Такси и самокаты')).toBe(false);
  });

  it('does not match a merchant that the name excludes', () => {
    expect(isNamedBy('Walmart', 'Groceries (excluding Walmart)')).toBe(false);
  });
});
