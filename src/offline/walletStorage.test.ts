import {
  createFakeSecureStorage,
  createFakeStorage,
} from '../../dev/fakes/fakeStorage';
import { createPass, serializePasses } from '../../test/support/passes';
import { createRecordStorage } from './recordStorage';
import { createWalletStorage } from './walletStorage';

const PASS = createPass();

function createInstall() {
  const keychain = createFakeSecureStorage();
  const storage = createFakeStorage();
  async function loadWallet() {
    const wallet = createWalletStorage(keychain, createRecordStorage(storage));
    await wallet.loadValue();
    return wallet;
  }
  return { keychain, storage, loadWallet };
}

async function createInstallWithEntry(entry = serializePasses([PASS])) {
  const install = createInstall();
  await install.loadWallet();
  install.keychain.values.set('passes', entry);
  return install;
}

test('a reinstall removes the passes from the keychain', async () => {
  const { keychain, storage, loadWallet } = await createInstallWithEntry();
  storage.values.clear();

  await loadWallet();

  expect(keychain.values.size).toBe(0);
});

test('a failed removal after a reinstall is repeated on the next launch', async () => {
  const { keychain, storage, loadWallet } = await createInstallWithEntry();
  storage.values.clear();
  keychain.isWriteFailing = true;
  await loadWallet();
  keychain.isWriteFailing = false;

  const wallet = await loadWallet();

  expect(wallet.store.getState()).toEqual({ status: 'ready', value: [] });
});

test('a failed read of the install marker removes nothing', async () => {
  const { storage, loadWallet } = await createInstallWithEntry();
  storage.isReadFailing = true;
  const wallet = await loadWallet();
  storage.isReadFailing = false;

  await wallet.loadValue();

  expect(wallet.store.getState()).toEqual({ status: 'ready', value: [PASS] });
});

test('no pass is stored before the install marker is', async () => {
  const { keychain, storage, loadWallet } = createInstall();
  storage.isWriteFailing = true;
  const wallet = await loadWallet();

  await expect(wallet.updateValue(() => [PASS])).rejects.toThrow();

  expect(keychain.values.size).toBe(0);
});

test('a write after a failed keychain read keeps the stored passes', async () => {
  const { keychain, loadWallet } = await createInstallWithEntry();
  const newPass = createPass({ number: 'CD67890' });
  keychain.isReadFailing = true;
  const wallet = await loadWallet();
  keychain.isReadFailing = false;

  await wallet.updateValue(passes => [...passes, newPass]);

  expect(keychain.values.get('passes')).toBe(serializePasses([PASS, newPass]));
});

test.each([
  ['an unknown version', JSON.stringify({ version: 2, data: [] })],
  ['an invalid pass', JSON.stringify({ version: 1, data: [{ id: 1 }] })],
  ['no version', '[]'],
  ['invalid JSON', '{"version":1,'],
])('an entry with %s is never overwritten', async (_description, entry) => {
  const { keychain, loadWallet } = await createInstallWithEntry(entry);
  const wallet = await loadWallet();

  await expect(wallet.updateValue(() => [PASS])).rejects.toThrow();

  expect(keychain.values.get('passes')).toBe(entry);
});
