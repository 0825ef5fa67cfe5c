import {resolveCategoryKeys} from '../category/resolveCategoryKeys';
import {getStandardCategory} from '../category/standardCategories';
import {
  BUNDLED_MERCHANTS,
  findBundledMerchant,
  listSpellings,
} from './bundledMerchants';

describe('BUNDLED_MERCHANTS', () => {
  it('has at least 200 merchants', () => {
    expect(BUNDLED_MERCHANTS.length).toBeGreaterThanOrEqual(200);
  });

  it('uses only standard category keys', () => {
    expect(
      BUNDLED_MERCHANTS.filter(
        ({categoryKey}) => !getStandardCategory(categoryKey),
      ),
    ).toEqual([]);
  });

  it('has no spelling that two merchants share', () => {
    const sharedSpellings = BUNDLED_MERCHANTS.flatMap(merchant =>
      listSpellings(merchant).filter(
        spelling => findBundledMerchant(spelling) !== merchant,
      ),
    );

    expect(sharedSpellings).toEqual([]);
  });

  it('has no spelling that resolves to a category', () => {
    const spellings = BUNDLED_MERCHANTS.flatMap(listSpellings);

    expect(
      spellings.filter(spelling => resolveCategoryKeys(spelling).length > 0),
    ).toEqual([]);
  });
});
