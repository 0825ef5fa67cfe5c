import type {Match} from '@domain/ranking/match';
import type {PurchaseKind} from '@domain/ranking/purchaseKind';
import {useLanguage} from '@i18n/useLanguage';
import {useAppNavigation} from './useAppNavigation';

/** Opens the screens behind the rows of a search result. */
export function useResultNavigation() {
  const navigation = useAppNavigation();
  const language = useLanguage();

  function openMatch({category: {id, cardId, month}}: Match) {
    navigation.navigate('CategoryEdit', {cardId, month, categoryId: id});
  }

  /** Edits a saved merchant, or starts one that overrides a bundled merchant. */
  function openMerchant(kind: PurchaseKind) {
    const savedMerchant =
      kind.type === 'merchant' && kind.merchant.savedMerchant;
    navigation.navigate(
      'MerchantEdit',
      savedMerchant
        ? {merchantId: savedMerchant.id}
        : {name: kind.name[language]},
    );
  }

  function openCode(code: string) {
    navigation.navigate('MccDetail', {code});
  }

  return {openMatch, openMerchant, openCode};
}
