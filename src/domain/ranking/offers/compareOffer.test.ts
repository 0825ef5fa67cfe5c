import {buildCategories} from '@test/rankingFactories';
import {compareOffer} from './compareOffer';

it.each([
  ['Taxi', 'Fuel', 7, {type: 'notCovered'}],
  ['Taxi', 'Такси', 3.3, {type: 'higherRate', percentGain: 1.7}],
  ['Taxi', 'Такси', 5, {type: 'sameRate'}],
  ['Taxi', 'Такси', 7, {type: 'lowerRate', category: {cardId: 'B'}}],
  ['Taxi', 'All purchases', 1, {type: 'higherRate', percentGain: 4}],
  ['Tesco', 'Groceries', 7, {type: 'lowerRate'}],
  ['Groceries', 'Tesco', 7, {type: 'notCovered'}],
  ['Travel', 'Hotels', 7, {type: 'notCovered'}],
])(
  'compares 5%% on %s with %s at %d%%',
  (name, otherName, otherPercent, expected) => {
    const otherCardCategories = buildCategories([
      ['B', otherName, otherPercent],
    ]);
    expect(
      compareOffer({offer: {name, percent: 5}, otherCardCategories}),
    ).toMatchObject(expected);
  },
);
