import {
  buildCategoryDraft,
  buildSeries,
  buildUserData,
  CHANGE_CONTEXT,
} from '@test/changeFactories';
import {buildCards, buildCategory} from '@test/factories';
import {updateCategory} from './updateCategory';

const SERIES = buildSeries('2027-02', '2027-03', '2027-04', '2027-05');
const [FEBRUARY, MARCH, APRIL, MAY] = SERIES;

/** Edits "this and later months" from March. `rows` are sorted by month. */
function updateFromMarch(categories, overrides, repeatThroughMonth) {
  const draft = buildCategoryDraft(overrides);
  const {data, result} = updateCategory(
    buildUserData({cards: buildCards('card', 'other'), categories}),
    {id: MARCH.id, draft, scope: 'series', repeatThroughMonth},
    CHANGE_CONTEXT,
  );
  const rows = [...data.categories].sort((first, second) =>
    first.month.localeCompare(second.month),
  );
  return {rows, months: rows.map(row => row.month), result};
}

describe('fields', () => {
  it.each([
    {name: 'Food'},
    {icon: 'basket'},
    {percent: 7},
    {status: 'capReached'},
    {note: 'Up to 1,500'},
    {mccCodes: ['5411']},
    {mccRanges: [{start: '3000', end: '3299'}]},
  ])('%j reaches later months and not earlier ones', overrides => {
    const {rows} = updateFromMarch(
      [FEBRUARY, MARCH, APRIL],
      overrides,
      '2027-04',
    );

    expect(rows).toEqual([
      FEBRUARY,
      {...MARCH, ...overrides},
      {...APRIL, ...overrides},
    ]);
  });

  it("editing the percent does not spread this month's status", () => {
    const categories = [{...MARCH, status: 'capReached'}, APRIL];

    const {rows} = updateFromMarch(
      categories,
      {status: 'capReached', percent: 7},
      '2027-04',
    );

    expect(rows[1]).toMatchObject({percent: 7, status: 'active'});
  });

  it("editing the name keeps a later month's own rate and codes", () => {
    const april = {...APRIL, percent: 10, mccCodes: ['5499']};

    const {rows} = updateFromMarch([MARCH, april], {name: 'Food'}, '2027-04');

    expect(rows[1]).toEqual({...april, name: 'Food'});
  });

  it('a later category of the same name outside the series is unchanged', () => {
    const copy = buildCategory({month: '2027-06', source: 'copied'});

    expect(
      updateFromMarch([...SERIES, copy], {percent: 7}, '2027-05').rows,
    ).toContain(copy);
  });

  it('renaming skips a later month that has the new name', () => {
    const food = buildCategory({name: 'Food', month: '2027-04'});

    const {rows, result} = updateFromMarch(
      [MARCH, APRIL, MAY, food],
      {name: 'Food'},
      '2027-05',
    );

    expect(rows).toEqual([
      {...MARCH, name: 'Food'},
      APRIL,
      food,
      {...MAY, name: 'Food'},
    ]);
    expect(result.skippedCount).toBe(1);
  });
});

describe('length', () => {
  it.each([
    ['2027-04', ['2027-02', '2027-03', '2027-04']],
    [null, ['2027-02', '2027-03']],
  ])(
    'repeating through %p shortens the series to %j',
    (repeatThroughMonth, expected) => {
      expect(updateFromMarch(SERIES, {}, repeatThroughMonth).months).toEqual(
        expected,
      );
    },
  );

  it('a later month extends the series with the edited fields', () => {
    const {rows} = updateFromMarch(SERIES, {percent: 7}, '2027-06');

    expect(rows.at(-1)).toMatchObject({
      month: '2027-06',
      percent: 7,
      seriesId: 'series',
    });
  });

  it('extending skips and counts months that have the name', () => {
    const categories = [...SERIES, buildCategory({month: '2027-06'})];

    expect(updateFromMarch(categories, {}, '2027-07').result).toEqual({
      addedCount: 1,
      skippedCount: 1,
    });
  });

  it('a deleted month stays deleted', () => {
    expect(
      updateFromMarch([MARCH, MAY], {percent: 7}, '2027-05').months,
    ).toEqual(['2027-03', '2027-05']);
  });
});

describe('moving', () => {
  it.each([
    ['2027-04', '2027-06', ['2027-04', '2027-05', '2027-06']],
    ['2027-02', '2027-04', ['2027-02', '2027-03', '2027-04']],
    ['2027-08', '2027-09', ['2027-08', '2027-09']],
  ])(
    'a March to May series moves to run from %s through %s',
    (month, lastMonth, expected) => {
      const {rows, months} = updateFromMarch(
        [MARCH, APRIL, MAY],
        {month},
        lastMonth,
      );

      expect(months).toEqual(expected);
      expect(new Set(rows.map(row => row.seriesId)).size).toBe(1);
    },
  );

  it('months that move to another card become a series of their own', () => {
    const {rows} = updateFromMarch(
      [FEBRUARY, MARCH, APRIL],
      {cardId: 'other'},
      '2027-04',
    );

    const {seriesId} = rows[1];
    expect(seriesId).toMatch(/^created-/);
    expect(rows).toMatchObject([
      FEBRUARY,
      {cardId: 'other', seriesId},
      {cardId: 'other', seriesId},
    ]);
  });
});
