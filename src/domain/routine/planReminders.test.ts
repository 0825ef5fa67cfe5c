import {buildCard} from '@test/factories';
import {
  buildCategoriesByMonth,
  CARDS,
  type CategoryRow,
} from '@test/rankingFactories';
import {listMonths} from '../month/month';
import {planReminders} from './planReminders';

const INPUT = {
  cards: CARDS,
  categoriesByMonth: buildCategoriesByMonth({'2027-03': [['A', 'Taxi', 5]]}),
  dayOfMonth: 28,
  now: new Date(2027, 2, 10),
};

const SERIES_ROW: CategoryRow = ['B', 'Fuel', 5, {seriesId: 'series'}];

function repeatSeriesThrough(lastMonth: string) {
  return Object.fromEntries(
    listMonths('2027-03', lastMonth).map(month => [month, [SERIES_ROW]]),
  );
}

it('reminds at 10:00 about the next month', () => {
  expect(planReminders(INPUT)[0]).toEqual({
    date: new Date(2027, 2, 28, 10),
    targetMonth: '2027-04',
  });
});

it('reminds about the same month on an early day', () => {
  expect(planReminders({...INPUT, dayOfMonth: 1})[0]).toEqual({
    date: new Date(2027, 3, 1, 10),
    targetMonth: '2027-04',
  });
});

it('uses the last day of a shorter month', () => {
  expect(planReminders({...INPUT, dayOfMonth: 31}).at(-1)?.date).toEqual(
    new Date(2028, 1, 29, 10),
  );
});

it('starts next month once the time has passed', () => {
  const [reminder] = planReminders({...INPUT, now: new Date(2027, 2, 28, 10)});
  expect(reminder?.date).toEqual(new Date(2027, 3, 28, 10));
});

it('skips a month that is entered', () => {
  const categoriesByMonth = buildCategoriesByMonth({
    '2027-04': [['A', 'Taxi', 5]],
  });
  expect(planReminders({...INPUT, categoriesByMonth})[0]?.targetMonth).toBe(
    '2027-05',
  );
});

it('skips a month that the card skips', () => {
  const cards = [buildCard({id: 'A', skippedMonths: ['2027-04']})];
  expect(planReminders({...INPUT, cards})[0]?.targetMonth).toBe('2027-05');
});

it('waits for the end of a series', () => {
  const categoriesByMonth = buildCategoriesByMonth(
    repeatSeriesThrough('2027-06'),
  );
  expect(planReminders({...INPUT, categoriesByMonth})[0]?.targetMonth).toBe(
    '2027-07',
  );
});

it("keeps reminding about a card for a year, despite another card's standing rate", () => {
  const categoriesByMonth = buildCategoriesByMonth({
    '2027-02': [['A', 'Taxi', 5]],
    ...repeatSeriesThrough('2028-03'),
  });
  expect(planReminders({...INPUT, categoriesByMonth})).toHaveLength(12);
});
