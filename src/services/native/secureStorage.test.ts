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

test('stores a value on this device only, with no biometric prompt', async () => {
  Keychain.setGenericPassword.mockResolvedValue({ service: 'passes' });

  await secureStorage.setItem('passes', '[]');

  expect(Keychain.setGenericPassword).toHaveBeenCalledWith('passes', '[]', {
    service: 'passes',
    accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('rejects when the keychain declines a write', async () => {
  Keychain.setGenericPassword.mockResolvedValue(false);

  await expect(secureStorage.setItem('passes', '[]')).rejects.toThrow('passes');
});

test('reads the value of a key', async () => {
  Keychain.getGenericPassword.mockImplementation(async ({ service }) => ({
    password: `value of ${service}`,
  }));

  expect(await secureStorage.getItem('passes')).toBe('value of passes');
});

test('reads a missing key as null', async () => {
  Keychain.getGenericPassword.mockResolvedValue(false);

  expect(await secureStorage.getItem('passes')).toBeNull();
});

test('does not mistake a read failure for a missing key', async () => {
  Keychain.getGenericPassword.mockRejectedValue(new Error('Device is locked'));

  await expect(secureStorage.getItem('passes')).rejects.toThrow('locked');
});

test('removes only the given key', async () => {
  await secureStorage.removeItem('passes');

  expect(Keychain.resetGenericPassword).toHaveBeenCalledWith({
    service: 'passes',
  });
});
