import {splitIntoChunks} from './splitIntoChunks';

describe('splitIntoChunks', () => {
  it.each([
    ['', ['']],
    ['abc', ['abc']],
    ['abcd', ['abc', 'd']],
    ['abcdef', ['abc', 'def']],
  ])('splits %p into chunks of three code units', (text, expected) => {
    expect(splitIntoChunks(text, 3)).toEqual(expected);
  });

  it.each([
    ['ab💳c', ['ab', '💳c']],
    ['a💳c', ['a💳', 'c']],
    ['💳💳💳', ['💳', '💳', '💳']],
  ])('keeps the surrogate pairs of %p whole', (text, expected) => {
    expect(splitIntoChunks(text, 3)).toEqual(expected);
  });
});
