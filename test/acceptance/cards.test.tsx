import {screen} from '@testing-library/react-native';

import {buildCard, buildCards, buildCategory} from '@test/factories';
import {listTexts} from '@test/listTexts';
import {renderApp} from '@test/renderApp';
import {
  dragCard,
  fillField,
  pressButton,
  selectOption,
} from '@test/userActions';

describe('1. Empty start', () => {
  it('shows "No cards yet"', async () => {
    await renderApp();

    expect(screen.getByText('No cards yet')).toBeOnTheScreen();
  });

  it('gives the widgets no cards and the message "Add cards in the app"', async () => {
    const {services} = await renderApp();

    expect(services.widgetBridge.displayedSnapshot).toMatchObject({
      cards: [],
      localizedLabels: {noCards: 'Add cards in the app'},
    });
  });
});

describe('2. Card creation', () => {
  async function submitCardWithInvalidDigits() {
    const app = await renderApp();
    await pressButton('Add card');
    await fillField('Name', 'Travel card');
    await fillField('Last 4 digits (optional)', '12a4');
    await pressButton('Save');
    return app;
  }

  it('blocks saving with a 4-digit error', async () => {
    const {readStoredValue} = await submitCardWithInvalidDigits();

    expect(screen.getByText('Enter exactly 4 digits')).toBeOnTheScreen();
    expect(readStoredValue('cards')).toBeNull();
  });

  it('shows the card once the digits are corrected', async () => {
    await submitCardWithInvalidDigits();

    await fillField('Last 4 digits (optional)', '1234');
    await pressButton('Save');
    await pressButton('Back');

    expect(
      screen.getByRole('button', {name: /Travel card.*1234/}),
    ).toBeOnTheScreen();
  });
});

describe('3. Category percentage', () => {
  it('shows "5,5" as 5.5% in the current month', async () => {
    await renderApp({cards: [buildCard({name: 'Everyday'})]});
    await pressButton('Everyday');
    await pressButton('Add category');

    await fillField('Name', 'Groceries');
    await fillField('Percentage', '5,5');
    await pressButton('Save');

    expect(screen.getByText('March 2027')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: 'Groceries 5.5%'}),
    ).toBeOnTheScreen();
  });
});

describe('4. Display modes', () => {
  const data = {
    cards: buildCards('A', 'B'),
    categories: [
      buildCategory({cardId: 'A', name: 'Groceries', percent: 5}),
      buildCategory({cardId: 'B', name: 'Taxi', percent: 3}),
    ],
  };

  it.each([
    ['List', ['Groceries', '5%', 'Taxi', '3%']],
    ['Icons', ['Groceries', '5%', 'Taxi', '3%']],
    ['Tags', ['Groceries 5%', 'Taxi 3%']],
  ])('shows every category in %s', async (mode, expectedTexts) => {
    await renderApp(data);

    await selectOption(mode);

    for (const text of expectedTexts) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('keeps the chosen mode after a restart', async () => {
    const {restartApp} = await renderApp(data);
    await selectOption('Tags');

    await restartApp();

    expect(screen.getByRole('radio', {name: 'Tags'})).toBeChecked();
  });
});

describe('5. Copy to next month', () => {
  const data = {
    cards: [buildCard()],
    categories: [
      buildCategory({month: '2027-03', name: 'Groceries'}),
      buildCategory({month: '2027-03', name: 'Taxi'}),
      buildCategory({month: '2027-03', name: 'Cafes'}),
      buildCategory({month: '2027-04', name: 'Groceries'}),
    ],
  };

  it('adds the categories that April lacks', async () => {
    const {readStoredValue} = await renderApp(data);

    await pressButton('Copy to next month');

    expect(readStoredValue('categories').slice(4)).toMatchObject([
      {month: '2027-04', name: 'Taxi', source: 'copied'},
      {month: '2027-04', name: 'Cafes', source: 'copied'},
    ]);
  });

  it('reports "Copied 2, skipped 1"', async () => {
    await renderApp(data);

    await pressButton('Copy to next month');

    expect(screen.getByText('Copied 2, skipped 1')).toBeOnTheScreen();
  });
});

describe('10. Reorder and widget', () => {
  async function dragLastCardToTop() {
    const app = await renderApp({
      cards: buildCards('Card A', 'Card B', 'Card C'),
    });
    await dragCard('Card C', {from: 2, to: 0});
    return app;
  }

  it('shows the new order after a restart', async () => {
    const {restartApp} = await dragLastCardToTop();

    await restartApp();

    expect(listTexts(/^Card [A-C]$/)).toEqual(['Card C', 'Card A', 'Card B']);
  });

  it('gives the widgets the new order', async () => {
    const {services} = await dragLastCardToTop();

    expect(services.widgetBridge.displayedSnapshot.cards).toMatchObject([
      {name: 'Card C'},
      {name: 'Card A'},
      {name: 'Card B'},
    ]);
  });
});
