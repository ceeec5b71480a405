import { Platform } from 'react-native';
import * as Permissions from 'react-native-permissions';
import { permissions, requestNotificationPermission } from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';
const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';

/** Permissions that `statuses` omits are blocked. */
function setSystemStatuses(platform, statuses) {
  Platform.OS = platform;
  const getStatus = permission => statuses[permission] ?? 'blocked';
  Permissions.check.mockImplementation(async name => getStatus(name));
  Permissions.requestMultiple.mockImplementation(async names =>
    Object.fromEntries(names.map(name => [name, getStatus(name)])),
  );
}

test.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('the library status %s is reported as %s', async (status, expected) => {
  setSystemStatuses('ios', { 'ios.permission.CAMERA': status });

  expect(await permissions.checkPermission('camera')).toBe(expected);
});

test.each([
  ['ios', 'location', 'ios.permission.LOCATION_WHEN_IN_USE'],
  ['ios', 'camera', 'ios.permission.CAMERA'],
  ['android', 'camera', 'android.permission.CAMERA'],
])('on %s, %s requests %s', async (platform, name, systemPermission) => {
  setSystemStatuses(platform, { [systemPermission]: 'granted' });

  expect(await permissions.requestPermission(name)).toBe(true);
});

test('Android is asked for approximate and precise location together', async () => {
  setSystemStatuses('android', {});

  await permissions.requestPermission('location');

  expect(Permissions.requestMultiple).toHaveBeenLastCalledWith([
    COARSE_LOCATION,
    FINE_LOCATION,
  ]);
});

test('approximate-only location counts as granted', async () => {
  setSystemStatuses('android', { [COARSE_LOCATION]: 'granted' });

  expect(await permissions.requestPermission('location')).toBe(true);
  expect(await permissions.checkPermission('location')).toBe('granted');
});

test('a refused prompt resolves to false', async () => {
  setSystemStatuses('android', { [COARSE_LOCATION]: 'denied' });

  expect(await permissions.requestPermission('location')).toBe(false);
});

test('blocked notifications are reported as denied', async () => {
  Permissions.checkNotifications.mockResolvedValue({ status: 'blocked' });

  expect(await permissions.checkPermission('notifications')).toBe('denied');
});

test.each([
  ['granted', true],
  ['blocked', false],
])('a %s notification prompt resolves to %s', async (status, expected) => {
  Permissions.requestNotifications.mockResolvedValue({ status });

  expect(await requestNotificationPermission()).toBe(expected);
});
