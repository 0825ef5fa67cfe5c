import {useFocusEffect} from '@react-navigation/native';
import {
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useState,
} from 'react';
import {BackHandler, Keyboard, Platform} from 'react-native';

import type {PurchaseKind} from '@domain/ranking/purchaseKind';

export interface Search {
  query: string;
  /** What `query` names, when it was picked instead of typed. */
  kind?: PurchaseKind;
}

/** Matches nothing, so it passes through every index. */
const WARM_UP_SEARCH: Search = {query: 'zzz'};

/** After the screen's first frames, and before the keyboard can be open. */
const WARM_UP_DELAY_MS = 150;

/**
 * Holds a search field's state. `result` is null for a blank query and renders
 * after the keystroke. `runSearch` must be memoised; it also runs once ahead of
 * typing, so that the first keystroke does not build the indexes.
 */
export function useSearch<Result>(runSearch: (search: Search) => Result) {
  const [search, setSearch] = useState<Search>({query: ''});
  const deferredSearch = useDeferredValue(search);
  const resultQuery = deferredSearch.query.trim();
  const result = useMemo(
    () => (resultQuery === '' ? null : runSearch(deferredSearch)),
    [resultQuery, deferredSearch, runSearch],
  );

  useEffect(() => {
    const timeout = setTimeout(
      () => runSearch(WARM_UP_SEARCH),
      WARM_UP_DELAY_MS,
    );
    return () => clearTimeout(timeout);
  }, [runSearch]);

  // Android's back button clears the query before it leaves the tab.
  const hasQuery = search.query !== '';
  useFocusEffect(
    useCallback(() => {
      if (!hasQuery || Platform.OS !== 'android') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          setSearch({query: ''});
          return true;
        },
      );
      return () => subscription.remove();
    }, [hasQuery]),
  );

  const selectSearch = useCallback((selectedSearch: Search) => {
    Keyboard.dismiss();
    setSearch(selectedSearch);
  }, []);

  return {
    query: search.query,
    setQuery: (query: string) => setSearch({query}),
    selectSearch,
    result,
    resultQuery,
  };
}
