import {buildMerchant} from '@test/factories';
import {searchMccReference} from './searchMccReference';

function searchMerchantNames(query, savedNames = []) {
  const savedMerchants = savedNames.map(name => buildMerchant({name}));
  return searchMccReference(query, savedMerchants).merchants.map(
    ({name}) => name.en,
  );
}

describe('searchMccReference', () => {
  it.each([
    ['1234', '1234'],
    ['MCC 1234', '1234'],
    ['5411', null],
    ['123', null],
    ['zuzu', null],
  ])('gives %j the unknown code %j', (query, expectedCode) => {
    expect(searchMccReference(query, []).unknownCode).toBe(expectedCode);
  });

  it('finds a bundled merchant by its first letters', () => {
    expect(searchMerchantNames('пятер')).toContain('Pyaterochka');
  });

  it('keeps only saved merchants for a category term', () => {
    expect(searchMerchantNames('аптека', ['Аптека у дома'])).toEqual([
      'Аптека у дома',
    ]);
  });

  it('keeps a bundled merchant whose whole name is a category term', () => {
    expect(searchMerchantNames('самокат')).toEqual(['Samokat']);
  });
});
