import {searchMccEntries} from './searchMccEntries';

function searchCodes(query: string) {
  return searchMccEntries(query).map(entry => entry.code);
}

describe('by code', () => {
  it.each([
    '5411',
    ' 5411. ',
    '54 11',
    'mcc 5411',
    'MCC5411',
    'МСС-код: 5411',
    '5411 Супермаркеты',
  ])('finds only 5411 for %j', query => {
    expect(searchCodes(query)).toEqual(['5411']);
  });

  it('finds each of several codes', () => {
    expect(searchCodes('5812, 5411')).toEqual(['5812', '5411']);
  });

  it('restores a leading zero', () => {
    expect(searchCodes('742')).toEqual(['0742']);
  });

  it('finds the codes with a prefix, most prominent first', () => {
    expect(searchCodes('553')).toEqual(['5533', '5532', '5531']);
  });

  it('finds nothing for an unknown code', () => {
    expect(searchCodes('1234')).toEqual([]);
  });
});

describe('matching words', () => {
  it.each([
    ['a word prefix', 'superm', '5411'],
    ['words in another order', 'wash car', '7542'],
    ['prefixes of several words', 'dry cle', '7216'],
    ['upper case and accents', 'CAFÉ', '5812'],
    ['an English singular', 'bakery', '5462'],
    ['a Russian inflection', 'в аптеке', '5912'],
    ['a word that the description lacks', 'shoe store', '5661'],
    ['a category synonym', 'коммуналка', '4900'],
    ['a category term of several words', 'бытовые услуги', '7216'],
    ['a term with single letters', 'ж/д билеты', '4112'],
    ['a category without its own code', 'food delivery', '5812'],
    ['a brand and its category', 'hertz car rental', '3357'],
    ['a brand with a digit', 'motel 6', '3700'],
    ['a brand in Cyrillic', 'аэрофлот', '3011'],
  ])('accepts %s', (_, query, expectedCode) => {
    expect(searchCodes(query)[0]).toBe(expectedCode);
  });

  it('does not match inside a word', () => {
    expect(searchCodes('sport')).not.toContain('4111');
  });

  it('requires every specific word to match', () => {
    expect(searchCodes('taxi dentist')).toEqual([]);
  });

  it.each(['', '  ', '.*', 'mcc'])('finds nothing for %j', query => {
    expect(searchCodes(query)).toEqual([]);
  });
});

describe('ranking', () => {
  it.each([
    ['pharmacy', '5912'],
    ['аптека', '5912'],
    ['gas', '5541'],
    ['бензин', '5541'],
    ['hotel', '7011'],
    ['taxi', '4121'],
    ['restaurant', '5812'],
    ['кафе', '5812'],
    ['flights', '4511'],
    ['кино', '7832'],
    ['одежда', '5651'],
  ])('ranks the everyday code first for "%s"', (query, expectedCode) => {
    expect(searchCodes(query)[0]).toBe(expectedCode);
  });

  it('ranks a description match above the main code of its category', () => {
    expect(searchCodes('dentist').slice(0, 2)).toEqual(['8021', '8099']);
  });

  it('ranks the main code above a rare code that repeats the category name', () => {
    expect(searchCodes('entertainment')[0]).toBe('7999');
  });

  it('ranks a whole word above a word prefix', () => {
    const codes = searchCodes('bar');

    expect(codes.filter(code => ['5813', '7230'].includes(code))).toEqual([
      '5813',
      '7230',
    ]);
  });
});
