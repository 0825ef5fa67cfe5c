import type {Box} from '../geometry/box';

/** One reading of one word. */
export interface Word extends Box {
  text: string;
  /** From 0 to 1, comparable only with other values of the same engine. */
  confidence: number;
}

/** The upper quartile represents a clean reading, since icons lower the median. */
const CONFIDENT_QUANTILE = 0.75;
/** A word is doubtful below this fraction of a clean reading's confidence. */
const CONFIDENT_RATIO = 0.88;

/** Returns the confidence below which a word is doubtful, on the scale of the engine that read `words`. */
export function getConfidenceThreshold(words: readonly Word[]): number {
  const confidences = words
    .map(word => word.confidence)
    .sort((first, second) => first - second);
  const index = Math.floor(confidences.length * CONFIDENT_QUANTILE);
  return CONFIDENT_RATIO * (confidences[index] ?? 0);
}
