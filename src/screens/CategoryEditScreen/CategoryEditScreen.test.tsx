import {screen} from '@testing-library/react-native';

import {buildCard, buildCategory} from '@test/factories';
import {renderApp} from '@test/renderApp';
import {fillField, pressButton, selectOption} from '@test/userActions';

/** Returns a function that reads the stored categories. */
async function openCard(categories = []) {
  const {readStoredValue} = await renderApp({
    cards: [buildCard({name: 'Everyday'})],
    categories,
  });
  await pressButton(/^Everyday/);
  return () => readStoredValue('categories');
}

async function startNewCategory(name, categories) {
  const readCategories = await openCard(categories);
  await pressButton('Add category');
  await fillField('Name', name);
  await fillField('Percentage', '5');
  return readCategories;
}

it.each([
  ['Percentage', '101', 'Enter a percentage from 0.1 to 100'],
  ['Percentage', '1.25', 'Use only one digit after the decimal point'],
  ['Name', ' GROCERIES ', 'Already exists'],
  ['MCC codes', '5411, 54x1', 'Not a 4-digit code or a range: 54x1'],
])('refuses %s %p with %p', async (label, text, expectedError) => {
  const readCategories = await startNewCategory('Taxi', [
    buildCategory({name: 'Groceries'}),
  ]);

  await fillField(label, text);
  await pressButton('Save');

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(readCategories()).toHaveLength(1);
});

describe('a new name', () => {
  it("takes the icon and codes of the card's earlier category", async () => {
    const readCategories = await startNewCategory('taxi', [
      buildCategory({
        name: 'Taxi',
        month: '2027-01',
        icon: 'car',
        mccCodes: ['4121'],
      }),
    ]);

    await pressButton('Save');

    expect(readCategories()[1]).toMatchObject({
      month: '2027-03',
      icon: 'car',
      mccCodes: ['4121'],
    });
  });

  it('does not replace codes that the user entered', async () => {
    const readCategories = await startNewCategory('Fuel');
    await fillField('MCC codes', '4111');

    await fillField('Name', 'Transport');
    await pressButton('Save');

    expect(readCategories()).toMatchObject([{mccCodes: ['4111']}]);
  });

  it('is conditional when it is limited to a portal', async () => {
    await startNewCategory('Hotels through Chase Travel');

    expect(
      screen.getByRole('button', {name: 'Status, Conditional'}),
    ).toBeOnTheScreen();
  });
});

describe('MCC codes', () => {
  it('saves a typed code that is not a chip yet', async () => {
    const readCategories = await startNewCategory('Taxi');

    await fillField('MCC codes', '41');
    await fillField('MCC codes', '4121');
    await pressButton('Save');

    expect(readCategories()).toMatchObject([{mccCodes: ['4121']}]);
  });

  it('keeps a pasted list in the field when it exceeds 200 chips', async () => {
    const text = Array.from({length: 201}, (_, index) => 1000 + index * 2).join(
      ' ',
    );
    await startNewCategory('Taxi');

    await fillField('MCC codes', text);

    expect(screen.getByText(/up to 200 codes/)).toBeOnTheScreen();
    expect(screen.getByLabelText('MCC codes')).toHaveDisplayValue(text);
  });

  it('adds the typical codes of the name', async () => {
    await startNewCategory('Pharmacies');

    await pressButton('Add typical codes');

    expect(screen.getByRole('button', {name: '5912'})).toBeOnTheScreen();
  });

  it('explains a pressed chip', async () => {
    await startNewCategory('Food');
    await fillField('MCC codes', '5411');

    await pressButton('5411');

    expect(
      screen.getByText('5411 is Grocery stores, supermarkets'),
    ).toBeOnTheScreen();
  });

  it('removes a range as one chip', async () => {
    const readCategories = await startNewCategory('Flights');
    await fillField('MCC codes', '3000 - 3299; 4511');

    await pressButton('Remove 3000–3299');
    await pressButton('Save');

    expect(readCategories()).toMatchObject([
      {mccCodes: ['4511'], mccRanges: []},
    ]);
  });
});

describe('a series', () => {
  it('asks before an earlier end removes months', async () => {
    const readCategories = await openCard(
      ['2027-03', '2027-04', '2027-05'].map(month =>
        buildCategory({name: 'Fuel', month, seriesId: 'series'}),
      ),
    );
    await pressButton(/^Fuel 5%/);
    await pressButton(/^Repeat through/);
    await pressButton("Don't repeat");

    await pressButton('Save');
    expect(screen.getByText('Remove it from 2 months?')).toBeOnTheScreen();

    await pressButton('Remove');
    expect(readCategories()).toMatchObject([{month: '2027-03'}]);
  });

  it('reports the months that it filled and skipped', async () => {
    await startNewCategory('Fuel', [
      buildCategory({name: 'Fuel', month: '2027-04'}),
    ]);

    await pressButton(/^Repeat through/);
    await selectOption('May 2027');
    await pressButton('Save');

    expect(screen.getByText('Added to 2 months, skipped 1')).toBeOnTheScreen();
  });

  it.each([
    [/^This month/, [7, 5]],
    [/^This and later months/, [7, 7]],
  ])('applies an edit to %p', async (answer, expectedPercents) => {
    const readCategories = await openCard(
      ['2027-03', '2027-04'].map(month =>
        buildCategory({name: 'Fuel', percent: 5, month, seriesId: 'series'}),
      ),
    );
    await pressButton(/^Fuel 5%/);
    await fillField('Percentage', '7');

    await pressButton('Save');
    await pressButton(answer);

    expect(readCategories().map(({percent}) => percent)).toEqual(
      expectedPercents,
    );
  });
});
