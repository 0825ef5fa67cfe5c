import type {MonthKey} from '../month/month';
import {MAX_CARD_COUNT} from '../userData/limits';
import {getRecord, replaceRecords, validateRecord} from '../userData/records';
import type {Change, ChangeContext, UserData} from '../userData/userData';
import {ValidationError} from '../userData/ValidationError';
import {type Card, type CardDraft, cardDraftSchema, cardSchema} from './card';

export function sortCards(cards: readonly Card[]): Card[] {
  return [...cards].sort((first, second) => first.sortIndex - second.sortIndex);
}

/** Adds a card after all others. */
export function addCard(
  data: UserData,
  draft: CardDraft,
  context: ChangeContext,
): Change<Card> {
  if (data.cards.length >= MAX_CARD_COUNT) {
    throw new ValidationError('cardLimit');
  }
  const card = validateRecord(cardSchema, {
    ...draft,
    id: context.createId(),
    sortIndex: Math.max(-1, ...data.cards.map(({sortIndex}) => sortIndex)) + 1,
    createdAt: context.timestamp,
    updatedAt: context.timestamp,
  });
  return {data: {...data, cards: [...data.cards, card]}, result: card};
}

export function updateCard(
  data: UserData,
  {id, draft}: {id: string; draft: CardDraft},
  context: ChangeContext,
): UserData {
  const card = {
    ...getRecord(data.cards, id),
    ...validateRecord(cardDraftSchema, draft),
    updatedAt: context.timestamp,
  };
  return {...data, cards: replaceRecords(data.cards, [card])};
}

/** Deletes the card together with its categories of every month. */
export function deleteCard(data: UserData, id: string): UserData {
  const deletedCard = getRecord(data.cards, id);
  return {
    ...data,
    cards: data.cards.filter(card => card !== deletedCard),
    categories: data.categories.filter(category => category.cardId !== id),
  };
}

/** Rewrites every `sortIndex`. Cards that `ids` omits follow, in their current order. */
export function reorderCards(data: UserData, ids: string[]): UserData {
  const orderedCards = new Set([
    ...ids.map(id => getRecord(data.cards, id)),
    ...sortCards(data.cards),
  ]);
  const cards = [...orderedCards].map((card, sortIndex) =>
    card.sortIndex === sortIndex ? card : {...card, sortIndex},
  );
  return {...data, cards};
}

export function setMonthSkipped(
  data: UserData,
  request: {cardId: string; month: MonthKey; isSkipped: boolean},
  context: ChangeContext,
): UserData {
  const original = getRecord(data.cards, request.cardId);
  const otherMonths = original.skippedMonths.filter(
    month => month !== request.month,
  );
  const card = validateRecord(cardSchema, {
    ...original,
    skippedMonths: request.isSkipped
      ? [...otherMonths, request.month].sort()
      : otherMonths,
    updatedAt: context.timestamp,
  });
  return {...data, cards: replaceRecords(data.cards, [card])};
}
