import {type TurboModule, TurboModuleRegistry} from 'react-native';

/** Dimensions are in pixels, after the image's orientation is applied. */
export type ImageInfo = {
  width: number;
  height: number;
  byteCount: number;
};

/** One recognition pass over one region of the upright image. */
export type RecognitionOptions = {
  /** The region in pixels, origin top-left. Only this region is decoded. */
  left: number;
  top: number;
  width: number;
  height: number;
  /** Factor by which the region is resized before recognition. */
  scale: number;
  /** The Tesseract model, "eng" or "rus". Vision ignores it and reads both. */
  language: string;
  /**
   * How many equal pixels in a row of the resized region make a surface, which
   * is removed from behind the text. Vision ignores it.
   */
  backgroundRunLength: number;
  /** Tesseract's page segmentation mode. Vision ignores it. */
  pageSegmentationMode: number;
};

/** The box is in pixels of the resized region, origin top-left. */
export type RecognizedWord = {
  text: string;
  left: number;
  top: number;
  width: number;
  height: number;
  /** From 0 to 1. Values of different engines are not comparable. */
  confidence: number;
};

export interface Spec extends TurboModule {
  /** Rejects when `uri` is not a readable image. Decodes no pixels. */
  getImageInfo(uri: string): Promise<ImageInfo>;
  recognizeWords(
    uri: string,
    options: RecognitionOptions,
  ): Promise<RecognizedWord[]>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeTextRecognizer');
