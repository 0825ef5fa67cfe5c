import type {Language} from '../text/language';
import {sortByName} from '../text/sortByName';
import {
  ALL_PURCHASES_KEY,
  STANDARD_CATEGORIES,
  type StandardCategory,
} from './standardCategories';

/** Returns the standard categories other than the base rate, alphabetically. */
export function listPurchaseCategories(language: Language): StandardCategory[] {
  return sortByName(
    STANDARD_CATEGORIES.filter(({key}) => key !== ALL_PURCHASES_KEY),
    ({name}) => name[language],
  );
}
