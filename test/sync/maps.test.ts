import { createFakePhone } from '../../dev/fakes/fakePhone';
import { createMappedProperty, createTrail } from '../support/factories';
import { flushPromises, restartOffline, startStores } from '../support/stores';

const IDS = ['a', 'b', 'c', 'd', 'e', 'f'];
const PROPERTIES = IDS.map(id => createMappedProperty({ id }));
const TRAILS = IDS.map(id =>
  createTrail({ id: `trail-${id}`, propertyId: id }),
);

async function startSyncedApp() {
  const phone = createFakePhone({
    content: { properties: PROPERTIES, trails: TRAILS },
  });
  const app = await startStores(phone);
  phone.server.requests.length = 0;
  return { phone, app };
}

function markMapsUpdated(ids: string[]) {
  const mapUpdatedAt = '2027-02-01T00:00:00.000Z';
  return PROPERTIES.map(property =>
    ids.includes(property.id) ? { ...property, mapUpdatedAt } : property,
  );
}

function getDownloadedIds({ server }) {
  return server.requests.flatMap(
    request => /properties\/(\w+)/.exec(request)?.[1] ?? [],
  );
}

test('a map that was never opened is readable offline', async () => {
  const { phone, app } = await startSyncedApp();
  const restarted = await restartOffline(phone, app);
  expect((await restarted.maps.readMap('f')).trails).toEqual([TRAILS[5]]);
});

test('only a changed map is downloaded again', async () => {
  const { phone } = await startSyncedApp();
  phone.server.publish({ properties: markMapsUpdated(['c']) });
  await flushPromises();
  expect(getDownloadedIds(phone)).toEqual(['c']);
});

test('the open property is downloaded first, then favorites', async () => {
  const { phone, app } = await startSyncedApp();
  await app.favorites.updateValue(() => [
    { propertyId: 'e', addedAt: '2027-01-01T00:00:00Z' },
  ]);
  app.maps.prioritizeMap('f');

  phone.server.publish({ properties: markMapsUpdated(IDS) });
  await flushPromises();

  expect(getDownloadedIds(phone)).toEqual(['f', 'e', 'a', 'b', 'c', 'd']);
});

test('a stored map stays while its replacement is malformed', async () => {
  const { phone, app } = await startSyncedApp();
  phone.server.publish({
    properties: markMapsUpdated(['a']),
    trails: [createTrail({ propertyId: 'a', segments: 'malformed' })],
  });
  await flushPromises();
  expect((await app.maps.readMap('a')).trails).toEqual([TRAILS[0]]);
});

test("a deleted property's map is removed", async () => {
  const { phone, app } = await startSyncedApp();
  phone.server.publish({ properties: PROPERTIES.slice(1) });
  await flushPromises();
  expect(await app.maps.readMap('a')).toBeNull();
});

test('an interrupted download resumes on reconnect', async () => {
  const phone = createFakePhone({
    content: { properties: PROPERTIES, trails: TRAILS },
  });
  const { httpAdapter } = phone.server;
  phone.server.httpAdapter = config => {
    if (config.url === '/properties/b/map') {
      phone.server.httpAdapter = httpAdapter;
      phone.device.setState({ isConnected: false });
    }
    return httpAdapter(config);
  };
  await startStores(phone);

  phone.device.setState({ isConnected: true });
  await flushPromises();

  expect(getDownloadedIds(phone)).toEqual(IDS);
});

test('a warm start reads no geometry', async () => {
  const { phone, app } = await startSyncedApp();
  phone.storage.readKeys.length = 0;
  await restartOffline(phone, app);
  expect(phone.storage.readKeys.filter(key => key.startsWith('map/'))).toEqual(
    [],
  );
});

describe('a failed download', () => {
  /** Publishes a changed map whose first download meets `fault`. */
  async function failFirstDownload(fault) {
    const { phone, app } = await startSyncedApp();
    phone.server.mapFault = fault;
    phone.server.publish({ properties: markMapsUpdated(['a']), trails: [] });
    await jest.advanceTimersByTimeAsync(15_000);
    phone.server.mapFault = null;
    return { phone, app };
  }

  test.each(['hang', 'unreachable', 'status_500'])(
    'is retried within a minute after the fault %s',
    async fault => {
      const { app } = await failFirstDownload(fault);
      await jest.advanceTimersByTimeAsync(60_000);
      expect((await app.maps.readMap('a')).trails).toEqual([]);
    },
  );

  test('is not retried every minute while storage is full', async () => {
    const { phone, app } = await startSyncedApp();
    phone.server.mapFault = 'unreachable';
    phone.server.publish({ properties: markMapsUpdated(['a']) });
    await flushPromises();
    phone.server.mapFault = null;
    phone.storage.isWriteFailing = true;
    await app.maps.syncMaps();
    phone.server.requests.length = 0;

    await jest.advanceTimersByTimeAsync(300_000);

    expect(getDownloadedIds(phone)).toEqual([]);
  });
});
