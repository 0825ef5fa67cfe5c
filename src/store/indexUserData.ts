import {sortCards} from '@domain/card/cardChanges';
import type {CashbackCategory} from '@domain/category/category';
import type {MonthKey} from '@domain/month/month';
import {EMPTY_USER_DATA, type UserData} from '@domain/userData/userData';

type CategoryGroups = Map<string, CashbackCategory[]>;

/** The data as screens read it: cards in the user's order, and no category without its card. */
export interface IndexedUserData extends UserData {
  categoriesByMonth: Map<MonthKey, CashbackCategory[]>;
  /** By month, then by card id; highest percent first. */
  cardCategoriesByMonth: Map<MonthKey, CategoryGroups>;
}

export const EMPTY_INDEXED_USER_DATA: IndexedUserData = {
  ...EMPTY_USER_DATA,
  categoriesByMonth: new Map(),
  cardCategoriesByMonth: new Map(),
};

/** Reuses each array of `previous` whose records are unchanged, so that its views do not render again. */
export function indexUserData(
  data: UserData,
  previous: IndexedUserData,
): IndexedUserData {
  const cardIds = new Set(data.cards.map(card => card.id));
  const categories = data.categories.filter(row => cardIds.has(row.cardId));
  const categoriesByMonth = groupCategories(
    categories,
    'month',
    previous.categoriesByMonth,
  );
  return {
    cards: reuseIfEqual(sortCards(data.cards), previous.cards),
    categories: reuseIfEqual(categories, previous.categories),
    merchants: data.merchants,
    categoriesByMonth,
    cardCategoriesByMonth: new Map(
      [...categoriesByMonth].map(([month, rows]) => [
        month,
        groupMonthByCard(month, rows, previous),
      ]),
    ),
  };
}

function groupMonthByCard(
  month: MonthKey,
  rows: CashbackCategory[],
  previous: IndexedUserData,
): CategoryGroups {
  const previousGroups = previous.cardCategoriesByMonth.get(month);
  if (previousGroups && rows === previous.categoriesByMonth.get(month)) {
    return previousGroups;
  }
  const sortedRows = [...rows].sort(
    (first, second) => second.percent - first.percent,
  );
  return groupCategories(sortedRows, 'cardId', previousGroups);
}

function groupCategories(
  categories: CashbackCategory[],
  field: 'month' | 'cardId',
  previousGroups: CategoryGroups | undefined,
): CategoryGroups {
  const groups: CategoryGroups = new Map();
  for (const category of categories) {
    const group = groups.get(category[field]);
    if (group) {
      group.push(category);
    } else {
      groups.set(category[field], [category]);
    }
  }
  for (const [key, group] of groups) {
    groups.set(key, reuseIfEqual(group, previousGroups?.get(key)));
  }
  return groups;
}

function reuseIfEqual<Item>(items: Item[], previous: Item[] | undefined) {
  return previous?.length === items.length &&
    previous.every((item, index) => item === items[index])
    ? previous
    : items;
}
