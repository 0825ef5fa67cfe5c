import {useShallow} from 'zustand/react/shallow';

import type {RankingData} from '@domain/ranking/indexing/categoryIndex';
import {selectMonthCategories} from '@store/selectors';
import {useAppStore} from './useAppStore';

/** Returns the current month's data, whichever month is selected on Cards. */
export function useRankingData(): RankingData {
  return useAppStore(
    useShallow(state => ({
      cards: state.cards,
      categories: selectMonthCategories(state, state.currentMonth),
      merchants: state.merchants,
    })),
  );
}
