import {del, get, keys, set, setMany} from 'idb-keyval';

import type {Storage} from '@services/Storage/Storage';

export const browserStorage: Storage = {
  get: async key => (await get<string>(key)) ?? null,
  getAllKeys: () => keys<string>(),
  set,
  setMany: valuesByKey => setMany(Object.entries(valuesByKey)),
  remove: del,
};
