import type {Classification} from './classification/classifyCategories';
import {compareMatches, isEarning, type Match} from './match';

/** Merges the result lists: the best match, then earning, uncertain and inactive ones. */
export function listAllMatches({
  bestMatch,
  matches,
  possibleMatches,
  baseRates,
  inactiveMatches,
}: Classification): Match[] {
  const otherMatches = [...matches, ...possibleMatches, ...baseRates]
    .filter(match => match !== bestMatch)
    .sort(
      (first, second) =>
        Number(isEarning(second)) - Number(isEarning(first)) ||
        compareMatches(first, second),
    );
  return [
    ...(bestMatch ? [bestMatch] : []),
    ...otherMatches,
    ...inactiveMatches,
  ];
}
