import {
  ALL_PURCHASES_KEY,
  getStandardCategory,
  STANDARD_CATEGORIES,
} from '../category/standardCategories';
import {mccCodeSchema} from './mccCode';
import {
  getMccEntry,
  listMccEntries,
  listMccEntriesByCategory,
} from './mccEntries';

describe('bundled data', () => {
  const entries = listMccEntries();

  it('has only 4-digit codes', () => {
    expect(
      entries.filter(({code}) => !mccCodeSchema.safeParse(code).success),
    ).toEqual([]);
  });

  it('has each code once', () => {
    expect(new Set(entries.map(({code}) => code)).size).toBe(entries.length);
  });

  it('describes every code that is not a brand in both languages', () => {
    const untranslatedEntries = entries.filter(
      ({isBrand, localizedDescription: {en, ru}}) =>
        !isBrand && !(/^[A-Z][ -~]+$/.test(en) && /^[А-Я]/.test(ru)),
    );

    expect(untranslatedEntries).toEqual([]);
  });

  it('refers only to standard categories', () => {
    const keys = entries.flatMap(entry => [
      entry.categoryKey,
      ...entry.secondaryCategoryKeys,
    ]);

    expect(keys.filter(key => !getStandardCategory(key))).toEqual([]);
  });

  it('has codes for every category except the base rate', () => {
    const keysWithoutCodes = STANDARD_CATEGORIES.map(({key}) => key).filter(
      key => listMccEntriesByCategory(key).length === 0,
    );

    expect(keysWithoutCodes).toEqual([ALL_PURCHASES_KEY]);
  });
});

describe('getMccEntry', () => {
  it('returns the descriptions and category of a code', () => {
    expect(getMccEntry('5411')).toMatchObject({
      description: 'Grocery stores, supermarkets',
      localizedDescription: {ru: 'Продуктовые магазины, супермаркеты'},
      categoryKey: 'groceries',
      isExcludedFromBaseRate: false,
      isBrand: false,
    });
  });

  it.each([
    ['3011', 'Aeroflot', 'airlines'],
    ['3357', 'Hertz', 'carRental'],
    ['3504', 'Hilton', 'hotels'],
    ['3074', 'Reserved for a single company', 'airlines'],
  ])('returns %s as the brand code "%s"', (code, description, categoryKey) => {
    expect(getMccEntry(code)).toMatchObject({
      description,
      categoryKey,
      isBrand: true,
    });
  });

  it.each(['3990', '3991', '3992'])(
    'puts the multi-purpose code %s in no specific category',
    code => {
      expect(getMccEntry(code)?.categoryKey).toBe('other');
    },
  );

  it.each([
    ['cash', '6011'],
    ['transfers', '4829'],
    ['betting', '7995'],
    ['taxes', '9311'],
    ['utilities', '4900'],
  ])('excludes %s from the base rate', (_, code) => {
    expect(getMccEntry(code)?.isExcludedFromBaseRate).toBe(true);
  });

  it('returns undefined for an unknown code', () => {
    expect(getMccEntry('1234')).toBeUndefined();
  });
});

describe('listMccEntriesByCategory', () => {
  it.each([
    ['pharmacies', '5912'],
    ['fuel', '5541'],
    ['airlines', '4511'],
  ])('lists the everyday code of %s first', (categoryKey, expectedCode) => {
    expect(listMccEntriesByCategory(categoryKey)[0]?.code).toBe(expectedCode);
  });

  it('lists brands after all other codes', () => {
    const codes = listMccEntriesByCategory('hotels').map(({code}) => code);

    expect(codes.slice(0, 4)).toEqual(['7011', '7032', '7033', '3501']);
  });
});
