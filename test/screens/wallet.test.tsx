import { screen } from '@testing-library/react-native';
import { createFakePhone } from '../../dev/fakes/fakePhone';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  simulateChange,
} from '../support/app';
import { createProperty } from '../support/factories';
import { createPass, createPasses } from '../support/passes';
import {
  addPass,
  launchWallet,
  listPassCardLabels,
  readStoredPasses,
} from '../support/wallet';

const FAMILY_CARD = 'Family car, AB12345, Valid through Dec 31, 2027';

afterEach(() => jest.restoreAllMocks());

test('a first launch with no signal can store a pass', async () => {
  const phone = await launchWallet([], { isConnected: false });

  await addPass('AB12345');

  expect(readStoredPasses(phone)).toHaveLength(1);
});

test('the barcode is two taps from a cold start while the server hangs', async () => {
  const phone = await launchWallet([createPass()]);
  phone.links.initialUrl = null;
  phone.server.fault = 'hang';
  await restartApp(phone);

  await pressControl('tab', 'Wallet');
  await pressButton(FAMILY_CARD);

  expect(screen.getByRole('img', { name: 'Pass barcode' })).toBeOnTheScreen();
});

test('a pass is kept across a restart', async () => {
  const phone = await launchWallet();
  await addPass('AB12345');

  await restartApp(phone);

  expect(listPassCardLabels()).toEqual([
    'My pass, AB12345, Valid through Jun 30, 2028',
  ]);
});

test('a pass never reaches ordinary storage', async () => {
  const phone = await launchWallet();

  await addPass('AB12345');

  expect([...phone.storage.values.values()].join()).not.toContain('AB12345');
});

test('an expired pass is kept, with a badge, after the valid ones', async () => {
  await launchWallet([
    createPass({ number: 'OLD001', holderLabel: 'Van', expiry: '2026-12-31' }),
    createPass(),
  ]);

  expect(listPassCardLabels()).toEqual([
    FAMILY_CARD,
    'Van, OLD001, Expired Dec 31, 2026',
  ]);
  expect(screen.getByText('Expired')).toBeOnTheScreen();
});

describe.each([
  ['Pacific/Honolulu', '2028-01-01T09:59:00.000Z'],
  ['Pacific/Auckland', '2027-12-31T10:59:00.000Z'],
])('expiry 2027-12-31 in %s', (timeZone, lastMinute) => {
  const options = { timeZone, now: lastMinute };

  test('is valid at 23:59 that day', async () => {
    await launchWallet([createPass()], options);

    expect(listPassCardLabels()).toEqual([FAMILY_CARD]);
  });

  test('is expired at 00:00', async () => {
    const phone = await launchWallet([createPass()], options);

    await advanceTime(phone, 60_000);

    expect(listPassCardLabels()).toEqual([
      'Family car, AB12345, Expired Dec 31, 2027',
    ]);
  });
});

test('a tenth pass is accepted', async () => {
  await launchWallet(createPasses(9));

  await addPass('AB12345');

  expect(listPassCardLabels()).toHaveLength(10);
});

test('an eleventh pass is refused before anything is typed', async () => {
  await launchWallet(createPasses(10));

  await pressButton('Add pass');

  expect(screen.getByText(/up to 10 passes/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Pass number')).toBeNull();
});

test('the wallet is empty after a reinstall that left passes in the keychain', async () => {
  const phone = await launchWallet([createPass()]);
  phone.storage.values.clear();

  await restartApp(phone);

  expect(screen.getByText('No passes yet')).toBeOnTheScreen();
});

describe('after a keychain read fails', () => {
  async function launchWithReadFailure() {
    const phone = await launchWallet(createPasses(2));
    phone.secureStorage.isReadFailing = true;
    await restartApp(phone);
    phone.secureStorage.isReadFailing = false;
    return phone;
  }

  test('an error replaces the passes and the Add button', async () => {
    await launchWithReadFailure();

    expect(screen.getByText("Can't open your wallet")).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add pass' })).toBeNull();
  });

  test('Retry returns every pass', async () => {
    await launchWithReadFailure();

    await pressButton('Retry');

    expect(listPassCardLabels()).toHaveLength(2);
  });

  test('a return to the foreground retries', async () => {
    const { device } = await launchWithReadFailure();

    await simulateChange(() => device.setState({ isForeground: false }));
    await simulateChange(() => device.setState({ isForeground: true }));

    expect(listPassCardLabels()).toHaveLength(2);
  });
});

test('a crash in the Explore tab leaves the wallet usable', async () => {
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const phone = createFakePhone({
    content: { properties: [createProperty()] },
    permissions: { location: 'granted' },
  });
  phone.services.location.watchPosition = () => {
    throw new Error('Simulated native module failure');
  };
  await renderApp(phone);
  await pressControl('tab', 'Explore');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await pressControl('tab', 'Wallet');
  await addPass('AB12345');
  await pressButton(/AB12345/);

  expect(screen.getByRole('img', { name: 'Pass barcode' })).toBeOnTheScreen();
});
