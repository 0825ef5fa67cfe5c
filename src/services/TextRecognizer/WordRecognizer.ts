import type {Word} from '@domain/screenshot/geometry/word';
import type {
  ImageSize,
  RecognitionPass,
} from '@domain/screenshot/recognition/recognitionPass';

export interface ImageInfo extends ImageSize {
  byteCount: number;
}

/** A recognition engine: the Turbo Module, or anything with its two methods. */
export interface WordRecognizer {
  getImageInfo: (uri: string) => Promise<ImageInfo>;
  recognizeWords: (uri: string, pass: RecognitionPass) => Promise<Word[]>;
}
