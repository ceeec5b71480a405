import { screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import type { FakePhoneOptions } from '../../dev/fakes/fakePhone';
import { pressButton, pressControl, simulateChange } from '../support/app';
import {
  chooseExpiry,
  enterText,
  launchWallet,
  readStoredPasses,
} from '../support/wallet';

async function pressScan(
  options: FakePhoneOptions = { permissions: { camera: 'granted' } },
) {
  const phone = await launchWallet([], options);
  await pressButton('Add pass');
  await pressButton('Scan the barcode on your card');
  return phone;
}

async function submitForm() {
  await chooseExpiry('2027-12-31');
  await pressButton('Save pass');
}

test('the reason comes before the camera prompt', async () => {
  const { device } = await pressScan({});

  expect(screen.getByText('Use your camera?')).toBeOnTheScreen();
  expect(device.getState().promptedPermissions).toEqual([]);
});

test('granting the camera opens the scanner', async () => {
  await pressScan({ promptAnswer: 'granted' });

  await pressButton('Continue');

  expect(screen.getByText('Camera running')).toBeOnTheScreen();
});

test('a pass can be typed after the camera is denied', async () => {
  const phone = await pressScan({ promptAnswer: 'denied' });
  await pressButton('Continue');
  expect(screen.getByText(/Camera access is off/)).toBeOnTheScreen();

  await enterText('Pass number', 'AB12345');
  await submitForm();

  expect(readStoredPasses(phone)).toHaveLength(1);
});

test('an unavailable camera returns to the form with a notice', async () => {
  await pressScan();

  await pressButton('Simulate camera failure');

  expect(screen.getByText(/camera isn't available/)).toBeOnTheScreen();
  expect(screen.queryByText('Camera running')).toBeNull();
});

test('"Type the number instead" closes the scanner', async () => {
  await pressScan();

  await pressButton('Type the number instead');

  expect(screen.queryByText('Camera running')).toBeNull();
});

test('the flashlight button turns the torch on', async () => {
  await pressScan();

  await pressButton('Turn flashlight on');

  expect(screen.getByText('Torch on')).toBeOnTheScreen();
});

test('the camera stops in the background', async () => {
  const { device } = await pressScan();

  await simulateChange(() => device.setState({ isForeground: false }));

  expect(screen.getByText('Camera stopped')).toBeOnTheScreen();
});

test('a scanned number fills the field, and is stored exactly as scanned', async () => {
  const phone = await pressScan();

  await enterText('Scanned code128', 'ab-12345');
  await submitForm();

  expect(readStoredPasses(phone)).toMatchObject([
    { number: 'AB12345', barcodeFormat: 'code128', barcodeValue: 'ab-12345' },
  ]);
});

test('a scanned QR code that is no number is drawn with the typed number', async () => {
  await pressScan();
  await enterText('Scanned qr', 'pk:ab12345');
  expect(screen.getByText(/Type the number printed/)).toBeOnTheScreen();

  await enterText('Pass number', 'AB12345');
  await submitForm();
  await pressButton(/AB12345/);

  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe('pk:ab12345');
});

test('a scanned code that Code 128 cannot draw is refused as a barcode', async () => {
  const phone = await pressScan();
  await enterText('Scanned qr', 'https://passes.example.org/ab12345');
  await enterText('Pass number', 'AB12345');
  await pressControl('radio', 'Barcode');

  await submitForm();

  expect(screen.getByText(/doesn't fit in a barcode/)).toBeOnTheScreen();
  expect(readStoredPasses(phone)).toEqual([]);
});

test('a scanned code that no format can draw is not used', async () => {
  const phone = await pressScan();

  await enterText('Scanned qr', 'x'.repeat(3000));
  expect(screen.getByText(/can't be copied to your phone/)).toBeOnTheScreen();
  await enterText('Pass number', 'AB12345');
  await submitForm();

  expect(readStoredPasses(phone)).toMatchObject([{ barcodeValue: 'AB12345' }]);
});

test('leaving after a scan asks first', async () => {
  await pressScan();
  await enterText('Scanned code128', 'pk:ab12345');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
