import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { check } from 'react-native-permissions';
import { createLocationService } from './location';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const ERROR_CODES = {
  PERMISSION_DENIED: 1,
  POSITION_UNAVAILABLE: 2,
  TIMEOUT: 3,
};
const activeWatches = new Set();

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  activeWatches.clear();
  check.mockResolvedValue('granted');
  Geolocation.watchPosition.mockImplementation(
    (onSuccess, onError, options) => {
      const watch = { onSuccess, onError, options };
      activeWatches.add(watch);
      return watch;
    },
  );
  Geolocation.clearWatch.mockImplementation(watch =>
    activeWatches.delete(watch),
  );
});

afterEach(() => jest.useRealTimers());

async function startWatching(
  platform,
  precision,
  service = createLocationService(),
) {
  Platform.OS = platform;
  const onPosition = jest.fn();
  const onUnavailable = jest.fn();
  const unsubscribe = service.watchPosition(
    precision,
    onPosition,
    onUnavailable,
  );
  await jest.advanceTimersByTimeAsync(0);
  return { service, onPosition, onUnavailable, unsubscribe };
}

function getActiveWatch() {
  expect(activeWatches.size).toBe(1);
  return [...activeWatches][0];
}

function createFix(timestamp) {
  return { coords: { latitude: 42.5, longitude: -74, accuracy: 8 }, timestamp };
}

function createError(name) {
  return { ...ERROR_CODES, code: ERROR_CODES[name] };
}

test('the library never shows a permission prompt', () => {
  createLocationService();

  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({ skipPermissionRequests: true }),
  );
});

test('reports a fix as a position', async () => {
  const { onPosition } = await startWatching('ios', 'fine');

  getActiveWatch().onSuccess(createFix(1000));

  expect(onPosition).toHaveBeenCalledWith({
    lat: 42.5,
    lng: -74,
    accuracyM: 8,
    timestampMs: 1000,
  });
});

test.each(['ios', 'android'])(
  'fine precision on %s uses GPS with no distance filter',
  async platform => {
    await startWatching(platform, 'fine');

    expect(getActiveWatch().options).toMatchObject({
      enableHighAccuracy: true,
      distanceFilter: 0,
    });
  },
);

test('coarse precision leaves GPS off', async () => {
  await startWatching('android', 'coarse');

  expect(getActiveWatch().options.enableHighAccuracy).toBe(false);
});

test('approximate-only permission on Android leaves GPS off', async () => {
  check.mockResolvedValue('denied');

  await startWatching('android', 'fine');

  expect(getActiveWatch().options.enableHighAccuracy).toBe(false);
});

test('a silent fine watch on iOS is restarted', async () => {
  await startWatching('ios', 'fine');
  const firstWatch = getActiveWatch();
  firstWatch.onSuccess(createFix(1000));

  await jest.advanceTimersByTimeAsync(30_000);

  expect(getActiveWatch()).not.toBe(firstWatch);
});

test('a watch that keeps reporting is not restarted', async () => {
  await startWatching('ios', 'fine');
  const watch = getActiveWatch();

  await jest.advanceTimersByTimeAsync(20_000);
  watch.onSuccess(createFix(1000));
  await jest.advanceTimersByTimeAsync(20_000);

  expect(getActiveWatch()).toBe(watch);
});

test('a coarse watch is left alone once it has a position', async () => {
  await startWatching('ios', 'coarse');
  const watch = getActiveWatch();
  watch.onSuccess(createFix(1000));

  await jest.advanceTimersByTimeAsync(600_000);

  expect(getActiveWatch()).toBe(watch);
});

test('iOS never requests a single position, which would end the watch', async () => {
  await startWatching('ios', 'fine');

  await jest.advanceTimersByTimeAsync(120_000);

  expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
});

test('silent GPS on Android keeps running while the network supplies a position', async () => {
  const { onPosition } = await startWatching('android', 'fine');
  const watch = getActiveWatch();
  Geolocation.getCurrentPosition.mockImplementationOnce(onSuccess =>
    onSuccess(createFix(2000)),
  );

  await jest.advanceTimersByTimeAsync(30_000);

  expect(onPosition.mock.lastCall[0].timestampMs).toBe(2000);
  expect(getActiveWatch()).toBe(watch);
});

test('a late network position does not replace a GPS position', async () => {
  const { onPosition } = await startWatching('android', 'fine');
  const [reportNetworkFix] = Geolocation.getCurrentPosition.mock.lastCall;

  getActiveWatch().onSuccess(createFix(1000));
  reportNetworkFix(createFix(2000));

  expect(onPosition).toHaveBeenCalledTimes(1);
});

test.each([
  ['android', 'POSITION_UNAVAILABLE', 1],
  ['android', 'TIMEOUT', 0],
  ['ios', 'PERMISSION_DENIED', 1],
  ['ios', 'POSITION_UNAVAILABLE', 0],
])(
  'on %s, %s calls onUnavailable %i times',
  async (platform, name, expectedCount) => {
    const { onUnavailable } = await startWatching(platform, 'fine');

    getActiveWatch().onError(createError(name));

    expect(onUnavailable).toHaveBeenCalledTimes(expectedCount);
  },
);

test('retries while the location switch is off', async () => {
  await startWatching('android', 'coarse');
  const failedWatch = getActiveWatch();
  failedWatch.onError(createError('POSITION_UNAVAILABLE'));

  await jest.advanceTimersByTimeAsync(30_000);

  expect(getActiveWatch()).not.toBe(failedWatch);
});

test('a fine watcher upgrades a running coarse watch', async () => {
  const { service } = await startWatching('ios', 'coarse');

  await startWatching('ios', 'fine', service);

  expect(getActiveWatch().options.enableHighAccuracy).toBe(true);
});

test('GPS stops when only a coarse watcher remains', async () => {
  const { service, unsubscribe } = await startWatching('ios', 'fine');
  await startWatching('ios', 'coarse', service);

  unsubscribe();
  await jest.advanceTimersByTimeAsync(0);

  expect(getActiveWatch().options.enableHighAccuracy).toBe(false);
});

test('unsubscribing ends the watch and its retries', async () => {
  const { unsubscribe } = await startWatching('android', 'fine');

  unsubscribe();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(activeWatches.size).toBe(0);
});

test('unsubscribing during the permission check starts no watch', async () => {
  Platform.OS = 'android';

  createLocationService().watchPosition('fine', jest.fn(), jest.fn())();
  await jest.advanceTimersByTimeAsync(0);

  expect(activeWatches.size).toBe(0);
});
