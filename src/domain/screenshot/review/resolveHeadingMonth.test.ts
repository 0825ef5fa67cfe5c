import {resolveHeadingMonth} from './resolveHeadingMonth';

it.each([
  [3, '2027-03', '2027-03'],
  [4, '2027-03', '2027-04'],
  [2, '2027-03', '2027-02'],
  [1, '2026-12', '2027-01'],
  [12, '2027-01', '2026-12'],
  [9, '2027-03', '2027-09'],
])('takes month %d beside %s as %s', (monthNumber, selectedMonth, expected) => {
  expect(
    resolveHeadingMonth({monthNumber, year: null}, selectedMonth, '2027-03'),
  ).toBe(expected);
});

it.each([
  ['uses the year of the heading', 4, 2026, '2026-04'],
  ['ignores a month that cannot be selected', 4, 2020, null],
  ['returns null when no month is named', null, null, null],
])('%s', (_, monthNumber, year, expected) => {
  expect(resolveHeadingMonth({monthNumber, year}, '2027-03', '2027-03')).toBe(
    expected,
  );
});
