import {buildCard, buildCategory, buildMerchant} from '@test/factories';
import {listSavedMerchantKinds} from './listSavedMerchantKinds';
import {rankCardsByKind} from './rankCardsByKind';

describe('rankCardsByKind', () => {
  it('ranks a merchant that is named like a category by its own code', () => {
    const merchants = [buildMerchant({name: 'Flowers', mccCode: '5411'})];
    const categories = [
      buildCategory({name: 'Flowers', percent: 10}),
      buildCategory({name: 'Groceries', percent: 2}),
    ];
    const [kind] = listSavedMerchantKinds(merchants);

    const {bestMatch} = rankCardsByKind(kind, {
      cards: [buildCard()],
      categories,
      merchants,
    });

    expect(bestMatch.category.name).toBe('Groceries');
  });
});
