import {lightColors} from './colors';

const MIN_TEXT_CONTRAST = 4.5;

function getLinearChannel(hexColor: string, offset: number): number {
  const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
  return channel <= 0.04045
    ? channel / 12.92
    : ((channel + 0.055) / 1.055) ** 2.4;
}

function getLuminance(hexColor: string): number {
  return (
    0.2126 * getLinearChannel(hexColor, 1) +
    0.7152 * getLinearChannel(hexColor, 3) +
    0.0722 * getLinearChannel(hexColor, 5)
  );
}

/** Returns the WCAG contrast ratio of two "#RRGGBB" colours, from 1 to 21. */
export function getContrastRatio(
  firstColor: string,
  secondColor: string,
): number {
  const ratio =
    (getLuminance(firstColor) + 0.05) / (getLuminance(secondColor) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** Returns a text colour with at least 4.5:1 contrast on any `backgroundColor`. */
export function pickTextColor(backgroundColor: string): string {
  return (
    [lightColors.onBrand, lightColors.text].find(
      color => getContrastRatio(color, backgroundColor) >= MIN_TEXT_CONTRAST,
    ) ?? '#000000'
  );
}
