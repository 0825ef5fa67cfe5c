import Tesseract from 'tesseract.js';

import type {Word} from '@domain/screenshot/geometry/word';
import type {RecognitionPass} from '@domain/screenshot/recognition/recognitionPass';
import type {WordRecognizer} from '@services/TextRecognizer/WordRecognizer';
import {type GrayImage, removeBackground} from './removeBackground';

export interface RgbaImage {
  data: Uint8Array | Uint8ClampedArray;
  width: number;
}

/** What differs between the browser and Node. */
interface TesseractPlatform extends Pick<WordRecognizer, 'getImageInfo'> {
  workerOptions: Partial<Tesseract.WorkerOptions>;
  /** Crops and bilinearly resizes the upright image, over white. */
  decodeRegion(uri: string, pass: RecognitionPass): Promise<RgbaImage>;
  createFile(parts: Uint8Array<ArrayBuffer>[]): Tesseract.ImageLike;
}

export interface TesseractWordRecognizer extends WordRecognizer {
  terminate(): Promise<void>;
}

/** Creates the tesseract.js counterpart of the Android module. A language's worker starts on first use. */
export function createTesseractWordRecognizer(
  platform: TesseractPlatform,
): TesseractWordRecognizer {
  const workerByLanguage = new Map<string, Promise<Tesseract.Worker>>();

  function getWorker(language: string): Promise<Tesseract.Worker> {
    const worker =
      workerByLanguage.get(language) ??
      Tesseract.createWorker(language, Tesseract.OEM.LSTM_ONLY, {
        ...platform.workerOptions,
        gzip: false,
        cacheMethod: 'none',
      });
    workerByLanguage.set(language, worker);
    return worker;
  }

  return {
    getImageInfo: platform.getImageInfo,

    async recognizeWords(uri, pass) {
      const image = removeBackground(
        convertToGray(await platform.decodeRegion(uri, pass)),
        pass.backgroundRunLength,
      );
      const parameters: Record<string, string> = {
        tessedit_pageseg_mode: String(pass.pageSegmentationMode),
        debug_file: '/dev/null',
      };
      const worker = await getWorker(pass.language);
      await worker.setParameters(parameters);
      const file = platform.createFile(encodePgm(image));
      const {data} = await worker.recognize(file, {}, {blocks: true});
      return listWords(data);
    },

    async terminate() {
      for (const worker of workerByLanguage.values()) {
        await (await worker).terminate();
      }
    },
  };
}

/** Uses the ITU-R BT.601 luma weights. */
function convertToGray({data, width}: RgbaImage): GrayImage {
  const pixels = new Uint8Array(data.length / 4);
  for (let index = 0; index < pixels.length; index++) {
    const red = data[4 * index] ?? 0;
    const green = data[4 * index + 1] ?? 0;
    const blue = data[4 * index + 2] ?? 0;
    pixels[index] = (299 * red + 587 * green + 114 * blue) / 1000;
  }
  return {pixels, width};
}

function encodePgm({pixels, width}: GrayImage): Uint8Array<ArrayBuffer>[] {
  const header = `P5\n${width} ${pixels.length / width}\n255\n`;
  return [new TextEncoder().encode(header), pixels];
}

function listWords(page: Tesseract.Page): Word[] {
  return (page.blocks ?? [])
    .flatMap(block => block.paragraphs)
    .flatMap(paragraph => paragraph.lines)
    .flatMap(line => line.words)
    .map(({text, bbox, confidence}) => ({
      text,
      left: bbox.x0,
      top: bbox.y0,
      width: bbox.x1 - bbox.x0,
      height: bbox.y1 - bbox.y0,
      confidence: confidence / 100,
    }));
}
