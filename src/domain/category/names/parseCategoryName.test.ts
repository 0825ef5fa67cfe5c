import {parseCategoryName} from './parseCategoryName';

describe('parseCategoryName', () => {
  it('reports the categories that a base rate excludes', () => {
    expect(parseCategoryName('Всё, кроме АЗС и аптек').excludedKeys).toEqual([
      'fuel',
      'pharmacies',
    ]);
  });
});
