import * as Keychain from 'react-native-keychain';
import { secureStorage } from './secureStorage';

jest.mock('react-native-keychain', () => ({
  ...jest.requireActual(
    '../../../node_modules/react-native-keychain/src/enums',
  ),
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const entries = new Map();
const UNWRITABLE_VALUE = 'unwritable';

beforeEach(() => {
  entries.clear();
  Keychain.getGenericPassword.mockImplementation(
    async ({ service }) =>
      entries.has(service) && { password: entries.get(service) },
  );
  Keychain.resetGenericPassword.mockImplementation(async ({ service }) =>
    entries.delete(service),
  );
  // Deletes before it adds, as the library does on iOS.
  Keychain.setGenericPassword.mockImplementation(
    async (_username, password, { service }) => {
      entries.delete(service);
      if (password === UNWRITABLE_VALUE) {
        throw new Error('Disk full');
      }
      entries.set(service, password);
      return { service };
    },
  );
});

async function failWrite(key) {
  await expect(secureStorage.setItem(key, UNWRITABLE_VALUE)).rejects.toThrow(
    'Disk full',
  );
}

test('stores a value on this device only, with no biometric prompt', async () => {
  await secureStorage.setItem('passes', '[]');

  expect(Keychain.setGenericPassword).toHaveBeenLastCalledWith('passes', '[]', {
    service: 'passes',
    accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('reads a missing key as null', async () => {
  expect(await secureStorage.getItem('passes')).toBeNull();
});

test('does not mistake a read failure for a missing key', async () => {
  Keychain.getGenericPassword.mockRejectedValue(new Error('Device is locked'));

  await expect(secureStorage.getItem('passes')).rejects.toThrow('locked');
});

test('a write leaves no copy of the previous value', async () => {
  await secureStorage.setItem('passes', 'old');

  await secureStorage.setItem('passes', 'new');

  expect([...entries]).toEqual([['passes', 'new']]);
});

test('rejects when the keychain declines a write', async () => {
  Keychain.setGenericPassword.mockResolvedValue(false);

  await expect(secureStorage.setItem('passes', '[]')).rejects.toThrow('passes');
});

test('the previous value survives repeated failed writes', async () => {
  await secureStorage.setItem('passes', 'old');

  await failWrite('passes');
  await failWrite('passes');

  expect(await secureStorage.getItem('passes')).toBe('old');
});

test('removing a key also removes the backup of a failed write', async () => {
  await secureStorage.setItem('passes', 'old');
  await failWrite('passes');

  await secureStorage.removeItem('passes');

  expect(entries.size).toBe(0);
});

test('removing a key leaves other keys', async () => {
  await secureStorage.setItem('passes', 'first');
  await secureStorage.setItem('other', 'second');

  await secureStorage.removeItem('passes');

  expect([...entries]).toEqual([['other', 'second']]);
});
