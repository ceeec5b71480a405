import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../storage';

/** SQLite before Android 12 accepts at most 999 parameters in a statement. */
const MAX_KEYS_PER_QUERY = 900;

function splitIntoBatches(keys: string[]): string[][] {
  const batches = [];
  for (let start = 0; start < keys.length; start += MAX_KEYS_PER_QUERY) {
    batches.push(keys.slice(start, start + MAX_KEYS_PER_QUERY));
  }
  return batches;
}

export function createStorage(): KeyValueStorage {
  const database = createAsyncStorage('tamarack');
  return {
    async getMany(keys) {
      const results = await Promise.all(
        splitIntoBatches(keys).map(batch => database.getMany(batch)),
      );
      return Object.assign({}, ...results);
    },
    async removeMany(keys) {
      await Promise.all(
        splitIntoBatches(keys).map(batch => database.removeMany(batch)),
      );
    },
    setMany: entries => database.setMany(entries),
    getAllKeys: () => database.getAllKeys(),
  };
}
