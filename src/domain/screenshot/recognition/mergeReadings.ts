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
    group.best.text.includes('%')
      ? verifyRate(group, confidenceThreshold)
      : [restoreWidth(group)],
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

/** A rate is confirmed by two passes, one of them with the English model, which reads digits better. */
function verifyRate(
  {best, alternatives}: ReadingGroup,
  confidenceThreshold: number,
): Word[] {
  const isConfident = (word: Word) => word.confidence >= confidenceThreshold;
  const rates = [best, ...alternatives].filter(
    rate => rate.rateDigits !== null,
  );
  const agreeing = rates.filter(rate => rate.rateDigits === best.rateDigits);
  const conflicting = rates.filter(
    rate => isConfident(rate) && !agreeing.includes(rate),
  );
  const englishCount = agreeing.filter(isEnglish).length;
  const hasMajority =
    agreeing.length > conflicting.length ||
    (englishCount > 1 && !conflicting.some(isEnglish));
  if (englishCount > 0 && agreeing.length > 1 && hasMajority) {
    return [best];
  }
  if (conflicting.length > 0) {
    return [{...best, text: UNREAD_RATE}];
  }
  // An unconfirmed rate that no pass is confident of is an icon.
  return [best, ...agreeing].some(isConfident) ? [best] : [];
}

function isEnglish({pass}: Reading): boolean {
  return pass.language === 'eng';
}
