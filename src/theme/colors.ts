export const lightColors = {
  background: '#F2F2F6',
  surface: '#FFFFFF',
  surfaceVariant: '#E7E7EF',
  surfaceSelected: '#FFFFFF',
  divider: '#ECECF3',
  outline: '#8685A0',
  cardOutline: 'rgba(134, 133, 160, 0.45)',
  backdrop: 'rgba(12, 11, 32, 0.5)',
  text: '#1B1A38',
  textSecondary: '#5E5D7A',
  primary: '#0B0A63',
  onPrimary: '#FFFFFF',
  brand: '#0B0A63',
  /** Controls and dividers on a `brand` surface. */
  brandOverlay: 'rgba(255, 255, 255, 0.14)',
  onBrand: '#FFFFFF',
  onBrandSecondary: '#BDBBE6',
  onBrandError: '#FFB4B4',
  accent: '#C7FF70',
  onAccent: '#1D3305',
  accentOverlay: 'rgba(199, 255, 112, 0.18)',
  accentContainer: '#EEFBD9',
  onAccentContainer: '#2E4A0C',
  warning: '#7A4B00',
  warningContainer: '#FFF3D6',
  error: '#BC2424',
  errorContainer: '#FCE9E9',
  destructive: '#BC2424',
  onDestructive: '#FFFFFF',
  toast: '#1B1A38',
};

export type Colors = typeof lightColors;

export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#0C0B20',
  surface: '#1A1936',
  surfaceVariant: '#282748',
  surfaceSelected: '#434270',
  divider: '#282748',
  outline: '#7A78A0',
  backdrop: 'rgba(0, 0, 0, 0.64)',
  text: '#F4F4FB',
  textSecondary: '#A9A7C9',
  primary: '#C7FF70',
  onPrimary: '#1D3305',
  brand: '#221F8F',
  accentContainer: '#25331A',
  onAccentContainer: '#C7FF70',
  warning: '#FFD27A',
  warningContainer: '#3A2E17',
  error: '#FF8A8A',
  errorContainer: '#3D1A26',
  toast: '#434270',
};

/** Background and foreground pairs for badges and notices. */
export const TONES = {
  neutral: {background: 'surfaceVariant', foreground: 'primary'},
  accent: {background: 'accent', foreground: 'onAccent'},
  positive: {background: 'accentContainer', foreground: 'onAccentContainer'},
  warning: {background: 'warningContainer', foreground: 'warning'},
  error: {background: 'errorContainer', foreground: 'error'},
} satisfies Record<string, {background: ColorName; foreground: ColorName}>;

export type Tone = keyof typeof TONES;
