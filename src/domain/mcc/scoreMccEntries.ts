import {getCategoryTerms} from '../category/names/categoryTerms';
import {appendToGroup} from '../collections/appendToGroup';
import {splitIntoWords} from '../text/normalizeText';
import {listMccEntries, type MccEntry} from './mccEntries';
import {WordIndex} from './WordIndex';

/** The weight of a word, by the kind of text that has it. */
const WEIGHTS = {
  description: 4,
  singleWordTerm: 3,
  multiWordTerm: 1,
  brandOrRareDescription: 1,
};

interface SearchIndex {
  /** Its documents are the elements of `listMccEntries()`. */
  entryWords: WordIndex;
  /** Its documents are the elements of `entryIndicesByCategory`. */
  categoryWords: WordIndex;
  entryIndicesByCategory: number[][];
}

let searchIndex: SearchIndex | undefined;

/**
 * Returns one score per element of `listMccEntries()`: the best match of the
 * normalised `queryWord` in the entry's own text, plus its best match in the
 * terms of the entry's categories. 0 is no match.
 */
export function scoreMccEntries(queryWord: string): Uint16Array {
  searchIndex ??= buildSearchIndex();
  const {entryWords, categoryWords, entryIndicesByCategory} = searchIndex;
  const textScores = entryWords.scoreDocuments(queryWord);
  // Nearly every category has a term that starts with any one letter.
  if (queryWord.length === 1) {
    return textScores;
  }

  const categoryScores = categoryWords.scoreDocuments(queryWord);
  const scores = textScores.slice();
  entryIndicesByCategory.forEach((entryIndices, categoryIndex) => {
    const categoryScore = categoryScores[categoryIndex];
    if (!categoryScore) {
      return;
    }
    entryIndices.forEach(entryIndex => {
      const score = (textScores[entryIndex] ?? 0) + categoryScore;
      if (score > (scores[entryIndex] ?? 0)) {
        scores[entryIndex] = score;
      }
    });
  });
  return scores;
}

function buildSearchIndex(): SearchIndex {
  const entries = listMccEntries();
  const entryIndicesByKey = groupEntryIndicesByCategoryKey(entries);
  return {
    entryWords: indexEntryWords(entries),
    categoryWords: indexCategoryWords([...entryIndicesByKey.keys()]),
    entryIndicesByCategory: [...entryIndicesByKey.values()],
  };
}

function groupEntryIndicesByCategoryKey(
  entries: readonly MccEntry[],
): Map<string, number[]> {
  const groups = new Map<string, number[]>();
  entries.forEach((entry, entryIndex) => {
    for (const key of [entry.categoryKey, ...entry.secondaryCategoryKeys]) {
      appendToGroup(groups, key, entryIndex);
    }
  });
  return groups;
}

function indexEntryWords(entries: readonly MccEntry[]): WordIndex {
  const index = new WordIndex(entries.length);
  entries.forEach((entry, entryIndex) => {
    const weight =
      entry.isBrand || entry.prominence === 0
        ? WEIGHTS.brandOrRareDescription
        : WEIGHTS.description;
    index.addWords(entryIndex, splitIntoWords(entry.searchText), weight);
  });
  return index;
}

function indexCategoryWords(categoryKeys: string[]): WordIndex {
  const index = new WordIndex(categoryKeys.length);
  for (const {words, keys} of getCategoryTerms()) {
    const weight =
      words.length === 1 ? WEIGHTS.singleWordTerm : WEIGHTS.multiWordTerm;
    for (const key of keys) {
      const categoryIndex = categoryKeys.indexOf(key);
      if (categoryIndex >= 0) {
        index.addWords(categoryIndex, words, weight);
      }
    }
  }
  return index;
}
