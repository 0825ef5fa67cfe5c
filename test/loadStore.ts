import {createAppStore} from '@store/createAppStore';
import {createFakeServices} from './fakes/createFakeServices';
import {FakeStorage} from './fakes/FakeStorage';

/** A string is stored as it is, and any other value as JSON. */
type StoredValues = Partial<
  Record<'cards' | 'categories' | 'merchants' | 'settings', unknown>
>;

export function buildStorage(values: StoredValues): FakeStorage {
  return new FakeStorage(
    Object.fromEntries(
      Object.entries(values).map(([name, value]) => [
        `whichback.v1.${name}`,
        typeof value === 'string' ? value : JSON.stringify(value),
      ]),
    ),
  );
}

/** Launches a store on `storage`, as a restart of the app does. */
export async function loadStoreFromStorage(storage: FakeStorage) {
  const services = {...createFakeServices(), storage};
  const {getState} = createAppStore(services);
  const {actions} = getState();
  await actions.load();
  return {...services, actions, getState};
}

export function loadStore(values: StoredValues = {}) {
  return loadStoreFromStorage(buildStorage(values));
}
