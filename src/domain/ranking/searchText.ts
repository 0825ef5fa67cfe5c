import {type CategoryTerm, getCategoryTerms} from '../category/categoryTerms';
import {normalizeText, splitIntoWords} from '../text/normalizeText';

let termByText: Map<string, CategoryTerm> | undefined;

/**
 * Returns the form in which queries, names and terms are compared: normalised
 * words joined by spaces. Text without words, such as an emoji, is kept.
 */
export function toSearchText(text: string): string {
  return splitIntoWords(text).join(' ') || normalizeText(text);
}

/** Returns the standard name or synonym that equals `searchText`. */
export function findCategoryTerm(searchText: string): CategoryTerm | undefined {
  termByText ??= new Map(getCategoryTerms().map(term => [term.text, term]));
  return termByText.get(searchText);
}
