import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecureStorage } from '../storage';

/** Stores each key as its own keychain service. */
export const secureStorage: SecureStorage = {
  async getItem(key) {
    const credentials = await getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },

  async setItem(key, value) {
    const result = await setGenericPassword(key, value, {
      service: key,
      // iOS: never synchronized to iCloud or restored onto another phone.
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      // Android: no biometric prompt between a visitor and the entry gate.
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store key "${key}"`);
    }
  },

  async removeItem(key) {
    await resetGenericPassword({ service: key });
  },
};
