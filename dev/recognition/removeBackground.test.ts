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

it('erases a round outline and keeps the glyph inside it', () => {
  const width = 61;
  const centerIndex = 30 * width + 30;
  const pixels = Uint8Array.from({length: width * width}, (_, index) => {
    const radius = Math.hypot(
      (index % width) - 30,
      Math.floor(index / width) - 30,
    );
    return radius === 0 || Math.abs(radius - 25) < 1 ? 0 : 255;
  });

  const result = removeBackground({pixels, width}, 25).pixels;

  expect([result.indexOf(0), result.lastIndexOf(0)]).toEqual([
    centerIndex,
    centerIndex,
  ]);
});
