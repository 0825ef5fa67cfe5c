import type {Card} from '../card/card';
import type {CashbackCategory} from '../category/category';
import {addMonths, type MonthKey} from '../month/month';
import {listCardsNeedingMonth, type RoutineData} from './listCardsNeedingMonth';

export interface PendingCard {
  card: Card;
  /** The latest earlier month with categories that do not already continue into the checklist's month. */
  sourceMonth: MonthKey;
  sourceCategories: CashbackCategory[];
}

export interface ReadyCard {
  card: Card;
  /** The card's categories in the checklist's month. */
  categories: CashbackCategory[];
  isSkipped: boolean;
}

/** Splits the cards into those that still need `month` and those that do not. */
export function buildMonthChecklist(data: RoutineData & {month: MonthKey}): {
  pendingCards: PendingCard[];
  readyCards: ReadyCard[];
} {
  const {cards, categoriesByMonth, month} = data;
  const cardsNeedingMonth = listCardsNeedingMonth(data);
  const earlierMonths = [...categoriesByMonth.keys()]
    .filter(key => key < month)
    .sort()
    .reverse();

  function listCategories(card: Card, key: MonthKey) {
    return (categoriesByMonth.get(key) ?? []).filter(
      ({cardId}) => cardId === card.id,
    );
  }

  function buildPendingCard(card: Card): PendingCard {
    const seriesIds = listCategories(card, month).map(({seriesId}) => seriesId);
    const sourceMonth =
      earlierMonths.find(key =>
        listCategories(card, key).some(
          ({seriesId}) => seriesId === null || !seriesIds.includes(seriesId),
        ),
      ) ?? addMonths(month, -1);
    return {
      card,
      sourceMonth,
      sourceCategories: listCategories(card, sourceMonth),
    };
  }

  return {
    pendingCards: cardsNeedingMonth.map(buildPendingCard),
    readyCards: cards
      .filter(card => !cardsNeedingMonth.includes(card))
      .map(card => ({
        card,
        categories: listCategories(card, month),
        isSkipped: card.skippedMonths.includes(month),
      })),
  };
}
