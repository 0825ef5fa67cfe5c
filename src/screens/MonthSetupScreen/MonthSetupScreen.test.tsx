import {screen} from '@testing-library/react-native';

import {buildCards, buildCategory} from '@test/factories';
import {renderApp} from '@test/renderApp';
import {pressButton} from '@test/userActions';

beforeEach(async () => {
  await renderApp({
    cards: buildCards('Salary', 'Travel', 'Family'),
    categories: [
      buildCategory({cardId: 'Salary', month: '2027-02'}),
      buildCategory({cardId: 'Travel', month: '2027-01'}),
      buildCategory({cardId: 'Family', month: '2027-03'}),
    ],
  });
  await pressButton('2 of 3 cards need March');
});

it.each(['Same as last month · Salary', 'Same as January · Travel'])(
  'ticks a card with one tap on %p',
  async label => {
    await pressButton(label);

    expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  },
);

it('returns with the card ticked after adding a category', async () => {
  await pressButton('More actions: Salary');
  await pressButton('Add category');

  await pressButton('Fuel');
  await pressButton('3%');
  await pressButton('Save');

  expect(
    screen.getByRole('button', {name: 'Salary, 1 category'}),
  ).toBeOnTheScreen();
});

describe('"Nothing this month"', () => {
  beforeEach(async () => {
    await pressButton('More actions: Salary');
    await pressButton(/^Nothing this month$/);
  });

  it('ticks the card', () => {
    expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  });

  it('can be taken back', async () => {
    await pressButton('Salary, Nothing this month');
    await pressButton('Mark as not ready');

    expect(screen.getByText('1 of 3')).toBeOnTheScreen();
  });
});
