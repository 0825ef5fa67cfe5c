import {isDeepStrictEqual} from 'node:util';
import fc from 'fast-check';

import {CHANGE_CONTEXT} from '@test/changeFactories';
import {buildCard, buildCategory} from '@test/factories';
import {addCard, setMonthSkipped} from '../card/cardChanges';
import {CATEGORY_STATUSES} from '../category/category';
import {addCategory} from '../category/changes/categoryChanges';
import {formatMccCode} from '../mcc/mccCode';
import {addMerchant} from '../merchant/merchantChanges';
import {addMonths} from '../month/month';
import {isOverStorageLimit} from '../userData/limits';
import {EMPTY_USER_DATA} from '../userData/userData';
import {ValidationError} from '../userData/ValidationError';
import {MAX_BACKUP_BYTES} from './assertBackupSize';
import {parseBackup} from './parseBackup';
import {serializeBackup} from './serializeBackup';

const textArbitrary = fc.oneof(
  fc.constantFrom('Café', 'CAFE', 'Такси', '__proto__', '\ufffd', 'a\ud83d'),
  fc.string({maxLength: 45, size: 'max'}),
  fc.string({unit: 'binary'}),
);
const monthArbitrary = fc.constantFrom('2026-12', '2027-01', '2027-03');
const codeArbitrary = fc.nat(9999).map(formatMccCode);

const cardArbitrary = fc.record({
  name: textArbitrary,
  bank: fc.option(textArbitrary),
  last4: fc.option(codeArbitrary),
  color: fc.stringMatching(/^#[0-9a-f]{6}$/),
  note: fc.option(textArbitrary),
});
const categoryArbitrary = fc.record({
  month: monthArbitrary,
  name: textArbitrary,
  icon: fc.constantFrom('cart', 'taxi'),
  percent: fc.integer({min: 1, max: 1000}).map(tenths => tenths / 10),
  mccCodes: fc.array(codeArbitrary),
  mccRanges: fc.array(codeArbitrary.map(start => ({start, end: '9999'}))),
  status: fc.constantFrom(...CATEGORY_STATUSES),
  note: fc.option(textArbitrary),
});
const merchantArbitrary = fc.record({
  name: textArbitrary,
  mccCode: fc.option(codeArbitrary),
  categoryKey: fc.constantFrom('groceries', 'taxi'),
});
const userInputArbitrary = fc.record({
  cards: fc.array(cardArbitrary),
  categories: fc.array(fc.tuple(categoryArbitrary, fc.option(monthArbitrary))),
  merchants: fc.array(merchantArbitrary),
  skippedMonth: monthArbitrary,
});

/** Returns the data that the app's own change functions make of `input`. */
function applyUserInput(input) {
  let data = EMPTY_USER_DATA;

  function tryChange(change, request) {
    try {
      data = change(data, request, CHANGE_CONTEXT).data;
    } catch (error) {
      if (!(error instanceof ValidationError)) {
        throw error;
      }
    }
  }

  input.cards.forEach(draft => tryChange(addCard, draft));
  input.merchants.forEach(draft => tryChange(addMerchant, draft));
  for (const {id: cardId} of data.cards) {
    for (const [draft, repeatThroughMonth] of input.categories) {
      tryChange(addCategory, {draft: {...draft, cardId}, repeatThroughMonth});
    }
    const request = {cardId, month: input.skippedMonth, isSkipped: true};
    data = setMonthSkipped(data, request, CHANGE_CONTEXT);
  }
  return data;
}

/** Returns data with the longest categories, 50 to a month. */
function buildLargeData(categoryCount) {
  const mccCodes = Array.from({length: 200}, (_, code) => formatMccCode(code));
  const categories = Array.from({length: categoryCount}, (_, index) =>
    buildCategory({
      month: addMonths('2000-01', Math.floor(index / 50)),
      name: String(index).padEnd(40, 'я'),
      note: '₽'.repeat(80),
      mccCodes,
    }),
  );
  return {cards: [buildCard()], categories, merchants: []};
}

function canStoreData(data) {
  return !isOverStorageLimit(
    Object.values(data).map(records => JSON.stringify(records)),
  );
}

describe('serializeBackup', () => {
  it('writes the version and the three collections only', () => {
    expect(serializeBackup({...EMPTY_USER_DATA, settings: {}})).toBe(
      '{"schemaVersion":1,"cards":[],"categories":[],"merchants":[]}',
    );
  });

  it('exports whatever the app accepts to a file that imports unchanged', () => {
    fc.assert(
      fc.property(userInputArbitrary.map(applyUserInput), data => {
        const file = Buffer.from(serializeBackup(data));

        expect(parseBackup(file.toString())).toEqual({
          schemaVersion: 1,
          ...data,
        });
      }),
      {seed: 20270308, numRuns: 200},
    );
  });
});

describe('serializeBackup at the storage limit', () => {
  const data = buildLargeData(10_800);
  const text = serializeBackup(data);

  it('is tested with data within 1% of the limit', () => {
    expect([data, buildLargeData(10_900)].map(canStoreData)).toEqual([
      true,
      false,
    ]);
  });

  it('writes a file under the import limit', () => {
    expect(Buffer.byteLength(text)).toBeLessThan(MAX_BACKUP_BYTES);
  });

  it('writes a file that imports unchanged', () => {
    const {schemaVersion, ...importedData} = parseBackup(text);

    // `toEqual` is too slow for two million codes.
    expect(isDeepStrictEqual(importedData, data)).toBe(true);
  });
});
