import type {Word} from '@domain/screenshot/geometry/word';
import {
  createReadings,
  type Reading,
} from '@domain/screenshot/recognition/createReadings';
import {mergeReadings} from '@domain/screenshot/recognition/mergeReadings';
import {planPagePasses} from '@domain/screenshot/recognition/planPagePasses';
import {planRetryPasses} from '@domain/screenshot/recognition/planRetryPasses';
import type {RecognitionPass} from '@domain/screenshot/recognition/recognitionPass';
import {BYTES_PER_MEGABYTE} from '@domain/userData/limits';
import type {WordRecognizer} from './WordRecognizer';

const MAX_IMAGE_BYTES = 20 * BYTES_PER_MEGABYTE;

/**
 * Resolves the best reading of each word of an image. Passes run one at a time,
 * which bounds memory and lets `signal` take effect between them.
 */
export async function recognizeImageWords(
  recognizer: WordRecognizer,
  uri: string,
  signal?: AbortSignal,
): Promise<Word[]> {
  const image = await recognizer.getImageInfo(uri);
  if (image.byteCount > MAX_IMAGE_BYTES) {
    throw new Error(
      `Image size of ${image.byteCount} bytes exceeds ${MAX_IMAGE_BYTES}.`,
    );
  }

  const readings: Reading[] = [];
  async function runPasses(passes: readonly RecognitionPass[]): Promise<void> {
    for (const pass of passes) {
      throwIfAborted(signal);
      const words = await recognizer.recognizeWords(uri, pass);
      readings.push(...createReadings(words, pass, image));
    }
  }

  await runPasses(planPagePasses(image));
  await runPasses(planRetryPasses(readings, image));
  throwIfAborted(signal);
  return mergeReadings(readings);
}

/** React Native's AbortSignal has no `throwIfAborted` method. */
function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new Error('Recognition was aborted.');
  }
}
