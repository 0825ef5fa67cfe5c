import type {Card} from '@domain/card/card';
import type {CashbackCategory} from '@domain/category/category';
import type {Merchant} from '@domain/merchant/merchant';

/** The fake clock's default month, and the default month of `buildCategory`. */
export const CURRENT_MONTH = '2027-03';

const CREATED_AT = '2027-01-01T00:00:00.000Z';

let recordCount = 0;

export function buildCard(overrides: Partial<Card> = {}): Card {
  return {
    id: 'card',
    name: 'Everyday',
    bank: null,
    last4: null,
    color: '#2446C7',
    note: null,
    sortIndex: 0,
    skippedMonths: [],
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

/** Returns cards in the given order. Each card's `id` equals its name. */
export function buildCards(...names: string[]): Card[] {
  return names.map((name, sortIndex) => buildCard({id: name, name, sortIndex}));
}

export function buildCategory(
  overrides: Partial<CashbackCategory> = {},
): CashbackCategory {
  return {
    id: `category-${++recordCount}`,
    cardId: 'card',
    month: CURRENT_MONTH,
    name: 'Groceries',
    icon: 'cart',
    percent: 5,
    mccCodes: [],
    mccRanges: [],
    status: 'active',
    note: null,
    seriesId: null,
    source: 'manual',
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildMerchant(overrides: Partial<Merchant> = {}): Merchant {
  return {
    id: `merchant-${++recordCount}`,
    name: 'Corner market',
    mccCode: null,
    categoryKey: 'groceries',
    ...overrides,
  };
}
