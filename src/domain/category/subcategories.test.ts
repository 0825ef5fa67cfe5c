import {getMccEntry} from '../mcc/mccEntries';
import {findBundledMerchant} from '../merchant/bundledMerchants';
import {resolveCategoryKeys} from './resolveCategoryKeys';
import {STANDARD_CATEGORIES} from './standardCategories';
import {NAMED_SUBCATEGORIES} from './subcategories';

describe('NAMED_SUBCATEGORIES', () => {
  it('has keys that no other category or subcategory has', () => {
    const keys = [...STANDARD_CATEGORIES, ...NAMED_SUBCATEGORIES].map(
      ({key}) => key,
    );

    expect([...new Set(keys)]).toEqual(keys);
  });

  it('has names that resolve to their standard category', () => {
    expect(
      NAMED_SUBCATEGORIES.flatMap(({name}) => resolveCategoryKeys(name.en)),
    ).toEqual(NAMED_SUBCATEGORIES.map(({categoryKey}) => categoryKey));
  });

  it('has only codes of its standard category', () => {
    const foreignCodes = NAMED_SUBCATEGORIES.flatMap(
      ({categoryKey, mccCodes}) =>
        mccCodes.filter(code => getMccEntry(code)?.categoryKey !== categoryKey),
    );

    expect(foreignCodes).toEqual([]);
  });

  it('names only bundled merchants', () => {
    const unknownNames = NAMED_SUBCATEGORIES.flatMap(
      ({merchantNames}) => merchantNames,
    ).filter(name => findBundledMerchant(name)?.name.en !== name);

    expect(unknownNames).toEqual([]);
  });
});
