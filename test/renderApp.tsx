import './mockNativeViews';

import {act, render} from '@testing-library/react-native';

import type {UserData} from '@domain/userData/userData';
import {STORAGE_KEYS} from '@store/storageKeys';
import {App} from '../src/App';
import {buildStoredValues} from './fakes/buildStoredValues';
import {createFakeServices} from './fakes/createFakeServices';

/** Long enough for a sheet to close, and shorter than a toast. */
const SETTLE_DURATION_MS = 250;

jest.useFakeTimers();

/** Runs pending promises, animations and the renders that follow them. */
export async function settleApp() {
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS));
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS));
}

/** Launches the whole app on fakes. Pass `services` to arrange them before launch. */
export async function renderApp(
  data: Partial<UserData> = {},
  services = createFakeServices(),
) {
  for (const [key, value] of Object.entries(buildStoredValues(data))) {
    services.storage.values.set(key, value);
  }
  const {unmount} = render(<App services={services} />);
  await settleApp();

  return {
    services,
    /** Launches the app again on the same storage. */
    restartApp() {
      unmount();
      return renderApp({}, services);
    },
    readStoredValue(name: keyof typeof STORAGE_KEYS) {
      return JSON.parse(
        services.storage.values.get(STORAGE_KEYS[name]) ?? 'null',
      );
    },
  };
}
