import {useMemo} from 'react';

import type {CashbackCategory} from '@domain/category/category';
import {listLaterSeriesRows} from '@domain/category/changes/series';
import type {MonthKey} from '@domain/month/month';
import {useAppStore} from './useAppStore';

/** Returns the last month of the category's series, or null when no later month repeats it. */
export function useSeriesEndMonth(
  category: CashbackCategory | undefined,
): MonthKey | null {
  const categories = useAppStore(state => state.categories);
  return useMemo(() => {
    const laterRows = category ? listLaterSeriesRows(categories, category) : [];
    return laterRows.at(-1)?.month ?? null;
  }, [categories, category]);
}
