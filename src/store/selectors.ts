import type {CashbackCategory} from '@domain/category/category';
import type {MonthKey} from '@domain/month/month';
import type {AppState} from './appState';

const NO_CATEGORIES: CashbackCategory[] = [];

/** Returns the same array until a category of `month` changes. */
export function selectMonthCategories(
  state: AppState,
  month: MonthKey,
): CashbackCategory[] {
  return state.categoriesByMonth.get(month) ?? NO_CATEGORIES;
}

/** Returns the highest percent first, and the same array until one of these categories changes. */
export function selectCardCategories(
  state: AppState,
  cardId: string,
  month: MonthKey,
): CashbackCategory[] {
  return state.cardCategoriesByMonth.get(month)?.get(cardId) ?? NO_CATEGORIES;
}
