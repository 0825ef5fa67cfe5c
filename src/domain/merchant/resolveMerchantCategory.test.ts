import {resolveMerchantCategory} from './resolveMerchantCategory';

describe('resolveMerchantCategory', () => {
  it.each([
    ['Lidl', ' 5814 ', 'flowers', {categoryKey: 'fastFood', source: 'code'}],
    ['Lidl', '1234', 'flowers', {categoryKey: 'flowers', source: 'selection'}],
    ['Lidl', '', null, {categoryKey: 'groceries', source: 'name'}],
    ['Zuzu', '1234', null, null],
  ])(
    'resolves name %j, code %j and selection %j to %j',
    (name, mccCode, categoryKey, expectedCategory) => {
      expect(resolveMerchantCategory({name, mccCode, categoryKey})).toEqual(
        expectedCategory,
      );
    },
  );
});
