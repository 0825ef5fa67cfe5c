import {getCenterX, getHorizontalGap, getRight} from '../geometry/box';
import {listRowNeighbors} from '../geometry/neighbors';
import {isKnownWord} from '../text/knownNames';
import {compileWords, CONNECTIVE, MONTH, REWARD} from '../text/vocabulary';
import type {Reading} from './createReadings';

/** The best reading of a word, and what the other passes read there. */
export interface ReadingGroup {
  best: Reading;
  alternatives: Reading[];
}

const LATIN_LETTER = /[a-z]/i;
const CYRILLIC_LETTER = /[а-яё]/i;
const SCREEN_WORD = compileWords(`^(?:${CONNECTIVE}|${MONTH}|${REWARD})$`);
/**
 * Digits, or letters in lower, title or upper case, with punctuation only
 * around the word or between its parts: "Chick-fil-A", but not "PomaWka".
 */
const WELL_FORMED_WORD =
  /^[«"“(]?(?:(?:\p{Lu}?\p{Ll}+|\p{Lu}+|\d+)(?:[-&/.'’](?!$)|[+»"”),.:]{0,2}$))+$/u;

/** Terms of a reading's score, as fractions of the highest confidence. */
const PAGE_ALPHABET_BONUS = 0.1;
const KNOWN_WORD_BONUS = 0.45;
const WELL_FORMED_BONUS = 0.15;
/** The Russian model reads a flat-topped 3 as 5. */
const RATE_BONUSES = {eng: 0.9, rus: 0.6};
/** A decimal separator, a repeated "1" and an "up to" are often lost and seldom invented. */
const EASILY_LOST_TEXT = /\d[.,]\d|11|(?:до|to)\d/;
const EASILY_LOST_TEXT_BONUS = 1;
/** A name that is joined to its rate would win with it, however badly it was read. */
const JOINED_NAME = /(?!upto)\p{L}{4}/iu;
const JOINED_NAME_PENALTY = 0.5;

/** The share of its confidence that a reading adds to another of the same rate. */
const VOTE_FACTOR = 0.5;
/** Makes a confidence of 0.75 count a tenth as much as 1 towards an alphabet. */
const CONFIDENCE_EXPONENT = 8;

/** Groups the `readings` of several passes by word and selects the most credible one of each. */
export function groupReadings(readings: readonly Reading[]): ReadingGroup[] {
  const alphabet = detectAlphabet(readings);
  const maxConfidence = readings.reduce(
    (maximum, reading) => Math.max(maximum, reading.confidence),
    0,
  );
  const groups = listRowNeighbors(readings).map(([best, neighbors]) => {
    const alternatives = neighbors.filter(other => isSameWord(best, other));
    const score =
      sumVotes(best, alternatives) + maxConfidence * getBonus(best, alphabet);
    return {best, alternatives, score};
  });

  const selectedReadings = new Set<Reading>();
  groups.sort((first, second) => second.score - first.score);
  for (const {best, alternatives} of groups) {
    if (!alternatives.some(other => selectedReadings.has(other))) {
      selectedReadings.add(best);
    }
  }
  return groups.filter(group => selectedReadings.has(group.best));
}

/** Whether passes of both languages read the same rate, or the same letters. */
export function isConfirmed({best, alternatives}: ReadingGroup): boolean {
  return alternatives.some(
    ({pass, rateDigits, text}) =>
      pass.language !== best.pass.language &&
      (rateDigits === null
        ? text === best.text && /\p{L}.*\p{L}/u.test(text)
        : rateDigits === best.rateDigits),
  );
}

function isSameWord(first: Reading, second: Reading): boolean {
  return (
    first.pass !== second.pass &&
    (isCoveredBy(first, second) ||
      isCoveredBy(second, first) ||
      (first.text === second.text &&
        getHorizontalGap(first, second) < first.height / 2))
  );
}

/** A word in the space after `other` is a stray one, unless it is the more confident. */
function isCoveredBy(reading: Reading, other: Reading): boolean {
  const center = getCenterX(reading);
  const spaceWidth =
    reading.confidence < other.confidence ? other.spaceWidth : 0;
  return center > other.left && center < getRight(other) + spaceWidth;
}

/** A model that reads the wrong alphabet is seldom very confident, so high confidences decide. */
function detectAlphabet(readings: readonly Reading[]): RegExp {
  const sumEvidence = (letter: RegExp) =>
    readings
      .filter(({text}) => letter.test(text))
      .reduce(
        (sum, {text, confidence}) =>
          sum + text.length * confidence ** CONFIDENCE_EXPONENT,
        0,
      );
  return sumEvidence(CYRILLIC_LETTER) > sumEvidence(LATIN_LETTER)
    ? CYRILLIC_LETTER
    : LATIN_LETTER;
}

/** Both models read digits, so passes vote on a percent. A misread word only repeats its error. */
function sumVotes(reading: Reading, alternatives: readonly Reading[]): number {
  return alternatives
    .filter(
      ({rateDigits}) =>
        rateDigits !== null && rateDigits === reading.rateDigits,
    )
    .reduce(
      (sum, other) => sum + other.confidence * VOTE_FACTOR,
      reading.confidence,
    );
}

function getBonus({text, rateDigits, pass}: Reading, alphabet: RegExp): number {
  if (rateDigits !== null) {
    return (
      RATE_BONUSES[pass.language] +
      (EASILY_LOST_TEXT.test(text) ? EASILY_LOST_TEXT_BONUS : 0) -
      (JOINED_NAME.test(text) ? JOINED_NAME_PENALTY : 0)
    );
  }
  const isPageAlphabet = alphabet.test(text);
  const isKnown =
    (text.length > 2 && isKnownWord(text)) ||
    (isPageAlphabet && SCREEN_WORD.test(text));
  return (
    (isPageAlphabet ? PAGE_ALPHABET_BONUS : 0) +
    (text.length > 1 && WELL_FORMED_WORD.test(text) ? WELL_FORMED_BONUS : 0) +
    (isKnown ? KNOWN_WORD_BONUS : 0)
  );
}
