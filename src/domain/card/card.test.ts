import {buildCard} from '@test/factories';
import {cardSchema} from './card';

it.each([
  ['#2446c7', '#2446C7'],
  ['2446C7', '#2446C7'],
  ['#f80', '#FF8800'],
  ['#f80c', '#FF8800'],
  ['#2446C780', '#2446C7'],
])('normalises the colour %s to %s', (color, expected) => {
  expect(cardSchema.parse(buildCard({color})).color).toBe(expected);
});

it.each([
  {color: 'blue'},
  {color: '#12345'},
  {name: '\u200B '},
  {last4: '123'},
  {sortIndex: 0.5},
  {skippedMonths: ['March']},
  {createdAt: 'yesterday'},
])('refuses a card with %j', overrides => {
  expect(cardSchema.safeParse(buildCard(overrides)).success).toBe(false);
});

it('gives absent optional fields their defaults', () => {
  const {bank, last4, note, skippedMonths, ...requiredFields} = buildCard();

  expect(cardSchema.parse(requiredFields)).toMatchObject({
    bank: null,
    last4: null,
    note: null,
    skippedMonths: [],
  });
});
