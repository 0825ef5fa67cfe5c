import {buildCard, buildCategory, buildMerchant} from '@test/factories';
import {MAX_BACKUP_BYTES} from './assertBackupSize';
import {BackupFormatError, parseBackup} from './parseBackup';

function buildText(overrides = {}) {
  return JSON.stringify({
    schemaVersion: 1,
    cards: [buildCard()],
    categories: [],
    ...overrides,
  });
}

function buildRecords(length, buildRecord) {
  return Array.from({length}, (_, index) =>
    buildRecord({id: `id ${index}`, name: `Name ${index}`}),
  );
}

/** Returns null when `text` is accepted. */
function getErrorCause(text) {
  try {
    parseBackup(text);
    return null;
  } catch (error) {
    if (error instanceof BackupFormatError) {
      return error.cause;
    }
    throw error;
  }
}

describe('an unreadable file', () => {
  it.each([
    ['a spreadsheet', 'notJson', 'name,percent\nTaxi,5'],
    ['two joined backups', 'notJson', buildText() + buildText()],
    ['an empty file', 'truncated', ''],
    ['half a backup', 'truncated', buildText().slice(0, 100)],
    ['a JSON null', 'notBackup', 'null'],
    ['a JSON array', 'notBackup', '[]'],
    ['a missing version', 'notBackup', buildText({schemaVersion: undefined})],
    ['missing categories', 'notBackup', buildText({categories: undefined})],
    ['merchants that are no array', 'notBackup', buildText({merchants: {}})],
  ])('reports %s as %s', (_, type, text) => {
    expect(getErrorCause(text)).toEqual({type});
  });

  it('reports a newer version whatever its structure', () => {
    expect(getErrorCause('{"schemaVersion": 2, "wallet": {}}')).toEqual({
      type: 'newerVersion',
      schemaVersion: 2,
    });
  });
});

describe('an invalid record', () => {
  it('is reported with its collection, number, name and field', () => {
    const categories = [
      buildCategory(),
      buildCategory({name: 'Taxi', percent: 101}),
    ];

    expect(getErrorCause(buildText({categories}))).toEqual({
      type: 'invalidValue',
      record: {collection: 'categories', recordNumber: 2, name: 'Taxi'},
      field: 'percent',
    });
  });

  it.each([
    ['last4', {cards: [buildCard({last4: '12a4'})]}],
    ['month', {categories: [buildCategory({month: '2027-13'})]}],
    ['mccCodes', {categories: [buildCategory({mccCodes: ['5411', '541']})]}],
    ['mccCode', {merchants: [buildMerchant({mccCode: 5411})]}],
    [null, {cards: [null]}],
  ])('is reported with the field %p', (field, collections) => {
    expect(getErrorCause(buildText(collections))).toMatchObject({field});
  });

  it('is reported without a name that is itself invalid', () => {
    const cards = [buildCard({name: 'x'.repeat(41)})];

    expect(getErrorCause(buildText({cards})).record.name).toBeNull();
  });
});

describe('conflicting records', () => {
  it.each([
    ['cards', buildCard],
    ['categories', buildCategory],
    ['merchants', buildMerchant],
  ])('reports a duplicate id in %s', (collection, buildRecord) => {
    const records = ['A', 'B'].map(name => buildRecord({id: 'same', name}));

    expect(getErrorCause(buildText({[collection]: records}))).toEqual({
      type: 'duplicateId',
      record: {collection, recordNumber: 2, name: 'B'},
    });
  });

  it.each([
    ['categories', buildCategory],
    ['merchants', buildMerchant],
  ])('reports a duplicate normalised name in %s', (collection, buildRecord) => {
    const records = ['Café', 'CAFE'].map(name => buildRecord({name}));

    expect(getErrorCause(buildText({[collection]: records}))).toEqual({
      type: 'duplicateName',
      record: {collection, recordNumber: 2, name: 'CAFE'},
    });
  });

  it('reports a category without its card', () => {
    const categories = [buildCategory({name: 'Taxi', cardId: 'absent'})];

    expect(getErrorCause(buildText({categories}))).toEqual({
      type: 'missingCard',
      record: {collection: 'categories', recordNumber: 1, name: 'Taxi'},
    });
  });
});

describe.each([
  ['cards', 100, 'cardLimit', buildCard],
  ['categories', 50, 'categoryLimit', buildCategory],
  ['merchants', 1000, 'merchantLimit', buildMerchant],
])('the limit on %s', (collection, maxCount, type, buildRecord) => {
  it(`accepts ${maxCount}`, () => {
    const text = buildText({[collection]: buildRecords(maxCount, buildRecord)});

    expect(getErrorCause(text)).toBeNull();
  });

  it('refuses one more', () => {
    const records = buildRecords(maxCount + 1, buildRecord);

    expect(getErrorCause(buildText({[collection]: records}))).toEqual({
      type,
      maxCount,
    });
  });
});

describe('size limits', () => {
  it('refuses data that would not fit in storage', () => {
    const categories = [buildCategory({id: 'x'.repeat(20 * 1024 * 1024)})];

    expect(getErrorCause(buildText({categories}))).toEqual({
      type: 'storageLimit',
      maxMegabytes: 20,
    });
  });

  it('refuses a valid backup padded past 50 MB', () => {
    expect(getErrorCause(buildText().padEnd(MAX_BACKUP_BYTES + 1))).toEqual({
      type: 'tooLarge',
      maxMegabytes: 50,
    });
  });
});
