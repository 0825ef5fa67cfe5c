import {CARD_COLORS} from '@domain/card/cardColors';
import {darkColors, lightColors, TONES} from './colors';
import {getContrastRatio, pickTextColor} from './contrast';

it('gives black and white the maximum contrast ratio', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

it.each([...CARD_COLORS, '#777777', '#808080', '#FF0000', '#FFFFFF'])(
  'picks a text colour with 4.5:1 contrast on %s',
  color => {
    expect(
      getContrastRatio(pickTextColor(color), color),
    ).toBeGreaterThanOrEqual(4.5);
  },
);

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_, colors) => {
  it.each([
    ...Object.values(TONES),
    {foreground: 'textSecondary', background: 'surfaceVariant'},
    {foreground: 'onBrandSecondary', background: 'brand'},
    {foreground: 'onBrandError', background: 'brand'},
    {foreground: 'accent', background: 'toast'},
  ])(
    'has 4.5:1 contrast for $foreground on $background',
    ({foreground, background}) => {
      expect(
        getContrastRatio(colors[foreground], colors[background]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});
