import {resolveCategoryKeys} from '../../category/resolveCategoryKeys';
import {extractName} from './extractName';
import {isKnownName} from './knownNames';
import {isRecognizedName} from './scoreName';
import {startsInLowerCase} from './wrapping';

const QUOTED_NAME = /«[^«»]+»/g;
const TRAILING_PREPOSITION = /\b(?:at|on|for|in|with) $/i;
const LIST_SEPARATOR = /,? and |, /i;

/**
 * Splits `name` where its `sentence` lists several categories: "at Restaurants
 * and Drug Stores". A label is never split, since "Кафе и рестораны" is one.
 */
export function splitNameList(name: string, sentence: string): string[] {
  const quotedNames = name.match(QUOTED_NAME) ?? [];
  if (quotedNames.length > 1) {
    return quotedNames.map(extractName);
  }
  const introduction = sentence.slice(0, sentence.indexOf(name));
  if (!TRAILING_PREPOSITION.test(introduction) || isKnownName(name)) {
    return [name];
  }
  const parts = name.split(LIST_SEPARATOR).map(extractName);
  return parts.length > 1 && areSeparateNames(parts) ? parts : [name];
}

function areSeparateNames(parts: readonly string[]): boolean {
  const knownCount = parts.filter(isRecognizedName).length;
  if (!parts.some(startsInLowerCase)) {
    // "Barnes and Noble" is capitalised like a list, but has no known part.
    return knownCount > 0 || parts.length > 2;
  }
  // "Tolls and parking" is capitalised as one label.
  const isLabel = parts.every(
    (part, index) => startsInLowerCase(part) === index > 0,
  );
  const hasOneCategory =
    new Set(parts.map(part => resolveCategoryKeys(part).join())).size === 1;
  return !isLabel && !hasOneCategory && knownCount > 1;
}
