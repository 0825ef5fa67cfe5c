import umbrellaCategories from '../../data/umbrellaCategories.json';
import {LANGUAGES} from '../text/language';
import {splitIntoWords} from '../text/normalizeText';
import {STANDARD_CATEGORIES} from './standardCategories';

export interface CategoryTerm {
  /** `words` joined by single spaces. */
  text: string;
  /** The term as `splitIntoWords` returns it. */
  words: readonly string[];
  /** One key, or several for an umbrella term such as "Travel". */
  keys: readonly string[];
}

let categoryTerms: CategoryTerm[] | undefined;

/** Returns every name and synonym of both languages, each `text` once. */
export function getCategoryTerms(): readonly CategoryTerm[] {
  categoryTerms ??= buildCategoryTerms();
  return categoryTerms;
}

function buildCategoryTerms(): CategoryTerm[] {
  const categories = [
    ...STANDARD_CATEGORIES.map(category => ({
      ...category,
      keys: [category.key],
    })),
    ...umbrellaCategories,
  ];
  const termByText = new Map<string, CategoryTerm>();
  for (const {name, synonyms, keys} of categories) {
    for (const language of LANGUAGES) {
      for (const wording of [name[language], ...synonyms[language]]) {
        const words = splitIntoWords(wording);
        const text = words.join(' ');
        termByText.set(text, {text, words, keys});
      }
    }
  }
  return [...termByText.values()];
}
