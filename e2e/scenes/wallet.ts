import type { Pass } from '../../src/domain/passes';
import {
  createPass,
  createPasses,
  serializePasses,
} from '../../test/support/passes';
import type { Scene } from './scene';
import { clickControl, LONG_NAME, runSteps, waitForText } from './steps';

const FAMILY_PASS = createPass();
const EXPIRED_PASS = createPass({
  number: 'NY8841207',
  holderLabel: 'Camper van',
  expiry: '2026-12-31',
});
const LONG_PASS = createPass({
  number: 'WM1W2M3W4M5W6M7W8M9W',
  holderLabel: LONG_NAME.slice(0, 80),
});

function storeKeychainEntry(value: string) {
  return {
    path: 'wallet',
    records: { walletInstallMarker: true },
    localStorage: { 'keychain/passes': value },
  };
}

function storePasses(...passes: Pass[]) {
  return storeKeychainEntry(serializePasses(passes));
}

function fillField(label: string, text: string): Scene['run'] {
  return page => page.getByLabel(label, { exact: true }).fill(text);
}

const waitForPasses = waitForText('Stored only on this phone');
const openPass = runSteps(
  clickControl('button', /Valid through|Expired/),
  waitForText('full brightness'),
);
const openForm = runSteps(
  clickControl('button', 'Add pass'),
  waitForText('Save pass'),
);
const editPass = runSteps(
  openPass,
  clickControl('button', 'Edit pass'),
  waitForText('Delete pass'),
);
const openScanner = runSteps(
  openForm,
  clickControl('button', 'Scan the barcode'),
  waitForText('Simulated code'),
);

const wallet = {
  ...storePasses(FAMILY_PASS, EXPIRED_PASS),
  run: waitForPasses,
};
const camera: Omit<Scene, 'name'> = {
  ...wallet,
  conditions: { permissions: { camera: 'granted' } },
};
const settings = { path: 'settings', run: waitForText(/^Updated/) };
const openLicenses = clickControl('button', 'Licenses');

export const WALLET_SCENES: Scene[] = [
  { ...wallet, name: 'wallet' },
  { name: 'wallet-empty', path: 'wallet', run: waitForText('No passes yet') },
  {
    ...storeKeychainEntry('unreadable'),
    name: 'wallet-error',
    run: waitForText("Can't open your wallet"),
  },
  {
    ...storePasses(LONG_PASS, ...createPasses(9)),
    name: 'wallet-full',
    run: runSteps(clickControl('button', 'Add pass'), waitForText('up to 10')),
  },
  { ...wallet, name: 'wallet-large-text', textScale: 2 },

  { ...wallet, name: 'pass', run: openPass },
  { ...storePasses(LONG_PASS), name: 'pass-long', run: openPass },
  {
    ...storePasses({ ...EXPIRED_PASS, barcodeFormat: 'qr' }),
    name: 'pass-expired-qr',
    run: openPass,
  },
  { ...wallet, name: 'pass-large-text', textScale: 2, run: openPass },

  { ...wallet, name: 'pass-form', run: openForm },
  {
    ...wallet,
    name: 'pass-form-errors',
    run: runSteps(
      openForm,
      fillField('Pass number', 'AB12345'),
      clickControl('button', 'Save pass'),
      waitForText('already in your wallet'),
    ),
  },
  { ...wallet, name: 'pass-form-edit', run: editPass },
  {
    ...wallet,
    name: 'pass-form-delete',
    run: runSteps(
      editPass,
      clickControl('button', 'Delete pass'),
      waitForText('Keep pass'),
    ),
  },
  {
    ...wallet,
    name: 'pass-form-camera-denied',
    conditions: { permissions: { camera: 'denied' } },
    run: openForm,
  },
  { ...camera, name: 'pass-form-scanner', run: openScanner },
  {
    ...camera,
    name: 'pass-form-scanned',
    run: runSteps(
      openScanner,
      fillField('Simulated code', 'pk:ab12345'),
      clickControl('button', /^QR$/),
      waitForText('Code scanned'),
    ),
  },
  { ...wallet, name: 'pass-form-large-text', textScale: 2, run: editPass },

  {
    ...settings,
    name: 'settings',
    conditions: { permissions: { notifications: 'granted' } },
  },
  {
    ...settings,
    name: 'settings-denied',
    conditions: { permissions: { notifications: 'denied' } },
  },
  { ...settings, name: 'settings-large-text', textScale: 2 },
  {
    ...settings,
    name: 'privacy',
    run: runSteps(clickControl('button', 'Privacy'), waitForText('no ads')),
  },
  {
    ...settings,
    name: 'licenses',
    run: runSteps(openLicenses, waitForText('axios')),
  },
  {
    ...settings,
    name: 'licenses-text',
    run: runSteps(
      openLicenses,
      clickControl('button', 'axios'),
      waitForText('Permission is hereby granted'),
    ),
  },
];
