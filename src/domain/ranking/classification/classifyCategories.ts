import {ALL_PURCHASES_KEY} from '../../category/standardCategories';
import type {CategoryIndex} from '../indexing/categoryIndex';
import {compareMatches, findBestMatch, isEarning, type Match} from '../match';
import type {Target} from '../purchaseKind';
import {
  matchBaseRates,
  matchKind,
  matchRelatedCategories,
  matchWholeWords,
} from './matchCategories';
import {hasHigherPartialMatch, mergeUmbrellaMatches} from './umbrellaMatches';

/** Each list has a card once, highest percent first. */
export interface Classification {
  /** The card to pay with. The same object stays in its list. */
  bestMatch: Match | null;
  matches: Match[];
  possibleMatches: Match[];
  baseRates: Match[];
  inactiveMatches: Match[];
  /** Whether the query may mean kinds of purchase with different answers. */
  isAmbiguous: boolean;
  /** Whether "No card has this category this month." applies. */
  hasNoCategory: boolean;
}

/** Returns the `bestMatch` of `classifyCategories` without building the lists. */
export function findTargetBestMatch(
  index: CategoryIndex,
  target: Target,
): Match | null {
  return matchTarget(index, target).bestMatch;
}

/** Sorts the categories that match a target into the result lists. */
export function classifyCategories(
  index: CategoryIndex,
  target: Target,
): Classification {
  const {kinds} = target;
  const {
    kindMatches,
    directMatches,
    rankedMatches,
    demotedMatches,
    allBaseRates,
    bestMatch,
    isAmbiguous,
  } = matchTarget(index, target);
  const relatedMatches = subtractMatches(
    matchRelatedCategories(index, kinds),
    kindMatches,
  ).filter(match => !isInactive(match));

  const matches = listBestPerCard(rankedMatches);
  const relevantBaseRates = excludeRedundantBaseRates(allBaseRates, matches);
  const activeBaseRates = relevantBaseRates.filter(isActive);
  const isBaseExcluded = kinds[0]?.mccEntry?.isExcludedFromBaseRate ?? false;
  const baseRates = isBaseExcluded ? [] : listBestPerCard(activeBaseRates);
  const matchedCards = new Set(matches.map(({card}) => card));

  return {
    bestMatch,
    isAmbiguous,
    matches,
    possibleMatches: listBestPerCard([
      ...demotedMatches.filter(({card}) => !matchedCards.has(card)),
      ...[...directMatches, ...relevantBaseRates].filter(isConditional),
      ...subtractMatches(relatedMatches, matches),
      ...(isBaseExcluded ? activeBaseRates : []),
    ]),
    baseRates,
    inactiveMatches: listBestPerCard(
      [...directMatches, ...relevantBaseRates].filter(isInactive),
    ),
    hasNoCategory:
      directMatches.length + relatedMatches.length === 0 &&
      (relevantBaseRates.length === 0 || kinds[0]?.id !== ALL_PURCHASES_KEY),
  };
}

function matchTarget(
  index: CategoryIndex,
  {kinds, nameText, isTerm = false}: Target,
) {
  const matchesByKind = kinds.map(kind => matchKind(index, kind));
  const isUmbrella = isTerm && kinds.length > 1;
  const kindMatches = isUmbrella
    ? mergeUmbrellaMatches(kinds, matchesByKind)
    : matchesByKind.flat();
  const nameMatches = nameText
    ? subtractMatches(matchWholeWords(index, nameText, isTerm), kindMatches)
    : [];
  const directMatches = kindMatches.concat(nameMatches);
  const {rankedMatches, demotedMatches} = splitActiveMatches(
    directMatches.filter(isActive),
  );
  const allBaseRates = matchBaseRates(index, kinds);
  const bestMatch = findBestMatch(rankedMatches, allBaseRates, demotedMatches);
  const isAmbiguous = isTerm
    ? isUmbrella && hasHigherPartialMatch(bestMatch, matchesByKind)
    : hasDifferentBestMatches(matchesByKind);
  return {
    kindMatches,
    directMatches,
    rankedMatches,
    demotedMatches,
    allBaseRates,
    isAmbiguous,
    bestMatch: isAmbiguous ? null : bestMatch,
  };
}

/** Once a category lists the code, those that list no codes leave the ranked list. */
function splitActiveMatches(activeMatches: readonly Match[]) {
  if (!activeMatches.some(({matchReason}) => matchReason === 'listsCode')) {
    return {rankedMatches: activeMatches, demotedMatches: []};
  }
  const demotedMatches = activeMatches.filter(
    ({matchReason}) =>
      matchReason === 'typicalForCode' || matchReason === 'narrowerCategory',
  );
  return {
    rankedMatches: subtractMatches(activeMatches, demotedMatches),
    demotedMatches,
  };
}

/** Leaves out the base rates of cards with a match that pays as much. */
function excludeRedundantBaseRates(
  baseRates: readonly Match[],
  matches: readonly Match[],
): Match[] {
  const percentByCard = new Map(
    matches
      .filter(isEarning)
      .map(({card, category}) => [card, category.percent]),
  );
  return baseRates.filter(
    ({card, category}) => category.percent > (percentByCard.get(card) ?? 0),
  );
}

function hasDifferentBestMatches(matchesByKind: readonly Match[][]): boolean {
  const [firstMatches = [], ...otherMatches] = matchesByKind;
  const bestCategory = findBestMatch(firstMatches)?.category;
  return otherMatches.some(
    matches => findBestMatch(matches)?.category !== bestCategory,
  );
}

/** Keeps each card's highest earning match, or else its highest match. */
function listBestPerCard(matches: readonly Match[]): Match[] {
  const matchByCardId = new Map<string, Match>();
  for (const match of matches) {
    const best = matchByCardId.get(match.card.id);
    if (!best || isBetterMatch(match, best)) {
      matchByCardId.set(match.card.id, match);
    }
  }
  return [...matchByCardId.values()].sort(compareMatches);
}

function isBetterMatch(match: Match, other: Match): boolean {
  return isEarning(match) === isEarning(other)
    ? match.category.percent > other.category.percent
    : isEarning(match);
}

/** Returns the `matches` whose category is not among `others`. */
function subtractMatches(
  matches: readonly Match[],
  others: readonly Match[],
): Match[] {
  const categories = new Set(others.map(({category}) => category));
  return matches.filter(({category}) => !categories.has(category));
}

function isActive({category}: Match): boolean {
  return category.status === 'active';
}

function isConditional({category}: Match): boolean {
  return category.status === 'conditional';
}

function isInactive({category}: Match): boolean {
  return category.status === 'notActivated' || category.status === 'capReached';
}
