import { createFakePhone } from '../../dev/fakes/fakePhone';
import { flushPromises, startStores } from '../support/stores';

function createFavorites(...propertyIds: string[]) {
  return propertyIds.map(propertyId => ({
    propertyId,
    addedAt: '2027-06-01T00:00:00.000Z',
  }));
}

async function startRegisteredApp() {
  const phone = createFakePhone({ permissions: { notifications: 'granted' } });
  const app = await startStores(phone);
  await app.favorites.updateValue(() => createFavorites('first'));
  await flushPromises();
  return {
    phone,
    app,
    getRegisteredIds: () => phone.server.devices.get(phone.push.token),
  };
}

test('a favorite is registered under the push token', async () => {
  const { getRegisteredIds } = await startRegisteredApp();
  expect(getRegisteredIds()).toEqual(['first']);
});

test('a phone with no favorites sends no registration', async () => {
  const phone = createFakePhone({ permissions: { notifications: 'granted' } });
  await startStores(phone);
  expect(phone.server.requests).toEqual(['GET /content']);
});

test('turning alerts off deletes the registration', async () => {
  const { phone, app } = await startRegisteredApp();
  await app.settings.updateValue(settings => ({
    ...settings,
    alertsEnabled: false,
  }));
  await flushPromises();
  expect(phone.server.devices.size).toBe(0);
});

test('a permission revoked in the background deletes the registration', async () => {
  const { phone } = await startRegisteredApp();
  phone.device.setState({ isForeground: false });
  phone.device.setState(({ permissions }) => ({
    permissions: { ...permissions, notifications: 'denied' },
    isForeground: true,
  }));
  await flushPromises();
  expect(phone.server.devices.size).toBe(0);
});

test('rapid changes end in the latest state', async () => {
  const { app, getRegisteredIds } = await startRegisteredApp();
  for (const ids of [['a'], [], ['b', 'c']]) {
    app.favorites.updateValue(() => createFavorites(...ids));
  }
  await flushPromises();
  expect(getRegisteredIds()).toEqual(['b', 'c']);
});

test('a change made offline is sent on reconnect', async () => {
  const { phone, app, getRegisteredIds } = await startRegisteredApp();
  phone.device.setState({ isConnected: false });
  await app.favorites.updateValue(() => createFavorites('offline'));
  await flushPromises();

  phone.device.setState({ isConnected: true });
  await flushPromises();

  expect(getRegisteredIds()).toEqual(['offline']);
});

test('each launch registers again, which heals a restored database', async () => {
  const { phone, app, getRegisteredIds } = await startRegisteredApp();
  app.stopApp();
  phone.server.devices.clear();
  await startStores(phone);
  expect(getRegisteredIds()).toEqual(['first']);
});

test('a new token replaces the previous one', async () => {
  const { phone, app } = await startRegisteredApp();
  app.stopApp();
  phone.push.token = 'apns.0b0b';
  await startStores(phone);
  expect([...phone.server.devices.keys()]).toEqual(['apns.0b0b']);
});

test('a refusal of the previous token does not block the new one', async () => {
  const { phone, app, getRegisteredIds } = await startRegisteredApp();
  const { httpAdapter } = phone.server;
  const previousToken = phone.push.token;
  phone.server.httpAdapter = config =>
    httpAdapter(
      config.url.endsWith(previousToken)
        ? { ...config, url: '/unknown' }
        : config,
    );
  app.stopApp();
  phone.push.token = 'apns.0b0b';
  await startStores(phone);
  expect(getRegisteredIds()).toEqual(['first']);
});

test('unreadable favorites do not delete the registration', async () => {
  const { phone, app, getRegisteredIds } = await startRegisteredApp();
  app.stopApp();
  phone.storage.values.delete('favorites#0');
  await startStores(phone);
  expect(getRegisteredIds()).toEqual(['first']);
});

test.each(['hang', 'unreachable', 'status_500'])(
  'a change that meets the fault %s is sent again within a minute',
  async fault => {
    const { phone, app, getRegisteredIds } = await startRegisteredApp();
    phone.server.fault = fault;
    await app.favorites.updateValue(() => createFavorites('second'));
    await jest.advanceTimersByTimeAsync(15_000);

    phone.server.fault = null;
    await jest.advanceTimersByTimeAsync(60_000);

    expect(getRegisteredIds()).toEqual(['second']);
  },
);

test('a phone with no push channel does not request a token every minute', async () => {
  const { phone, app } = await startRegisteredApp();
  phone.push.token = null;
  await app.favorites.updateValue(() => createFavorites('second'));
  await flushPromises();
  const getToken = jest.spyOn(phone.push, 'getToken');

  await jest.advanceTimersByTimeAsync(300_000);

  expect(getToken).not.toHaveBeenCalled();
});
