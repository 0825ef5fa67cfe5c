import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

import {CATEGORY_ICONS, suggestCategoryIcon} from './categoryIcons';

describe('CATEGORY_ICONS', () => {
  it('has only icons of the bundled font', () => {
    expect(CATEGORY_ICONS.filter(icon => !(icon in glyphMap))).toEqual([]);
  });

  it('has each icon once', () => {
    expect([...new Set(CATEGORY_ICONS)]).toEqual(CATEGORY_ICONS);
  });
});

describe('suggestCategoryIcon', () => {
  it('returns the icon of the first category in the name', () => {
    expect(suggestCategoryIcon('Такси и каршеринг')).toBe('taxi');
  });

  it("returns the icon of a bundled merchant's category", () => {
    expect(suggestCategoryIcon('Пятёрочка')).toBe('cart');
  });

  it('returns the default icon for an unknown name', () => {
    expect(suggestCategoryIcon('Tasty Coffee')).toBe('tag');
  });
});
