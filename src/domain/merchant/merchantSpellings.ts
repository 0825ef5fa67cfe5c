import {findExactTerm} from '../category/names/categoryTerms';
import {memoizeByKey} from '../collections/memoizeByKey';
import {normalizeText, splitIntoWords} from '../text/normalizeText';
import {stemRussianWord} from '../text/stemWord';

const OPTIONAL_WORDS = new Set(['the', 'and', 'и']);

/** A run of words that may spell a merchant. `end` is exclusive. */
export interface WordRun {
  start: number;
  end: number;
  keys: string[];
}

/**
 * Returns the forms in which a merchant's name is compared: without spaces and
 * punctuation, once without "the" and "and", and once with them.
 */
export const getSpellingKeys = memoizeByKey((spelling): readonly string[] => {
  const words = splitIntoWords(spelling.replaceAll('&', ' and '));
  // A name without letters, such as an emoji, is its own key.
  const fullKey = words.join('') || normalizeText(spelling);
  const shortKey = removeOptionalWords(words).join('');
  return shortKey === '' || shortKey === fullKey
    ? [fullKey]
    : [shortKey, fullKey];
});

/** Returns the keys that find a merchant in running text, also inflected: "в Ленте". */
export function getMentionKeys(words: readonly string[]): string[] {
  const requiredWords = removeOptionalWords(words);
  return [requiredWords.join(''), requiredWords.map(stemRussianWord).join('')];
}

/** Lists every run of `words` but category terms: "самокаты" is not Самокат. */
export function listWordRuns(words: readonly string[]): WordRun[] {
  const runs: WordRun[] = [];
  for (let start = 0; start < words.length; start++) {
    for (let end = start + 1; end <= words.length; end++) {
      const runWords = words.slice(start, end);
      const hasOptionalEdge = [runWords[0], runWords.at(-1)].some(word =>
        OPTIONAL_WORDS.has(word ?? ''),
      );
      if (!hasOptionalEdge && !findExactTerm(runWords)) {
        runs.push({start, end, keys: getMentionKeys(runWords)});
      }
    }
  }
  return runs;
}

function removeOptionalWords(words: readonly string[]): string[] {
  return words.filter(word => !OPTIONAL_WORDS.has(word));
}
