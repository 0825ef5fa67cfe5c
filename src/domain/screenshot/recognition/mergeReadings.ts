import {getHorizontalGap, isSameRow} from '../geometry/box';
import {listNeighbors} from '../geometry/neighbors';
import {findRates} from '../text/findRates';
import {isKnownWord} from '../text/knownNames';
import type {Word} from './word';

interface Reading extends Word {
  /** The percent that `text` states, if any. */
  percent: number | null;
}

const LATIN_LETTER = /[a-z]/i;
const CYRILLIC_LETTER = /[а-яё]/i;
const WELL_FORMED_WORD =
  /^[«"“(]?(?:(?:\p{Lu}?\p{Ll}+|\p{Lu}+|\d+)(?:[-&/.'’](?!$)|[+»"”),.:]{0,2}$))+$/u;

/** Terms of a reading's score, as fractions of the highest confidence. */
const PAGE_ALPHABET_BONUS = 0.1;
const KNOWN_WORD_BONUS = 0.3;
const WELL_FORMED_BONUS = 0.15;
const RATE_BONUS = 0.6;
/** A decimal separator is often lost and almost never invented. */
const DECIMAL_BONUS = 1;

/** Returns the most credible reading of each word among the `words` of several passes. */
export function mergeReadings(words: readonly Word[]): Word[] {
  const alphabet = detectAlphabet(words);
  const maxConfidence = words.reduce(
    (maximum, word) => Math.max(maximum, word.confidence),
    0,
  );
  const readings = words.map(word => ({
    ...word,
    percent: findRates(word.text)[0]?.percent ?? null,
  }));
  const contests = listNeighbors(readings).map(([reading, neighbors]) => {
    const rivals = neighbors.filter(other => isSameWord(reading, other));
    const score =
      sumVotes(reading, rivals) + maxConfidence * getBonus(reading, alphabet);
    return {reading, rivals, score};
  });

  const winners = new Set<Word>();
  contests.sort((first, second) => second.score - first.score);
  for (const {reading, rivals} of contests) {
    if (!rivals.some(rival => winners.has(rival))) {
      winners.add(reading);
    }
  }
  return [...winners];
}

export function isSameWord(first: Word, second: Word): boolean {
  const minWidth = Math.min(first.width, second.width);
  return (
    -getHorizontalGap(first, second) > minWidth / 2 && isSameRow(first, second)
  );
}

/** A model that reads the wrong alphabet is seldom very confident, so high confidences decide. */
function detectAlphabet(words: readonly Word[]): RegExp {
  const sumEvidence = (letter: RegExp) =>
    words
      .filter(word => letter.test(word.text))
      .reduce((sum, word) => sum + word.text.length * word.confidence ** 8, 0);
  return sumEvidence(CYRILLIC_LETTER) > sumEvidence(LATIN_LETTER)
    ? CYRILLIC_LETTER
    : LATIN_LETTER;
}

/** Both models read digits, so the passes vote on a percent; only one can read a given word. */
function sumVotes(reading: Reading, rivals: readonly Reading[]): number {
  return rivals
    .filter(({percent}) => percent !== null && percent === reading.percent)
    .reduce((sum, rival) => sum + rival.confidence / 2, reading.confidence);
}

function getBonus({text, percent}: Reading, alphabet: RegExp): number {
  if (percent !== null) {
    return RATE_BONUS + (/\d[.,]\d/.test(text) ? DECIMAL_BONUS : 0);
  }
  return (
    (alphabet.test(text) ? PAGE_ALPHABET_BONUS : 0) +
    (WELL_FORMED_WORD.test(text) ? WELL_FORMED_BONUS : 0) +
    (text.length > 2 && isKnownWord(text) ? KNOWN_WORD_BONUS : 0)
  );
}
