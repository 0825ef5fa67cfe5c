import {mergeImportCandidates} from './mergeImportCandidates';
import {parseScreenshotLines} from './parseScreenshotLines';

function mergeScreenshots(...screenshots) {
  return mergeImportCandidates(screenshots.map(parseScreenshotLines));
}

it('lists a row of two screenshots once, where it first appears', () => {
  expect(
    mergeScreenshots(['Cafes 7%', 'Taxi 3%'], ['Fuel 2%', 'TAXI 3%']),
  ).toMatchObject([{name: 'Cafes'}, {name: 'Taxi'}, {name: 'Fuel'}]);
});

it('replaces a name whose percent was cut off with its complete row', () => {
  expect(mergeScreenshots(['Taxi'], ['Taxi 3%'])).toMatchObject([
    {percent: 3, selected: true},
  ]);
});

it('keeps both percents of one name', () => {
  expect(mergeScreenshots(['Taxi 3%'], ['Taxi 5%'])).toMatchObject([
    {percent: 3},
    {percent: 5},
  ]);
});

it('keeps a condition that only one screenshot shows', () => {
  expect(mergeScreenshots(['Taxi 3%'], ['Taxi up to 3%'])).toMatchObject([
    {condition: 'upTo'},
  ]);
});
