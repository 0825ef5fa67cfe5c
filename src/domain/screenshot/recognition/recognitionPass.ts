import {type Box, getBottom} from '../geometry/box';
import type {Word} from './word';

/** The name of a Tesseract model. */
export type RecognitionLanguage = 'eng' | 'rus';

export type ImageSize = Pick<Box, 'width' | 'height'>;

/** One run of the engine over one region; see `RecognitionOptions` of the native module. */
export interface RecognitionPass extends Box {
  scale: number;
  language: RecognitionLanguage;
  pageSegmentationMode: number;
  backgroundRunLength: number;
}

export const PAGE_SEGMENTATION_MODES = {block: 6, line: 7, sparseText: 11};

const CUT_MARGIN_PIXELS = 3;

/**
 * Converts the `words` of `pass` to the coordinates of `image`, without those
 * that the upper or lower edge of the pass's region cuts through.
 */
export function mapWordsToImage(
  words: readonly Word[],
  pass: RecognitionPass,
  image: ImageSize,
): Word[] {
  const margin = CUT_MARGIN_PIXELS / pass.scale;
  const minTop = pass.top > 0 ? pass.top + margin : -Infinity;
  const maxBottom =
    getBottom(pass) < image.height ? getBottom(pass) - margin : Infinity;
  return words
    .map(word => ({
      text: word.text.trim(),
      confidence: word.confidence,
      left: pass.left + word.left / pass.scale,
      top: pass.top + word.top / pass.scale,
      width: word.width / pass.scale,
      height: word.height / pass.scale,
    }))
    .filter(
      word =>
        word.text !== '' && word.top >= minTop && getBottom(word) <= maxBottom,
    );
}
