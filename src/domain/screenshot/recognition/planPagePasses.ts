import type {Box} from '../geometry/box';
import {
  type ImageSize,
  PAGE_SEGMENTATION_MODES,
  type RecognitionPass,
} from './recognitionPass';

/** At this width a phone's body text is about 45 pixels high. */
const PHONE_TARGET_WIDTH_PIXELS = 1100;
const MAX_PHONE_WIDTH_PIXELS = 1440;
const MAX_TILE_WIDTH_PIXELS = 2200;
const MAX_TILE_HEIGHT_PIXELS = 2700;
const TILE_OVERLAP_PIXELS = 200;
const MAX_SCALE = 3;

/**
 * Each language is read on its own, because with both models loaded Tesseract
 * accepts "Kpacota" for "Красота". The other settings differ so that the errors
 * differ: the short run finds narrow badges, the long one keeps large digits.
 */
const PAGE_PASS_SETTINGS = [
  {language: 'rus', relativeScale: 1, backgroundRunLength: 69},
  {language: 'eng', relativeScale: 8 / 11, backgroundRunLength: 76},
] as const;

/** Plans the passes that read all of `image`, in tiles of a bounded size. */
export function planPagePasses(image: ImageSize): RecognitionPass[] {
  const scale = getPageScale(image);
  return splitIntoTiles(image, scale).flatMap(tile =>
    PAGE_PASS_SETTINGS.map(({relativeScale, ...settings}) => ({
      ...tile,
      ...settings,
      scale: scale * relativeScale,
      pageSegmentationMode: PAGE_SEGMENTATION_MODES.sparseText,
    })),
  );
}

/** A tablet's or desktop's text is small for its width, so that image is reduced only to bound memory. */
function getPageScale({width}: ImageSize): number {
  return width <= MAX_PHONE_WIDTH_PIXELS
    ? Math.min(MAX_SCALE, PHONE_TARGET_WIDTH_PIXELS / width)
    : Math.min(1, MAX_TILE_WIDTH_PIXELS / width);
}

/** Tiles overlap by more than a line of text, so that each line is whole in one of them. */
function splitIntoTiles({width, height}: ImageSize, scale: number): Box[] {
  const overlap = Math.ceil(TILE_OVERLAP_PIXELS / scale);
  const maxStride = Math.floor(MAX_TILE_HEIGHT_PIXELS / scale) - overlap;
  const tileCount = Math.max(1, Math.ceil((height - overlap) / maxStride));
  const stride = Math.ceil(Math.max(0, height - overlap) / tileCount);
  return Array.from({length: tileCount}, (_, index) => {
    const top = index * stride;
    return {
      left: 0,
      top,
      width,
      height: Math.min(stride + overlap, height - top),
    };
  });
}
