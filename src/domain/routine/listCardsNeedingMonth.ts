import type {Card} from '../card/card';
import type {CashbackCategory} from '../category/category';
import {addMonths, type MonthKey} from '../month/month';
import {type MonthSummary, summarizeMonth} from './summarizeMonth';

/** A card with offers this many months back is expected to get new ones. */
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
  const history = Array.from(
    {length: RECENT_MONTH_COUNT + 1},
    (_, monthCount) =>
      summarizeMonth(categoriesByMonth, addMonths(month, -monthCount)),
  );
  return cards.filter(
    card =>
      !card.skippedMonths.includes(month) &&
      (isAwaitingMonthlyOffers(card, history) ||
        hasUnreplacedSeries(card, history)),
  );
}

/** Whether the card's latest offers were for one earlier month. `history` is newest first. */
function isAwaitingMonthlyOffers({id}: Card, history: MonthSummary[]): boolean {
  const latest = history.find(({newOfferCardIds}) => newOfferCardIds.has(id));
  return latest !== history[0] && latest?.monthlyCardIds.has(id) === true;
}

/** Whether a series ended recently, with nothing added or skipped since. */
function hasUnreplacedSeries(
  {id, skippedMonths}: Card,
  history: MonthSummary[],
): boolean {
  for (const {month, updatedCardIds, expiredCardIds} of history.slice(
    0,
    RECENT_MONTH_COUNT,
  )) {
    if (updatedCardIds.has(id) || skippedMonths.includes(month)) {
      return false;
    }
    if (expiredCardIds.has(id)) {
      return true;
    }
  }
  return false;
}
