import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { createRecordStorage } from './recordStorage';

async function writeAndRead(...values: unknown[]) {
  const records = createRecordStorage(createFakeStorage());
  for (const data of values) {
    await records.writeRecords({ key: { version: 1, data } });
  }
  return (await records.readRecords(['key'])).get('key')?.data;
}

test('a record of three-byte characters fits the 1 MB limit of a value', async () => {
  const text = '山'.repeat(1_000_000);
  expect((await writeAndRead(text)) === text).toBe(true);
});

test.each(['', 'x'])(
  'surrogate pairs after "%s" survive chunking',
  async prefix => {
    const text = prefix + '🌲'.repeat(400_000);
    expect((await writeAndRead(text)) === text).toBe(true);
  },
);

test('a record that shrinks reads back as the small value', async () => {
  expect(await writeAndRead('x'.repeat(1_000_000), 'small')).toBe('small');
});

test('a key with no record is omitted', async () => {
  expect(await writeAndRead()).toBeUndefined();
});

test('removing a record removes its chunks', async () => {
  const storage = createFakeStorage();
  const records = createRecordStorage(storage);
  await records.writeRecords({
    key: { version: 1, data: 'x'.repeat(700_000) },
  });
  await records.removeRecords(['key']);
  expect(storage.values.size).toBe(0);
});

test('a record with a missing chunk is an error', async () => {
  const storage = createFakeStorage();
  storage.values.set('key', '{"version":1,"chunkCount":1}');
  await expect(
    createRecordStorage(storage).readRecords(['key']),
  ).rejects.toThrow('missing a chunk');
});
