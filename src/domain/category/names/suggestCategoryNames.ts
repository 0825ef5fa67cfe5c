import {capitalizeText} from '../../text/capitalizeText';
import {hasWordPrefix} from '../../text/hasWordPrefix';
import type {Language} from '../../text/language';
import {splitIntoWords} from '../../text/normalizeText';
import {suggestCategoryIcon} from '../categoryIcons';
import {getStandardCategory, STANDARD_CATEGORIES} from '../standardCategories';
import {type CategoryTerm, getCategoryTerms} from './categoryTerms';

interface CategoryNameSuggestion {
  name: string;
  icon: string;
}

const MAX_SUGGESTION_COUNT = 8;

const STANDARD_NAMES = new Set(
  STANDARD_CATEGORIES.flatMap(({name}) => Object.values(name)),
);

/**
 * Returns one name for each category that `text` begins to spell, best first,
 * or the everyday categories while `text` is empty.
 */
export function suggestCategoryNames(
  text: string,
  language: Language,
): CategoryNameSuggestion[] {
  const names =
    text.trim() === ''
      ? STANDARD_CATEGORIES.map(category => category.name[language])
      : listCompletions(splitIntoWords(text).join(' '), language);
  return names
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(name => ({name, icon: suggestCategoryIcon(name)}));
}

/** A synonym is offered as banks write it, and a keyword as its category. */
function listCompletions(prefix: string, language: Language): string[] {
  const nameByKeys = new Map<string, string>();
  for (const {wording, keys, isKeyword} of findTermsByPrefix(prefix)) {
    const category = getStandardCategory(keys[0] ?? '');
    if (category?.isSuggested && !nameByKeys.has(keys.join())) {
      nameByKeys.set(
        keys.join(),
        isKeyword ? category.name[language] : capitalizeText(wording),
      );
    }
  }
  return [...nameByKeys.values()];
}

/**
 * Ranks names before keywords, then prefers a first-word match, a standard
 * name and a shorter term.
 */
function findTermsByPrefix(prefix: string): CategoryTerm[] {
  if (prefix === '') {
    return [];
  }
  return getCategoryTerms()
    .filter(({text}) => hasWordPrefix(text, prefix))
    .sort(
      (first, second) =>
        Number(first.isKeyword) - Number(second.isKeyword) ||
        Number(second.text.startsWith(prefix)) -
          Number(first.text.startsWith(prefix)) ||
        Number(STANDARD_NAMES.has(second.wording)) -
          Number(STANDARD_NAMES.has(first.wording)) ||
        first.text.length - second.text.length,
    );
}
