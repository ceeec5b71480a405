import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createFakeApi } from './server';

const REVISION = '2027-07-06T15:00:00.000Z';
const CONTENT = {
  revision: REVISION,
  properties: [{ id: 'gorge', mapUpdatedAt: REVISION }],
  trails: [{ propertyId: 'gorge' }, { propertyId: 'lake' }],
  mapFeatures: [{ propertyId: 'lake' }],
};

const directory = mkdtempSync(path.join(tmpdir(), 'fake-api-'));
let server;

beforeAll(async () => {
  mkdirSync(path.join(directory, 'images'));
  writeFileSync(path.join(directory, 'content.json'), JSON.stringify(CONTENT));
  server = createFakeApi(directory).listen(0, '127.0.0.1');
  await once(server, 'listening');
});

afterAll(() => {
  server.close();
  rmSync(directory, { recursive: true });
});

function sendRequest(route, options?) {
  return fetch(`http://127.0.0.1:${server.address().port}${route}`, options);
}

async function getJson(route) {
  return (await sendRequest(route)).json();
}

test('sends everything for an unknown since', async () => {
  expect(await getJson('/content?since=2020-01-01T00:00:00Z')).toEqual(CONTENT);
});

test('sends no collection for the current revision', async () => {
  expect(await getJson(`/content?since=${REVISION}`)).toEqual({
    revision: REVISION,
  });
});

test('omits trails and map features for includeMaps=false', async () => {
  const content = await getJson('/content?includeMaps=false');

  expect(Object.keys(content)).toEqual(['revision', 'properties']);
});

test("sends only the requested property's map", async () => {
  expect(await getJson('/properties/gorge/map')).toEqual({
    propertyId: 'gorge',
    mapUpdatedAt: REVISION,
    trails: [{ propertyId: 'gorge' }],
    mapFeatures: [],
  });
});

test('answers 404 for the map of an unknown property', async () => {
  expect((await sendRequest('/properties/none/map')).status).toBe(404);
});

test('accepts a device registration', async () => {
  const response = await sendRequest('/devices/token', { method: 'PUT' });

  expect(response.status).toBe(204);
});
