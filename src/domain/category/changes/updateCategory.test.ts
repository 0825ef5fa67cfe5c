import {
  buildCategoryDraft,
  buildNumberedCategories,
  buildSeries,
  buildUserData,
  CHANGE_CONTEXT,
  getErrorCode,
} from '@test/changeFactories';
import {buildCategory} from '@test/factories';
import {updateCategory} from './updateCategory';

function updateMarch(categories, overrides, repeatThroughMonth = null) {
  const draft = buildCategoryDraft(overrides);
  return updateCategory(
    buildUserData({categories}),
    {id: '2027-03', draft, scope: 'month', repeatThroughMonth},
    CHANGE_CONTEXT,
  ).data.categories;
}

describe('a single category', () => {
  const march = buildCategory({id: '2027-03', source: 'screenshot'});

  it('keeps its id, source, creation time and index', () => {
    const taxi = buildCategory({name: 'Taxi'});

    expect(updateMarch([march, taxi], {percent: 7})).toEqual([
      {...march, percent: 7},
      taxi,
    ]);
  });

  it('can change the case of its own name', () => {
    expect(updateMarch([march], {name: 'GROCERIES'})[0].name).toBe('GROCERIES');
  });

  it.each([{name: 'Taxi'}, {month: '2027-04'}])(
    'cannot become a duplicate through %j',
    overrides => {
      const categories = [march, buildCategory(overrides)];

      expect(getErrorCode(() => updateMarch(categories, overrides))).toBe(
        'duplicateName',
      );
    },
  );

  it('can be edited in a full month', () => {
    expect(
      updateMarch([march, ...buildNumberedCategories(49)], {name: 'Food'})[0]
        .name,
    ).toBe('Food');
  });

  it('cannot move into a full month', () => {
    const categories = [
      march,
      ...buildNumberedCategories(50, {month: '2027-04'}),
    ];

    expect(
      getErrorCode(() => updateMarch(categories, {month: '2027-04'})),
    ).toBe('categoryLimit');
  });

  it('cannot move to a missing card', () => {
    expect(getErrorCode(() => updateMarch([march], {cardId: 'deleted'}))).toBe(
      'notFound',
    );
  });

  it('starts a series when repeated', () => {
    const categories = updateMarch([march], {percent: 7}, '2027-04');

    const {seriesId} = categories[0];
    expect(seriesId).not.toBeNull();
    expect(categories[1]).toMatchObject({
      month: '2027-04',
      percent: 7,
      seriesId,
    });
  });
});

describe('one month of a series', () => {
  const series = buildSeries('2027-02', '2027-03', '2027-04');

  it.each([null, '2027-04'])(
    'changes alone when repeated through %p',
    repeatThroughMonth => {
      expect(updateMarch(series, {percent: 7}, repeatThroughMonth)).toEqual([
        series[0],
        {...series[1], percent: 7},
        series[2],
      ]);
    },
  );

  it('leaves the series when moved', () => {
    expect(updateMarch(series, {month: '2027-08'}, '2027-04')).toEqual([
      series[0],
      {...series[1], month: '2027-08', seriesId: null},
      series[2],
    ]);
  });

  it('extends the series without spreading its own fields', () => {
    expect(updateMarch(series, {percent: 7}, '2027-05')[3]).toMatchObject({
      month: '2027-05',
      percent: 5,
      seriesId: 'series',
    });
  });
});
