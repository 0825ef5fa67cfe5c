import {fireEvent, screen} from '@testing-library/react-native';

import {buildCard, buildCards, buildCategory} from '@test/factories';
import {listTexts} from '@test/listTexts';
import {renderApp, settleApp} from '@test/renderApp';
import {fillField, openTab, pressButton, selectOption} from '@test/userActions';
import * as cardListItemModule from './partials/CardListItem';

const DATA = {
  cards: buildCards('Salary', 'Travel'),
  categories: [
    buildCategory({cardId: 'Salary', name: 'Groceries'}),
    buildCategory({cardId: 'Travel', name: 'Taxi'}),
  ],
};

function listCardNames() {
  return listTexts(/^(Salary|Travel)$/);
}

describe('the month switcher', () => {
  it('stops 12 months ahead', async () => {
    await renderApp(DATA);
    await pressButton(/Choose a month/);
    await pressButton('Next year');

    await selectOption('March 2028');

    expect(screen.getByRole('button', {name: 'Next month'})).toBeDisabled();
  });

  it('offers a way back to the current month', async () => {
    await renderApp(DATA);
    await pressButton('Previous month');

    await pressButton('Back to March');

    expect(screen.getByText('March 2027')).toBeOnTheScreen();
  });
});

describe('an empty month', () => {
  it('offers no copy when the previous month is empty too', async () => {
    await renderApp({cards: [buildCard()]});

    expect(screen.getByText('No categories for this month')).toBeOnTheScreen();
    expect(screen.queryByText('Copy from previous month')).toBeNull();
  });

  it('is filled by "Copy from previous month"', async () => {
    await renderApp(DATA);
    await pressButton('Next month');

    await pressButton('Copy from previous month');

    expect(screen.getByText('Taxi')).toBeOnTheScreen();
  });
});

describe('reordering', () => {
  async function moveTravelCardUp() {
    fireEvent(screen.getByText('Travel'), 'accessibilityAction', {
      nativeEvent: {actionName: 'moveUp'},
    });
    await settleApp();
  }

  it('works through an accessibility action', async () => {
    await renderApp(DATA);

    await moveTravelCardUp();

    expect(listCardNames()).toEqual(['Travel', 'Salary']);
  });

  it('returns to the stored order when the write fails', async () => {
    const {services} = await renderApp(DATA);
    services.storage.isWriteFailing = true;

    await moveTravelCardUp();

    expect(listCardNames()).toEqual(['Salary', 'Travel']);
  });
});

it('adds a category to the card chosen in the "+" sheet', async () => {
  await renderApp(DATA);
  await pressButton('Add');
  await pressButton(/^Add category/);
  await selectOption('Travel');

  await pressButton('Fuel');
  await pressButton('3%');
  await pressButton('Save');

  expect(
    screen.getByRole('button', {name: 'Travel · Taxi 5% · Fuel 3%'}),
  ).toBeOnTheScreen();
});

it('adds to the current month from another tab', async () => {
  await renderApp(DATA);
  await pressButton('Next month');
  await openTab('Best card');

  await pressButton('Add');

  expect(screen.getByText('Add to March')).toBeOnTheScreen();
});

it('re-renders only the card whose category was edited', async () => {
  const renderCard = jest.spyOn(cardListItemModule, 'CardListItem');
  await renderApp(DATA);
  await pressButton(/^Travel/);
  await pressButton('Taxi 5%');
  await fillField('Percentage', '7');
  renderCard.mockClear();

  await pressButton('Save');

  expect(renderCard.mock.calls.map(([{card}]) => card.name)).toEqual([
    'Travel',
  ]);
});
