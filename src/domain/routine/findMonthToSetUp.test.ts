import {buildCategoriesByMonth, CARDS} from '@test/rankingFactories';
import {findMonthToSetUp} from './findMonthToSetUp';

function findMonth(today: string, enteredMonths: string[]) {
  const categoriesByMonth = buildCategoriesByMonth(
    Object.fromEntries(enteredMonths.map(month => [month, [['A', 'Taxi', 5]]])),
  );
  return findMonthToSetUp({cards: CARDS, categoriesByMonth, today});
}

it('returns the current month with the cards that need it', () => {
  expect(findMonth('2027-03-01', ['2027-02'])).toMatchObject({
    month: '2027-03',
    cards: [{name: 'A'}],
  });
});

it('returns null before the 25th when the current month is entered', () => {
  expect(findMonth('2027-12-24', ['2027-12'])).toBeNull();
});

it('returns the next month from the 25th', () => {
  expect(findMonth('2027-12-25', ['2027-12'])?.month).toBe('2028-01');
});

it('returns the current month late in it when only the next is entered', () => {
  expect(findMonth('2027-03-26', ['2027-02', '2027-04'])?.month).toBe(
    '2027-03',
  );
});
