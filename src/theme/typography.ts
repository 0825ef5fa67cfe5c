import type {TextStyle} from 'react-native';

export const FONT_FAMILY = 'Inter';

export const typography = {
  display: {fontSize: 52, lineHeight: 62, fontWeight: '700', letterSpacing: -1},
  title: {fontSize: 32, lineHeight: 40, fontWeight: '700', letterSpacing: -0.8},
  headline: {
    fontSize: 24,
    lineHeight: 30,
    fontWeight: '700',
    letterSpacing: -0.4,
  },
  heading: {
    fontSize: 20,
    lineHeight: 26,
    fontWeight: '700',
    letterSpacing: -0.3,
  },
  rowTitle: {fontSize: 16, lineHeight: 21, fontWeight: '600'},
  body: {fontSize: 15, lineHeight: 21, fontWeight: '400'},
  label: {fontSize: 14, lineHeight: 19, fontWeight: '600'},
  caption: {fontSize: 13, lineHeight: 18, fontWeight: '400'},
  small: {fontSize: 11, lineHeight: 15, fontWeight: '500'},
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Text that is already large grows less with the system text size. */
export function getMaxFontScale(fontSize: number): number {
  return fontSize >= 24 ? 1.3 : 2;
}
