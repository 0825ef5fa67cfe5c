import type {TextRecognizer} from '@services/TextRecognizer/TextRecognizer';

const DEFAULT_LINES = ['Cafes 7%', 'Taxi 3%'];

/** Creates a recogniser that resolves `lines` for every image. */
export function createFixedLinesRecognizer(
  lines: readonly string[] = DEFAULT_LINES,
): TextRecognizer {
  return {recognize: async () => [...lines]};
}
