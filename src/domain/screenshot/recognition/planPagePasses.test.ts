import {planPagePasses} from './planPagePasses';

function listTiles(image) {
  return planPagePasses(image).filter(pass => pass.language === 'rus');
}

it('reads a phone screenshot whole, once per language', () => {
  const image = {width: 1170, height: 2532};

  expect(planPagePasses(image)).toMatchObject([
    {...image, language: 'rus'},
    {...image, language: 'eng'},
  ]);
});

it('enlarges a small image', () => {
  expect(listTiles({width: 550, height: 400})).toMatchObject([{scale: 2}]);
});

describe.each([
  [1080, 30_001],
  [300, 5000],
  [12_000, 19_000],
])('an image of %i × %i pixels', (width, height) => {
  const tiles = listTiles({width, height});

  it('is read in tiles of at most 6 megapixels', () => {
    const pixelCounts = tiles.map(
      tile => tile.width * tile.height * tile.scale ** 2,
    );

    expect(Math.max(...pixelCounts)).toBeLessThanOrEqual(6e6);
  });

  it('is covered from its first row to its last', () => {
    expect([tiles[0].top, tiles.at(-1).top + tiles.at(-1).height]).toEqual([
      0,
      height,
    ]);
  });

  it('has tiles that overlap by more than a line of text', () => {
    const overlaps = tiles
      .slice(1)
      .map(
        (tile, index) =>
          (tiles[index].top + tiles[index].height - tile.top) * tile.scale,
      );

    expect(Math.min(...overlaps)).toBeGreaterThan(150);
  });
});
