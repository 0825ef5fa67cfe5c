import {buildCard, buildCategory, buildMerchant} from '@test/factories';
import {EMPTY_USER_DATA} from '../userData/userData';
import {summarizeImport} from './summarizeImport';

function buildMerchantData(...names) {
  return {
    ...EMPTY_USER_DATA,
    merchants: names.map(name => buildMerchant({name})),
  };
}

it('counts the records of the backup and finds its latest month', () => {
  const backup = {
    cards: [buildCard()],
    categories: ['2027-01', '2026-12'].map(month => buildCategory({month})),
    merchants: [],
  };

  expect(summarizeImport(EMPTY_USER_DATA, backup).backup).toEqual({
    cardCount: 1,
    categoryCount: 2,
    merchantCount: 0,
    lastMonth: '2027-01',
  });
});

it('has nothing to replace on a fresh install', () => {
  expect(
    summarizeImport(EMPTY_USER_DATA, buildMerchantData('Bakery')).current,
  ).toBeNull();
});

it('treats merchants without cards as data to replace', () => {
  expect(
    summarizeImport(buildMerchantData('Bakery'), EMPTY_USER_DATA).current,
  ).toMatchObject({merchantCount: 1, lastMonth: null});
});

it('counts as lost the merchants whose normalised name the backup lacks', () => {
  const current = buildMerchantData('Café', 'Bakery');
  const backup = buildMerchantData('CAFE', 'Kiosk', 'Market');

  expect(summarizeImport(current, backup).lostMerchantCount).toBe(1);
});
