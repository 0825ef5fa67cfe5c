import {act, screen} from '@testing-library/react-native';
import {AppState, Linking} from 'react-native';

import {STORAGE_KEYS} from '@store/storageKeys';
import {buildCard, buildCategory} from '@test/factories';
import {createFakeServices} from '@test/fakes/createFakeServices';
import {renderApp, settleApp} from '@test/renderApp';
import {fillField, pressButton} from '@test/userActions';

const DATA = {
  cards: [buildCard({name: 'Everyday'})],
  categories: [buildCategory()],
};

/** Calls the listeners that the app has registered with a mocked React Native module. */
async function emitEvent(nativeModule, eventName, payload) {
  const listeners = nativeModule.addEventListener.mock.calls.filter(
    ([name]) => name === eventName,
  );
  act(() => listeners.forEach(([, listener]) => listener(payload)));
  await settleApp();
}

beforeEach(() => jest.clearAllMocks());

describe('launch', () => {
  async function launchWithFailingRead() {
    const services = createFakeServices();
    services.storage.isReadFailing = true;
    await renderApp(DATA, services);
    return services;
  }

  it('shows an error, not an empty app, when storage cannot be read', async () => {
    await launchWithFailingRead();

    expect(screen.getByText("Couldn't open your cards")).toBeOnTheScreen();
    expect(screen.queryByText('No cards yet')).toBeNull();
  });

  it('opens the data when Retry succeeds', async () => {
    const {storage} = await launchWithFailingRead();

    storage.isReadFailing = false;
    await pressButton('Retry');

    expect(screen.getByText('Everyday')).toBeOnTheScreen();
  });

  it('reports a corrupt value before it shows the readable data', async () => {
    const {services, restartApp} = await renderApp(DATA);
    services.storage.values.set(STORAGE_KEYS.categories, '[{');

    await restartApp();
    expect(
      screen.getByText("Some saved data couldn't be read"),
    ).toBeOnTheScreen();

    await pressButton('Continue');
    expect(screen.getByText('Everyday')).toBeOnTheScreen();
  });
});

it('follows a month change that happened while the app was suspended', async () => {
  const {services} = await renderApp(DATA);

  services.clock.setNow(new Date('2027-04-01T08:00:00'));
  await emitEvent(AppState, 'change', 'active');

  expect(screen.getByText('April 2027')).toBeOnTheScreen();
});

describe('a failed widget write', () => {
  async function addCardWithFailingWidgets() {
    const {services} = await renderApp();
    services.widgetBridge.isWriteFailing = true;
    await pressButton('Add card');
    await fillField('Name', 'Salary');
    await pressButton('Save');
    return services;
  }

  it('closes the form and shows the storage error', async () => {
    await addCardWithFailingWidgets();

    expect(screen.queryByText('New card')).toBeNull();
    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  });

  it('rewrites the snapshot on Retry', async () => {
    const {widgetBridge} = await addCardWithFailingWidgets();

    widgetBridge.isWriteFailing = false;
    await pressButton('Retry');

    expect(widgetBridge.displayedSnapshot.cards).toMatchObject([
      {name: 'Salary'},
    ]);
  });

  it('offers Retry again when it fails again', async () => {
    await addCardWithFailingWidgets();

    await pressButton('Retry');

    expect(screen.getByText('Retry')).toBeOnTheScreen();
  });
});

describe('deep links', () => {
  it('opens Cards on the current month from another screen', async () => {
    await renderApp(DATA);
    await pressButton('Next month');
    await pressButton(/^Everyday/);

    await emitEvent(Linking, 'url', {url: 'whichback://cards'});

    expect(screen.getByRole('tab', {name: 'Cards'})).toBeSelected();
    expect(screen.getByText('March 2027')).toBeOnTheScreen();
  });

  it('opens the checklist when a reminder launches the app', async () => {
    Linking.getInitialURL.mockResolvedValueOnce('whichback://setup/2027-04');

    await renderApp(DATA);

    expect(screen.getByText('Set up April')).toBeOnTheScreen();
  });
});
