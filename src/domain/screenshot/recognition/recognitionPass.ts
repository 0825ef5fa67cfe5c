import type {Box} from '../geometry/box';

/** The name of a Tesseract model. */
type RecognitionLanguage = 'eng' | 'rus';

export type ImageSize = Pick<Box, 'width' | 'height'>;

/** One run of the engine over one region; see `RecognitionOptions` of the native module. */
export interface RecognitionPass extends Box {
  scale: number;
  language: RecognitionLanguage;
  pageSegmentationMode: number;
  backgroundRunLength: number;
}

export const PAGE_SEGMENTATION_MODES = {line: 7, sparseText: 11};
