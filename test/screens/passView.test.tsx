import { screen } from '@testing-library/react-native';
import { pressButton, restartApp, simulateChange } from '../support/app';
import { createPass } from '../support/passes';
import { launchWallet } from '../support/wallet';

async function openPass(pass = createPass()) {
  const phone = await launchWallet([pass]);
  await pressButton(/AB12345/);
  return phone;
}

test('acceptance 10: Pass View shows the pass in airplane mode', async () => {
  const phone = await launchWallet([createPass()]);
  await simulateChange(() => phone.device.setState({ isConnected: false }));
  await restartApp(phone);

  await pressButton(/AB12345/);

  expect(screen.getByRole('img', { name: 'Pass barcode' })).toBeVisible();
  expect(screen.getByText('AB12345')).toBeVisible();
  expect(screen.getByText('December 31, 2027')).toBeVisible();
});

test('an expired pass has the badge and still shows its barcode', async () => {
  await openPass(createPass({ expiry: '2027-06-08' }));

  expect(screen.getByText('Expired')).toBeVisible();
  expect(screen.getByRole('img', { name: 'Pass barcode' })).toBeVisible();
});

describe('brightness', () => {
  test('is full while the pass shows', async () => {
    const { device } = await openPass();

    expect(device.getState().isBrightnessMaximized).toBe(true);
  });

  test.each(['Back', 'Edit pass'])('is restored by %s', async buttonName => {
    const { device } = await openPass();

    await pressButton(buttonName);

    expect(device.getState().isBrightnessMaximized).toBe(false);
  });

  test('is restored in the background', async () => {
    const { device } = await openPass();

    await simulateChange(() => device.setState({ isForeground: false }));

    expect(device.getState().isBrightnessMaximized).toBe(false);
  });

  test('is full again after a return to the foreground', async () => {
    const { device } = await openPass();
    await simulateChange(() => device.setState({ isForeground: false }));

    await simulateChange(() => device.setState({ isForeground: true }));

    expect(device.getState().isBrightnessMaximized).toBe(true);
  });
});
