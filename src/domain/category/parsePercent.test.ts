import {parsePercent} from './parsePercent';

it.each([
  ['5', 5],
  ['5,5', 5.5],
  ['.5', 0.5],
  ['5.', 5],
  [' 5\u00A0% ', 5],
  ['+2%', 2],
  ['1.50', 1.5],
  ['0,1', 0.1],
  ['100', 100],
])('reads %j as %p', (text, percent) => {
  expect(parsePercent(text)).toEqual({isValid: true, percent});
});

it.each([
  [' ', 'required'],
  ['five', 'invalid'],
  ['.', 'invalid'],
  ['1 5', 'invalid'],
  ['1,5,5', 'invalid'],
  ['1e1', 'invalid'],
  ['0', 'outOfRange'],
  ['0.05', 'outOfRange'],
  ['-5', 'outOfRange'],
  ['100.1', 'outOfRange'],
  ['1.25', 'tooPrecise'],
])('reports %j as %s', (text, error) => {
  expect(parsePercent(text)).toEqual({isValid: false, error});
});
