import {buildCard, buildCategory} from '@test/factories';
import {buildMonthChecklist} from './buildMonthChecklist';

function buildMarchChecklist(categoriesByMonth, card = buildCard()) {
  return buildMonthChecklist({
    cards: [card],
    categoriesByMonth: new Map(Object.entries(categoriesByMonth)),
    month: '2027-03',
  });
}

it('offers the previous month as the source of a pending card', () => {
  const february = [buildCategory()];

  const {pendingCards} = buildMarchChecklist({
    '2027-01': [buildCategory()],
    '2027-02': february,
  });

  expect(pendingCards).toMatchObject([
    {sourceMonth: '2027-02', sourceCategories: february},
  ]);
});

it('passes over a source month whose categories all continue as a series', () => {
  const seriesRow = buildCategory({name: 'All purchases', seriesId: 'series'});

  const {pendingCards} = buildMarchChecklist({
    '2027-01': [seriesRow, buildCategory()],
    '2027-02': [seriesRow],
    '2027-03': [seriesRow],
  });

  expect(pendingCards).toMatchObject([{sourceMonth: '2027-01'}]);
});

it('lists a card with categories in the month as ready', () => {
  const march = [buildCategory()];

  expect(
    buildMarchChecklist({'2027-02': [buildCategory()], '2027-03': march}),
  ).toMatchObject({
    pendingCards: [],
    readyCards: [{categories: march, isSkipped: false}],
  });
});

it('lists a card that skips the month as ready', () => {
  const card = buildCard({skippedMonths: ['2027-03']});

  expect(
    buildMarchChecklist({'2027-02': [buildCategory()]}, card),
  ).toMatchObject({pendingCards: [], readyCards: [{isSkipped: true}]});
});
