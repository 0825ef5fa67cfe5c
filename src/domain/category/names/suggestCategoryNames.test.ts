import type {Language} from '../../text/language';
import {suggestCategoryNames} from './suggestCategoryNames';

function listNames(text: string, language: Language) {
  return suggestCategoryNames(text, language).map(({name}) => name);
}

describe('suggestCategoryNames', () => {
  it('starts with the everyday categories for empty text', () => {
    expect(listNames('', 'ru').slice(0, 3)).toEqual([
      'Все покупки',
      'Супермаркеты',
      'Кафе и рестораны',
    ]);
  });

  it('completes a standard name, with its icon', () => {
    expect(suggestCategoryNames('gro', 'en')[0]).toEqual({
      name: 'Groceries',
      icon: 'cart',
    });
  });

  it('completes a synonym as banks write it', () => {
    expect(listNames('запр', 'ru')).toEqual(['Заправки']);
  });

  it('completes a name in the language that it is typed in', () => {
    expect(listNames('апт', 'en')).toEqual(['Аптеки']);
  });

  it('offers the category of a keyword', () => {
    expect(listNames('haircu', 'en')).toEqual(['Beauty salons']);
  });

  it('matches a later word of a name', () => {
    expect(listNames('improv', 'en')).toEqual(['Home improvement']);
  });

  it('does not match inside a word', () => {
    expect(listNames('sport', 'en')).not.toContain('Public transport');
  });

  it('leaves out categories that only group MCCs', () => {
    expect(listNames('gambl', 'en')).toEqual([]);
  });

  it('returns at most 8 names', () => {
    expect(listNames('c', 'en')).toHaveLength(8);
  });

  it('returns nothing for text without words', () => {
    expect(listNames('?!', 'en')).toEqual([]);
  });
});
