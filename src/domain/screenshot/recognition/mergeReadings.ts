import {getConfidenceThreshold, type Word} from '../geometry/word';
import {UNREAD_RATE} from '../text/findRates';
import type {Reading} from './createReadings';
import {groupReadings, isConfirmed, type ReadingGroup} from './groupReadings';

/** Readings start at the same position when their left edges are within this tolerance. */
const EDGE_TOLERANCE_TO_HEIGHT_RATIO = 0.25;

/**
 * Returns the best reading of each word. A percent on which the passes cannot
 * agree becomes `UNREAD_RATE`, so that it is never guessed.
 */
export function mergeReadings(readings: readonly Reading[]): Word[] {
  const confidenceThreshold = getConfidenceThreshold(readings);
  return groupReadings(readings).flatMap(group =>
    group.best.text.includes('%')
      ? verifyRate(group, confidenceThreshold)
      : [mergeWord(group)],
  );
}

function mergeWord(group: ReadingGroup): Word {
  const {best, alternatives} = group;
  // Tesseract sometimes leaves a word's last letter out of its box.
  const widths = alternatives
    .filter(
      other =>
        Math.abs(other.left - best.left) <
        EDGE_TOLERANCE_TO_HEIGHT_RATIO * best.height,
    )
    .map(other => other.width)
    .filter(width => width < best.width + best.height);
  return {
    ...best,
    width: Math.max(best.width, ...widths),
    confidence: isConfirmed(group) ? 1 : best.confidence,
  };
}

/** Returns the rate, `UNREAD_RATE` in its place, or nothing when it is an icon. */
function verifyRate(
  {best, alternatives}: ReadingGroup,
  confidenceThreshold: number,
): Word[] {
  const isConfident = (word: Word) => word.confidence >= confidenceThreshold;
  const agreeing = [
    best,
    ...alternatives.filter(other => isSameRate(best, other)),
  ];
  const conflicting = alternatives.filter(
    other =>
      other.rateDigits !== null &&
      isConfident(other) &&
      !isSameRate(best, other),
  );
  if (hasQuorum(agreeing, conflicting)) {
    return [best];
  }
  if (conflicting.length > 0) {
    return [{...best, text: UNREAD_RATE}];
  }
  return agreeing.some(isConfident) ? [best] : [];
}

/** The English model reads "до 5%" as "A05%". */
function isSameRate(reading: Reading, other: Reading): boolean {
  return other.rateDigits === null
    ? !isEnglish(reading) && other.text.endsWith(`0${reading.rateDigits}%`)
    : other.rateDigits === reading.rateDigits;
}

/** A rate needs two passes, one of them with the English model, which reads digits better. */
function hasQuorum(
  agreeing: readonly Reading[],
  conflicting: readonly Reading[],
): boolean {
  const englishCount = agreeing.filter(isEnglish).length;
  const hasMajority =
    agreeing.length > conflicting.length ||
    (englishCount > 1 && !conflicting.some(isEnglish));
  return agreeing.length > 1 && englishCount > 0 && hasMajority;
}

function isEnglish({pass}: Reading): boolean {
  return pass.language === 'eng';
}
