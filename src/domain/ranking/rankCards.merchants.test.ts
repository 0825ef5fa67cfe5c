import {buildMerchant} from '@test/factories';
import {listCardNames, rankRows} from '@test/rankingFactories';

describe("a merchant's own offer", () => {
  it.each(['Pyaterochka', 'пятерочка', 'пятер', 'PYATEROCHKA 1204 MOSCOW'])(
    'ranks with its category for %j',
    query => {
      const {matches} = rankRows(query, [
        ['A', 'Groceries', 5],
        ['B', 'Пятёрочка', 10],
      ]);
      expect(matches).toMatchObject([
        {matchReason: 'namesMerchant'},
        {matchReason: 'typicalForMerchant'},
      ]);
    },
  );

  it.each([
    ['Перекрёсток', 'Кешбэк в Перекрёстке'],
    ['Whole Foods', 'Amazon and Whole Foods'],
    ['Target', 'Gas and Target'],
    ['Walmart', 'Walmart.com purchases'],
    ['metro', 'METRO'],
  ])('wins at %j when named %j', (query, name) => {
    expect(rankRows(query, [['A', name, 5]]).bestMatch?.matchReason).toBe(
      'namesMerchant',
    );
  });

  it.each([
    ['groceries', 'Пятёрочка'],
    ['5411', 'Пятёрочка'],
    ['Магнит', 'Пятёрочка'],
    ['аптека', 'Аптека Ригла'],
    ['такси', 'Яндекс Такси'],
    ['Uber', 'Uber Eats'],
    ['bus', 'METRO'],
  ])('is not ranked for %j when named %j', (query, name) => {
    expect(rankRows(query, [['A', name, 10]]).matches).toEqual([]);
  });

  it('is not best for a term inside its name', () => {
    expect(rankRows('дом', [['A', 'Твой Дом', 10]]).bestMatch).toBeNull();
  });

  it.each([
    ['Costco', 'Gas at Costco'],
    ['Дикси', 'Дикси Доставка'],
    ['Tesco', 'Tesco online'],
    ['Ozon', 'Ozon fresh'],
    ['Магнит', 'Магнит Маркет'],
  ])(
    'is listed but not best for %j when it covers only a part, as %j does',
    (query, name) => {
      expect(rankRows(query, [['A', name, 5]])).toMatchObject({
        bestMatch: null,
        matches: [{matchReason: 'similarName'}],
      });
    },
  );

  it("competes without codes against a category that lists the merchant's code", () => {
    const {bestMatch} = rankRows(
      'Zorblat',
      [
        ['A', 'Groceries', 5, {mccCodes: ['5411']}],
        ['B', 'Zorblat', 10],
      ],
      [buildMerchant({name: 'Zorblat', mccCode: '5411'})],
    );
    expect(bestMatch?.card.name).toBe('B');
  });

  it('does not pay at another merchant with a code that it lists', () => {
    const {matches} = rankRows(
      'Zorblat',
      [['A', 'Пятёрочка', 10, {mccCodes: ['5411']}]],
      [buildMerchant({name: 'Zorblat', mccCode: '5411'})],
    );
    expect(matches).toEqual([]);
  });
});

it.each(['Groceries except Tesco', 'Everything except Tesco'])(
  'does not pick %j at Tesco',
  name => {
    expect(rankRows('Tesco', [['A', name, 5]]).bestMatch).toBeNull();
  },
);

it.each([
  ['walm', 'Groceries except Walmart'],
  ['costc', 'Gas at Costco'],
  ['апт', 'Аптека Вита'],
  ['такс', 'Яндекс Такси'],
  ['food', 'Whole Foods'],
])('does not pick, for the partly typed %j, %j', (query, name) => {
  expect(rankRows(query, [['A', name, 5]]).bestMatch).toBeNull();
});

describe('a saved merchant', () => {
  it.each(['5814', 'Coffee Spot', 'co', 'cof', 'coffee sp', 'spot'])(
    'gives the card of its code for %j',
    query => {
      const {bestMatch} = rankRows(
        query,
        [
          ['A', 'Restaurants', 9, {mccCodes: ['5812']}],
          ['B', 'Dining', 5, {mccCodes: ['5812', '5814']}],
          ['C', 'Groceries', 7],
        ],
        [
          buildMerchant({
            name: 'Coffee Spot',
            mccCode: '5814',
            categoryKey: 'fastFood',
          }),
        ],
      );
      expect(bestMatch?.card.name).toBe('B');
    },
  );

  it('gives the base rate for its first letters when no category covers it', () => {
    const {bestMatch} = rankRows(
      'cor',
      [
        ['A', 'Home decor', 9],
        ['B', 'All purchases', 1],
      ],
      [buildMerchant({name: 'Corner market', mccCode: '5411'})],
    );
    expect(bestMatch?.card.name).toBe('B');
  });

  it('is ambiguous with a category that starts the same', () => {
    const ranking = rankRows(
      'ca',
      [
        ['A', 'Cafes', 9],
        ['B', 'Groceries', 5],
      ],
      [buildMerchant({name: "Carl's", categoryKey: 'groceries'})],
    );
    expect(ranking.isAmbiguous).toBe(true);
  });

  it('overrides the bundled one', () => {
    const {matches} = rankRows(
      'tesco',
      [
        ['A', 'Groceries', 9],
        ['B', 'Fuel', 3],
      ],
      [buildMerchant({name: 'Tesco', categoryKey: 'fuel'})],
    );
    expect(listCardNames(matches)).toEqual(['B']);
  });

  it('is suggested when its name starts with a standard term', () => {
    const {suggestions} = rankRows(
      'coffee',
      [],
      [buildMerchant({name: 'Coffee Spot'})],
    );
    expect(suggestions).toMatchObject([{name: {en: 'Coffee Spot'}}]);
  });

  it('is suggested first', () => {
    const {suggestions} = rankRows(
      't',
      [['A', 'Taxi', 5]],
      [buildMerchant({name: "Tom's"})],
    );
    expect(suggestions[0]?.name.en).toBe("Tom's");
  });
});
