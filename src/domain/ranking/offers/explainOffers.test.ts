import {buildCategories} from '@test/rankingFactories';
import {explainOffers} from './explainOffers';

it.each([
  ['Groceries', true, {type: 'notCovered'}],
  ['Fuel', true, {type: 'higherRate', percentGain: 2}],
  ['Supermarkets', false, {type: 'coveredByOffer', offer: {name: 'Groceries'}}],
  ['Taxi', false, {type: 'lowerRate', category: {percent: 7}}],
  ['Flowers', false, {type: 'rarelyBought'}],
  ['Cinema', false, {type: 'notCovered'}],
])('explains the offer on %s', (name, isChosen, reason) => {
  const explainedOffers = explainOffers({
    offers: [
      'Groceries',
      'Fuel',
      'Supermarkets',
      'Taxi',
      'Flowers',
      'Cinema',
    ].map(offerName => ({name: offerName, percent: 5})),
    selectionLimit: 2,
    otherCardCategories: buildCategories([
      ['B', 'Fuel', 3],
      ['B', 'Taxi', 7],
    ]),
  });
  expect(explainedOffers.find(({offer}) => offer.name === name)).toMatchObject({
    isChosen,
    reason,
  });
});
