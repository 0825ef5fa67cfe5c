import {fireEvent, screen} from '@testing-library/react-native';

import {buildCard, buildCards, buildCategory} from '@test/factories';
import {renderApp, settleApp} from '@test/renderApp';
import {fillField, pressButton, selectOption} from '@test/userActions';

async function startNewCard(data) {
  const app = await renderApp(data);
  await pressButton('Add');
  await pressButton(/^Add card,/);
  await fillField('Name', 'Salary');
  return app;
}

it('starts a new card on the first unused colour', async () => {
  await startNewCard({cards: [buildCard({color: '#2446C7'})]});

  expect(screen.getByRole('radio', {name: 'Indigo'})).toBeChecked();
});

it('saves once on a double tap', async () => {
  const {readStoredValue} = await startNewCard();

  fireEvent.press(screen.getByRole('button', {name: 'Save'}));
  await pressButton('Save');

  expect(readStoredValue('cards')).toHaveLength(1);
});

it('keeps the form open when the write fails', async () => {
  const {services} = await startNewCard();
  services.storage.isWriteFailing = true;

  await pressButton('Save');

  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Salary');
});

it('states the limit when there are 100 cards', async () => {
  await startNewCard({
    cards: buildCards(
      ...Array.from({length: 100}, (_, index) => `Card ${index}`),
    ),
  });

  await pressButton('Save');

  expect(screen.getByText(/up to 100 cards/)).toBeOnTheScreen();
});

it.each([
  ['Keep editing', 'New card'],
  ['Discard', 'No cards yet'],
])(
  'asks before leaving a changed form, and "%s" shows "%s"',
  async (answer, expectedText) => {
    await startNewCard();
    await pressButton('Back');

    await pressButton(answer);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

describe('an existing card', () => {
  async function editTravelCard() {
    const app = await renderApp({
      cards: buildCards('Travel'),
      categories: [buildCategory({cardId: 'Travel'})],
    });
    await pressButton(/^Travel/);
    await pressButton('Edit card');
    return app;
  }

  it('saves its edited fields', async () => {
    const {readStoredValue} = await editTravelCard();

    await fillField('Bank (optional)', ' Harbor ');
    await selectOption('Teal');
    await pressButton('Save');

    expect(readStoredValue('cards')).toMatchObject([
      {name: 'Travel', bank: 'Harbor', color: '#0B7260'},
    ]);
  });

  it('stays when its deletion is cancelled', async () => {
    const {readStoredValue} = await editTravelCard();

    await pressButton('Delete card');
    await pressButton('Cancel');

    expect(readStoredValue('cards')).toHaveLength(1);
  });
});

it('does not navigate when a save completes after the form was left', async () => {
  const {services} = await startNewCard();
  let resolveWrite;
  jest
    .spyOn(services.storage, 'setMany')
    .mockReturnValue(new Promise(resolve => (resolveWrite = resolve)));
  await pressButton('Save');
  await pressButton('Back');
  await pressButton('Discard');

  resolveWrite();
  await settleApp();

  expect(screen.getByRole('tab', {name: 'Cards'})).toBeSelected();
});
