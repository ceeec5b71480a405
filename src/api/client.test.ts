import { CanceledError } from 'axios';
import { createFakeServer } from '../../dev/fakes/fakeServer';
import {
  createAlert,
  createHoursRule,
  createMappedProperty,
  createProperty,
  createSegment,
  createTrail,
} from '../../test/support/factories';
import { createApiClient } from './client';

function createClient(content) {
  return createApiClient(
    'https://api.example.org',
    createFakeServer(content).httpAdapter,
  );
}

/** Answers after 40 s, and reports progress every `progressIntervalMs`. */
function createSlowClient(progressIntervalMs: number) {
  jest.useFakeTimers();
  return createApiClient(
    'https://api.example.org',
    config =>
      new Promise((resolve, reject) => {
        const data = { revision: '2027-01-01T00:00:00.000Z' };
        config.signal.addEventListener('abort', () =>
          reject(new CanceledError()),
        );
        setInterval(config.onDownloadProgress, progressIntervalMs);
        setTimeout(
          () => resolve({ config, data, status: 200, headers: {} }),
          40_000,
        );
      }),
  );
}

test('a slow response succeeds while bytes keep arriving', async () => {
  const request = createSlowClient(14_000).getCatalogChanges(null);
  await jest.advanceTimersByTimeAsync(40_000);
  await expect(request).resolves.toHaveProperty('revision');
});

test('a response fails after 15 s with no bytes', async () => {
  const failure = createSlowClient(16_000)
    .getCatalogChanges(null)
    .catch(error => error);
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await failure).toBeInstanceOf(CanceledError);
});

test('an unknown field is dropped', async () => {
  const client = createClient({ properties: [createProperty({ rating: 5 })] });
  expect((await client.getCatalogChanges(null)).properties).toEqual([
    createProperty(),
  ]);
});

test('an unknown property type becomes a park', async () => {
  const client = createClient({
    properties: [createProperty({ type: 'ski_area' })],
  });
  expect((await client.getCatalogChanges(null)).properties[0].type).toBe(
    'park',
  );
});

test('an unknown severity becomes a warning', async () => {
  const client = createClient({
    alerts: [createAlert({ severity: 'emergency' })],
  });
  expect((await client.getCatalogChanges(null)).alerts[0].severity).toBe(
    'warning',
  );
});

describe('an unknown time keyword leaves the hours unposted', () => {
  const exception = {
    startDate: '2027-07-04',
    endDate: '2027-07-04',
    open: '09:00',
    close: '12:00',
    note: '',
  };

  test.each([
    ['a rule', createHoursRule({ close: 'dusk' }), exception],
    ['an exception', createHoursRule(), { ...exception, close: 'dusk' }],
  ])('in %s', async (_name, rule, hoursException) => {
    const client = createClient({
      properties: [
        createProperty({ hours: [rule], hoursExceptions: [hoursException] }),
      ],
    });
    const { properties } = await client.getCatalogChanges(null);
    expect(properties[0]).toMatchObject({ hours: [], hoursExceptions: [] });
  });
});

test('a record with a missing field fails the whole response', async () => {
  const client = createClient({
    properties: [createProperty({ name: undefined })],
  });
  await expect(client.getCatalogChanges(null)).rejects.toThrow('name');
});

test('a missing segment length is calculated', async () => {
  const client = createClient({
    properties: [createMappedProperty()],
    trails: [
      createTrail({ segments: [createSegment({ lengthM: undefined })] }),
    ],
  });
  const { trails } = await client.getPropertyMap('heron-lake');
  expect(trails[0].segments[0].lengthM).toBeCloseTo(1112, 0);
});
