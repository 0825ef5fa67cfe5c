import {type MonthKey, monthKeySchema} from '../../month/month';
import {getRecord, validateRecord} from '../../userData/records';
import type {Change, ChangeContext, UserData} from '../../userData/userData';
import type {CashbackCategory} from '../category';
import {CategoryNameIndex} from './CategoryNameIndex';

export interface CopyMonthRequest {
  sourceMonth: MonthKey;
  targetMonth: MonthKey;
  /** Restricts the copy to one card. */
  cardId?: string;
}

export interface CopyMonthResult {
  copiedCount: number;
  /** Categories whose name the card already has in the target month. */
  skippedCount: number;
}

/** Returns a copy of `category` for `month`, in which the cap has not been reached yet. */
export function copyCategoryToMonth(
  category: CashbackCategory,
  month: MonthKey,
  context: ChangeContext,
): CashbackCategory {
  return {
    ...category,
    id: context.createId(),
    month,
    status: category.status === 'capReached' ? 'active' : category.status,
    createdAt: context.timestamp,
  };
}

export function copyMonth(
  data: UserData,
  {sourceMonth, targetMonth, cardId}: CopyMonthRequest,
  context: ChangeContext,
): Change<CopyMonthResult> {
  validateRecord(monthKeySchema, targetMonth);
  const cards =
    cardId === undefined ? data.cards : [getRecord(data.cards, cardId)];
  const cardIds = new Set(cards.map(card => card.id));
  const sourceRows = data.categories.filter(
    row => row.month === sourceMonth && cardIds.has(row.cardId),
  );
  const nameIndex = new CategoryNameIndex(
    data.categories.filter(row => row.month === targetMonth),
  );

  const copies = sourceRows
    .map<CashbackCategory>(row => ({
      ...copyCategoryToMonth(row, targetMonth, context),
      seriesId: null,
      source: 'copied',
    }))
    .filter(copy => nameIndex.tryAdd(copy));

  return {
    data: {...data, categories: data.categories.concat(copies)},
    result: {
      copiedCount: copies.length,
      skippedCount: sourceRows.length - copies.length,
    },
  };
}
