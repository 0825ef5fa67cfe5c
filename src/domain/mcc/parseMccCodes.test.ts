import {parseMccCodes} from './parseMccCodes';

describe('codes', () => {
  it.each([
    ['commas', '5411,5812'],
    ['semicolons', '5411; 5812'],
    ['slashes', '5411/5812'],
    ['spaces', ' 5411  5812 '],
    ['line breaks', '5411\r\n5812\n'],
    ['non-breaking spaces', '5411\u00A05812\u202F'],
    ['invisible marks', '\u200E5411\u200B, \uFEFF5812'],
    ['a trailing separator', '5411, 5812,'],
    ['a trailing full stop', '5411, 5812.'],
    ['quotes and brackets', '["5411", «5812»]'],
    ['bullets', '• 5411\n• 5812'],
    ['dashes as bullets', '- 5411\n - 5812'],
    ['a conjunction', '5411 и 5812'],
    ['a label', 'MCC codes: 5411, mcc5812'],
    ['a Cyrillic label', 'МСС-коды — 5411, 5812'],
  ])('reads a list with %s', (_, text) => {
    expect(parseMccCodes(text)).toEqual({
      codes: ['5411', '5812'],
      ranges: [],
      invalidTokens: [],
    });
  });

  it('sorts codes and removes duplicates', () => {
    expect(parseMccCodes('5812 0742 5812').codes).toEqual(['0742', '5812']);
  });

  it('returns nothing for text with only separators', () => {
    expect(parseMccCodes(' ,\n')).toEqual({
      codes: [],
      ranges: [],
      invalidTokens: [],
    });
  });
});

describe('ranges', () => {
  it.each([
    '3000-3299',
    '3000–3299',
    '3000 — 3299',
    '3000\u20113299',
    '3000 \u22123299',
    '3000\u00A0–\u00A03299.',
    '3000–\n3299',
    '(MCC 3000--3299)',
    'с 3000 по 3299',
    'от 3000 до 3299 включительно',
    '3000 to 3299',
  ])('reads %j as one range', text => {
    expect(parseMccCodes(text)).toEqual({
      codes: [],
      ranges: [{start: '3000', end: '3299'}],
      invalidTokens: [],
    });
  });

  it('expands a range of fewer than 5 codes', () => {
    expect(parseMccCodes('5811–5814')).toMatchObject({
      codes: ['5811', '5812', '5813', '5814'],
      ranges: [],
    });
  });

  it('merges overlapping and adjacent parts', () => {
    expect(parseMccCodes('3100-3299, 3300, 3000-3150, 3007')).toMatchObject({
      codes: [],
      ranges: [{start: '3000', end: '3300'}],
    });
  });

  it('collapses a list of every code into one range', () => {
    const text = Array.from({length: 10_000}, (_, index) =>
      String(index).padStart(4, '0'),
    ).join(', ');

    expect(parseMccCodes(text).ranges).toEqual([{start: '0000', end: '9999'}]);
  });
});

describe('invalid tokens', () => {
  it.each([
    '541',
    '54111',
    '54a1',
    '54.11',
    'Taxi',
    '3299 – 3000',
    '3000-329',
    '3000-',
    '3000-3100-3200',
  ])('reports %j as typed and keeps the other codes', token => {
    expect(parseMccCodes(`5411, ${token}, 5812`)).toEqual({
      codes: ['5411', '5812'],
      ranges: [],
      invalidTokens: [token],
    });
  });

  it('reports a caption and keeps its code', () => {
    expect(parseMccCodes('5411 – Groceries')).toMatchObject({
      codes: ['5411'],
      invalidTokens: ['Groceries'],
    });
  });

  it('reports a repeated token once', () => {
    expect(parseMccCodes('abc 12 abc').invalidTokens).toEqual(['abc', '12']);
  });
});
