import {
  buildCardDraft,
  buildUserData,
  CHANGE_CONTEXT,
  getErrorCode,
} from '@test/changeFactories';
import {buildCard, buildCards, buildCategory} from '@test/factories';
import {
  addCard,
  deleteCard,
  reorderCards,
  setMonthSkipped,
  updateCard,
} from './cardChanges';

describe('addCard', () => {
  it('puts the card after the highest sort index', () => {
    const data = buildUserData({cards: [buildCard({sortIndex: 7})]});

    const change = addCard(
      data,
      buildCardDraft({name: 'Travel'}),
      CHANGE_CONTEXT,
    );

    expect(change.data.cards[1]).toMatchObject({name: 'Travel', sortIndex: 8});
  });

  it.each([
    [99, null],
    [100, 'cardLimit'],
  ])('after %i cards gives the error %p', (cardCount, expected) => {
    const cards = Array.from({length: cardCount}, (_, index) =>
      buildCard({id: `card-${index}`}),
    );

    expect(
      getErrorCode(() =>
        addCard(buildUserData({cards}), buildCardDraft(), CHANGE_CONTEXT),
      ),
    ).toBe(expected);
  });

  it('refuses a draft that could not be loaded again', () => {
    const draft = buildCardDraft({last4: '12a4'});

    expect(
      getErrorCode(() => addCard(buildUserData(), draft, CHANGE_CONTEXT)),
    ).toBe('invalidValue');
  });
});

describe('updateCard', () => {
  it('changes only the edited fields and the update time', () => {
    const card = buildCard({sortIndex: 3, skippedMonths: ['2027-02']});
    const request = {id: card.id, draft: buildCardDraft({name: 'Salary'})};

    const {cards} = updateCard(
      buildUserData({cards: [card]}),
      request,
      CHANGE_CONTEXT,
    );

    expect(cards).toEqual([
      {...card, name: 'Salary', updatedAt: CHANGE_CONTEXT.timestamp},
    ]);
  });

  it('refuses an unknown id', () => {
    const request = {id: 'deleted', draft: buildCardDraft()};

    expect(
      getErrorCode(() => updateCard(buildUserData(), request, CHANGE_CONTEXT)),
    ).toBe('notFound');
  });
});

describe('deleteCard', () => {
  it('deletes the card with its categories of every month', () => {
    const data = buildUserData({
      cards: buildCards('A', 'B'),
      categories: [
        buildCategory({cardId: 'A', month: '2027-03'}),
        buildCategory({cardId: 'A', month: '2027-04'}),
        buildCategory({cardId: 'B'}),
      ],
    });

    expect(deleteCard(data, 'A')).toMatchObject({
      cards: [{id: 'B'}],
      categories: [{cardId: 'B'}],
    });
  });
});

describe('reorderCards', () => {
  it.each([[['C', 'A', 'B']], [['C']], [['C', 'C', 'A']]])(
    'keeps and renumbers every card given %j',
    ids => {
      const data = buildUserData({cards: buildCards('A', 'B', 'C')});

      expect(reorderCards(data, ids).cards).toMatchObject([
        {id: 'C', sortIndex: 0},
        {id: 'A', sortIndex: 1},
        {id: 'B', sortIndex: 2},
      ]);
    },
  );
});

describe('setMonthSkipped', () => {
  it.each([
    ['2027-02', true, ['2027-02', '2027-03']],
    ['2027-03', true, ['2027-03']],
    ['2027-03', false, []],
  ])(
    'sets %s to %p on a card that skips March',
    (month, isSkipped, expected) => {
      const data = buildUserData({
        cards: [buildCard({skippedMonths: ['2027-03']})],
      });

      const {cards} = setMonthSkipped(
        data,
        {cardId: 'card', month, isSkipped},
        CHANGE_CONTEXT,
      );

      expect(cards[0].skippedMonths).toEqual(expected);
    },
  );
});
