import type {Card} from '@domain/card/card';
import {useAppStore} from './useAppStore';

/** Returns undefined once the card is deleted, while its screen is closing. */
export function useCard(cardId: string | undefined): Card | undefined {
  return useAppStore(state => state.cards.find(card => card.id === cardId));
}
