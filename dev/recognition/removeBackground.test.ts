import {removeBackground} from './removeBackground';

const RUN_LENGTH = 4;

/** A page (.) with a badge (o) that has an antialiased edge (+) and a glyph (#). */
const ROWS = [
  '...........',
  '.+ooooooo+.',
  '.+oo###oo+.',
  '.+ooo#ooo+.',
  '.+ooooooo+.',
  '...........',
];

function renderPixels(lumaBySymbol) {
  return Uint8Array.from(ROWS.join(''), symbol => lumaBySymbol[symbol]);
}

it.each([
  ['white text in a dark badge', {'.': 255, '+': 170, o: 90, '#': 255}],
  ['dark text in a light badge', {'.': 0, '+': 100, o: 210, '#': 30}],
  ['light text on a dark page', {'.': 20, '+': 20, o: 20, '#': 240}],
  ['grey text on a noisy page', {'.': 255, '+': 245, o: 250, '#': 160}],
])('turns %s into black text on white', (_, lumaBySymbol) => {
  const image = {pixels: renderPixels(lumaBySymbol), width: ROWS[0].length};

  expect(removeBackground(image, RUN_LENGTH).pixels).toEqual(
    renderPixels({'.': 255, '+': 255, o: 255, '#': 0}),
  );
});
