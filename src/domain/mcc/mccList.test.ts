import {
  countMccChips,
  countMccCodes,
  formatMccRange,
  includesMccCode,
  mergeMccLists,
} from './mccList';

const airlineList = {
  mccCodes: ['4511', '4582'],
  mccRanges: [{start: '3000', end: '3299'}],
};

describe('includesMccCode', () => {
  it.each(['4511', '3000', '3007', '3299'])('finds %s', code => {
    expect(includesMccCode(airlineList, code)).toBe(true);
  });

  it.each(['2999', '3300', '4512'])('does not find %s', code => {
    expect(includesMccCode(airlineList, code)).toBe(false);
  });
});

describe('countMccCodes', () => {
  it('includes the codes inside ranges', () => {
    expect(countMccCodes(airlineList)).toBe(302);
  });

  it('counts a code that a range also covers once', () => {
    expect(countMccCodes({...airlineList, mccCodes: ['3007']})).toBe(300);
  });
});

it('countMccChips counts a range as one chip', () => {
  expect(countMccChips(airlineList)).toBe(3);
});

describe('mergeMccLists', () => {
  it('keeps 4 consecutive codes as codes', () => {
    const list = {mccCodes: ['0741', '0742', '0743', '0744'], mccRanges: []};

    expect(mergeMccLists(list)).toEqual(list);
  });

  it('joins 5 consecutive codes of different lists into a range', () => {
    expect(
      mergeMccLists(
        {mccCodes: ['5815', '5811', '5813'], mccRanges: []},
        {mccCodes: ['5812', '5814'], mccRanges: []},
      ),
    ).toEqual({mccCodes: [], mccRanges: [{start: '5811', end: '5815'}]});
  });

  it('drops codes and ranges that another range covers', () => {
    expect(
      mergeMccLists(airlineList, {
        mccCodes: ['3007'],
        mccRanges: [{start: '3100', end: '3200'}],
      }),
    ).toEqual(airlineList);
  });

  it('keeps ranges apart when one code between them is missing', () => {
    const list = {
      mccCodes: [],
      mccRanges: [
        {start: '3351', end: '3398'},
        {start: '3400', end: '3410'},
      ],
    };

    expect(mergeMccLists(list)).toEqual(list);
  });
});

it('formatMccRange joins the bounds with an en dash', () => {
  expect(formatMccRange({start: '3000', end: '3299'})).toBe('3000–3299');
});
