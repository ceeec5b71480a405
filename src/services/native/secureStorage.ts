import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecureStorage } from '../storage';

async function readEntry(service: string): Promise<string | null> {
  const credentials = await getGenericPassword({ service });
  return credentials ? credentials.password : null;
}

async function writeEntry(service: string, value: string): Promise<void> {
  const result = await setGenericPassword(service, value, {
    service,
    // iOS: never synchronized to iCloud or restored onto another phone.
    accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    // Android: no biometric prompt between a visitor and the entry gate.
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!result) {
    throw new Error(`The keychain did not store service "${service}"`);
  }
}

function getBackupService(key: string): string {
  return `${key}.backup`;
}

/**
 * Stores each key as its own keychain service. On iOS the library deletes an
 * entry before it adds the replacement, so a backup entry holds the previous
 * value until the write has succeeded.
 */
export const secureStorage: SecureStorage = {
  async getItem(key) {
    return (await readEntry(key)) ?? readEntry(getBackupService(key));
  },

  async setItem(key, value) {
    const backupService = getBackupService(key);
    const previousValue = await readEntry(key);
    if (previousValue !== null) {
      await writeEntry(backupService, previousValue);
    }
    await writeEntry(key, value);
    // The value is stored, and the next write replaces a leftover backup.
    await resetGenericPassword({ service: backupService }).catch(() => false);
  },

  async removeItem(key) {
    await resetGenericPassword({ service: getBackupService(key) });
    await resetGenericPassword({ service: key });
  },
};
