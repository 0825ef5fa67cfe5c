import {createFakeServices} from '@test/fakes/createFakeServices';
import {createAppStore} from './createAppStore';

jest.useFakeTimers();

it('is ready to render in an earlier task than the first widget snapshot', async () => {
  const services = createFakeServices();
  const {getState} = createAppStore(services);

  getState().actions.load();
  await jest.requireActual('node:timers/promises').setImmediate();

  expect(getState().loadStatus).toBe('ready');
  expect(services.widgetBridge.snapshots).toEqual([]);
});
