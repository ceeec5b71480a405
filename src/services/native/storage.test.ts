import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createStorage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));

const KEYS = Array.from({ length: 2500 }, (_, index) => `map/${index}`);
const ENTRIES = Object.fromEntries(KEYS.map(key => [key, `value of ${key}`]));

/** An in-memory database with SQLite's limit on statement parameters. */
function createDatabase() {
  const rows = new Map();
  function limitParameters(keys) {
    if (keys.length > 999) {
      throw new Error('too many SQL variables');
    }
    return keys;
  }
  const database = {
    getAllKeys: async () => [...rows.keys()],
    getMany: async keys =>
      Object.fromEntries(
        limitParameters(keys).map(key => [key, rows.get(key)]),
      ),
    removeMany: async keys =>
      limitParameters(keys).forEach(key => rows.delete(key)),
    setMany: jest.fn(async entries =>
      Object.entries(entries).forEach(([key, value]) => rows.set(key, value)),
    ),
  };
  createAsyncStorage.mockReturnValue(database);
  return database;
}

test('reads more keys than one SQLite statement accepts', async () => {
  createDatabase();
  const storage = createStorage();
  await storage.setMany(ENTRIES);

  expect(await storage.getMany(KEYS)).toEqual(ENTRIES);
});

test('removes more keys than one SQLite statement accepts', async () => {
  createDatabase();
  const storage = createStorage();
  await storage.setMany(ENTRIES);

  await storage.removeMany(KEYS.slice(1));

  expect(await storage.getAllKeys()).toEqual(['map/0']);
});

test('writes all entries in one transaction', async () => {
  const database = createDatabase();

  await createStorage().setMany(ENTRIES);

  expect(database.setMany).toHaveBeenCalledTimes(1);
});
