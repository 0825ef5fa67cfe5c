import {findExactTerm} from '../category/names/categoryTerms';
import {stemWord} from '../text/stemWord';
import {listMccEntries, type MccEntry} from './mccEntries';
import {scoreMccEntries} from './scoreMccEntries';

/** Single letters, articles, conjunctions and prepositions. */
const IGNORED_WORD_PATTERN =
  /^(?:[a-zа-я]|and|at|for|in|of|on|or|the|для|за|или|на|по)$/;

/** Words that an entry may lack: "shoe store" must find "Shoe shops". */
const OPTIONAL_STEMS = new Set(
  'shop store service payment магазин услуги товары оплата'
    .split(' ')
    .map(stemWord),
);
const OPTIONAL_WORD_FACTOR = 0.5;

/** Added when the query's words together are a term of the entry's category. */
const PHRASE_SCORE = 12;

/** Returns the entries that match the normalised `queryWords`, best first. */
export function searchMccEntriesByWords(queryWords: string[]): MccEntry[] {
  const words = omitWords(queryWords, word => IGNORED_WORD_PATTERN.test(word));
  const requiredWords = omitWords(words, word =>
    OPTIONAL_STEMS.has(stemWord(word)),
  );
  const [firstWord] = requiredWords;
  if (!firstWord) {
    return [];
  }

  const scores = scoreMccEntries(firstWord);
  for (const word of new Set(words)) {
    if (word !== firstWord) {
      addWordScores(scores, word, requiredWords.includes(word));
    }
  }
  const phrase = queryWords.length > 1 ? findExactTerm(queryWords) : undefined;
  return rankEntries(scores, phrase?.keys);
}

/** Returns `words` unchanged if `isOmitted` would leave none. */
function omitWords(
  words: string[],
  isOmitted: (word: string) => boolean,
): string[] {
  const remainingWords = words.filter(word => !isOmitted(word));
  return remainingWords.length > 0 ? remainingWords : words;
}

/** Updates the nonzero `scores`. An entry without a required `word` drops to 0. */
function addWordScores(
  scores: Uint16Array,
  word: string,
  isRequired: boolean,
): void {
  const wordScores = scoreMccEntries(word);
  scores.forEach((score, entryIndex) => {
    if (score === 0) {
      return;
    }
    const wordScore = wordScores[entryIndex] ?? 0;
    if (isRequired) {
      scores[entryIndex] = wordScore > 0 ? score + wordScore : 0;
    } else {
      scores[entryIndex] = score + wordScore * OPTIONAL_WORD_FACTOR;
    }
  });
}

/**
 * Orders the matches by score plus prominence. A bucket sort, because one
 * letter matches hundreds of entries and the ranks are small integers.
 */
function rankEntries(
  scores: Uint16Array,
  phraseCategoryKeys?: readonly string[],
): MccEntry[] {
  const entriesByRank: MccEntry[][] = [];
  listMccEntries().forEach((entry, entryIndex) => {
    const score = scores[entryIndex];
    if (score) {
      const hasPhrase = phraseCategoryKeys?.includes(entry.categoryKey);
      const rank = score + entry.prominence + (hasPhrase ? PHRASE_SCORE : 0);
      (entriesByRank[rank] ??= []).push(entry);
    }
  });
  return entriesByRank.reduceRight(
    (ranked, entries) => ranked.concat(entries),
    [],
  );
}
