import {buildCard, buildMerchant} from '@test/factories';
import {
  buildCategoriesByMonth,
  CARDS,
  type CategoryRow,
} from '@test/rankingFactories';
import {buildWidgetSnapshot} from './buildWidgetSnapshot';

const localization = {
  language: 'en',
  labels: {monthNames: [], noCards: 'No cards', noCategories: 'No categories'},
  formatPercent: percent => `${percent}%`,
};

function buildInput(marchRows: CategoryRow[]) {
  const categoriesByMonth = buildCategoriesByMonth({'2027-03': marchRows});
  return {
    cards: CARDS,
    merchants: [],
    categoriesByMonth,
    now: new Date(2027, 2, 10),
    localization,
  };
}

describe('cards', () => {
  it("are in the user's order, also without categories", () => {
    const {cards} = buildWidgetSnapshot({
      ...buildInput([]),
      cards: [...CARDS].reverse(),
    });
    expect(cards.map(({name}) => name)).toEqual(['A', 'B', 'C', 'D']);
  });

  it('have their active categories, highest first', () => {
    const {cards} = buildWidgetSnapshot(
      buildInput([
        ['A', 'Taxi', 3],
        ['A', 'Fuel', 5.5],
        ['A', 'Cafes', 9, {status: 'conditional'}],
      ]),
    );
    expect(cards[0]?.categories).toEqual([
      {name: 'Fuel', percent: 5.5, percentText: '5.5%'},
      {name: 'Taxi', percent: 3, percentText: '3%'},
    ]);
  });

  it('never carry the last 4 digits', () => {
    const snapshot = buildWidgetSnapshot({
      ...buildInput([['A', 'Taxi', 3]]),
      cards: [buildCard({id: 'A', last4: '4821'})],
    });
    expect(JSON.stringify(snapshot)).not.toContain('4821');
  });
});

describe('topCategories', () => {
  it('are the four highest kinds of purchase', () => {
    const {topCategories} = buildWidgetSnapshot(
      buildInput([
        ['A', 'Groceries', 8],
        ['B', 'Supermarkets', 9],
        ['A', 'Travel', 10],
        ['C', 'Taxi', 3],
        ['C', 'Fuel', 2],
        ['D', 'Books', 4],
      ]),
    );
    expect(
      topCategories.map(
        row => `${row.name} ${row.percentText} ${row.cardName}`,
      ),
    ).toEqual(['Travel 10% A', 'Supermarkets 9% B', 'Books 4% D', 'Taxi 3% C']);
  });

  it('include the base rate', () => {
    const {topCategories} = buildWidgetSnapshot(
      buildInput([['A', 'All purchases', 1]]),
    );
    expect(topCategories).toMatchObject([{name: 'All purchases', percent: 1}]);
  });

  it('name the best card at a saved merchant that has an offer', () => {
    const {topCategories} = buildWidgetSnapshot({
      ...buildInput([
        ['A', 'Zorblat', 3],
        ['B', 'Groceries', 5],
      ]),
      merchants: [buildMerchant({name: 'Zorblat', categoryKey: 'groceries'})],
    });
    expect(topCategories[0]).toMatchObject({name: 'Zorblat', cardName: 'B'});
  });
});

it('leaves out categories whose card is missing', () => {
  const snapshot = buildWidgetSnapshot(buildInput([['deleted', 'Taxi', 3]]));
  expect(JSON.stringify(snapshot)).not.toContain('Taxi');
});

it('carries the next 12 months across the new year', () => {
  const {month, upcomingMonths} = buildWidgetSnapshot({
    cards: CARDS,
    merchants: [],
    categoriesByMonth: buildCategoriesByMonth({'2028-01': [['A', 'Taxi', 3]]}),
    now: new Date(2027, 11, 31, 23, 59),
    localization,
  });
  expect(month).toBe('2027-12');
  expect(upcomingMonths).toHaveLength(12);
  expect(upcomingMonths[0]).toMatchObject({
    month: '2028-01',
    topCategories: [{name: 'Taxi'}],
  });
  expect(upcomingMonths[11]).toMatchObject({
    month: '2028-12',
    topCategories: [],
  });
});

describe('caching', () => {
  const input = buildInput([['A', 'Taxi', 3]]);

  it('reuses a month whose categories are unchanged', () => {
    const {cards} = buildWidgetSnapshot(input);
    const categoriesByMonth = new Map(input.categoriesByMonth);
    expect(buildWidgetSnapshot({...input, categoriesByMonth}).cards).toBe(
      cards,
    );
  });

  it('rebuilds after a card changes', () => {
    buildWidgetSnapshot(input);
    const cards = [buildCard({id: 'A', name: 'Renamed'})];
    expect(buildWidgetSnapshot({...input, cards}).topCategories).toMatchObject([
      {cardName: 'Renamed'},
    ]);
  });

  it('rebuilds after the language changes', () => {
    buildWidgetSnapshot(input);
    const {topCategories} = buildWidgetSnapshot({
      ...input,
      localization: {
        ...localization,
        language: 'ru',
        formatPercent: percent => `${percent} %`,
      },
    });
    expect(topCategories).toMatchObject([{percentText: '3 %'}]);
  });
});
