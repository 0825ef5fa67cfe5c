import {
  buildCategoryDraft,
  buildNumberedCategories,
  buildSeries,
  buildUserData,
  CHANGE_CONTEXT,
  getErrorCode,
} from '@test/changeFactories';
import {buildCategory} from '@test/factories';
import {
  addCategory,
  deleteCategory,
  setCategoryStatus,
} from './categoryChanges';

describe('addCategory', () => {
  function addDraft(categories, overrides = {}, repeatThroughMonth = null) {
    const request = {draft: buildCategoryDraft(overrides), repeatThroughMonth};
    return addCategory(buildUserData({categories}), request, CHANGE_CONTEXT);
  }

  it.each([null, '2027-03', '2027-01'])(
    'adds one manual row in March when repeated through %p',
    repeatThroughMonth => {
      expect(
        addDraft([], {}, repeatThroughMonth).data.categories,
      ).toMatchObject([{month: '2027-03', source: 'manual', seriesId: null}]);
    },
  );

  it.each([
    ['Fast food', ' FAST  FOOD'],
    ['Café', 'cafe'],
    ['Пятёрочка', 'Пятерочка'],
    ['Цветы', 'Цв\u0065ты'],
  ])('with %j saved, refuses %j as a duplicate', (savedName, name) => {
    const categories = [buildCategory({name: savedName})];

    expect(getErrorCode(() => addDraft(categories, {name}))).toBe(
      'duplicateName',
    );
  });

  it.each([{month: '2027-04'}, {cardId: 'other'}])(
    'allows a name that is saved with %j',
    overrides => {
      expect(addDraft([buildCategory(overrides)]).result.addedCount).toBe(1);
    },
  );

  it.each([
    [49, null],
    [50, 'categoryLimit'],
  ])('after %i categories gives the error %p', (count, expected) => {
    expect(getErrorCode(() => addDraft(buildNumberedCategories(count)))).toBe(
      expected,
    );
  });

  it.each([
    [{cardId: 'deleted'}, 'notFound'],
    [{percent: 1.25}, 'invalidValue'],
  ])('refuses %j with %s', (overrides, expected) => {
    expect(getErrorCode(() => addDraft([], overrides))).toBe(expected);
  });

  it('links repeated months as one series', () => {
    const {categories} = addDraft([], {month: '2027-11'}, '2028-01').data;

    const {seriesId} = categories[0];
    expect(seriesId).not.toBeNull();
    expect(categories).toMatchObject([
      {month: '2027-11', seriesId},
      {month: '2027-12', seriesId},
      {month: '2028-01', seriesId},
    ]);
  });

  it('skips and counts later months that have the name', () => {
    const {result} = addDraft(
      [buildCategory({month: '2027-04'})],
      {},
      '2027-05',
    );

    expect(result).toEqual({addedCount: 2, skippedCount: 1});
  });

  it('does not repeat a reached cap', () => {
    const {data} = addDraft([], {status: 'capReached'}, '2027-04');

    expect(data.categories.map(row => row.status)).toEqual([
      'capReached',
      'active',
    ]);
  });
});

describe('changes within a series', () => {
  const data = buildUserData({
    categories: [
      ...buildSeries('2027-02', '2027-03', '2027-04'),
      buildCategory({id: 'otherSeries', month: '2027-05', seriesId: 'other'}),
    ],
  });

  it.each([
    ['month', ['2027-02', '2027-04', 'otherSeries']],
    ['series', ['2027-02', 'otherSeries']],
  ])('deleting March in the %s scope leaves %j', (scope, expected) => {
    const {categories} = deleteCategory(data, {id: '2027-03', scope});

    expect(categories.map(row => row.id)).toEqual(expected);
  });

  it.each([
    ['month', ['active', 'capReached', 'active', 'active']],
    ['series', ['active', 'capReached', 'capReached', 'active']],
  ])('marking March in the %s scope gives %j', (scope, expected) => {
    const {categories} = setCategoryStatus(data, {
      id: '2027-03',
      status: 'capReached',
      scope,
    });

    expect(categories.map(row => row.status)).toEqual(expected);
  });

  it('categories outside any series do not form one', () => {
    const march = buildCategory({month: '2027-03'});
    const april = buildCategory({month: '2027-04'});

    const {categories} = deleteCategory(
      buildUserData({categories: [march, april]}),
      {id: march.id, scope: 'series'},
    );

    expect(categories).toEqual([april]);
  });
});
