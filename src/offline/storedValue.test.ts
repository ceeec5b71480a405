import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { createRecordStorage } from './recordStorage';
import { createStoredValue } from './storedValue';
import { FAVORITES_FORMAT, SETTINGS_FORMAT } from './valueFormats';

const FIRST = { propertyId: 'first', addedAt: '2027-06-01T00:00:00.000Z' };
const SECOND = { propertyId: 'second', addedAt: '2027-06-02T00:00:00.000Z' };

function openStoredValue(format, json: string, version = 1) {
  const storage = createFakeStorage();
  storage.values.set(format.key, `{"version":${version},"chunkCount":1}`);
  storage.values.set(`${format.key}#0`, json);
  return {
    storage,
    ...createStoredValue(createRecordStorage(storage), format),
  };
}

test.each([
  [
    FAVORITES_FORMAT,
    '[{"propertyId":"first","addedAt":"2027-06-01T00:00:00.000Z"}]',
  ],
  [
    SETTINGS_FORMAT,
    '{"alertsEnabled":false,"mapLayer":"topo","units":"km","appearance":"dark"}',
  ],
])('version 1 of $key opens whole', async (format, json) => {
  const { store, loadValue } = openStoredValue(format, json);
  await loadValue();
  expect(store.getState().value).toEqual(JSON.parse(json));
});

test('concurrent updates both apply', async () => {
  const { store, updateValue } = openStoredValue(FAVORITES_FORMAT, '[]');
  await Promise.all(
    [FIRST, SECOND].map(favorite =>
      updateValue(current => [...current, favorite]),
    ),
  );
  expect(store.getState().value).toEqual([FIRST, SECOND]);
});

test('an update after a failed read starts from the stored value', async () => {
  const { storage, store, loadValue, updateValue } = openStoredValue(
    FAVORITES_FORMAT,
    JSON.stringify([FIRST]),
  );
  storage.isReadFailing = true;
  await loadValue();
  storage.isReadFailing = false;

  await updateValue(current => [...current, SECOND]);

  expect(store.getState().value).toEqual([FIRST, SECOND]);
});

test('a record from a newer release is not overwritten', async () => {
  const { updateValue } = openStoredValue(
    FAVORITES_FORMAT,
    '{"future":true}',
    2,
  );
  await expect(updateValue(() => [FIRST])).rejects.toThrow('version 2');
});
