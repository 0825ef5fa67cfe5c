import {getTypicalMccList} from './getTypicalMccList';

it('returns the codes of several categories in ascending order', () => {
  expect(getTypicalMccList(['fastFood', 'restaurants'])).toEqual({
    mccCodes: ['5811', '5812', '5813', '5814'],
    mccRanges: [],
  });
});

it('returns the codes of brands as a range', () => {
  expect(getTypicalMccList(['airlines']).mccRanges).toEqual([
    {start: '3000', end: '3303'},
  ]);
});

it('includes the codes that a category shares with others', () => {
  expect(getTypicalMccList(['streaming']).mccCodes).toEqual([
    '4899',
    '5815',
    '7841',
  ]);
});

it.each(['carSharing', 'foodDelivery', 'scooters'])(
  'returns no codes for %s, which has none of its own',
  categoryKey => {
    expect(getTypicalMccList([categoryKey]).mccCodes).toEqual([]);
  },
);

it('returns only the codes of a subcategory', () => {
  expect(getTypicalMccList(['bakeries']).mccCodes).toEqual(['5462']);
});

it('returns an empty list for the base rate', () => {
  expect(getTypicalMccList(['allPurchases'])).toEqual({
    mccCodes: [],
    mccRanges: [],
  });
});
