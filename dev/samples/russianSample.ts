import type {Sample} from './buildSampleData';

/** Has the English sample's structure, with names of the maximum length. */
export const RUSSIAN_SAMPLE: Sample = {
  cards: [
    {
      id: 'everyday',
      name: 'Зарплатная карта для повседневных трат 1',
      bank: 'Северо-Западный промышленный банк России',
      last4: '4821',
      color: '#2446C7',
      categories: [
        {
          name: 'Кафе, рестораны, бары, фастфуд и кофейни',
          percent: 7,
          mccCodes: ['5811', '5812', '5814'],
        },
        {
          name: 'Супермаркеты',
          percent: 5,
          mccCodes: ['5411', '5422', '5441', '5451', '5462', '5499'],
          note: 'Не больше 3000 ₽ в месяц при сумме покупок от 10 000 ₽',
        },
        {name: 'Все покупки', percent: 1},
      ],
    },
    {
      id: 'travel',
      name: 'Для поездок',
      bank: 'Гавань',
      last4: '1234',
      color: '#B8400F',
      note: 'Выбрать категории до первого числа.',
      categories: [
        {
          name: 'Отели',
          percent: 12.5,
          mccCodes: ['7011'],
          mccRanges: [{start: '3501', end: '3838'}],
        },
        {name: 'Такси и каршеринг', percent: 5.5, mccCodes: ['4121']},
        {name: 'Продукты', percent: 3},
        {name: 'АЗС', percent: 3, mccCodes: ['5541', '5542', '5983']},
      ],
    },
    {
      id: 'salary',
      name: 'Чёрная',
      bank: 'Союз',
      last4: '9077',
      color: '#17171C',
      categories: [
        {name: 'Аптеки', percent: 8},
        {name: 'Электроника и бытовая техника', percent: 5},
        {name: 'На всё', percent: 1.5},
      ],
    },
    {
      id: 'family',
      name: 'Семейная',
      bank: 'Союз',
      last4: '3310',
      color: '#DADDE5',
      categories: [
        {name: 'Пятёрочка', percent: 10},
        {name: 'Супермаркеты', percent: 6, status: 'capReached'},
        {name: 'Одежда и обувь', percent: 4},
      ],
    },
    {
      id: 'online',
      name: 'Онлайн',
      bank: 'Пиксель',
      color: '#FFD83D',
      categories: [
        {
          name: 'Авиабилеты',
          percent: 12,
          status: 'conditional',
          note: 'В приложении банка',
        },
        {name: 'Книги', percent: 5},
        {name: 'Онлайн-кинотеатры', percent: 4},
      ],
    },
  ],
  merchants: [
    {
      name: 'Продуктовый магазин у дома на Набережной',
      mccCode: '5411',
      categoryKey: 'groceries',
    },
    {name: 'У Луиджи', categoryKey: 'restaurants'},
  ],
};
