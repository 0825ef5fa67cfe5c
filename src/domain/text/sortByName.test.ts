import {sortByName} from './sortByName';

describe('sortByName', () => {
  it.each([
    ['case', ['Zoo', 'apple', 'Bar'], ['apple', 'Bar', 'Zoo']],
    ['accents', ['Fig', 'Éclair'], ['Éclair', 'Fig']],
    ['"ё"', ['Жук', 'Ёлка', 'Дом'], ['Дом', 'Ёлка', 'Жук']],
  ])('orders alphabetically regardless of %s', (_, names, expectedNames) => {
    expect(sortByName(names, name => name)).toEqual(expectedNames);
  });
});
