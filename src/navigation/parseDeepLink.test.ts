import {parseDeepLink} from './parseDeepLink';

it.each([
  ['whichback://cards', {screen: 'Cards'}],
  ['whichback://setup/2027-04', {screen: 'MonthSetup', month: '2027-04'}],
])('parses %s', (url, expected) => {
  expect(parseDeepLink(url)).toEqual(expected);
});

it.each([
  null,
  'other://cards',
  'whichback://unknown',
  'whichback://setup',
  'whichback://setup/2027-13',
])('ignores %p', url => {
  expect(parseDeepLink(url)).toBeNull();
});
