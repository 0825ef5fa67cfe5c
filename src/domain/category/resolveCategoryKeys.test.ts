import {resolveCategoryKeys} from './resolveCategoryKeys';

describe('resolveCategoryKeys', () => {
  it.each([
    ['Groceries', 'groceries'],
    ['Заправки', 'fuel'],
    ['Ж/д билеты', 'rail'],
    ['Онлайн-кинотеатры', 'streaming'],
    ['Транспорт', 'publicTransport'],
    ['haircut', 'beautySalons'],
  ])('resolves the term "%s" to %s alone', (name, key) => {
    expect(resolveCategoryKeys(name)).toEqual([key]);
  });

  it.each([
    ['в аптеках', 'pharmacies'],
    ['на заправках', 'fuel'],
    ['Оплата парковок', 'parking'],
    ['Car rentals', 'carRental'],
    ['Car wash', 'carServices'],
    ['Билеты ж/д', 'rail'],
  ])('ignores the inflection and word order of "%s"', (name, key) => {
    expect(resolveCategoryKeys(name)).toEqual([key]);
  });

  it('ignores case, spacing and a Latin lookalike', () => {
    expect(resolveCategoryKeys('  ЦВ\u0045ТЫ ')).toEqual(['flowers']);
  });

  it.each([
    'Select U.S. supermarkets',
    'Up to 5% cash back on groceries',
    'Q1: Grocery Stores',
    'Groceries (up to $6,000 per year)',
    'Все покупки в супермаркетах',
    'Супермаркеты от 1000 ₽',
    'Groceries at supermarkets',
  ])('finds the category among the other words of "%s"', name => {
    expect(resolveCategoryKeys(name)).toEqual(['groceries']);
  });

  it('accepts interchangeable words', () => {
    expect(resolveCategoryKeys('Прокат машин')).toEqual(['carRental']);
  });

  it.each([
    ['Такси и каршеринг', ['taxi', 'carSharing']],
    ['Фастфуд, кафе и рестораны', ['fastFood', 'restaurants']],
    ['Авиа и ж/д билеты', ['airlines', 'rail']],
    ['Gas/EV charging', ['fuel', 'evCharging']],
    ['Dining, including takeout', ['restaurants', 'foodDelivery']],
  ])('resolves each conjunct of "%s"', (name, keys) => {
    expect(resolveCategoryKeys(name)).toEqual(keys);
  });

  it.each([
    ['Travel', ['airlines', 'hotels', 'travelAgencies', 'rail', 'carRental']],
    ['Авто', ['carServices', 'carParts', 'parking', 'tolls']],
    ['Здоровье', ['medical', 'pharmacies']],
    ['Красота', ['beautySalons', 'cosmetics']],
    ['Спорт', ['sportingGoods', 'fitness']],
  ])('expands the umbrella term "%s"', (name, keys) => {
    expect(resolveCategoryKeys(name)).toEqual(keys);
  });

  it('prefers the narrower of two terms', () => {
    expect(resolveCategoryKeys('Beauty retailers')).toEqual(['cosmetics']);
  });

  it.each([
    ['Доставка еды и продуктов', 'foodDelivery'],
    ['Детская одежда и обувь', 'children'],
    ['Home and auto insurance', 'insurance'],
    ['Water, gas and electricity', 'utilities'],
  ])('reads the conjuncts of "%s" together', (name, key) => {
    expect(resolveCategoryKeys(name)).toEqual([key]);
  });

  it.each([
    ['Grocery stores (excluding Walmart and Target)', ['groceries']],
    ['Всё, кроме АЗС', ['allPurchases']],
    ['Здоровье, кроме аптек', ['medical']],
  ])('leaves out what "%s" excludes', (name, keys) => {
    expect(resolveCategoryKeys(name)).toEqual(keys);
  });

  it.each([
    'Everything else',
    'All other eligible purchases',
    'На всё',
    'За все покупки',
    'Любая покупка',
  ])('resolves "%s" to the base rate', name => {
    expect(resolveCategoryKeys(name)).toEqual(['allPurchases']);
  });

  it.each([
    'На всё за оплату улыбкой',
    'Everything with Apple Pay',
    'Все покупки в Ленте',
    'Все покупки (за рубежом)',
    'Все покупки в приложении',
    'Other services',
  ])('does not take "%s" for the base rate', name => {
    expect(resolveCategoryKeys(name)).toEqual([]);
  });

  it.each([
    ['Супермаркеты в Городе', ['groceries']],
    ['Оплата ЖКУ в ВТБ-Онлайн', ['utilities']],
    ['Hotels and rental cars via Citi Travel', ['hotels', 'carRental']],
  ])('keeps the categories of the portal offer "%s"', (name, keys) => {
    expect(resolveCategoryKeys(name)).toEqual(keys);
  });

  it.each([
    'Детский мир',
    'Твой Дом',
    'Tasty Coffee',
    'Home Depot',
    'Аптека Ригла',
    'Маркетплейс ОСАГО',
    'Самокат',
    'Burger & Lobster',
  ])('resolves the merchant "%s" to nothing', name => {
    expect(resolveCategoryKeys(name)).toEqual([]);
  });

  it.each([
    'Продукты в Пятёрочке',
    'Одежда и обувь Lamoda',
    'Gas and groceries at Hy-Vee',
    'Groceries (Walmart)',
    'Groceries via Instacart',
  ])('resolves "%s", which is limited to a merchant, to nothing', name => {
    expect(resolveCategoryKeys(name)).toEqual([]);
  });

  it('keeps a category of which only a part is excluded', () => {
    expect(resolveCategoryKeys('Restaurants, excluding bars')).toEqual([
      'restaurants',
    ]);
  });

  it('keeps a category that is listed beside a merchant', () => {
    expect(resolveCategoryKeys('Gas stations and Target')).toEqual(['fuel']);
  });

  it.each(['', ' ', '🍕', '(.*', 'constructor', 'в'])(
    'resolves the meaningless text "%s" to nothing',
    name => {
      expect(resolveCategoryKeys(name)).toEqual([]);
    },
  );

  it('resolves oversized text to nothing', () => {
    expect(resolveCategoryKeys('taxi, '.repeat(1000))).toEqual([]);
  });

  it.each(['Shopping', 'Orders', 'Заказы', 'Карта'])(
    'does not take the vague name %j for a base rate',
    name => {
      expect(resolveCategoryKeys(name)).toEqual([]);
    },
  );

  it('applies a Russian adjective to the noun after the conjunction', () => {
    expect(resolveCategoryKeys('Детские товары и одежда')).toEqual([
      'children',
    ]);
  });
});
