import {useShallow} from 'zustand/react/shallow';

import type {UserData} from '@domain/userData/userData';
import {useAppStore} from './useAppStore';

export function useUserData(): UserData {
  return useAppStore(
    useShallow(({cards, categories, merchants}) => ({
      cards,
      categories,
      merchants,
    })),
  );
}
