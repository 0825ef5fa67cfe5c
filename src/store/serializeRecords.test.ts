import {buildCategory} from '@test/factories';
import {serializeRecords} from './serializeRecords';

test('serialises an empty collection', () => {
  expect(serializeRecords([])).toBe('[]');
});

test('equals JSON.stringify after one record is replaced', () => {
  const unchanged = buildCategory({name: 'Кафе "Ёлка"'});
  const original = buildCategory({percent: 5});
  serializeRecords([unchanged, original]);

  const records = [unchanged, {...original, percent: 7}];

  expect(serializeRecords(records)).toBe(JSON.stringify(records));
});
