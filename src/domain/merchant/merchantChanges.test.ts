import {
  buildUserData,
  CHANGE_CONTEXT,
  getErrorCode,
} from '@test/changeFactories';
import {buildMerchant} from '@test/factories';
import {addMerchant, deleteMerchant, updateMerchant} from './merchantChanges';

const DRAFT = {name: 'Kiosk', mccCode: '5499', categoryKey: 'groceries'};
const BAKERY = buildMerchant({name: 'Bakery'});
const CAFE = buildMerchant({name: 'Café'});
const DATA = buildUserData({merchants: [BAKERY, CAFE]});

it('adds a merchant', () => {
  const {data, result} = addMerchant(DATA, DRAFT, CHANGE_CONTEXT);

  expect(data.merchants).toEqual([BAKERY, CAFE, {...DRAFT, id: result.id}]);
});

it('refuses to add a name that differs only in case and accents', () => {
  const draft = {...DRAFT, name: 'CAFE'};

  expect(getErrorCode(() => addMerchant(DATA, draft, CHANGE_CONTEXT))).toBe(
    'duplicateName',
  );
});

it.each([
  [999, null],
  [1000, 'merchantLimit'],
])('adding after %i merchants gives the error %p', (count, expected) => {
  const merchants = Array.from({length: count}, (_, index) =>
    buildMerchant({name: `Shop ${index}`}),
  );

  expect(
    getErrorCode(() =>
      addMerchant(buildUserData({merchants}), DRAFT, CHANGE_CONTEXT),
    ),
  ).toBe(expected);
});

it('updates a merchant that keeps its name', () => {
  const draft = {...DRAFT, name: 'Bakery'};

  expect(updateMerchant(DATA, {id: BAKERY.id, draft}).merchants).toEqual([
    {...draft, id: BAKERY.id},
    CAFE,
  ]);
});

it("refuses to rename a merchant to another's name", () => {
  const draft = {...DRAFT, name: 'Café'};

  expect(getErrorCode(() => updateMerchant(DATA, {id: BAKERY.id, draft}))).toBe(
    'duplicateName',
  );
});

it('deletes a merchant', () => {
  expect(deleteMerchant(DATA, BAKERY.id).merchants).toEqual([CAFE]);
});
