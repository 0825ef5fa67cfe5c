import {getTypicalMccList} from './getTypicalMccList';

test('returns the codes of several categories in ascending order', () => {
  expect(getTypicalMccList(['fastFood', 'restaurants'])).toEqual({
    mccCodes: ['5811', '5812', '5813', '5814'],
    mccRanges: [],
  });
});

test('returns the codes of brands as a range', () => {
  expect(getTypicalMccList(['airlines']).mccRanges).toEqual([
    {start: '3000', end: '3303'},
  ]);
});

test.each([
  ['carSharing', ['7512']],
  ['foodDelivery', ['5811', '5812', '5814']],
  ['scooters', ['7999']],
])(
  'returns the codes that %s shares with other categories',
  (categoryKey, expectedCodes) => {
    expect(getTypicalMccList([categoryKey]).mccCodes).toEqual(expectedCodes);
  },
);

test('returns an empty list for the base rate', () => {
  expect(getTypicalMccList(['allPurchases'])).toEqual({
    mccCodes: [],
    mccRanges: [],
  });
});
