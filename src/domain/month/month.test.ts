import {
  addMonths,
  clampToSelectableMonths,
  getDayKey,
  getMonthKey,
  listMonths,
  listSelectableMonths,
  monthKeySchema,
} from './month';

it.each(['2027-3', '2027-00', '2027-13', '2027-03-01'])(
  'refuses the month key %j',
  key => {
    expect(monthKeySchema.safeParse(key).success).toBe(false);
  },
);

it.each([
  ['2027-03-31T23:59:59', '2027-03'],
  ['2027-04-01T00:00:00', '2027-04'],
])('puts the local time %s in %s', (localTime, expected) => {
  expect(getMonthKey(new Date(localTime))).toBe(expected);
});

it('formats the local day', () => {
  expect(getDayKey(new Date('2027-03-05T23:59:59'))).toBe('2027-03-05');
});

it.each([
  ['2027-12', 1, '2028-01'],
  ['2027-01', -1, '2026-12'],
])('moves %s by %i months across a year boundary', (month, count, expected) => {
  expect(addMonths(month, count)).toBe(expected);
});

it.each([
  ['2027-11', '2028-01', ['2027-11', '2027-12', '2028-01']],
  ['2027-03', '2027-03', ['2027-03']],
  ['2027-03', '2027-01', []],
])('lists the months from %s through %s', (first, last, expected) => {
  expect(listMonths(first, last)).toEqual(expected);
});

it('offers 24 months back and 12 forward', () => {
  const months = listSelectableMonths('2027-03');

  expect([months[0], months.at(-1)]).toEqual(['2025-03', '2028-03']);
});

it.each([
  ['2025-02', '2025-03'],
  ['2027-08', '2027-08'],
  ['2028-04', '2028-03'],
])('clamps %s to %s in March 2027', (month, expected) => {
  expect(clampToSelectableMonths(month, '2027-03')).toBe(expected);
});
