import fc from 'fast-check';

import {buildMerchant} from '@test/factories';
import {buildCategories, CARDS, type CategoryRow} from '@test/rankingFactories';
import {CATEGORY_STATUSES} from '../category/category';
import {STANDARD_CATEGORIES} from '../category/standardCategories';
import {type Language, LANGUAGES} from '../text/language';
import {listBestRates} from './listBestRates';
import {rankCards} from './rankCards';

function listRates(rows: CategoryRow[], language: Language = 'en') {
  const categories = buildCategories(rows);
  return listBestRates({cards: CARDS, categories, merchants: [], language});
}

function describeTiles(rows: CategoryRow[], language?: Language) {
  return listRates(rows, language).tiles.map(
    ({label, bestMatch}) => `${label}: ${bestMatch.card.name}`,
  );
}

it("has one tile for a kind, under the winner's name", () => {
  expect(
    describeTiles([
      ['A', 'Groceries', 3],
      ['B', 'Продукты', 5],
    ]),
  ).toEqual(['Продукты: B']);
});

it('puts everyday purchases first and unrecognised names last', () => {
  expect(
    describeTiles([
      ['A', 'Zorblat', 20],
      ['A', 'Flowers', 10],
      ['A', 'Groceries', 1],
    ]),
  ).toEqual(['Groceries: A', 'Flowers: A', 'Zorblat: A']);
});

it("gives a merchant's tile to a category that pays more there", () => {
  expect(
    describeTiles([
      ['A', 'Groceries', 7],
      ['B', 'Tesco', 5],
    ]),
  ).toEqual(['Groceries: A', 'Tesco: A']);
});

it('has no tile for a category that is not active', () => {
  expect(describeTiles([['A', 'Taxi', 5, {status: 'capReached'}]])).toEqual([]);
});

it('returns the best base rate apart from the tiles', () => {
  expect(
    listRates([
      ['A', 'All purchases', 1],
      ['B', 'На всё', 2],
    ]),
  ).toMatchObject({
    tiles: [],
    baseRate: {card: {name: 'B'}},
  });
});

describe('a category of several kinds', () => {
  it('is one tile when it wins them all', () => {
    expect(
      describeTiles([
        ['A', 'Travel', 5],
        ['B', 'Hotels', 3],
      ]),
    ).toEqual(['Travel: A']);
  });

  it('is one tile when a base rate beats it', () => {
    expect(
      describeTiles([
        ['A', 'Travel', 1],
        ['B', 'All purchases', 2],
      ]),
    ).toEqual(['Travel: B']);
  });

  it('takes the standard names of the kinds that it wins', () => {
    expect(
      describeTiles(
        [
          ['A', 'Groceries, fuel and taxi', 3],
          ['B', 'Groceries', 5],
        ],
        'ru',
      ),
    ).toEqual(['Groceries: B', 'АЗС, Такси: A']);
  });
});

it('gives every tile the best match of its query', () => {
  const name = fc.oneof(
    fc.constantFrom(
      ...STANDARD_CATEGORIES.flatMap(category => Object.values(category.name)),
    ),
    fc.constantFrom(
      'Travel',
      'Hotels',
      'Такси и каршеринг',
      'Taxi',
      'All purchases',
      'Всё, кроме АЗС',
    ),
    fc.constantFrom(
      'Tesco',
      'Gas and Target',
      'Gas at Costco',
      'Corner market',
      'Birthday flowers',
      '5411',
      '☕',
    ),
  );
  const row = fc.tuple(
    fc.constantFrom('A', 'B', 'C', 'deleted'),
    name,
    fc.integer({min: 1, max: 5}),
    fc.record(
      {
        status: fc.constantFrom(...CATEGORY_STATUSES),
        mccCodes: fc.subarray(['5411', '5814']),
      },
      {requiredKeys: []},
    ),
  );
  const merchants = [buildMerchant({name: 'Corner market', mccCode: '5411'})];

  fc.assert(
    fc.property(
      fc.array(row, {size: 'medium'}),
      fc.constantFrom(...LANGUAGES),
      (rows, language) => {
        const data = {
          cards: CARDS,
          categories: buildCategories(rows),
          merchants,
        };
        for (const {query, bestMatch} of listBestRates({...data, language})
          .tiles) {
          expect(rankCards({...data, query}).bestMatch).toEqual(bestMatch);
        }
      },
    ),
    {seed: 1},
  );
});
