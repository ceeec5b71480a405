import { createFakePhone } from '../../dev/fakes/fakePhone';
import { createAlert, createProperty } from '../support/factories';
import { flushPromises, restartOffline, startStores } from '../support/stores';

const SIX_HOURS_MS = 6 * 3_600_000;
const PROPERTIES = [createProperty()];
const ALERTS = [createAlert()];

async function startSyncedApp() {
  const phone = createFakePhone({ content: { properties: PROPERTIES } });
  return { phone, app: await startStores(phone) };
}

/** Publishes an alert that no revision message announces. */
function publishSilently({ server }) {
  server.sockets.clear();
  server.publish({ alerts: ALERTS });
}

test('a change to one collection keeps the others', async () => {
  const { phone, app } = await startSyncedApp();
  phone.server.publish({ alerts: ALERTS });
  await flushPromises();
  expect(app.getCatalog()).toMatchObject({
    properties: PROPERTIES,
    alerts: ALERTS,
  });
});

test('a deletion reaches the cache', async () => {
  const { phone, app } = await startSyncedApp();
  phone.server.publish({ properties: [] });
  await flushPromises();
  expect((await restartOffline(phone, app)).getCatalog().properties).toEqual(
    [],
  );
});

test.each(['html', 'status_500', 'unreachable'] as const)(
  'the fault %s leaves the cache intact',
  async fault => {
    const { phone, app } = await startSyncedApp();
    phone.server.fault = fault;
    await app.catalog.refreshCatalog();
    expect((await restartOffline(phone, app)).getCatalog().properties).toEqual(
      PROPERTIES,
    );
  },
);

test('a Wi-Fi login page counts as a failed refresh', async () => {
  const { phone, app } = await startSyncedApp();
  phone.server.fault = 'html';
  await app.catalog.refreshCatalog();
  expect(app.catalog.store.getState().hasRefreshFailed).toBe(true);
});

test('after a failed write and a restart, the previous content and revision are whole', async () => {
  const { phone, app } = await startSyncedApp();
  const previous = app.catalog.store.getState().cache;
  phone.storage.isWriteFailing = true;
  phone.server.publish({ properties: [], alerts: ALERTS });
  await flushPromises();

  const restarted = await restartOffline(phone, app);

  expect(restarted.catalog.store.getState().cache).toEqual(previous);
});

test('7 MB of content is complete after an offline restart', async () => {
  const properties = Array.from({ length: 700 }, (_, index) =>
    createProperty({
      id: `property-${index}`,
      summary: 'Falls. '.repeat(1430),
    }),
  );
  const phone = createFakePhone({ content: { properties } });

  const restarted = await restartOffline(phone, await startStores(phone));

  expect(restarted.getCatalog().properties).toEqual(properties);
});

test('a cache in another format is replaced by a full download', async () => {
  const { phone, app } = await startSyncedApp();
  app.stopApp();
  phone.storage.values.set(
    'catalog/properties',
    '{"version":0,"chunkCount":1}',
  );
  phone.storage.values.set('catalog/properties#0', '"another shape"');

  expect((await startStores(phone)).getCatalog().properties).toEqual(
    PROPERTIES,
  );
});

test('offline, a cache that was unreadable at launch is read by the next refresh', async () => {
  const { phone, app } = await startSyncedApp();
  phone.storage.isReadFailing = true;
  const restarted = await restartOffline(phone, app);
  phone.storage.isReadFailing = false;

  await restarted.catalog.refreshCatalog();

  expect(restarted.getCatalog().properties).toEqual(PROPERTIES);
});

describe('refresh triggers', () => {
  test('six hours in the foreground', async () => {
    const { phone, app } = await startSyncedApp();
    publishSilently(phone);
    await jest.advanceTimersByTimeAsync(SIX_HOURS_MS);
    expect(app.getCatalog().alerts).toEqual(ALERTS);
  });

  test('no request in the background', async () => {
    const { phone } = await startSyncedApp();
    phone.device.setState({ isForeground: false });
    phone.server.requests.length = 0;
    phone.server.publish({ alerts: ALERTS });
    await jest.advanceTimersByTimeAsync(SIX_HOURS_MS);
    expect(phone.server.requests).toEqual([]);
  });

  test.each(['isForeground', 'isConnected'])(
    '%s becomes true again',
    async condition => {
      const { phone, app } = await startSyncedApp();
      phone.device.setState({ [condition]: false });
      publishSilently(phone);
      phone.device.setState({ [condition]: true });
      await flushPromises();
      expect(app.getCatalog().alerts).toEqual(ALERTS);
    },
  );

  test('a push message', async () => {
    const { phone, app } = await startSyncedApp();
    publishSilently(phone);
    phone.push.emitMessage({ alertId: 'alert-1', propertyId: 'heron-lake' });
    await flushPromises();
    expect(app.getCatalog().alerts).toEqual(ALERTS);
  });

  test('a refresh that failed after a revision message is tried again', async () => {
    const { phone, app } = await startSyncedApp();
    phone.server.fault = 'status_500';
    phone.server.publish({ alerts: ALERTS });
    await flushPromises();
    phone.server.fault = null;
    await jest.advanceTimersByTimeAsync(60_000);
    expect(app.getCatalog().alerts).toEqual(ALERTS);
  });
});

describe('the revision socket', () => {
  function dropConnections({ server }) {
    const sockets = [...server.sockets];
    server.sockets.clear();
    sockets.forEach(socket => socket.onClose());
  }

  test('reconnects within a second of closing', async () => {
    const { phone } = await startSyncedApp();
    dropConnections(phone);
    await jest.advanceTimersByTimeAsync(1000);
    expect(phone.server.sockets.size).toBe(1);
  });

  test('waits longer after repeated failures', async () => {
    const { phone } = await startSyncedApp();
    for (const delayMs of [1000, 2000, 4000]) {
      dropConnections(phone);
      await jest.advanceTimersByTimeAsync(delayMs);
    }
    dropConnections(phone);
    await jest.advanceTimersByTimeAsync(3900);
    expect(phone.server.sockets.size).toBe(0);
  });
});
