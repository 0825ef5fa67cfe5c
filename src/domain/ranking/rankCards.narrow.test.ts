import {buildCategories, CARDS, rankRows} from '@test/rankingFactories';
import {listBestRates} from './listBestRates';

describe('a subcategory', () => {
  it.each([
    ['Sushi', 'restaurants'],
    ['Пекарни', '5411'],
    ['Оптика', 'врач'],
    ['Шиномонтаж', 'автомойка'],
    ['Bakeries', 'tesco'],
    ['Хлеб и молоко', 'прод'],
  ])('%j is listed but not best for %j', (name, query) => {
    expect(rankRows(query, [['A', name, 10]])).toMatchObject({
      bestMatch: null,
      matches: [{matchReason: 'narrowerCategory'}],
    });
  });

  it.each([
    ['Bakeries', 'булочная'],
    ['Bakeries', 'пекар'],
    ['Bakeries', '5462'],
    ['Электрички', 'электричка'],
    ['Coffee shops', 'Starbucks'],
  ])('%j wins its own %j', (name, query) => {
    expect(rankRows(query, [['A', name, 10]]).bestMatch?.card.name).toBe('A');
  });

  it('wins a code that it lists', () => {
    const {bestMatch} = rankRows('5411', [
      ['A', 'Bakeries', 10, {mccCodes: ['5411']}],
    ]);
    expect(bestMatch?.matchReason).toBe('listsCode');
  });

  it('loses its own words to a higher rate on the whole category', () => {
    const {bestMatch} = rankRows('bakery', [
      ['A', 'Bakeries', 3],
      ['B', 'Groceries', 5],
    ]);
    expect(bestMatch?.card.name).toBe('B');
  });

  it('may also count for the code of a related category', () => {
    const {possibleMatches} = rankRows('5814', [['A', 'Coffee shops', 5]]);
    expect(possibleMatches).toMatchObject([{matchReason: 'relatedCategory'}]);
  });

  it('has a tile beside that of its category', () => {
    const categories = buildCategories([
      ['A', 'Groceries', 3],
      ['B', 'Bakeries', 10],
    ]);
    const {tiles} = listBestRates({
      cards: CARDS,
      categories,
      merchants: [],
      language: 'en',
    });
    expect(tiles).toMatchObject([
      {label: 'Groceries', bestMatch: {card: {name: 'A'}}},
      {label: 'Bakeries', bestMatch: {card: {name: 'B'}}},
    ]);
  });
});

it.each([
  ['Cafes', 'restaurants'],
  ['Продукты', '5411'],
  ['Gas', 'Shell'],
  ['Flights', '4511'],
  ['Одежда', 'обувь'],
  ['Бары и рестораны', '5812'],
])('reads %j as the whole category, which wins %j', (name, query) => {
  expect(rankRows(query, [['A', name, 5]]).bestMatch?.card.name).toBe('A');
});

describe('an umbrella term', () => {
  it.each(['travel', 'trav'])(
    '%j is not won by a category that covers little of it',
    query => {
      expect(rankRows(query, [['A', 'Transit', 3]])).toMatchObject({
        bestMatch: null,
        matches: [{card: {name: 'A'}}],
      });
    },
  );

  it('asks which part is meant when only a part beats the base rate', () => {
    const ranking = rankRows('travel', [
      ['A', 'Hotels', 10],
      ['B', 'All purchases', 2],
    ]);
    expect(ranking).toMatchObject({bestMatch: null, isAmbiguous: true});
    expect(ranking.suggestions.map(({id}) => id)).toContain('hotels');
  });

  it('goes to the category that covers it, over a higher rate on one part', () => {
    const {bestMatch} = rankRows('travel', [
      ['A', 'Hotels', 10],
      ['B', 'Travel', 5],
    ]);
    expect(bestMatch?.card.name).toBe('B');
  });

  it.each([
    ['health', 'Pharmacies'],
    ['transit', 'Public transport'],
    ['travel', 'Flights and hotels'],
  ])('%j is won by %j, which covers much of it', (query, name) => {
    expect(rankRows(query, [['A', name, 5]]).bestMatch?.card.name).toBe('A');
  });
});
