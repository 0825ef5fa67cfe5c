import {buildCard, buildCategory} from '@test/factories';
import {listCategoriesAcceptingCode, planCodeAddition} from './codeAddition';

describe('listCategoriesAcceptingCode', () => {
  it.each([
    [{name: 'Groceries'}, true],
    [{name: 'Groceries', mccCodes: ['5411']}, true],
    [{name: 'Cafes', mccCodes: ['5814']}, false],
    [{name: 'Cafes', mccRanges: [{start: '5810', end: '5819'}]}, false],
    [{name: 'All purchases'}, false],
    [{name: 'Walmart'}, false],
  ])('decides whether %j accepts 5814: %s', (fields, isAccepted) => {
    const category = buildCategory(fields);
    const data = {cards: [buildCard()], categories: [category], merchants: []};

    expect(listCategoriesAcceptingCode('5814', data).includes(category)).toBe(
      isAccepted,
    );
  });
});

describe('planCodeAddition', () => {
  it('extends an existing list without typical codes', () => {
    const category = buildCategory({name: 'Groceries', mccCodes: ['5411']});

    expect(planCodeAddition('5814', category)).toEqual({
      mccList: {mccCodes: ['5411', '5814'], mccRanges: []},
      typicalMccList: null,
    });
  });

  it('offers the typical codes of every category in the name', () => {
    const {typicalMccList} = planCodeAddition(
      '5814',
      buildCategory({name: 'Taxi and pharmacies'}),
    );

    expect(typicalMccList.mccCodes).toEqual(
      expect.arrayContaining(['4121', '5814', '5912']),
    );
  });

  it('offers no typical codes for a name without a known meaning', () => {
    const category = buildCategory({name: 'Lucky Friday'});

    expect(planCodeAddition('5814', category).typicalMccList).toBeNull();
  });
});
