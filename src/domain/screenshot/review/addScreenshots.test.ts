import {addScreenshot, buildReview} from '@test/reviewFactories';
import {addBlankRow, editRow} from './review';
import {isRowChecked, parseRow} from './reviewRow';

function describeRows({rows}) {
  return rows.map(parseRow).map(({draft}) => `${draft.name} ${draft.percent}`);
}

it('appends only the rows that an overlapping screenshot adds', () => {
  const review = addScreenshot(
    buildReview('Cafes 7%', 'Taxi 3%'),
    'TAXI 3%',
    'Books 5%',
  );

  expect(describeRows(review)).toEqual(['Cafes 7', 'Taxi 3', 'Books 5']);
});

it('keeps a corrected row when its original text is read again', () => {
  const review = editRow(buildReview('Cafes 7%'), 1, {
    name: 'Coffee',
    percentText: '8',
  });

  expect(describeRows(addScreenshot(review, 'Cafes 7%'))).toEqual(['Coffee 8']);
});

it('keeps a row unchecked when it is read again', () => {
  const review = editRow(buildReview('Cafes 7%'), 1, {isChecked: false});

  expect(addScreenshot(review, 'Cafes 7%').rows.map(isRowChecked)).toEqual([
    false,
  ]);
});

it('does not repeat a row that was added by hand', () => {
  const review = editRow(addBlankRow(buildReview()), 1, {
    name: 'Books',
    percentText: '5',
  });

  expect(describeRows(addScreenshot(review, 'Books 5%'))).toEqual(['Books 5']);
});

it('replaces other text once its percent is read', () => {
  const review = addScreenshot(buildReview('Pharmacies'), 'Pharmacies 5%');

  expect(describeRows(review)).toEqual(['Pharmacies 5']);
});

it('keeps both readings of a name whose percents differ', () => {
  const review = addScreenshot(buildReview('Cafes 7%'), 'Cafes 1%');

  expect(describeRows(review)).toEqual(['Cafes 7', 'Cafes 1']);
});

it('gives every row its own id', () => {
  const review = addScreenshot(
    addBlankRow(buildReview('Cafes 7%')),
    'Taxi 3%',
    'Books 5%',
  );

  expect(review.rows.map(({id}) => id)).toEqual([1, 2, 3, 4]);
});

it('keeps the heading of an earlier screenshot', () => {
  const review = buildReview('Choose 3 categories for April', 'Cafes 7%');

  expect(addScreenshot(review, 'Taxi 3%')).toMatchObject({
    headingMonths: ['2027-04'],
    selectionLimit: 3,
  });
});
