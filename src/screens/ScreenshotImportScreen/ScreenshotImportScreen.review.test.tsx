import {screen} from '@testing-library/react-native';

import {buildCategory} from '@test/factories';
import {startImport} from '@test/screenshotImportActions';
import {
  fillField,
  pressButton,
  selectOption,
  toggleCheckbox,
} from '@test/userActions';
import * as rowLayoutModule from './partials/row/RowLayout';

it('renders only the row that is typed in', async () => {
  const renderRow = jest.spyOn(rowLayoutModule, 'RowLayout');
  await startImport([['Cafes 7%', 'Taxi 3%', 'Books 5%', 'Partner offers']]);
  renderRow.mockClear();

  await fillField('Name: Taxi', 'Taxis');

  expect(renderRow).toHaveBeenCalledTimes(1);
});

it('saves the edited name, percent, icon and status', async () => {
  const {readStoredValue} = await startImport([['Cafes up to 7%']]);

  await fillField('Percentage: Cafes', '5,5');
  await fillField('Name: Cafes', 'Coffee');
  await pressButton('Icon and status: Coffee');
  await pressButton(/^Icon,/);
  await selectOption('star');
  await pressButton(/^Conditional: says “up to”/);
  await selectOption(/^Active/);
  await pressButton('Add 1 category');

  expect(readStoredValue('categories')).toMatchObject([
    {name: 'Coffee', percent: 5.5, icon: 'star', status: 'active'},
  ]);
});

it("repeats a quarter's offers through a later month", async () => {
  const {readStoredValue} = await startImport([['Cafes 5%']]);

  await pressButton('Repeat through');
  await selectOption('May 2027');
  await pressButton('Add 1 category');

  expect(readStoredValue('categories').map(({month}) => month)).toEqual([
    '2027-03',
    '2027-04',
    '2027-05',
  ]);
});

it('saves a row that is added by hand', async () => {
  const {readStoredValue} = await startImport([['Cafes 7%']]);

  await pressButton('Add a row');
  await fillField('Name: New category', 'Books');
  await fillField('Percentage: Books', '4');
  await pressButton('Add 2 categories');

  expect(readStoredValue('categories')[1]).toMatchObject({
    name: 'Books',
    percent: 4,
  });
});

it('reports what was added, updated and skipped', async () => {
  await startImport(
    [['Cafes 7%', 'Taxi 3%', 'Books 5%']],
    [
      buildCategory({cardId: 'Everyday', name: 'Cafes', percent: 5}),
      buildCategory({cardId: 'Everyday', name: 'Taxi', percent: 3}),
    ],
  );

  await pressButton('Add 3 categories');

  expect(
    screen.getByText('Everyday: added 1, updated 1, skipped 1'),
  ).toBeOnTheScreen();
});

it('says why a checked row blocks saving', async () => {
  const {readStoredValue} = await startImport([['Cafes 7%', 'Partner offers']]);

  await toggleCheckbox('Partner offers');
  await pressButton('Add 2 categories');

  expect(screen.getByText('Enter a percentage')).toBeOnTheScreen();
  expect(screen.getByText('Fix or untick 1 row to continue')).toBeOnTheScreen();
  expect(readStoredValue('categories')).toEqual([]);
});

it('keeps the review as edited when saving fails', async () => {
  const {services} = await startImport([['Cafes 7%']]);
  jest
    .spyOn(services.storage, 'setMany')
    .mockRejectedValue(new Error('The disk is full.'));
  await fillField('Percentage: Cafes', '8');

  await pressButton('Add 1 category');

  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(screen.getByLabelText('Percentage: Cafes')).toHaveDisplayValue('8');
});

it('asks before an edited review is left', async () => {
  await startImport([['Cafes 7%']]);
  await fillField('Percentage: Cafes', '8');

  await pressButton('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

it('saves to another card once it is chosen', async () => {
  const {readStoredValue} = await startImport([['Cafes 7%']]);

  await pressButton('Everyday. Choose a card');
  await selectOption('Salary');
  await pressButton('Add 1 category');

  expect(readStoredValue('categories')).toMatchObject([{cardId: 'Salary'}]);
});

it('shows the month that answered the month question', async () => {
  await startImport([['Cashback for April', 'Cafes 7%']]);

  await pressButton('Add 1 category');
  await pressButton('April 2027, Named in the screenshot');

  expect(
    screen.getByRole('button', {name: 'April 2027. Choose a month'}),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Cafes 7%'})).toBeOnTheScreen();
});

it('saves only the rows that answered the selection question', async () => {
  const {readStoredValue} = await startImport([
    ['Choose 1 category', 'Cafes 7%', 'Taxi 3%'],
  ]);

  await pressButton('Add 2 categories');
  await toggleCheckbox('Taxi 3%');
  await pressButton('Add 1 category');

  expect(readStoredValue('categories')).toMatchObject([{name: 'Taxi'}]);
});

describe('Help me choose', () => {
  it("prefills the heading's limit", async () => {
    await startImport([
      ['Choose 2 categories', 'Fuel 5%', 'Hotels 9%', 'Groceries 3%'],
    ]);

    await pressButton('Help me choose 2 of 3');

    expect(screen.getByRole('radio', {name: 'Pick 2'})).toBeChecked();
  });

  it('gives each offer its reason', async () => {
    await startImport(
      [['Choose 2 categories', 'Fuel 5%', 'Hotels 9%', 'Groceries 3%']],
      [
        buildCategory({cardId: 'Salary', name: 'Fuel', percent: 3}),
        buildCategory({cardId: 'Salary', name: 'Hotels', percent: 10}),
      ],
    );

    await pressButton('Help me choose 2 of 3');

    expect(screen.getByText('+2% over Salary')).toBeOnTheScreen();
    expect(screen.getByText('Salary already pays 10%')).toBeOnTheScreen();
    expect(screen.getByText('No other card covers this')).toBeOnTheScreen();
  });

  it('compares with the month that the screenshot is for', async () => {
    await startImport(
      [['Choose 1 category for April', 'Groceries 5%', 'Books 3%']],
      [
        buildCategory({
          cardId: 'Salary',
          month: '2027-04',
          name: 'Groceries',
          percent: 7,
        }),
      ],
    );

    await pressButton('Help me choose 1 of 2');
    await pressButton(/^April 2027/);

    expect(screen.getByRole('checkbox', {checked: true})).toHaveAccessibleName(
      'Books',
    );
  });

  it('accepts a limit above five', async () => {
    const names = [
      'Fuel',
      'Hotels',
      'Groceries',
      'Taxi',
      'Books',
      'Pets',
      'Cafes',
    ];
    await startImport([names.map(name => `${name} 5%`)]);

    await pressButton('Help me choose');
    await selectOption('Pick 6');

    expect(screen.getAllByRole('checkbox', {checked: true})).toHaveLength(6);
  });
});
