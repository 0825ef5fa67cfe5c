import type {CashbackCategory} from '../../category/category';
import {getSpendingWeight} from '../../category/standardCategories';
import {findBestMatch, type Match} from '../match';
import type {PurchaseKind} from '../purchaseKind';

/** The share of an umbrella term's typical spending that a category needs to win it. */
const MIN_COVERED_SHARE = 0.25;

/**
 * Merges the matches of each of an umbrella term's `kinds`. A category that
 * covers little of the term, as Transit does of "travel", becomes a narrower one.
 */
export function mergeUmbrellaMatches(
  kinds: readonly PurchaseKind[],
  matchesByKind: readonly Match[][],
): Match[] {
  const weights = kinds.map(({id}) => getSpendingWeight(id));
  const weightByCategory = new Map<CashbackCategory, number>();
  for (const [index, weight] of weights.entries()) {
    for (const {category, matchReason} of matchesByKind[index] ?? []) {
      if (matchReason === 'sameCategory') {
        weightByCategory.set(
          category,
          (weightByCategory.get(category) ?? 0) + weight,
        );
      }
    }
  }
  const minWeight =
    MIN_COVERED_SHARE * weights.reduce((sum, weight) => sum + weight);
  return matchesByKind
    .flat()
    .map(match =>
      (weightByCategory.get(match.category) ?? 0) < minWeight
        ? {...match, matchReason: 'narrowerCategory'}
        : match,
    );
}

/** Whether no category wins an umbrella term, while one of its parts beats the base rate. */
export function hasHigherPartialMatch(
  bestMatch: Match | null,
  matchesByKind: readonly Match[][],
): boolean {
  const partPercent = findBestMatch(...matchesByKind)?.category.percent ?? 0;
  return (
    bestMatch?.matchReason !== 'sameCategory' &&
    partPercent > (bestMatch?.category.percent ?? 0)
  );
}
