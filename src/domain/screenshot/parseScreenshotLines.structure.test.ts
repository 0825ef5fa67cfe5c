import {parseScreenshotLines} from './parseScreenshotLines';

function listSelectedRows(lines) {
  return parseScreenshotLines(lines)
    .filter(candidate => candidate.selected)
    .map(({name, percent}) => `${name} ${percent}`);
}

describe('one line', () => {
  it.each([
    [
      'Earn 5% cash back at Restaurants and Drug Stores',
      ['Restaurants 5', 'Drug Stores 5'],
    ],
    [
      '3% on dining and drugstores, and 1% on all purchases',
      ['Dining 3', 'Drugstores 3', 'All purchases 1'],
    ],
    ['5% cash back · at Hotels and Target', ['Hotels 5', 'Target 5']],
    ['Кешбэк 5% в категориях «Кафе» и «Такси»', ['Кафе 5', 'Такси 5']],
    ['Cafes 7% Taxi 3%', ['Cafes 7', 'Taxi 3']],
    ['7% Cafes 3% Taxi', ['Cafes 7', 'Taxi 3']],
  ])('gives several rows for %p', (line, expected) => {
    expect(listSelectedRows([line])).toEqual(expected);
  });

  it.each([
    'Restaurants and Drug Stores 5%',
    'Earn 5% on Gyms and fitness clubs',
    'Earn 5% at Smith and Jones',
    '5% Такси · +2% за подписку',
    'Кешбэк 5% на кафе и рестораны',
  ])('gives one row for %p', line => {
    expect(listSelectedRows([line])).toHaveLength(1);
  });
});

describe('a percent alone on its line', () => {
  it('takes the name above it', () => {
    expect(listSelectedRows(['Cafes', '7%', 'Taxi', '3%'])).toEqual([
      'Cafes 7',
      'Taxi 3',
    ]);
  });

  it('takes the name below it when a heading is above', () => {
    expect(
      listSelectedRows(['Your categories', '7%', 'Cafes', '3%', 'Taxi']),
    ).toEqual(['Cafes 7', 'Taxi 3']);
  });

  it('skips a subtitle', () => {
    expect(listSelectedRows(['Такси', 'До 3 000 ₽', '5%'])).toEqual([
      'Такси 5',
    ]);
  });

  it('is not paired when it is part of a column of percents', () => {
    expect(listSelectedRows(['Cafes', 'Taxi', '7%', '3%'])).toEqual([]);
  });

  it('is a battery level after the clock', () => {
    expect(listSelectedRows(['9:41', '87%', 'Taxi'])).toEqual([]);
  });
});

describe('wrapped lines', () => {
  it.each([
    [['5% Электроника и бытовая -', 'техника']],
    [['Электроника и бытовая 5%', 'техника']],
    [['Электроника и', 'бытовая техника 5%']],
    [['Кешбэк 5% в категории', '«Электроника и бытовая', 'техника»']],
  ])('are joined in %j', lines => {
    expect(listSelectedRows(lines)).toEqual([
      'Электроника и бытовая техника 5',
    ]);
  });

  it('do not include a subtitle in lower case', () => {
    expect(listSelectedRows(['5% Такси', 'при оплате картой'])).toEqual([
      'Такси 5',
    ]);
  });
});

describe('a rate that introduces a list', () => {
  it('applies to the categories under it', () => {
    expect(
      listSelectedRows([
        'Earn 5% in these categories',
        'Hotels',
        'Taxi',
        'Need help',
      ]),
    ).toEqual(['Hotels 5', 'Taxi 5']);
  });

  it('ends at the tab bar', () => {
    expect(
      listSelectedRows(['5% cash back on:', 'Taxi', 'Home', 'Travel']),
    ).toEqual(['Taxi 5']);
  });

  it('does not apply when it is an upper limit', () => {
    expect(
      listSelectedRows(['Earn up to 5% in these categories', 'Hotels']),
    ).toEqual([]);
  });
});

describe('a line that is written unlike the list', () => {
  const list = ['7% Cafes', '3% Taxi', '2% Hotels'];

  it('is not selected when it names nothing recognised', () => {
    expect(listSelectedRows([...list, 'Profile strength 80%'])).toHaveLength(3);
  });

  it.each(['Fast food 5%', 'Acme Outlet 5%'])('is selected for %p', line => {
    expect(listSelectedRows([...list, line])).toHaveLength(4);
  });
});
