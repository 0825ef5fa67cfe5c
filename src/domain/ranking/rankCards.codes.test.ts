import {listCardNames, rankRows} from '@test/rankingFactories';

it.each([
  ' 5411 ',
  'MCC 5411',
  'mcc5411',
  'МСС-код: 5411',
  '54 11',
  '５４１１',
])('reads %j as a code', query => {
  expect(rankRows(query, []).targets).toMatchObject([
    {type: 'code', mccEntry: {code: '5411'}},
  ]);
});

it.each(['5', '541', 'MCC 54', '54111'])(
  'names no card for the incomplete code %j',
  query => {
    const ranking = rankRows(query, [
      ['A', 'Groceries', 5, {mccCodes: ['5411']}],
      ['B', 'All purchases', 1],
    ]);
    expect(ranking).toMatchObject({bestMatch: null, isUnrecognized: false});
  },
);

it('finds a code inside a range', () => {
  const {bestMatch} = rankRows('3007', [
    ['A', 'Miles', 5, {mccRanges: [{start: '3000', end: '3299'}]}],
  ]);
  expect(bestMatch?.matchReason).toBe('listsCode');
});

it('finds a listed code that is not in the reference', () => {
  expect(
    rankRows('0001', [['A', 'Special', 5, {mccCodes: ['0001']}]]),
  ).toMatchObject({
    bestMatch: {matchReason: 'listsCode'},
    targets: [{mccCode: '0001', mccEntry: null}],
  });
});

describe('when no active category lists the code', () => {
  it("falls back to the code's category", () => {
    const {matches} = rankRows('5411', [
      ['A', 'Groceries', 5],
      ['B', 'Продукты', 3],
    ]);
    expect(listCardNames(matches)).toEqual(['A', 'B']);
  });

  it('falls back although a used-up category lists it', () => {
    const {matches} = rankRows('5411', [
      ['A', 'Groceries', 5, {mccCodes: ['5411'], status: 'capReached'}],
      ['B', 'Groceries', 3],
    ]);
    expect(listCardNames(matches)).toEqual(['B']);
  });

  it('lists a category that omits the code, but never as best', () => {
    expect(
      rankRows('5499', [['A', 'Groceries', 5, {mccCodes: ['5411']}]]),
    ).toMatchObject({
      bestMatch: null,
      matches: [{matchReason: 'codeNotListed'}],
    });
  });

  it.each(['All purchases', 'Supermarkets'])(
    'prefers %s to a category of the same card that omits the code',
    name => {
      const {bestMatch} = rankRows('5499', [
        ['A', 'Groceries', 5, {mccCodes: ['5411']}],
        ['A', name, 1],
      ]);
      expect(bestMatch?.category.name).toBe(name);
    },
  );
});

describe('when a category lists the code', () => {
  it('moves categories without codes to the possible matches', () => {
    const ranking = rankRows('5411', [
      ['A', 'Groceries', 10],
      ['B', 'Groceries', 1, {mccCodes: ['5411']}],
    ]);
    expect(listCardNames(ranking.matches)).toEqual(['B']);
    expect(listCardNames(ranking.possibleMatches)).toEqual(['A']);
  });

  it.each([
    [10, 'A'],
    [1, 'B'],
  ])(
    '%d%% without codes against a listed 1%% gives card %s',
    (percent, expected) => {
      const {bestMatch} = rankRows('5411', [
        ['A', 'Groceries', percent],
        ['B', 'Groceries', 1, {mccCodes: ['5411']}],
      ]);
      expect(bestMatch?.card.name).toBe(expected);
    },
  );

  it('prefers a base rate to an equal category without codes', () => {
    const {bestMatch} = rankRows('5411', [
      ['A', 'Groceries', 2],
      ['B', 'All purchases', 2],
      ['C', 'Groceries', 1, {mccCodes: ['5411']}],
    ]);
    expect(bestMatch?.card.name).toBe('B');
  });

  it('leaves out categories that omit the code', () => {
    const ranking = rankRows('5499', [
      ['A', 'Groceries', 9, {mccCodes: ['5411']}],
      ['B', 'Groceries', 1, {mccCodes: ['5499']}],
    ]);
    expect(
      listCardNames([...ranking.matches, ...ranking.possibleMatches]),
    ).toEqual(['B']);
  });
});

it('makes base rates only possible for a code that banks exclude', () => {
  expect(rankRows('6011', [['A', 'All purchases', 2]])).toMatchObject({
    bestMatch: null,
    baseRates: [],
    possibleMatches: [{matchReason: 'excludedFromBaseRate'}],
  });
});

it('never picks a base rate whose own list omits the code', () => {
  const {bestMatch} = rankRows('5411', [
    ['A', 'All purchases', 2, {mccCodes: ['5812']}],
  ]);
  expect(bestMatch).toBeNull();
});

it.each([
  ['5815', 'Streaming'],
  ['4899', 'Streaming'],
  ['7999', 'Самокаты'],
])('says that %s may also count as %j, which shares it', (code, name) => {
  expect(rankRows(code, [['A', name, 5]])).toMatchObject({
    possibleMatches: [{matchReason: 'relatedCategory'}],
    hasNoCategory: false,
  });
});
