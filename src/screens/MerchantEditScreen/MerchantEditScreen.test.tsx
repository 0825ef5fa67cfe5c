import {screen} from '@testing-library/react-native';

import {buildMerchant} from '@test/factories';
import {renderApp} from '@test/renderApp';
import {fillField, openTab, pressButton, selectOption} from '@test/userActions';

async function openMerchantList() {
  const app = await renderApp({
    merchants: [
      buildMerchant({name: 'Corner market', categoryKey: 'groceries'}),
    ],
  });
  await openTab('MCC');
  return app;
}

describe('a new shop', () => {
  async function fillNewMerchant(name, mccCode) {
    const app = await openMerchantList();
    await pressButton('Add shop');
    await fillField('Name', name);
    await fillField('MCC (optional)', mccCode);
    return app;
  }

  it('is saved with just a category', async () => {
    const {readStoredValue} = await fillNewMerchant('Zuzu', '');

    await pressButton('Choose a category');
    await selectOption('Flowers');
    await pressButton('Save');

    expect(readStoredValue('merchants')[1]).toMatchObject({
      name: 'Zuzu',
      mccCode: null,
      categoryKey: 'flowers',
    });
  });

  it('shows an error for each invalid field', async () => {
    await fillNewMerchant('', '58');

    await pressButton('Save');

    expect(
      screen.getAllByRole('alert').map(error => error.props.children),
    ).toEqual([
      'Enter a name',
      'Enter exactly 4 digits',
      'Choose a category, or enter a known MCC',
    ]);
  });

  it('is saved once a known code resolves the category error', async () => {
    const {readStoredValue} = await fillNewMerchant('Zuzu', '');
    await pressButton('Save');

    await fillField('MCC (optional)', '5814');
    await pressButton('Save');

    expect(readStoredValue('merchants')).toHaveLength(2);
  });

  it('refuses a duplicate name', async () => {
    await fillNewMerchant('corner MARKET', '5411');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Already exists');
  });
});

describe('a saved shop', () => {
  async function editMerchant() {
    const app = await openMerchantList();
    await pressButton(/^Corner market/);
    await pressButton('Edit shop');
    return app;
  }

  it('takes the category of a known code', async () => {
    await editMerchant();

    await fillField('MCC (optional)', '5814');
    await pressButton('Save');

    expect(screen.getByText('MCC 5814 · Fast food')).toBeOnTheScreen();
  });

  it('is deleted after a confirmation', async () => {
    const {readStoredValue} = await editMerchant();

    await pressButton('Delete shop');
    await pressButton('Delete');

    expect(readStoredValue('merchants')).toEqual([]);
  });
});
