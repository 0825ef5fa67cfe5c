export interface GrayImage {
  /** One luma value from 0 to 255 per pixel, row by row. */
  pixels: Uint8Array<ArrayBuffer>;
  width: number;
}

/** Luma differences up to this are compression noise or a gradient. */
const LUMA_TOLERANCE = 20;
/** Shapes of a lower contrast are not amplified to black. */
const MIN_GLYPH_CONTRAST = 50;
/** An outline is higher than this fraction of the run length. */
const MIN_OUTLINE_HEIGHT_RATIO = 2 / 3;
/** An outline covers less than this fraction of its bounding box. */
const MAX_OUTLINE_COVERAGE = 0.3;
const WHITE = 255;
const NO_BACKGROUND = -1;

/**
 * Returns `image` as black glyphs on white, whatever the colours of its text
 * and surfaces. Tesseract applies one threshold to a whole image, which loses
 * text in badges and grey text.
 *
 * BackgroundRemoval.kt is the same algorithm; change both together.
 */
export function removeBackground(
  image: GrayImage,
  runLength: number,
): GrayImage {
  const backgrounds = findBackgrounds(image, runLength);
  return normalizeGlyphs(measureContrast(image, backgrounds), runLength);
}

/** Returns the luma of each pixel's surface. A surface grows from `runLength` equal pixels in a row. */
function findBackgrounds(image: GrayImage, runLength: number): Int16Array {
  const {pixels, width} = image;
  const backgrounds = new Int16Array(pixels.length).fill(NO_BACKGROUND);
  const floodFill = createFloodFill(image);
  let runStart = 0;
  let runLuma = 0;
  const matchesRun = (index: number) =>
    Math.abs((pixels[index] ?? 0) - runLuma) <= LUMA_TOLERANCE;
  const claimPixel = (index: number) => {
    const isClaimed = backgrounds[index] === NO_BACKGROUND && matchesRun(index);
    if (isClaimed) {
      backgrounds[index] = runLuma;
    }
    return isClaimed;
  };
  for (let index = 0; index < pixels.length; index++) {
    if (index % width === 0 || !matchesRun(index)) {
      runStart = index;
      runLuma = pixels[index] ?? 0;
    } else if (index - runStart === runLength) {
      // The ends of a run may be antialiased; its middle has the surface's luma.
      const middleIndex = index - Math.floor(runLength / 2);
      runLuma = pixels[middleIndex] ?? 0;
      floodFill(middleIndex, claimPixel);
      runStart = index;
    }
  }
  return backgrounds;
}

/**
 * Returns how far each pixel lies outside the lumas of the surfaces on either
 * side of it, so that an edge between two surfaces has no contrast.
 */
function measureContrast(
  {pixels, width}: GrayImage,
  backgrounds: Int16Array,
): GrayImage {
  const contrasts = new Uint8Array(pixels.length).fill(WHITE);
  const scanLine = (firstIndex: number, lastIndex: number, stride: number) => {
    let startIndex = firstIndex;
    let startLuma = NO_BACKGROUND;
    for (let endIndex = firstIndex; endIndex <= lastIndex; endIndex += stride) {
      const endLuma = backgrounds[endIndex] ?? NO_BACKGROUND;
      if (endLuma === NO_BACKGROUND && endIndex < lastIndex) {
        continue;
      }
      // At the image's border there is a surface on one side only.
      const maxLuma = Math.max(startLuma, endLuma);
      const lowerLuma = Math.min(startLuma, endLuma);
      const minLuma = lowerLuma === NO_BACKGROUND ? maxLuma : lowerLuma;
      for (let index = startIndex; index <= endIndex; index += stride) {
        const luma = pixels[index] ?? 0;
        const distance = Math.max(minLuma - luma, luma - maxLuma);
        const contrast = Math.max(0, distance - LUMA_TOLERANCE);
        contrasts[index] = Math.min(contrasts[index] ?? 0, contrast);
      }
      startIndex = endIndex + stride;
      startLuma = endLuma;
    }
  };
  for (let rowStart = 0; rowStart < pixels.length; rowStart += width) {
    scanLine(rowStart, rowStart + width - 1, 1);
  }
  for (let column = 0; column < width; column++) {
    scanLine(column, pixels.length - width + column, width);
  }
  return {pixels: contrasts, width};
}

/** Draws each connected shape of `contrasts` with its highest contrast as black. */
function normalizeGlyphs(contrasts: GrayImage, runLength: number): GrayImage {
  const pixels = new Uint8Array(contrasts.pixels.length).fill(WHITE);
  const unvisitedContrasts = contrasts.pixels.slice();
  const floodFill = createFloodFill(contrasts);
  const getContrast = (index: number) => contrasts.pixels[index] ?? 0;
  const claimPixel = (index: number) => {
    const isClaimed = unvisitedContrasts[index] !== 0;
    unvisitedContrasts[index] = 0;
    return isClaimed;
  };
  unvisitedContrasts.forEach((contrast, startIndex) => {
    if (contrast === 0) {
      return;
    }
    const glyphIndices = floodFill(startIndex, claimPixel);
    if (isOutline(glyphIndices, contrasts.width, runLength)) {
      return;
    }
    const maxContrast = glyphIndices.reduce(
      (maximum, index) => Math.max(maximum, getContrast(index)),
      MIN_GLYPH_CONTRAST,
    );
    for (const index of glyphIndices) {
      pixels[index] =
        WHITE - Math.floor((WHITE * getContrast(index)) / maxContrast);
    }
  });
  return {pixels, width: contrasts.width};
}

/** Whether a shape is the outline of a badge, inside which Tesseract finds no text. */
function isOutline(
  indices: Int32Array,
  imageWidth: number,
  runLength: number,
): boolean {
  const width = measureExtent(indices.map(index => index % imageWidth));
  const height = measureExtent(
    indices.map(index => Math.floor(index / imageWidth)),
  );
  return (
    width > runLength &&
    height > MIN_OUTLINE_HEIGHT_RATIO * runLength &&
    indices.length < MAX_OUTLINE_COVERAGE * width * height
  );
}

function measureExtent(coordinates: Int32Array): number {
  const minimum = coordinates.reduce((first, second) =>
    Math.min(first, second),
  );
  const maximum = coordinates.reduce((first, second) =>
    Math.max(first, second),
  );
  return maximum - minimum + 1;
}

/**
 * Creates a function that returns the indices connected to `startIndex` for
 * which `claimPixel` is true. `claimPixel` must accept an index only once.
 */
function createFloodFill({pixels, width}: GrayImage) {
  const queue = new Int32Array(pixels.length);
  return (startIndex: number, claimPixel: (index: number) => boolean) => {
    let queueLength = 0;
    const visitPixel = (index: number, isInImage: boolean) => {
      if (isInImage && claimPixel(index)) {
        queue[queueLength++] = index;
      }
    };
    visitPixel(startIndex, true);
    for (let position = 0; position < queueLength; position++) {
      const index = queue[position] ?? 0;
      visitPixel(index - 1, index % width > 0);
      visitPixel(index + 1, index % width < width - 1);
      visitPixel(index - width, index >= width);
      visitPixel(index + width, index + width < pixels.length);
    }
    return queue.subarray(0, queueLength);
  };
}
