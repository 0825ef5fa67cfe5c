import {type CardDraft, cardDraftSchema} from '@domain/card/card';
import {
  type CashbackCategory,
  type CategoryDraft,
  categoryDraftSchema,
} from '@domain/category/category';
import type {MonthKey} from '@domain/month/month';
import type {ChangeContext, UserData} from '@domain/userData/userData';
import {
  ValidationError,
  type ValidationErrorCode,
} from '@domain/userData/ValidationError';
import {buildCard, buildCategory} from './factories';

let createdIdCount = 0;

export const CHANGE_CONTEXT: ChangeContext = {
  createId: () => `created-${++createdIdCount}`,
  timestamp: '2027-03-15T09:00:00.000Z',
};

/** By default, holds only the card that `buildCategory` refers to. */
export function buildUserData(overrides: Partial<UserData> = {}): UserData {
  return {cards: [buildCard()], categories: [], merchants: [], ...overrides};
}

export function buildCardDraft(overrides: Partial<CardDraft> = {}): CardDraft {
  return {...cardDraftSchema.parse(buildCard()), ...overrides};
}

export function buildCategoryDraft(
  overrides: Partial<CategoryDraft> = {},
): CategoryDraft {
  return {...categoryDraftSchema.parse(buildCategory()), ...overrides};
}

/** Returns one row of a series for each month. Each row's `id` equals its month. */
export function buildSeries(...months: MonthKey[]): CashbackCategory[] {
  return months.map(month =>
    buildCategory({id: month, month, seriesId: 'series'}),
  );
}

/** Returns `count` categories with different names. */
export function buildNumberedCategories(
  count: number,
  overrides: Partial<CashbackCategory> = {},
): CashbackCategory[] {
  return Array.from({length: count}, (_, index) =>
    buildCategory({name: `Category ${index}`, ...overrides}),
  );
}

/** Returns the code of the `ValidationError` that `change` throws, or null when it succeeds. */
export function getErrorCode(
  change: () => unknown,
): ValidationErrorCode | null {
  try {
    change();
    return null;
  } catch (error) {
    if (error instanceof ValidationError) {
      return error.code;
    }
    throw error;
  }
}
