import standardCategories from '../../data/standardCategories.json';
import type {Localized} from '../text/language';

export interface StandardCategory {
  key: string;
  name: Localized;
  /** A Material Design Icons name. */
  icon: string;
  /** Other names that banks give the whole category. */
  synonyms: Localized<string[]>;
  /** Single purchases that a person types at the till, such as "haircut". */
  keywords: Localized<string[]>;
  /**
   * The categories under which some banks reward a purchase of this one. The
   * relation is directed: Groceries may pay at an off-licence, but Alcohol
   * does not pay at a supermarket.
   */
  relatedCategoryKeys: string[];
  /** A key of `SPENDING_WEIGHT_BY_TIER`. */
  spendingTier: string;
  /** False for a category that only groups MCCs: it is no suggestion or tile. */
  isSuggested: boolean;
}

/** The key of a card's base rate. */
export const ALL_PURCHASES_KEY = 'allPurchases';

/** Ordered by spending tier, everyday categories first. */
export const STANDARD_CATEGORIES: readonly StandardCategory[] =
  standardCategories;

/** Estimates of a typical household's relative spending, not measurements. */
const SPENDING_WEIGHT_BY_TIER = new Map([
  ['everyday', 40],
  ['frequent', 15],
  ['regular', 7],
  ['occasional', 3],
  ['rare', 1],
]);

const CATEGORY_BY_KEY = new Map(
  STANDARD_CATEGORIES.map(category => [category.key, category]),
);

export function getStandardCategory(key: string): StandardCategory | undefined {
  return CATEGORY_BY_KEY.get(key);
}

/** Returns the estimated relative spending on `key`, or 0 for an unknown key. */
export function getSpendingWeight(key: string): number {
  const tier = getStandardCategory(key)?.spendingTier ?? '';
  return SPENDING_WEIGHT_BY_TIER.get(tier) ?? 0;
}
