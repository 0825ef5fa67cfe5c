import {useState} from 'react';

import type {Card} from '@domain/card/card';
import {useActions, useAppStore} from '@hooks/useAppStore';
import {useSave} from '@hooks/useSave';

/** The cards in display order. A moved card holds its new position while the write is pending. */
export function useCardOrder() {
  const {reorderCards} = useActions();
  const {runSave} = useSave();
  const storedCards = useAppStore(state => state.cards);
  const [pendingCards, setPendingCards] = useState<Card[] | null>(null);
  const cards = pendingCards ?? storedCards;

  async function moveCard(fromIndex: number, toIndex: number) {
    if (fromIndex === toIndex || !cards[toIndex]) {
      return;
    }
    const reorderedCards = [...cards];
    reorderedCards.splice(toIndex, 0, ...reorderedCards.splice(fromIndex, 1));
    setPendingCards(reorderedCards);
    await runSave(() => reorderCards(reorderedCards.map(card => card.id)));
    setPendingCards(null);
  }

  return {cards, moveCard};
}
