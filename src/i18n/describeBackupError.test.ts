import {buildCard, buildCategory, buildMerchant} from '@test/factories';
import {describeBackupError} from './describeBackupError';
import {i18n} from './i18n';
import {en} from './locales/en';

const record = {collection: 'categories', recordNumber: 2, name: 'Taxi'};
const unnamedRecord = {collection: 'cards', recordNumber: 1, name: null};

it.each([
  [{type: 'notJson'}, "isn't a JSON file"],
  [{type: 'notUtf8'}, "isn't UTF-8 text"],
  [{type: 'truncated'}, 'cut short'],
  [{type: 'notBackup'}, "isn't a Whichback backup"],
  [{type: 'newerVersion', schemaVersion: 2}, 'Update the app'],
  [
    {type: 'invalidValue', record, field: 'percent'},
    'Category no. 2 (“Taxi”) has a missing or invalid percentage.',
  ],
  [
    {type: 'invalidValue', record: unnamedRecord, field: null},
    'Card no. 1 is damaged.',
  ],
  [{type: 'duplicateId', record}, '(“Taxi”) has the same ID'],
  [{type: 'duplicateName', record}, '(“Taxi”) has the same name'],
  [{type: 'missingCard', record}, '(“Taxi”) belongs to a card'],
  [{type: 'cardLimit', maxCount: 100}, 'more than 100 cards'],
  [{type: 'categoryLimit', maxCount: 50}, 'more than 50 categories'],
  [{type: 'merchantLimit', maxCount: 1000}, 'more than 1000 shops'],
  [{type: 'storageLimit', maxMegabytes: 20}, 'more than 20 MB'],
  [{type: 'tooLarge', maxMegabytes: 50}, 'over 50 MB'],
])('describes %j', (cause, expectedText) => {
  expect(describeBackupError(cause, i18n.getFixedT('en'))).toContain(
    expectedText,
  );
});

it('names the record and the field in Russian', () => {
  const cause = {type: 'invalidValue', record, field: 'percent'};

  expect(describeBackupError(cause, i18n.getFixedT('ru'))).toBe(
    'Категория № 2 («Taxi»): поле «процент» пропущено или заполнено неверно.',
  );
});

it('has a label for every field of a record', () => {
  const fields = Object.keys({
    ...buildCard(),
    ...buildCategory(),
    ...buildMerchant(),
  });

  expect(Object.keys(en.backup.fields).sort()).toEqual(fields.sort());
});
