import {buildCard} from '@test/factories';
import {CARD_COLORS, pickUnusedCardColor} from './cardColors';

function pickColorAfter(colors) {
  return pickUnusedCardColor(colors.map(color => buildCard({color})));
}

it('starts with the first colour', () => {
  expect(pickColorAfter([])).toBe('#2446C7');
});

it('picks the first colour that no card has', () => {
  expect(pickColorAfter([CARD_COLORS[0], CARD_COLORS[2]])).toBe(CARD_COLORS[1]);
});

it('picks the least used colour once all are taken', () => {
  expect(pickColorAfter([...CARD_COLORS, CARD_COLORS[0]])).toBe(CARD_COLORS[1]);
});
