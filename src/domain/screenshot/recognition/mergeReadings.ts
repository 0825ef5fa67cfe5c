import {getConfidenceThreshold, type Word} from '../geometry/word';
import {UNREAD_RATE} from '../text/findRates';
import type {Reading} from './createReadings';
import {groupReadings, type ReadingGroup} from './groupReadings';

/**
 * Returns the best reading of each word. A percent on which the passes cannot
 * agree becomes `UNREAD_RATE`, so that it is never guessed.
 */
export function mergeReadings(readings: readonly Reading[]): Word[] {
  const confidenceThreshold = getConfidenceThreshold(readings);
  return groupReadings(readings).flatMap(group =>
    group.best.percent === null
      ? [restoreWidth(group)]
      : verifyRate(group, confidenceThreshold),
  );
}

/** Tesseract sometimes leaves a word's last letter out of its box. */
function restoreWidth({best, alternatives}: ReadingGroup): Word {
  const widths = alternatives
    .filter(other => Math.abs(other.left - best.left) < best.height / 4)
    .map(other => other.width)
    .filter(width => width < best.width + best.height);
  return {...best, width: Math.max(best.width, ...widths)};
}

function verifyRate(
  {best, alternatives}: ReadingGroup,
  confidenceThreshold: number,
): Word[] {
  const isConfident = (word: Word) => word.confidence >= confidenceThreshold;
  const rates = [best, ...alternatives].filter(rate => rate.percent !== null);
  const agreeing = rates.filter(rate => getDigits(rate) === getDigits(best));
  const conflicting = rates.filter(
    rate => isConfident(rate) && !agreeing.includes(rate),
  );
  const isConfirmed =
    agreeing.some(rate => rate.pass.language !== best.pass.language) &&
    agreeing.length > conflicting.length;
  if (isConfirmed) {
    return [best];
  }
  if (conflicting.length > 0) {
    return [{...best, text: UNREAD_RATE}];
  }
  // What only one model reads as a rate, and without confidence, is an icon.
  return agreeing.some(isConfident) ? [best] : [];
}

/** Leaves out the characters that a pass may lose without contradicting another. */
function getDigits({percent}: Reading): string {
  return String(percent).replace('.', '').replace('11', '1');
}
