import type {CashbackCategory, CategoryStatus} from '@domain/category/category';
import {DEFAULT_CATEGORY_ICON} from '@domain/category/categoryIcons';
import type {MccList} from '@domain/mcc/mccList';
import type {MonthKey} from '@domain/month/month';

export interface CategoryFields {
  name: string;
  percent: string;
  icon: string;
  mccList: MccList;
  /** Typed codes that are not chips yet. */
  mccText: string;
  month: MonthKey;
  repeatThroughMonth: MonthKey | null;
  status: CategoryStatus;
  note: string;
}

export function getMccList(category: CashbackCategory | undefined): MccList {
  return {
    mccCodes: category?.mccCodes ?? [],
    mccRanges: category?.mccRanges ?? [],
  };
}

export const EMPTY_CATEGORY_FIELDS = {
  name: '',
  percent: '',
  icon: DEFAULT_CATEGORY_ICON,
  mccList: getMccList(undefined),
  mccText: '',
  repeatThroughMonth: null,
  status: 'active',
  note: '',
} satisfies Partial<CategoryFields>;
