import { delMany, get, keys, set } from 'idb-keyval';
import type { Disk } from './disk';

// In a browser AsyncStorage is localStorage, which holds 5 MB and blocks while it writes.
export const cacheDisk: Disk = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: set,
  multiRemove: (names) => delMany([...names]),
  getAllKeys: () => keys<string>(),
};
