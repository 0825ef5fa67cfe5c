import type {CashbackCategory} from '../category/category';
import {resolveCategoryKeys} from '../category/resolveCategoryKeys';
import {ALL_PURCHASES_KEY} from '../category/standardCategories';
import {addMonths, type MonthKey} from '../month/month';

/** How each card's categories changed from the month before. */
export interface MonthSummary {
  month: MonthKey;
  /** Cards with a category outside any series. */
  monthlyCardIds: Set<string>;
  /** Cards with a category that does not continue an earlier series. */
  updatedCardIds: Set<string>;
  /** The updated cards, except those that only gained a standing base rate. */
  newOfferCardIds: Set<string>;
  /** Cards with a series whose last month was the month before. */
  expiredCardIds: Set<string>;
}

export function summarizeMonth(
  categoriesByMonth: ReadonlyMap<MonthKey, readonly CashbackCategory[]>,
  month: MonthKey,
): MonthSummary {
  const categories = categoriesByMonth.get(month) ?? [];
  const previousCategories = categoriesByMonth.get(addMonths(month, -1)) ?? [];
  const monthlyRows = categories.filter(({seriesId}) => seriesId === null);
  const startedRows = listUnsharedSeriesRows(categories, previousCategories);
  const startedOffers = startedRows.filter(
    ({name}) => !resolveCategoryKeys(name).includes(ALL_PURCHASES_KEY),
  );
  return {
    month,
    monthlyCardIds: collectCardIds(monthlyRows),
    updatedCardIds: collectCardIds([...monthlyRows, ...startedRows]),
    newOfferCardIds: collectCardIds([...monthlyRows, ...startedOffers]),
    expiredCardIds: collectCardIds(
      listUnsharedSeriesRows(previousCategories, categories),
    ),
  };
}

/** Returns the series rows of `categories` whose series has no row in `otherCategories`. */
function listUnsharedSeriesRows(
  categories: readonly CashbackCategory[],
  otherCategories: readonly CashbackCategory[],
): CashbackCategory[] {
  const otherSeriesIds = new Set(otherCategories.map(({seriesId}) => seriesId));
  return categories.filter(
    ({seriesId}) => seriesId !== null && !otherSeriesIds.has(seriesId),
  );
}

function collectCardIds(categories: readonly CashbackCategory[]): Set<string> {
  return new Set(categories.map(({cardId}) => cardId));
}
