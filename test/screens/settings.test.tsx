import { fireEvent, screen } from '@testing-library/react-native';
import type { FakePhoneOptions } from '../../dev/fakes/fakePhone';
import { DARK_COLORS } from '../../src/styles/tokens';
import {
  advanceTime,
  flushEffects,
  launchApp,
  pressButton,
  pressControl,
  restartApp,
  simulateChange,
} from '../support/app';
import { createProperty } from '../support/factories';

function launchSettings(options: FakePhoneOptions = {}) {
  return launchApp({ ...options, path: 'settings' });
}

function getPushSwitch() {
  return screen.getByRole('switch', { name: 'Push alerts' });
}

async function setPushSwitch(isOn: boolean) {
  fireEvent(getPushSwitch(), 'valueChange', isOn);
  await flushEffects();
}

describe('push alerts', () => {
  test('are off until the permission is granted', async () => {
    await launchSettings();

    expect(getPushSwitch()).not.toBeChecked();
  });

  test('turn on after the reason and the system prompt', async () => {
    await launchSettings({ promptAnswer: 'granted' });

    await setPushSwitch(true);
    await pressButton('Continue');

    expect(getPushSwitch()).toBeChecked();
  });

  test('stay off, with a hint, when the prompt is denied', async () => {
    await launchSettings({ promptAnswer: 'denied' });

    await setPushSwitch(true);
    await pressButton('Continue');

    expect(getPushSwitch()).not.toBeChecked();
    expect(screen.getByText(/Notifications are off/)).toBeOnTheScreen();
  });

  test("have a denied hint that opens the phone's settings", async () => {
    const { device } = await launchSettings({
      permissions: { notifications: 'denied' },
    });

    await pressButton("Open your phone's Settings");

    expect(device.getState().settingsOpenCount).toBe(1);
  });

  test("turn on when the phone's settings allow them", async () => {
    const { device } = await launchSettings({
      permissions: { notifications: 'denied' },
    });

    await simulateChange(() =>
      device.setState(({ permissions }) => ({
        isForeground: false,
        permissions: { ...permissions, notifications: 'granted' },
      })),
    );
    await simulateChange(() => device.setState({ isForeground: true }));

    expect(getPushSwitch()).toBeChecked();
  });

  test("delete the server's registration when turned off", async () => {
    const { links, server } = await launchApp({
      path: 'places/heron-lake',
      content: { properties: [createProperty()] },
      permissions: { notifications: 'granted' },
    });
    await pressButton(/favorites/);
    expect(server.devices.size).toBe(1);
    await simulateChange(() => links.emitUrl('tamarack://settings'));

    await setPushSwitch(false);

    expect(server.devices.size).toBe(0);
  });
});

test.each(['Topographic', 'km', 'Dark'])(
  'the choice %s is kept across a restart',
  async name => {
    const phone = await launchSettings();
    await pressControl('radio', name);

    await restartApp(phone);

    expect(screen.getByRole('radio', { name })).toBeChecked();
  },
);

test('Dark applies the dark theme at once', async () => {
  await launchSettings();

  await pressControl('radio', 'Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: DARK_COLORS.text,
  });
});

test('a failed write is reported, and the stored choice stays selected', async () => {
  const phone = await launchSettings();
  phone.storage.isWriteFailing = true;

  await pressControl('radio', 'km');

  expect(screen.getByText(/Couldn't save that setting/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'mi' })).toBeChecked();
});

test('Retry loads settings that could not be read', async () => {
  const phone = await launchSettings();
  await pressControl('radio', 'km');
  phone.storage.isReadFailing = true;
  await restartApp(phone);
  phone.storage.isReadFailing = false;

  await pressButton('Retry');

  expect(screen.getByRole('radio', { name: 'km' })).toBeChecked();
});

describe('Refresh', () => {
  test('updates the time of the last refresh', async () => {
    const phone = await launchSettings();
    await advanceTime(phone, 15 * 60_000);

    await pressButton('Refresh');

    expect(screen.getByText('Updated today, 10:15 AM')).toBeOnTheScreen();
  });

  test('reports a failure, and keeps the previous time', async () => {
    const phone = await launchSettings();
    await advanceTime(phone, 15 * 60_000);
    phone.server.fault = 'status_500';

    await pressButton('Refresh');

    expect(screen.getByText(/Can't load park info/)).toBeOnTheScreen();
    expect(screen.getByText('Updated today, 10 AM')).toBeOnTheScreen();
  });
});

test('shows the version', async () => {
  await launchSettings();

  expect(screen.getByText('Tamarack 1.0.0')).toBeOnTheScreen();
});

test('Privacy opens the privacy page', async () => {
  await launchSettings();

  await pressButton(/^Privacy/);

  expect(screen.getByRole('heading', { name: 'Your passes' })).toBeVisible();
});

test("a library's license can be read offline", async () => {
  await launchSettings({ isConnected: false });
  await pressButton(/^Licenses/);

  await pressButton(/^axios/);

  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
});
