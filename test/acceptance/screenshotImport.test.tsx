import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {startImport} from '@test/screenshotImportActions';
import {pressButton} from '@test/userActions';

describe('8. Screenshot import', () => {
  it('adds the confirmed rows with source "screenshot"', async () => {
    const {readStoredValue} = await startImport([['Cafes 7%', 'Taxi 3%']]);

    await pressButton('Add 2 categories');

    const expected = {
      cardId: 'Everyday',
      month: '2027-03',
      source: 'screenshot',
    };
    expect(readStoredValue('categories')).toMatchObject([
      {...expected, name: 'Cafes', percent: 7},
      {...expected, name: 'Taxi', percent: 3},
    ]);
  });

  it('returns to the card, which shows them', async () => {
    await startImport([['Cafes 7%', 'Taxi 3%']]);

    await pressButton('Add 2 categories');

    expect(screen.getByRole('button', {name: 'Cafes 7%'})).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Taxi 3%'})).toBeOnTheScreen();
  });
});

describe('9. Photo permission denied', () => {
  it('shows the permission message with a button that opens the settings', async () => {
    await startImport({status: 'permissionDenied'});

    await pressButton('Open Settings');

    expect(
      screen.getByText('Allow photo access in Settings'),
    ).toBeOnTheScreen();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
