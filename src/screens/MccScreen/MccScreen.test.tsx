import {screen} from '@testing-library/react-native';

import {buildCard, buildCategory, buildMerchant} from '@test/factories';
import {renderApp} from '@test/renderApp';
import {fillField, openTab, pressButton} from '@test/userActions';

async function searchReference(query, {categories = [], merchants = []} = {}) {
  const app = await renderApp({
    cards: [buildCard({name: 'Everyday'})],
    categories: categories.map(buildCategory),
    merchants: merchants.map(buildMerchant),
  });
  await openTab('MCC');
  await fillField('Code, word or shop', query);
  return app;
}

describe('the MCC tab', () => {
  it("shows a result's code, description, category and best rate", async () => {
    await searchReference('742', {categories: [{name: 'Pets', percent: 6}]});

    expect(screen.getByRole('button', {name: /^0742/})).toHaveTextContent(
      /0742Vet.*Pets6%/,
    );
  });

  it('lists the codes of a browsed category', async () => {
    await searchReference('');

    await pressButton(/^Alcohol/);

    expect(screen.getByText('5921')).toBeOnTheScreen();
  });

  it('shows "Unknown code" with the cards that list it', async () => {
    await searchReference('1234', {
      categories: [{name: 'Groceries', mccCodes: ['1234']}],
    });

    expect(screen.getByText('Unknown code')).toBeOnTheScreen();
    expect(screen.getByText('Groceries · lists this MCC')).toBeOnTheScreen();
  });

  it("ranks a card's own offer for a bundled shop", async () => {
    await searchReference('Pyaterochka', {
      categories: [{name: 'Пятёрочка', percent: 10}],
    });

    await pressButton(/Typically Groceries/);

    expect(
      screen.getByRole('button', {name: /^Everyday 10% · Best/}),
    ).toBeOnTheScreen();
  });

  it('offers to save a query that finds nothing as a shop', async () => {
    await searchReference(' Zuzu ');

    await pressButton('Save as a shop');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Zuzu');
  });

  it('renders only the first rows of 1,000 shops', async () => {
    const merchants = Array.from({length: 1000}, (_, index) => ({
      name: `Kiosk ${index}`,
    }));
    await searchReference('', {merchants});

    await pressButton('Show more (997)');

    const rowCount = screen.getAllByText(/^Kiosk/).length;
    expect(rowCount).toBeGreaterThan(3);
    expect(rowCount).toBeLessThan(50);
  });
});

describe('MCC detail', () => {
  async function addCode(code, categories) {
    const app = await searchReference(code, {categories});
    await pressButton(new RegExp(`^${code}`));
    await pressButton('Add to a category');
    await pressButton(/^Groceries 5%/);
    return app;
  }

  it('warns about a code that banks usually exclude', async () => {
    await searchReference('6011');

    await pressButton(/^6011/);

    expect(
      screen.getByText(/^Banks usually pay no cashback/),
    ).toBeOnTheScreen();
  });

  it("adds the code to a category's list", async () => {
    const {readStoredValue} = await addCode('5814', [
      {name: 'Groceries', mccCodes: ['5411']},
    ]);

    expect(readStoredValue('categories')).toMatchObject([
      {mccCodes: ['5411', '5814']},
    ]);
  });

  it('offers the typical codes to a category without codes', async () => {
    const {readStoredValue} = await addCode('5814', [{name: 'Groceries'}]);

    await pressButton(/^Add with the typical codes/);

    expect(readStoredValue('categories')[0].mccCodes).toEqual(
      expect.arrayContaining(['5411', '5499', '5814']),
    );
  });

  it('adds the code to the rest of a series', async () => {
    const {readStoredValue} = await addCode('5814', [
      {month: '2027-03', seriesId: 's', mccCodes: ['5411']},
      {month: '2027-04', seriesId: 's', mccCodes: ['5411']},
    ]);

    await pressButton(/^This and later months/);

    expect(readStoredValue('categories')).toMatchObject([
      {mccCodes: ['5411', '5814']},
      {mccCodes: ['5411', '5814']},
    ]);
  });
});
