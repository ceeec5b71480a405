import { delMany, getMany, keys, setMany } from 'idb-keyval';
import type {
  KeyValueStorage,
  SecureStorage,
} from '../../src/services/storage';

/** IndexedDB, because a state's maps exceed the quota of localStorage. */
export const previewStorage: KeyValueStorage = {
  async getMany(requestedKeys) {
    const values = await getMany<string>(requestedKeys);
    return Object.fromEntries(
      requestedKeys.map((key, index) => [key, values[index] ?? null]),
    );
  },
  setMany: entries => setMany(Object.entries(entries)),
  removeMany: removedKeys => delMany(removedKeys),
  getAllKeys: () => keys<string>(),
};

const KEYCHAIN_PREFIX = 'keychain/';

export const previewSecureStorage: SecureStorage = {
  getItem: async key => localStorage.getItem(KEYCHAIN_PREFIX + key),
  setItem: async (key, value) =>
    localStorage.setItem(KEYCHAIN_PREFIX + key, value),
  removeItem: async key => localStorage.removeItem(KEYCHAIN_PREFIX + key),
};
