import type {Language} from '../text/language';
import {normalizeText} from '../text/normalizeText';
import {STANDARD_CATEGORIES} from './standardCategories';

export interface CategoryNameSuggestion {
  name: string;
  icon: string;
}

const MAX_SUGGESTION_COUNT = 8;

/** Returns names that complete `text`, or the everyday ones when it is empty. */
export function suggestCategoryNames(
  text: string,
  language: Language,
): CategoryNameSuggestion[] {
  return STANDARD_CATEGORIES.filter(
    category =>
      category.isSuggested &&
      normalizeText(category.name[language]).includes(normalizeText(text)),
  )
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({name, icon}) => ({name: name[language], icon}));
}
