import {normalizeText} from '../text/normalizeText';
import type {CashbackCategory} from './category';

/**
 * Maps each normalised name on the card to its category of the latest month,
 * from which a new category of that name inherits its icon and codes.
 */
export function indexLatestCategoriesByName(
  categories: CashbackCategory[],
  cardId: string,
): Map<string, CashbackCategory> {
  const latestByName = new Map<string, CashbackCategory>();
  for (const category of categories.filter(row => row.cardId === cardId)) {
    const name = normalizeText(category.name);
    const latest = latestByName.get(name);
    if (!latest || category.month > latest.month) {
      latestByName.set(name, category);
    }
  }
  return latestByName;
}
