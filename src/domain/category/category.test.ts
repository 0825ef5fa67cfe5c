import {buildCategory} from '@test/factories';
import {categorySchema, percentSchema} from './category';

function listCodes(count) {
  return Array.from({length: count}, (_, index) => String(5000 + index * 2));
}

it('accepts every percent from 0.1 to 100 in steps of 0.1', () => {
  const percents = Array.from({length: 1000}, (_, index) => (index + 1) / 10);

  expect(
    percents.filter(percent => !percentSchema.safeParse(percent).success),
  ).toEqual([]);
});

it.each([
  {percent: 0},
  {percent: 100.1},
  {percent: 1.25},
  {name: ' '},
  {month: '2027-13'},
  {mccCodes: ['541']},
  {mccRanges: [{start: '3299', end: '3000'}]},
  {status: 'paused'},
])('refuses a category with %j', overrides => {
  expect(categorySchema.safeParse(buildCategory(overrides)).success).toBe(
    false,
  );
});

it('removes duplicate codes', () => {
  const category = buildCategory({mccCodes: ['5411', '5499', '5411']});

  expect(categorySchema.parse(category).mccCodes).toEqual(['5411', '5499']);
});

it.each([
  [199, true],
  [200, false],
])(
  'counts %i codes and a range together against the chip limit',
  (codeCount, isValid) => {
    const category = buildCategory({
      mccCodes: listCodes(codeCount),
      mccRanges: [{start: '3000', end: '3299'}],
    });

    expect(categorySchema.safeParse(category).success).toBe(isValid);
  },
);

it('does not count duplicate codes against the chip limit', () => {
  const category = buildCategory({mccCodes: [...listCodes(200), '5000']});

  expect(categorySchema.safeParse(category).success).toBe(true);
});

it('gives absent optional fields their defaults', () => {
  const {mccRanges, status, note, seriesId, ...requiredFields} =
    buildCategory();

  expect(categorySchema.parse(requiredFields)).toMatchObject({
    mccRanges: [],
    status: 'active',
    note: null,
    seriesId: null,
  });
});
