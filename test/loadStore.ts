import {createAppStore} from '@store/createAppStore';
import {buildStoredValues, type ValuesByName} from './fakes/buildStoredValues';
import {createFakeServices} from './fakes/createFakeServices';
import {FakeStorage} from './fakes/FakeStorage';

export function buildStorage(values: ValuesByName): FakeStorage {
  return new FakeStorage(buildStoredValues(values));
}

/** Launches a store on `storage`, as a restart of the app does. */
export async function loadStoreFromStorage(storage: FakeStorage) {
  const services = {...createFakeServices(), storage};
  const {getState} = createAppStore(services);
  const {actions} = getState();
  await actions.load();
  return {...services, actions, getState};
}

export function loadStore(values: ValuesByName = {}) {
  return loadStoreFromStorage(buildStorage(values));
}
