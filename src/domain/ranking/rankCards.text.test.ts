import {listCardNames, rankRows} from '@test/rankingFactories';

describe('a standard term', () => {
  it.each([
    'GROCERIES',
    '  groceries! ',
    'supermarket',
    'продукты',
    'Прoдукты',
    'в супермаркете',
  ])('%j finds Groceries', query => {
    expect(
      rankRows(query, [['A', 'Groceries', 5]]).bestMatch?.matchReason,
    ).toBe('sameCategory');
  });

  it('does not match inside a word', () => {
    expect(rankRows('sport', [['A', 'Transport', 5]]).matches).toEqual([]);
  });

  it.each([
    ['каршеринг', 'Такси и каршеринг'],
    ['hotels', 'Travel'],
  ])('%j finds the wider category %j', (query, name) => {
    expect(rankRows(query, [['A', name, 5]]).bestMatch?.card.name).toBe('A');
  });

  it('matches as whole words in a name without a known meaning', () => {
    const {bestMatch} = rankRows('flowers', [['A', 'Birthday flowers', 5]]);
    expect(bestMatch?.matchReason).toBe('matchesName');
  });

  it.each([
    ['кинотеатры', 'Онлайн-кинотеатры'],
    ['coffee', 'Tasty Coffee'],
    ['заправки', 'Альфа-Заправки'],
    ['gas', 'Gas at Costco'],
    ['такси', 'Такси в аэропорт'],
  ])('%j never picks %j', (query, name) => {
    expect(rankRows(query, [['A', name, 5]]).bestMatch).toBeNull();
  });
});

describe('a partly typed query', () => {
  it('lists different kinds of purchase without a best match', () => {
    const ranking = rankRows('ca', [
      ['A', 'Cafes', 5],
      ['B', 'Car rental', 7],
      ['C', 'All purchases', 1],
    ]);
    expect(listCardNames(ranking.matches)).toEqual(['B', 'A']);
    expect(ranking).toMatchObject({bestMatch: null, isAmbiguous: true});
  });

  it.each([
    ['caf', 'Cafes', 'Car rental'],
    ['groc', 'Supermarkets', 'Food delivery'],
    ['рест', 'Кафе', 'Фастфуд'],
    ['spor', 'Sport', 'Transport'],
    ['tax', 'Taxi', 'Fuel'],
    ['карш', 'Такси и каршеринг', 'Такси'],
  ])('%j picks %j over a higher %j', (query, name, otherName) => {
    const {bestMatch} = rankRows(query, [
      ['A', name, 5],
      ['B', otherName, 9],
    ]);
    expect(bestMatch?.category.name).toBe(name);
  });

  it("suggests the user's own categories first", () => {
    const {suggestions} = rankRows('f', [['A', 'Flowers', 5]]);
    expect(suggestions[0]?.name.en).toBe('Flowers');
  });

  it("suggests other completions beside the user's own", () => {
    const {suggestions} = rankRows('f', [['A', 'Flowers', 5]]);
    expect(suggestions.length).toBeGreaterThan(1);
  });

  it('suggests matching names before matching synonyms', () => {
    const {suggestions} = rankRows('ca', [['A', 'Hotels', 5]]);
    expect(suggestions[0]?.name.en).toMatch(/^Car /);
  });

  it('suggests a category that no card has', () => {
    expect(rankRows('jewel', [])).toMatchObject({
      suggestions: expect.arrayContaining([
        expect.objectContaining({id: 'jewellery'}),
      ]),
      isUnrecognized: false,
    });
  });

  it('matches by substring when no word starts with it', () => {
    expect(
      rankRows('ocerie', [['A', 'Groceries', 5]]).bestMatch?.card.name,
    ).toBe('A');
  });

  it('picks no substring match while it may become another word', () => {
    expect(rankRows('spor', [['A', 'Transport', 5]]).bestMatch).toBeNull();
  });
});

describe("a category's own name", () => {
  it('beats a longer name that contains it', () => {
    const {bestMatch} = rankRows('Zorblat', [
      ['A', 'Zorblat', 3],
      ['B', 'Zorblat Deluxe', 9],
    ]);
    expect(bestMatch?.card.name).toBe('A');
  });

  it('asks which part is meant when its parts have different answers', () => {
    const ranking = rankRows('Такси и каршеринг', [
      ['A', 'Такси и каршеринг', 5],
      ['B', 'Такси', 9],
    ]);
    expect(ranking).toMatchObject({
      bestMatch: null,
      suggestions: [{id: 'taxi'}, {id: 'carSharing'}],
    });
  });

  it.each(['☕', '__proto__', '(.*)'])('is found when it is %j', name => {
    expect(rankRows(name, [['A', name, 5]]).bestMatch?.card.name).toBe('A');
  });
});

it.each(['', '   ', '?!', '.*'])('ranks nothing for %j', query => {
  expect(
    rankRows(query, [
      ['A', 'All purchases', 1],
      ['B', 'Taxi', 5],
    ]),
  ).toMatchObject({
    bestMatch: null,
    matches: [],
    hasNoCategory: false,
    isUnrecognized: false,
  });
});

it.each([
  ['unknown text', 'zorblat'],
  ['very long text', 'zorblat '.repeat(100_000)],
])('leaves only the base rate for %s', (_, query) => {
  expect(
    rankRows(query, [
      ['A', 'All purchases', 1],
      ['B', 'Taxi', 5],
    ]),
  ).toMatchObject({
    bestMatch: {matchReason: 'baseRate'},
    hasNoCategory: true,
    isUnrecognized: true,
  });
});
