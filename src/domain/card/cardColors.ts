import type {Card} from './card';

export const CARD_COLORS = [
  '#2446C7',
  '#0B0A63',
  '#0A6A9C',
  '#0B7260',
  '#35721A',
  '#8A6400',
  '#B8400F',
  '#BC2424',
  '#B3205F',
  '#7231B8',
  '#3A4256',
  '#17171C',
  '#FFD83D',
  '#DADDE5',
] as const;

/** Returns the first unused colour, or the least used one once all are taken. */
export function pickUnusedCardColor(cards: Card[]): string {
  function countUses(color: string): number {
    return cards.filter(card => card.color === color).length;
  }

  return CARD_COLORS.reduce((leastUsedColor, color) =>
    countUses(color) < countUses(leastUsedColor) ? color : leastUsedColor,
  );
}
