import {type CategoryTerm, findExactTerm} from './categoryTerms';
import {findInflectedTerm} from './findInflectedTerm';
import {hasPurchaseChannel} from './purchaseChannels';
import {isRestriction} from './restrictions';
import type {Phrase} from './splitCategoryName';

export interface Conjunct {
  phrase: Phrase;
  term?: CategoryTerm;
  /** The words that narrow `term`, such as "at Costco" or "abroad". */
  qualifier?: Phrase;
}

/** The first word of a qualifier: "at Costco", "в аэропорт". */
const QUALIFIER_PREPOSITION =
  /^(?:at|in|on|from|with|by|through|thru|via|using|в|во|на|по|за|с|со|от|из|при|через)$/;

const RUSSIAN_ADJECTIVE = /(?:[иы][ейх]|ая|ое)$/;

/** Finds the term of each of the `phrases` that one name lists. */
export function parseConjuncts(phrases: Phrase[]): Conjunct[] {
  return phrases.map((phrase, index) => {
    const term =
      findEllipticalTerm(phrase, phrases[index - 1], phrases[index + 1]) ??
      findInflectedTerm(phrase);
    return term ? {phrase, term} : parseQualifiedConjunct(phrase);
  });
}

/**
 * Finds a term that `phrase` forms with a neighbour: a fixed pair ("gas and
 * electric"), or one with a shared first or last word ("доставка еды и
 * продуктов", "home and car insurance").
 */
function findEllipticalTerm(
  phrase: Phrase,
  previous: Phrase = [],
  next: Phrase = [],
): CategoryTerm | undefined {
  const exactTerm = [
    ...['and', 'и'].flatMap(conjunction => [
      [...previous, conjunction, ...phrase],
      [...phrase, conjunction, ...next],
    ]),
    [...previous.slice(0, -1), ...phrase],
    [...phrase, ...next.slice(1)],
  ]
    .filter(words => words.length > phrase.length)
    .map(findExactTerm)
    .find(Boolean);
  return exactTerm ?? findSharedAdjectiveTerm(phrase, previous);
}

/** A shared adjective agrees with the first noun only: "детские товары и одежда". */
function findSharedAdjectiveTerm(
  phrase: Phrase,
  previous: Phrase,
): CategoryTerm | undefined {
  const adjective = previous.at(-2) ?? '';
  return phrase.length === 1 && RUSSIAN_ADJECTIVE.test(adjective)
    ? findInflectedTerm([adjective, ...phrase])
    : undefined;
}

/** Reads `phrase` as a term with a synonym or a qualifier. */
function parseQualifiedConjunct(phrase: Phrase): Conjunct {
  for (const [index, word] of phrase.entries()) {
    const term = findInflectedTerm(phrase.slice(0, index));
    const remainder = phrase.slice(index);
    if (term && isSynonym(remainder, term)) {
      return {phrase, term};
    }
    if (term && QUALIFIER_PREPOSITION.test(word)) {
      return {phrase, term, qualifier: remainder};
    }
  }
  const term = findInflectedTerm(phrase.filter(word => !isRestriction(word)));
  return term
    ? {phrase, term, qualifier: phrase.filter(isRestriction)}
    : {phrase};
}

/** Whether `phrase` only repeats `term`: "dining at restaurants", "кафе-бары". */
function isSynonym(phrase: Phrase, term: CategoryTerm): boolean {
  return (
    !term.isKeyword &&
    findInflectedTerm(phrase)?.keys.join() === term.keys.join() &&
    !hasPurchaseChannel(phrase)
  );
}
