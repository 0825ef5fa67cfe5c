import {parseScreenshotLines} from './parseScreenshotLines';

describe('a row', () => {
  it.each([
    ['Cafes 7%', 'Cafes', 7],
    ['5% Кафе и рестораны', 'Кафе и рестораны', 5],
    ['3% — Пятёрочка', 'Пятёрочка', 3],
    ['Hotels (4%)', 'Hotels', 4],
    ['Fuel - 3%', 'Fuel', 3],
    ['+2% Pet supplies', 'Pet supplies', 2],
    ['Цветы\t0,5\u00a0%', 'Цветы', 0.5],
    ['Taxi 100%', 'Taxi', 100],
    ['Forever 21 10%', 'Forever 21', 10],
    ['Такси · 5% кешбэк · До 3 000 ₽', 'Такси', 5],
    ['Acme · Earn 10% back on your purchase', 'Acme', 10],
  ])('is read from %p', (line, name, percent) => {
    expect(parseScreenshotLines([line])).toEqual([
      {name, percent, selected: true, condition: null, isRounded: false},
    ]);
  });

  it.each([
    ['до 15% Цветы', 'upTo'],
    ['Up to 8% — Hotels', 'upTo'],
    ['Книги 1–5%', 'upTo'],
    ['Супермаркеты в Городе 10%', 'portal'],
    ['Hotels through Chase Travel 5%', 'portal'],
  ])('is selected and conditional for %p', (line, condition) => {
    expect(parseScreenshotLines([line])).toMatchObject([
      {selected: true, condition},
    ]);
  });

  it.each([
    'Скидка 30% на первый заказ',
    'Get 20% off your first order',
    'Самокат −20%',
    'Самокат · 20% · Скидка',
    'Вклад под 16% годовых',
    'Purchase APR 24.99%',
    'Battery 85%',
    'Оплачивайте бонусами до 99%',
    '62% of the goal',
    '5% cash back calendar',
    'Кэшбэк до 30% у партнёров',
    'ОШ№та 5%',
    '5% Перек…',
  ])('is not selected for %p', line => {
    expect(parseScreenshotLines([line])).toMatchObject([{selected: false}]);
  });

  it.each([
    'Доставка 5%',
    'Discount stores 3%',
    'Сыр · 20% · И на товары со скидкой',
  ])('is not mistaken for a discount or interest in %p', line => {
    expect(parseScreenshotLines([line])).toMatchObject([{selected: true}]);
  });
});

describe('a percent', () => {
  it.each([
    ['1.25%', 1.2],
    ['1,99%', 1.9],
  ])('of %s is rounded down and marked', (rate, percent) => {
    expect(parseScreenshotLines([`Taxi ${rate}`])).toMatchObject([
      {percent, isRounded: true},
    ]);
  });

  it.each(['Taxi', 'Taxi 0%', 'Taxi 150%', 'Taxi 05%', 'Taxi · ?%'])(
    'is not guessed for %p',
    line => {
      expect(parseScreenshotLines([line])).toMatchObject([
        {name: 'Taxi', percent: null, selected: false},
      ]);
    },
  );
});

describe('a name', () => {
  it.each([
    ['Earn 6% cash back on Drugstores', 'Drugstores'],
    ['Get 5% back at eBay this quarter', 'eBay'],
    ['5% on up to $1,500 in purchases at Target', 'Target'],
    ['Кешбэк 6% в категории «Супермаркеты»', 'Супермаркеты'],
    ['Кэшбэк 5% на такси до 31 марта', 'Такси'],
  ])('loses the filler of %p', (line, name) => {
    expect(parseScreenshotLines([line])).toMatchObject([{name}]);
  });

  it.each([
    ['Г} 12% Книги', 'Книги'],
    ['5 5% Такси', 'Такси'],
    ['а Комфорт+ @5%', 'Комфорт+'],
    ['С Самокат 5% >', 'Самокат'],
    ['© 5% Books (i)', 'Books'],
  ])('loses the icons of %p', (line, name) => {
    expect(parseScreenshotLines([line])).toMatchObject([{name}]);
  });

  it.each([
    ['1% Ha все покупки', 'На все покупки'],
    ['3% Цв\u0065ты', 'Цветы'],
    ['A3C 4%', 'АЗС'],
    ['Ресторань 4%', 'Рестораны'],
  ])('has the lookalikes of %p corrected', (line, name) => {
    expect(parseScreenshotLines([line])).toMatchObject([{name}]);
  });

  it.each([
    'На все покупки',
    'H&M',
    'Ж/д билеты',
    'S7 Airlines',
    'Аптека Апрель',
    'Ozon.ru',
  ])('stays as written in %p', name => {
    expect(parseScreenshotLines([`5% ${name}`])).toMatchObject([
      {name, selected: true},
    ]);
  });

  it('is truncated to 40 characters', () => {
    expect(parseScreenshotLines([`${'N'.repeat(60)} 5%`])).toMatchObject([
      {name: 'N'.repeat(40)},
    ]);
  });
});
