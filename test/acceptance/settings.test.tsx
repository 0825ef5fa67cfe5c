import {screen} from '@testing-library/react-native';

import {buildCard, buildCategory} from '@test/factories';
import {renderApp} from '@test/renderApp';
import {openTab, pressButton, selectOption} from '@test/userActions';
import {darkColors} from '@theme/colors';
import {version} from '../../package.json';

async function openSettings() {
  const app = await renderApp({
    cards: [buildCard()],
    categories: [buildCategory({name: 'Taxi', percent: 5.5})],
  });
  await openTab('Settings');
  return app;
}

describe('preferences', () => {
  it('applies the default display mode to Cards', async () => {
    await openSettings();

    await selectOption('Tags');
    await openTab('Cards');

    expect(screen.getByText('Taxi 5.5%')).toBeOnTheScreen();
  });

  it('applies the dark appearance', async () => {
    await openSettings();

    await pressButton('Appearance, System');
    await selectOption('Dark');

    expect(screen.getByText('Appearance')).toHaveStyle({
      color: darkColors.text,
    });
  });

  it('keeps Russian after a restart', async () => {
    const {restartApp} = await openSettings();
    await pressButton('Language, System');
    await selectOption('Русский');

    await restartApp();

    expect(screen.getByText('Март 2027')).toBeOnTheScreen();
  });
});

describe('Delete all data', () => {
  it('deletes nothing without confirmation', async () => {
    const {readStoredValue} = await openSettings();

    await pressButton('Delete all data');
    await pressButton('Cancel');

    expect(readStoredValue('cards')).toHaveLength(1);
  });

  it('leaves nothing to export', async () => {
    await openSettings();

    await pressButton('Delete all data');
    await pressButton('Delete');

    expect(
      screen.getByRole('button', {name: /Nothing to export yet/}),
    ).toBeDisabled();
  });

  it('reports the deletion in the language that it resets to', async () => {
    await openSettings();
    await pressButton('Language, System');
    await selectOption('Русский');

    await pressButton('Удалить все данные');
    await pressButton('Удалить');

    expect(screen.getByText('All data deleted')).toBeOnTheScreen();
  });
});

describe('About', () => {
  it('shows the version and the independence statement', async () => {
    await openSettings();

    await pressButton(/^About Whichback/);

    expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
    expect(
      screen.getByText(/^Independent of banks.*doesn't verify/),
    ).toBeOnTheScreen();
  });
});
