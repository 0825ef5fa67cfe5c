import workerPath from 'tesseract.js/dist/worker.min.js?url';
import corePath from 'tesseract.js-core/tesseract-core-simd-lstm.wasm.js?url';

import type {RecognitionPass} from '@domain/screenshot/recognition/recognitionPass';
import {createTextRecognizer} from '@services/TextRecognizer/createTextRecognizer';
import type {TextRecognizer} from '@services/TextRecognizer/TextRecognizer';
import type {ImageInfo} from '@services/TextRecognizer/WordRecognizer';
import {
  createTesseractWordRecognizer,
  type RgbaImage,
} from './createTesseractWordRecognizer';

/** Creates a recogniser for blob: URIs. It loads its engine and models from the preview's own origin. */
export function createBrowserTextRecognizer(): TextRecognizer {
  return createTextRecognizer(
    createTesseractWordRecognizer({
      workerOptions: {workerPath, corePath, langPath: '/tessdata'},
      getImageInfo,
      decodeRegion,
      createFile: parts => new Blob(parts),
    }),
  );
}

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function getImageInfo(uri: string): Promise<ImageInfo> {
  const blob = await readBlob(uri);
  const bitmap = await createImageBitmap(blob);
  const {width, height} = bitmap;
  bitmap.close();
  return {width, height, byteCount: blob.size};
}

async function decodeRegion(
  uri: string,
  {left, top, width, height, scale}: RecognitionPass,
): Promise<RgbaImage> {
  const canvas = new OffscreenCanvas(
    Math.round(width * scale),
    Math.round(height * scale),
  );
  const context = canvas.getContext('2d', {willReadFrequently: true});
  if (!context) {
    throw new Error('OffscreenCanvas has no 2D context.');
  }
  const blob = await readBlob(uri);
  const region = await createImageBitmap(blob, left, top, width, height);
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(region, 0, 0, canvas.width, canvas.height);
  region.close();
  return context.getImageData(0, 0, canvas.width, canvas.height);
}
