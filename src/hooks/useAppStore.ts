import {createContext, useContext} from 'react';
import {useStore} from 'zustand';

import type {Services} from '@services/Services';
import type {AppActions, AppState, AppStore} from '@store/appState';

export const AppContext = createContext<{
  store: AppStore;
  services: Services;
} | null>(null);

function useAppContext() {
  const context = useContext(AppContext);
  if (!context) {
    throw new Error('useAppContext requires an AppContext ancestor.');
  }
  return context;
}

/** `selector` must return the same reference for the same state. */
export function useAppStore<Value>(
  selector: (state: AppState) => Value,
): Value {
  return useStore(useAppContext().store, selector);
}

export function useActions(): AppActions {
  return useAppStore(state => state.actions);
}

export function useServices(): Services {
  return useAppContext().services;
}
