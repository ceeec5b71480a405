import type {
  KeyValueStorage,
  SecureStorage,
} from '../../src/services/storage';

const MAX_VALUE_BYTES = 1_000_000;

/** Set a flag to make that kind of operation reject. */
interface StorageFaults {
  values: Map<string, string>;
  isReadFailing: boolean;
  isWriteFailing: boolean;
}

export interface FakeStorage extends KeyValueStorage, StorageFaults {
  /** Every key that was read, in order. */
  readKeys: string[];
}

export type FakeSecureStorage = SecureStorage & StorageFaults;

function throwIfFailing(isFailing: boolean, operation: 'read' | 'write'): void {
  if (isFailing) {
    throw new Error(`Simulated storage ${operation} failure`);
  }
}

/** Like the phone's, it stores UTF-8 and refuses a value over 1 MB. */
export function createFakeStorage(): FakeStorage {
  const storage: FakeStorage = {
    values: new Map(),
    readKeys: [],
    isReadFailing: false,
    isWriteFailing: false,
    async getMany(keys) {
      throwIfFailing(storage.isReadFailing, 'read');
      storage.readKeys.push(...keys);
      return Object.fromEntries(
        keys.map(key => [key, storage.values.get(key) ?? null]),
      );
    },
    async setMany(entries) {
      throwIfFailing(storage.isWriteFailing, 'write');
      const encoded = Object.entries(entries).map(([key, value]) => ({
        key,
        bytes: Buffer.from(value),
      }));
      const oversized = encoded.find(
        ({ bytes }) => bytes.length > MAX_VALUE_BYTES,
      );
      if (oversized) {
        throw new Error(
          `Value of "${oversized.key}" exceeds ${MAX_VALUE_BYTES} bytes`,
        );
      }
      encoded.forEach(({ key, bytes }) =>
        storage.values.set(key, bytes.toString()),
      );
    },
    async removeMany(keys) {
      throwIfFailing(storage.isWriteFailing, 'write');
      keys.forEach(key => storage.values.delete(key));
    },
    async getAllKeys() {
      throwIfFailing(storage.isReadFailing, 'read');
      return [...storage.values.keys()];
    },
  };
  return storage;
}

export function createFakeSecureStorage(): FakeSecureStorage {
  const storage: FakeSecureStorage = {
    values: new Map(),
    isReadFailing: false,
    isWriteFailing: false,
    async getItem(key) {
      throwIfFailing(storage.isReadFailing, 'read');
      return storage.values.get(key) ?? null;
    },
    async setItem(key, value) {
      throwIfFailing(storage.isWriteFailing, 'write');
      storage.values.set(key, value);
    },
    async removeItem(key) {
      throwIfFailing(storage.isWriteFailing, 'write');
      storage.values.delete(key);
    },
  };
  return storage;
}
