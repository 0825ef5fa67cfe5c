import type {CashbackCategory} from '@domain/category/category';
import type {Merchant} from '@domain/merchant/merchant';
import type {Match} from '@domain/ranking/match';
import {rankCards} from '@domain/ranking/rankCards';
import {buildCards, buildCategory} from './factories';

export type CategoryRow = [
  cardId: string,
  name: string,
  percent: number,
  overrides?: Partial<CashbackCategory>,
];

/** Cards A to D, in that order. */
export const CARDS = buildCards('A', 'B', 'C', 'D');

export function buildCategories(rows: CategoryRow[]): CashbackCategory[] {
  return rows.map(([cardId, name, percent, overrides]) =>
    buildCategory({cardId, name, percent, ...overrides}),
  );
}

export function buildCategoriesByMonth(
  rowsByMonth: Record<string, CategoryRow[]>,
): Map<string, CashbackCategory[]> {
  return new Map(
    Object.entries(rowsByMonth).map(([month, rows]) => [
      month,
      buildCategories(rows).map(category => ({...category, month})),
    ]),
  );
}

export function rankRows(
  query: string,
  rows: CategoryRow[],
  merchants: Merchant[] = [],
) {
  const categories = buildCategories(rows);
  return rankCards({query, cards: CARDS, categories, merchants});
}

export function listCardNames(matches: Match[]): string[] {
  return matches.map(({card}) => card.name);
}
