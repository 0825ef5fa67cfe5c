import {darkColors, lightColors} from '@theme/colors';
import {FONT_FAMILY} from '@theme/typography';
import {
  findElements,
  readKotlinFile,
  RESOURCE_DIRECTORY,
} from './androidProject';

function readColors(directoryName: string) {
  return Object.fromEntries(
    findElements(
      `${RESOURCE_DIRECTORY}/${directoryName}/colors.xml`,
      'color',
    ).map(color => [color.getAttribute('name'), color.textContent]),
  );
}

describe('Android theme', () => {
  it.each([
    ['values', lightColors],
    ['values-night', darkColors],
  ])('has the app’s colours in %s', (directoryName, colors) => {
    expect(readColors(directoryName)).toMatchObject({
      background: colors.background,
      primary: colors.primary,
      surface: colors.surface,
      surface_variant: colors.surfaceVariant,
      text: colors.text,
      text_secondary: colors.textSecondary,
    });
  });

  it('registers the font family that JavaScript uses', () => {
    expect(readKotlinFile('MainApplication.kt')).toContain(
      `addCustomFont(this, "${FONT_FAMILY}"`,
    );
  });
});
