/** What the import screenshots are read from, by language. Each offer is a name and its rate. */
export const BANK_SCREENS = {
  en: {
    list: {
      heading: 'Your cashback',
      offers: [
        ['Sports', '4%'],
        ['Taxi', '3%'],
        ['Groceries', '6%'],
        ['Flowers', 'up to 15%'],
        ['Cafes', '7%'],
        ['Home improvement and garden supply shops', '2.25%'],
        ['Partner offers'],
      ],
    },
    choice: {
      heading: 'Choose 3 categories for April',
      offers: [
        ['Fuel', '5%'],
        ['Transport', '7%'],
        ['Electronics', '8%'],
        ['Flowers', '5%'],
        ['Pharmacies', '5%'],
        ['Hotels', '6%'],
        ['Books', '5%'],
      ],
    },
    menu: {heading: 'Help centre', offers: [['Contact us'], ['Find a branch']]},
  },
  ru: {
    list: {
      heading: 'Ваш кешбэк',
      offers: [
        ['Железнодорожные билеты и аэроэкспрессы', '12,5%'],
        ['Такси', '3%'],
        ['Супермаркеты', '6%'],
        ['Цветы', 'до 15%'],
        ['Все покупки', '1%'],
        ['Дом и ремонт', '2,25%'],
        ['Предложения партнёров'],
      ],
    },
    choice: {
      heading: 'Выберите 3 категории на апрель',
      offers: [
        ['АЗС', '5%'],
        ['Транспорт', '7%'],
        ['Электроника', '8%'],
        ['Цветы', '5%'],
        ['Аптеки', '5%'],
        ['Отели', '6%'],
        ['Книги', '5%'],
      ],
    },
    menu: {
      heading: 'Помощь',
      offers: [['Написать в чат'], ['Найти отделение']],
    },
  },
};
