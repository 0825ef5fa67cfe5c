import type {Card} from '../card/card';
import type {CashbackCategory} from '../category/category';
import {addMonths, type MonthKey} from '../month/month';

/** A card with monthly categories this many months back is expected to get new ones. */
const RECENT_MONTH_COUNT = 3;

export interface RoutineData {
  cards: readonly Card[];
  categoriesByMonth: ReadonlyMap<MonthKey, readonly CashbackCategory[]>;
}

/** Returns the cards whose categories for `month` have yet to be entered, in the order given. */
export function listCardsNeedingMonth({
  cards,
  categoriesByMonth,
  month,
}: RoutineData & {month: MonthKey}): Card[] {
  const [categories = [], ...recentCategories] = Array.from(
    {length: RECENT_MONTH_COUNT + 1},
    (_, monthCount) =>
      categoriesByMonth.get(addMonths(month, -monthCount)) ?? [],
  );
  const [previousCategories = []] = recentCategories;
  const rotatingCardIds = collectCardIds(
    recentCategories.flat().filter(isOutsideSeries),
  );
  const enteredCardIds = collectCardIds(categories.filter(isOutsideSeries));
  const endedCardIds = collectCardIds(
    excludeSharedSeries(previousCategories, categories),
  );
  const updatedCardIds = collectUpdatedCardIds(categoriesByMonth, month);

  return cards.filter(
    ({id, skippedMonths}) =>
      !skippedMonths.includes(month) &&
      ((rotatingCardIds.has(id) && !enteredCardIds.has(id)) ||
        (endedCardIds.has(id) && !updatedCardIds.has(id))),
  );
}

/** Returns the ids of cards with a category in `month` that does not continue an earlier series. */
export function collectUpdatedCardIds(
  categoriesByMonth: RoutineData['categoriesByMonth'],
  month: MonthKey,
): Set<string> {
  return collectCardIds(
    excludeSharedSeries(
      categoriesByMonth.get(month) ?? [],
      categoriesByMonth.get(addMonths(month, -1)) ?? [],
    ),
  );
}

function excludeSharedSeries(
  categories: readonly CashbackCategory[],
  otherCategories: readonly CashbackCategory[],
): CashbackCategory[] {
  const seriesIds = new Set(otherCategories.map(({seriesId}) => seriesId));
  return categories.filter(
    category => isOutsideSeries(category) || !seriesIds.has(category.seriesId),
  );
}

function isOutsideSeries(category: CashbackCategory): boolean {
  return category.seriesId === null;
}

function collectCardIds(categories: readonly CashbackCategory[]): Set<string> {
  return new Set(categories.map(({cardId}) => cardId));
}
