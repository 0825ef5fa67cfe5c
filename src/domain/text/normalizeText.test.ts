import {normalizeText, splitIntoWords} from './normalizeText';

describe('normalizeText', () => {
  it.each([
    ['case', 'GROCERIES', 'groceries'],
    ['spacing', '  fast \u00a0\t food ', 'fast food'],
    ['accents', 'Cafés', 'cafes'],
    ['ё', 'Пятёрочка', 'пятерочка'],
    ['a Latin lookalike in a Cyrillic word', 'Цв\u0065ты', 'цветы'],
    ['a zero-width character', 'Ta\u200bxi', 'taxi'],
    ['a typographic apostrophe', 'Lowe’s', "lowe's"],
  ])('normalises %s', (_, text, expected) => {
    expect(normalizeText(text)).toBe(expected);
  });

  it('keeps й distinct from и', () => {
    expect(normalizeText('Чайёк')).toBe('чайек');
  });

  it('keeps a Latin word beside a Cyrillic word', () => {
    expect(normalizeText('SPA-салоны')).toBe('spa-салоны');
  });
});

describe('splitIntoWords', () => {
  it.each([
    ['Фото/Видео', ['фото', 'видео']],
    ["Trader Joe's", ['trader', 'joes']],
    [' — ', []],
  ])('splits %p', (text, expected) => {
    expect(splitIntoWords(text)).toEqual(expected);
  });
});
