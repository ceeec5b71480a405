import { fireEvent, screen } from '@testing-library/react-native';
import type { FakePhone, FakePhoneOptions } from '../../dev/fakes/fakePhone';
import type { Pass } from '../../src/domain/passes';
import { flushEffects, launchApp, pressButton, restartApp } from './app';
import { serializePasses } from './passes';

/** Opens the Wallet tab of an install that already holds `passes`. */
export async function launchWallet(
  passes: Pass[] = [],
  options: FakePhoneOptions = {},
): Promise<FakePhone> {
  const phone = await launchApp({ ...options, path: 'wallet' });
  if (passes.length > 0) {
    phone.secureStorage.values.set('passes', serializePasses(passes));
    await restartApp(phone);
  }
  return phone;
}

export function readStoredPasses(phone: FakePhone): Pass[] {
  const text = phone.secureStorage.values.get('passes');
  return text ? JSON.parse(text).data : [];
}

export function listPassCardLabels(): string[] {
  return screen
    .queryAllByHintText('Shows the barcode')
    .map(card => card.props.accessibilityLabel);
}

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushEffects();
}

export async function chooseExpiry(date: string): Promise<void> {
  await pressButton(/^Expiry date/);
  await enterText('Expiry date picker', date);
}

/** Fills in and submits the form, starting from the Wallet tab. */
export async function addPass(
  number: string,
  expiry = '2028-06-30',
): Promise<void> {
  await pressButton('Add pass');
  await enterText('Pass number', number);
  await chooseExpiry(expiry);
  await pressButton('Save pass');
}

export async function openPassEditor(number: string): Promise<void> {
  await pressButton(new RegExp(number));
  await pressButton('Edit pass');
}
