import {stat} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

import type {RecognitionPass} from '@domain/screenshot/recognition/recognitionPass';
import type {ImageInfo} from '@services/TextRecognizer/WordRecognizer';
import {
  createTesseractWordRecognizer,
  type RgbaImage,
  type TesseractWordRecognizer,
} from './createTesseractWordRecognizer';

const MODEL_DIRECTORY = path.join(
  __dirname,
  '../../android/app/src/main/assets/tessdata',
);

/** Creates a recogniser whose URIs are file paths. */
export function createNodeWordRecognizer(): TesseractWordRecognizer {
  return createTesseractWordRecognizer({
    workerOptions: {langPath: MODEL_DIRECTORY},
    getImageInfo,
    decodeRegion,
    createFile: parts => Buffer.concat(parts),
  });
}

async function getImageInfo(filePath: string): Promise<ImageInfo> {
  const {autoOrient: uprightSize} = await sharp(filePath).metadata();
  return {...uprightSize, byteCount: (await stat(filePath)).size};
}

async function decodeRegion(
  filePath: string,
  {left, top, width, height, scale}: RecognitionPass,
): Promise<RgbaImage> {
  const {data, info} = await sharp(filePath, {autoOrient: true})
    .extract({left, top, width, height})
    .resize(Math.round(width * scale), Math.round(height * scale), {
      fit: 'fill',
      kernel: 'linear',
    })
    .flatten({background: 'white'})
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({resolveWithObject: true});
  return {data, width: info.width};
}
