import type {Card} from '../card/card';
import type {CashbackCategory} from '../category/category';

export type MatchReason =
  /** The category lists the queried code. */
  | 'listsCode'
  /** It is the code's typical category, and lists no codes. */
  | 'typicalForCode'
  /** Its own list omits the queried code. */
  | 'codeNotListed'
  /** Its name means the queried standard category. */
  | 'sameCategory'
  /** It is the category of a queried merchant that has no code. */
  | 'typicalForMerchant'
  /** It is the queried merchant's own offer. */
  | 'namesMerchant'
  /** Its name has no known meaning, and matches the query. */
  | 'matchesName'
  /** Its name contains the query, but means another kind of purchase. */
  | 'similarName'
  /** It pays for only a part of what was queried: Bakeries for "groceries". */
  | 'narrowerCategory'
  /** Some banks count the purchase under this category. */
  | 'relatedCategory'
  /** It is related, and lists the main code of the queried category. */
  | 'listsUsualCode'
  | 'baseRate'
  /** It is a base rate, which the queried code rarely earns. */
  | 'excludedFromBaseRate';

export interface Match {
  card: Card;
  category: CashbackCategory;
  /** How the category relates to the query, whatever `category.status` is. */
  matchReason: MatchReason;
}

const UNCERTAIN_REASONS: ReadonlySet<MatchReason> = new Set([
  'codeNotListed',
  'similarName',
  'narrowerCategory',
  'relatedCategory',
  'excludedFromBaseRate',
]);

/** Whether the purchase can be expected to earn the category's rate. */
export function isEarning({category, matchReason}: Match): boolean {
  return category.status === 'active' && !UNCERTAIN_REASONS.has(matchReason);
}

/** Orders by percent, highest first, and then by the user's card order. */
export function compareMatches(first: Match, second: Match): number {
  return (
    second.category.percent - first.category.percent ||
    first.card.sortIndex - second.card.sortIndex
  );
}

/** Returns the highest earning match. A tie between `groups` goes to the earlier one. */
export function findBestMatch(...groups: (readonly Match[])[]): Match | null {
  let bestMatch: Match | null = null;
  for (const group of groups) {
    const match = findHighestEarning(group);
    if (match && match.category.percent > (bestMatch?.category.percent ?? 0)) {
      bestMatch = match;
    }
  }
  return bestMatch;
}

function findHighestEarning(matches: readonly Match[]): Match | null {
  return matches.reduce<Match | null>(
    (best, match) =>
      (!best || compareMatches(match, best) < 0) && isEarning(match)
        ? match
        : best,
    null,
  );
}
