import {buildCategory} from '@test/factories';
import {buildContext, buildReviewRow} from '@test/reviewFactories';
import {listRowNotes} from './listRowNotes';
import {resolveRow} from './resolveRow';

function listNotes(row, context = buildContext(), explanation = undefined) {
  return listRowNotes(resolveRow(row, context), context, explanation);
}

it.each([
  [{cardId: 'other', percent: 3}, {type: 'bestRate'}],
  [{cardId: 'other', percent: 5}, {type: 'sameRate'}],
  [{cardId: 'other', percent: 7}, {type: 'betterCard'}],
  [{cardId: 'other', percent: 7, month: '2027-02'}, {type: 'bestRate'}],
  [{percent: 5}, {type: 'unchanged'}],
  [{percent: 5, icon: 'star'}, {type: 'unchanged'}],
  [{percent: 3}, {type: 'updated', category: {percent: 3}}],
])(
  'compares Groceries 5%% with the stored groceries %j',
  (fields, expected) => {
    const context = buildContext(buildCategory({name: 'groceries', ...fields}));

    expect(listNotes(buildReviewRow('Groceries 5%'), context)).toMatchObject([
      expected,
    ]);
  },
);

it('announces an update when only the icon was changed', () => {
  const context = buildContext(buildCategory({name: 'Groceries', percent: 5}));

  expect(
    listNotes(buildReviewRow('Groceries 5%', {icon: 'star'}), context),
  ).toMatchObject([{type: 'updated'}]);
});

it('announces no update for an unchecked row', () => {
  const context = buildContext(buildCategory({name: 'Groceries', percent: 3}));

  expect(
    listNotes(buildReviewRow('Groceries 5%', {isChecked: false}), context),
  ).toMatchObject([{type: 'existing'}]);
});

it('does not call a conditional rate the best', () => {
  expect(listNotes(buildReviewRow('Flowers up to 15%'))).toEqual([]);
});

it('marks a rounded percent', () => {
  expect(listNotes(buildReviewRow('Taxi 1.25%'))).toContainEqual({
    type: 'rounded',
  });
});

it('does not mark a retyped percent as rounded', () => {
  expect(listNotes(buildReviewRow('Taxi 1.25%', {percentText: '1.3'}))).toEqual(
    [{type: 'bestRate'}],
  );
});

it.each([
  ['gives the reason of a suggestion', {}, 'rarelyBought'],
  ['drops that reason once the row is edited', {name: 'Fuel'}, 'bestRate'],
])('%s', (_, edits, type) => {
  const explanation = {
    offer: {name: 'Flowers', percent: 5, status: 'active'},
    isChosen: false,
    reason: {type: 'rarelyBought'},
  };

  expect(
    listNotes(buildReviewRow('Flowers 5%', edits), buildContext(), explanation),
  ).toEqual([{type}]);
});
