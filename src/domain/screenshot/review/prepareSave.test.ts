import {buildReview} from '@test/reviewFactories';
import {prepareSave} from './prepareSave';
import {confirmSelection, editRow, setTargetMonth} from './review';
import {suggestRows} from './suggestRows';

it('requests the checked rows for the target', () => {
  const review = editRow(buildReview('Cafes 7%', 'Taxi 3%'), 1, {
    isChecked: false,
  });

  expect(prepareSave(review, [])).toEqual({
    type: 'save',
    request: {
      cardId: 'card',
      month: '2027-03',
      rows: [{name: 'Taxi', percent: 3, icon: 'taxi', status: 'active'}],
    },
  });
});

describe('invalid rows', () => {
  it('blocks both checked rows of one name', () => {
    const review = editRow(buildReview('Cafes 7%', 'Taxi 3%'), 2, {
      name: ' cafés',
    });

    expect(prepareSave(review, [])).toEqual({
      type: 'fixFields',
      fields: [
        {rowId: 1, field: 'name'},
        {rowId: 2, field: 'name'},
      ],
    });
  });

  it('blocks a checked row that has no percent', () => {
    const review = editRow(buildReview('Partner offers'), 1, {isChecked: true});

    expect(prepareSave(review, [])).toEqual({
      type: 'fixFields',
      fields: [{rowId: 1, field: 'percent'}],
    });
  });

  it('ignores an unchecked row', () => {
    const review = editRow(buildReview('Cafes 7%', 'Taxi 3%'), 2, {
      name: 'Cafes',
      percentText: 'x',
      isChecked: false,
    });

    expect(prepareSave(review, []).type).toBe('save');
  });
});

describe('month question', () => {
  it.each([
    ['Cashback for April', 'askMonth'],
    ['Cashback for March', 'save'],
  ])('under "%s" in March, the step is %s', (heading, expected) => {
    expect(prepareSave(buildReview(heading, 'Cafes 7%'), []).type).toBe(
      expected,
    );
  });

  it.each(['2027-03', '2027-04'])('saves to the answer %s', month => {
    const review = setTargetMonth(
      buildReview('Cashback for April', 'Cafes 7%'),
      month,
    );

    expect(prepareSave(review, [])).toMatchObject({request: {month}});
  });
});

describe('selection question', () => {
  const review = buildReview(
    'Cafes 7%',
    'Taxi 3%',
    'Books 5%',
    'Choose 2 categories',
  );

  it('is asked when more rows are checked than the heading allows', () => {
    expect(prepareSave(review, []).type).toBe('askSelection');
  });

  it('is not asked within the limit', () => {
    expect(prepareSave(editRow(review, 1, {isChecked: false}), []).type).toBe(
      'save',
    );
  });

  it('accepts an answer above the limit', () => {
    expect(prepareSave(confirmSelection(review, [1, 2, 3]), []).type).toBe(
      'save',
    );
  });

  it('accepts a higher limit given to "Help me choose"', () => {
    expect(prepareSave(suggestRows(review, 3, []), []).type).toBe('save');
  });
});
