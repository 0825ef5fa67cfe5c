import {splitIntoWords} from '../text/normalizeText';
import {getCategoryTerms} from './categoryTerms';

/** Returns the key of every standard category that `name` covers. */
export function resolveCategoryKeys(name: string): readonly string[] {
  const keys = [name, ...name.split(/,|&| and | и /)].flatMap(part => {
    const text = splitIntoWords(part).join(' ');
    return getCategoryTerms().find(term => term.text === text)?.keys ?? [];
  });
  return [...new Set(keys)];
}
