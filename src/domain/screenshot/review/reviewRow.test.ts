import {buildReview, buildReviewRow} from '@test/reviewFactories';
import {addBlankRow} from './review';
import {getRowName, listRowsToSave, parseRow} from './reviewRow';

it.each([
  [{}, {name: 'Cafes', percent: 7}],
  [{percentText: '5,5 %'}, {name: 'Cafes', percent: 5.5}],
  [{name: ' Coffee   shops '}, {name: 'Coffee shops', percent: 7}],
])('parses a row with the edits %j', (edits, draft) => {
  expect(parseRow(buildReviewRow('Cafes 7%', edits))).toEqual({
    isValid: true,
    draft,
  });
});

it.each([
  [{name: ' '}, {name: 'required'}],
  [{name: 'a'.repeat(41)}, {name: 'tooLong'}],
  [{percentText: ''}, {percent: 'required'}],
  [
    {name: '', percentText: '1.25'},
    {name: 'required', percent: 'tooPrecise'},
  ],
])('rejects a row with the edits %j', (edits, errors) => {
  expect(parseRow(buildReviewRow('Cafes 7%', edits))).toEqual({
    isValid: false,
    errors,
  });
});

it('does not save other text by default', () => {
  const {rows} = buildReview('Cafes 7%', 'Partner offers');

  expect(listRowsToSave(rows).map(getRowName)).toEqual(['Cafes']);
});

it('saves other text once it is given a percent', () => {
  const row = buildReviewRow('Partner offers', {percentText: '5'});

  expect(listRowsToSave([row])).toEqual([row]);
});

it('does not save a row that was added and left blank', () => {
  const {rows} = addBlankRow(buildReview('Cafes 7%'));

  expect(listRowsToSave(rows).map(getRowName)).toEqual(['Cafes']);
});
