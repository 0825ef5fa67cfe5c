import {useCallback} from 'react';

import type {PurchaseKind} from '@domain/ranking/purchaseKind';
import {useAppNavigation} from '@hooks/useAppNavigation';
import {useAppStore} from '@hooks/useAppStore';
import {useOverlay} from '@hooks/useOverlay';
import {type Search, useSearch} from '@hooks/useSearch';
import {useLanguage} from '@i18n/useLanguage';
import {searchKinds} from './searchKinds';

export function useMccScreen() {
  const navigation = useAppNavigation();
  const language = useLanguage();
  const merchants = useAppStore(state => state.merchants);
  const {overlay, openOverlay, closeOverlay} = useOverlay<PurchaseKind>();
  const {selectSearch, ...searchState} = useSearch(
    useCallback(
      (search: Search) => searchKinds(search, merchants),
      [merchants],
    ),
  );

  const openKind = useCallback(
    (kind: PurchaseKind) => {
      const name = kind.name[language];
      if (kind.type === 'code') {
        navigation.navigate('MccDetail', {code: name});
      } else if (kind.type === 'merchant') {
        openOverlay(kind);
      } else {
        selectSearch({query: name, kind});
      }
    },
    [language, navigation, openOverlay, selectSearch],
  );

  return {
    ...searchState,
    openKind,
    openedMerchant: overlay,
    closeMerchant: closeOverlay,
  };
}
