import {readFileSync} from 'node:fs';

import {buildCard, buildCards, buildCategory} from '@test/factories';
import {parseBackup} from './parseBackup';

const V1_TEXT = readFileSync('test/fixtures/v1/backup.json', 'utf8');
const V1_BACKUP = JSON.parse(V1_TEXT);

/** Returns the fixture's text with `mapEntries` applied to each object. */
function mapFixtureObjects(mapEntries) {
  return JSON.stringify(V1_BACKUP, (_, value) =>
    value?.constructor === Object
      ? Object.fromEntries(mapEntries(Object.entries(value)))
      : value,
  );
}

function parseCollections(collections) {
  return parseBackup(
    JSON.stringify({
      schemaVersion: 1,
      cards: [buildCard()],
      categories: [],
      ...collections,
    }),
  );
}

describe('parseBackup', () => {
  it('opens the version 1 fixture whole', () => {
    expect(parseBackup(V1_TEXT)).toStrictEqual(V1_BACKUP);
  });

  it.each([
    ['a byte-order mark', `\ufeff${V1_TEXT}`],
    ['CRLF line endings', V1_TEXT.replaceAll('\n', '\r\n')],
    ['tab indentation', JSON.stringify(V1_BACKUP, null, '\t')],
    ['reversed keys', mapFixtureObjects(entries => entries.reverse())],
    ['unknown keys', mapFixtureObjects(entries => [...entries, ['extra', 1]])],
  ])('reads the same data from a file with %s', (_, text) => {
    expect(parseBackup(text)).toStrictEqual(V1_BACKUP);
  });

  it('gives defaults to the optional fields of a card', () => {
    const {bank, last4, note, skippedMonths, ...card} = buildCard();

    expect(parseCollections({cards: [card]}).cards).toEqual([
      {...card, bank: null, last4: null, note: null, skippedMonths: []},
    ]);
  });

  it('gives defaults to the optional fields of a category', () => {
    const {mccRanges, status, note, seriesId, ...category} = buildCategory();

    expect(parseCollections({categories: [category]}).categories).toEqual([
      {
        ...category,
        mccRanges: [],
        status: 'active',
        note: null,
        seriesId: null,
      },
    ]);
  });

  it.each([undefined, null])('reads %p merchants as none', merchants => {
    expect(parseCollections({merchants}).merchants).toEqual([]);
  });

  it('keeps a replacement character that the user typed', () => {
    const cards = [buildCard({name: 'Caf\ufffd'})];

    expect(parseCollections({cards}).cards).toEqual(cards);
  });

  it('accepts one category name on different cards and in different months', () => {
    const cards = buildCards('A', 'B');
    const categories = [
      buildCategory({name: 'Taxi', cardId: 'A', month: '2027-03'}),
      buildCategory({name: 'Taxi', cardId: 'A', month: '2027-04'}),
      buildCategory({name: 'Taxi', cardId: 'B', month: '2027-03'}),
    ];

    expect(parseCollections({cards, categories}).categories).toEqual(
      categories,
    );
  });
});
