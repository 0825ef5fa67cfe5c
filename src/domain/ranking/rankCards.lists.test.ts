import {
  buildCategories,
  CARDS,
  listCardNames,
  rankRows,
} from '@test/rankingFactories';
import {rankCards} from './rankCards';

describe('matches', () => {
  it('sorts by percent, then by card order', () => {
    const {matches} = rankRows('groceries', [
      ['C', 'Groceries', 3],
      ['A', 'Groceries', 3],
      ['B', 'Supermarkets', 5],
    ]);
    expect(listCardNames(matches)).toEqual(['B', 'A', 'C']);
  });

  it('has a card once, with its best category', () => {
    const {matches} = rankRows('groceries', [
      ['A', 'Groceries', 3],
      ['A', 'Supermarkets', 5],
    ]);
    expect(matches).toMatchObject([{category: {name: 'Supermarkets'}}]);
  });

  it('keeps the best match', () => {
    const {bestMatch, matches} = rankRows('taxi', [['A', 'Taxi', 5]]);
    expect(matches[0]).toBe(bestMatch);
  });

  it('ignores a category whose card is missing', () => {
    expect(rankRows('taxi', [['deleted', 'Taxi', 5]]).matches).toEqual([]);
  });
});

describe('statuses', () => {
  it.each([
    ['conditional', 'possibleMatches'],
    ['notActivated', 'inactiveMatches'],
    ['capReached', 'inactiveMatches'],
  ] as const)('moves a %s category to %s', (status, list) => {
    const ranking = rankRows('taxi', [
      ['A', 'Taxi', 10, {status}],
      ['B', 'Taxi', 3],
    ]);
    expect(listCardNames(ranking[list])).toEqual(['A']);
  });

  it.each(['conditional', 'notActivated', 'capReached'])(
    'never picks a %s category',
    status => {
      const {bestMatch} = rankRows('taxi', [
        ['A', 'Taxi', 10, {status}],
        ['B', 'Taxi', 3],
      ]);
      expect(bestMatch?.card.name).toBe('B');
    },
  );

  it('shows a used-up base rate as inactive', () => {
    const ranking = rankRows('taxi', [
      ['A', 'All purchases', 2, {status: 'capReached'}],
    ]);
    expect(listCardNames(ranking.inactiveMatches)).toEqual(['A']);
    expect(ranking.bestMatch).toBeNull();
  });
});

describe('related categories', () => {
  it('are possible and never best', () => {
    expect(rankRows('fast food', [['A', 'Restaurants', 10]])).toMatchObject({
      bestMatch: null,
      possibleMatches: [{matchReason: 'relatedCategory'}],
    });
  });

  it('are left out when used up', () => {
    const ranking = rankRows('fast food', [
      ['A', 'Restaurants', 10, {status: 'capReached'}],
    ]);
    expect(ranking).toMatchObject({possibleMatches: [], inactiveMatches: []});
  });

  it('do not repeat a category that also matches directly', () => {
    const ranking = rankRows('fast food', [
      ['A', 'Restaurants and fast food', 5],
    ]);
    expect(ranking.possibleMatches).toEqual([]);
  });
});

describe('base rates', () => {
  it.each([
    [2, 'A'],
    [1, 'B'],
  ])(
    '%d%% on everything against 1%% on groceries gives card %s',
    (percent, expected) => {
      const {bestMatch} = rankRows('groceries', [
        ['A', 'All purchases', percent],
        ['B', 'Groceries', 1],
      ]);
      expect(bestMatch?.card.name).toBe(expected);
    },
  );

  it('leave out a card with a match that pays as much', () => {
    const {baseRates} = rankRows('groceries', [
      ['A', 'Groceries', 2],
      ['A', 'All purchases', 2],
      ['B', 'Groceries', 1],
      ['B', 'All purchases', 2],
    ]);
    expect(listCardNames(baseRates)).toEqual(['B']);
  });

  it('do not apply to a category that their name rules out', () => {
    expect(rankRows('азс', [['A', 'Всё, кроме АЗС', 2]]).bestMatch).toBeNull();
  });

  it('answer a query for all purchases', () => {
    expect(rankRows('all purchases', [['A', 'На всё', 1]])).toMatchObject({
      bestMatch: {matchReason: 'baseRate'},
      matches: [],
      hasNoCategory: false,
    });
  });
});

describe('hasNoCategory', () => {
  it('is true when only base rates are left', () => {
    expect(rankRows('taxi', [['A', 'All purchases', 1]]).hasNoCategory).toBe(
      true,
    );
  });

  it('is false when a used-up category matches', () => {
    const ranking = rankRows('taxi', [
      ['A', 'Taxi', 5, {status: 'capReached'}],
    ]);
    expect(ranking.hasNoCategory).toBe(false);
  });
});

it('sees a category added to the same array', () => {
  const categories = buildCategories([['A', 'Taxi', 3]]);
  const input = {query: 'taxi', cards: CARDS, categories, merchants: []};
  rankCards(input);
  categories.push(...buildCategories([['B', 'Taxi', 5]]));
  expect(rankCards(input).bestMatch?.card.name).toBe('B');
});

it.each([
  ['fast food', 'Кафе и рестораны', '5814'],
  ['kfc', 'Кафе и рестораны', '5814'],
  ['duty free', 'Супермаркеты', '5309'],
])(
  'says for %j that the related %j lists the usual code',
  (query, name, code) => {
    expect(rankRows(query, [['A', name, 5, {mccCodes: [code]}]])).toMatchObject(
      {
        bestMatch: null,
        possibleMatches: [{matchReason: 'listsUsualCode'}],
      },
    );
  },
);
