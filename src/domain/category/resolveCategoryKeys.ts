import {parseCategoryName} from './names/parseCategoryName';

/**
 * Returns the key of every standard category that `name` covers, in the order
 * named. A merchant's name gives none, and so does a category limited to one merchant.
 */
export function resolveCategoryKeys(name: string): readonly string[] {
  return parseCategoryName(name).keys;
}

/** Like `resolveCategoryKeys`, but a narrow name gives its subcategory's key. */
export function resolveNarrowestKeys(name: string): readonly string[] {
  return parseCategoryName(name).narrowestKeys;
}
