import { createPushService } from './push';

jest.mock('react-native-config', () => ({ VAPID_PUBLIC_KEY: 'BPublicKey' }));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const ALERT = { alertId: 'alert-1', propertyId: 'property-1' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createEventEmitter() {
  const listeners = new Set();
  function subscribe(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  }
  subscribe.emit = value => listeners.forEach(listener => listener(value));
  return subscribe;
}

/** The TurboModule's contract: a tap is held until it is taken. */
function createPushModule() {
  const openedAlerts = [];
  return {
    getToken: jest.fn(),
    takeOpenedAlert: async () => openedAlerts.pop() ?? null,
    onAlertReceived: createEventEmitter(),
    onAlertOpened: createEventEmitter(),
    tapNotification(alert) {
      openedAlerts.push(alert);
      this.onAlertOpened.emit();
    },
  };
}

test('registers with the configured VAPID key', async () => {
  const pushModule = createPushModule();
  pushModule.getToken.mockImplementation(async key => `webpush.${key}`);

  expect(await createPushService(pushModule).getToken()).toBe(
    'webpush.BPublicKey',
  );
});

test('rejects when registration fails', async () => {
  const pushModule = createPushModule();
  pushModule.getToken.mockRejectedValue(new Error('ACTION_REQUIRED'));

  await expect(createPushService(pushModule).getToken()).rejects.toThrow(
    'ACTION_REQUIRED',
  );
});

test('rejects when registration never answers', async () => {
  const pushModule = createPushModule();
  pushModule.getToken.mockReturnValue(new Promise(() => {}));

  const token = createPushService(pushModule).getToken();
  jest.advanceTimersByTime(20_000);

  await expect(token).rejects.toThrow('No push token in 20000 ms');
});

test('reports messages until the listener unsubscribes', () => {
  const pushModule = createPushModule();
  const listener = jest.fn();
  const unsubscribe = createPushService(pushModule).onMessage(listener);

  pushModule.onAlertReceived.emit(ALERT);
  unsubscribe();
  pushModule.onAlertReceived.emit(ALERT);

  expect(listener.mock.calls).toEqual([[ALERT]]);
});

test('reports a tap while the app is running', async () => {
  const pushModule = createPushModule();
  const listener = jest.fn();
  createPushService(pushModule).onOpen(listener);

  pushModule.tapNotification(ALERT);
  await jest.runAllTimersAsync();

  expect(listener.mock.calls).toEqual([[ALERT]]);
});

test('reports the tap that launched the app', async () => {
  const pushModule = createPushModule();
  const listener = jest.fn();
  pushModule.tapNotification(ALERT);

  createPushService(pushModule).onOpen(listener);
  await jest.runAllTimersAsync();

  expect(listener.mock.calls).toEqual([[ALERT]]);
});

test('keeps a tap until a listener subscribes', async () => {
  const pushModule = createPushModule();
  const service = createPushService(pushModule);
  const listener = jest.fn();
  pushModule.tapNotification(ALERT);
  await jest.runAllTimersAsync();

  service.onOpen(listener);
  await jest.runAllTimersAsync();

  expect(listener.mock.calls).toEqual([[ALERT]]);
});

test('a listener that replaces another receives the launch tap', async () => {
  const pushModule = createPushModule();
  const service = createPushService(pushModule);
  const listener = jest.fn();
  pushModule.tapNotification(ALERT);

  service.onOpen(jest.fn())();
  service.onOpen(listener);
  await jest.runAllTimersAsync();

  expect(listener.mock.calls).toEqual([[ALERT]]);
});
