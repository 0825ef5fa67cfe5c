import type {Sample} from './buildSampleData';

export const ENGLISH_SAMPLE: Sample = {
  cards: [
    {
      id: 'everyday',
      name: 'Everyday',
      bank: 'North Bank',
      last4: '4821',
      color: '#2446C7',
      categories: [
        {
          name: 'Cafes',
          percent: 7,
          icon: 'coffee',
          mccCodes: ['5811', '5812', '5814'],
        },
        {
          name: 'Groceries',
          percent: 5,
          mccCodes: ['5411', '5422', '5441', '5451', '5462', '5499'],
          note: 'Up to $25',
        },
        {name: 'All purchases', percent: 1},
      ],
    },
    {
      id: 'travel',
      name: 'Travel card',
      bank: 'Harbor',
      last4: '1234',
      color: '#B8400F',
      note: 'Pick new categories by the 1st.',
      categories: [
        {
          name: 'Hotels',
          percent: 10,
          mccCodes: ['7011'],
          mccRanges: [{start: '3501', end: '3838'}],
        },
        {name: 'Taxi', percent: 5.5, mccCodes: ['4121']},
        {name: 'Groceries', percent: 3},
        {name: 'Fuel', percent: 3, mccCodes: ['5541', '5542', '5983']},
      ],
    },
    {
      id: 'salary',
      name: 'Salary',
      bank: 'Union',
      last4: '9077',
      color: '#0B7260',
      categories: [
        {name: 'Pharmacies', percent: 8},
        {name: 'Cinema', percent: 5},
        {name: 'All purchases', percent: 1.5},
      ],
    },
    {
      id: 'family',
      name: 'Family',
      bank: 'Union',
      last4: '3310',
      color: '#7231B8',
      categories: [
        {name: 'Pets', percent: 6},
        {name: 'Supermarkets', percent: 6, status: 'capReached'},
        {name: 'Clothing', percent: 4},
      ],
    },
    {
      id: 'online',
      name: 'Online',
      bank: 'Pixel',
      color: '#FFD83D',
      categories: [
        {
          name: 'Flights',
          percent: 12,
          status: 'conditional',
          note: "In the bank's app",
        },
        {name: 'Books', percent: 5},
        {name: 'Streaming', percent: 4},
      ],
    },
  ],
  merchants: [
    {name: 'Corner market', mccCode: '5411', categoryKey: 'groceries'},
    {name: "Luigi's", categoryKey: 'restaurants'},
  ],
};
