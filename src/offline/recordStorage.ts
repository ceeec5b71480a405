import type { KeyValueStorage } from '../services/storage';
import { createTaskQueue } from './tasks';

/** A JSON value with the version of its format. */
export interface StoredRecord {
  version: number;
  data: unknown;
}

export interface RecordStorage {
  /** Omits a key that has no record, and rejects for an incomplete one. */
  readRecords(keys: string[]): Promise<Map<string, StoredRecord>>;
  /** Stores every record or none. */
  writeRecords(records: Record<string, StoredRecord>): Promise<void>;
  removeRecords(keys: string[]): Promise<void>;
  listKeys(prefix: string): Promise<string[]>;
}

interface RecordHeader {
  version: number;
  chunkCount: number;
}

/**
 * Android cannot read a value over about 2 MB. A UTF-16 code unit takes at most
 * three bytes of UTF-8, so a chunk stays under 1 MB.
 */
const CHUNK_LENGTH = 300_000;
/** SQLite on Android binds at most 999 values to one statement. */
const BATCH_SIZE = 900;
const CHUNK_SEPARATOR = '#';
const ENDS_WITH_HIGH_SURROGATE = /[\ud800-\udbff]$/;

function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + CHUNK_LENGTH;
    // Half of a surrogate pair would not survive conversion to UTF-8.
    if (ENDS_WITH_HIGH_SURROGATE.test(text.charAt(end - 1))) {
      end -= 1;
    }
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

function splitIntoBatches(keys: string[]): string[][] {
  return Array.from(
    { length: Math.ceil(keys.length / BATCH_SIZE) },
    (_, index) => keys.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}

function getChunkKey(key: string, index: number): string {
  return `${key}${CHUNK_SEPARATOR}${index}`;
}

function listChunkKeys(key: string, { chunkCount }: RecordHeader): string[] {
  return Array.from({ length: chunkCount }, (_, index) =>
    getChunkKey(key, index),
  );
}

/** Stores each record as a header under its key, and chunks beside it. */
export function createRecordStorage(storage: KeyValueStorage): RecordStorage {
  // Without the queue, a write could land between reading a header and its chunks.
  const enqueue = createTaskQueue();

  async function readValues(keys: string[]): Promise<Map<string, string>> {
    const values = new Map<string, string>();
    for (const batch of splitIntoBatches(keys)) {
      for (const [key, value] of Object.entries(await storage.getMany(batch))) {
        if (value !== null) {
          values.set(key, value);
        }
      }
    }
    return values;
  }

  async function readHeaders(
    keys: string[],
  ): Promise<[string, RecordHeader][]> {
    const values = await readValues(keys);
    return [...values].map(([key, value]) => [key, JSON.parse(value)]);
  }

  async function removeValues(keys: string[]): Promise<void> {
    for (const batch of splitIntoBatches(keys)) {
      await storage.removeMany(batch);
    }
  }

  async function readRecords(keys: string[]) {
    const headers = await readHeaders(keys);
    const chunks = await readValues(
      headers.flatMap(([key, header]) => listChunkKeys(key, header)),
    );
    const records = new Map<string, StoredRecord>();
    for (const [key, header] of headers) {
      const parts = listChunkKeys(key, header).map(chunkKey =>
        chunks.get(chunkKey),
      );
      if (parts.includes(undefined)) {
        throw new Error(`Stored record "${key}" is missing a chunk`);
      }
      records.set(key, {
        version: header.version,
        data: JSON.parse(parts.join('')),
      });
    }
    return records;
  }

  async function writeRecords(records: Record<string, StoredRecord>) {
    const entries: Record<string, string> = {};
    // A record that shrinks leaves chunks behind. They are emptied in the same
    // transaction, which a separate removal could not be part of.
    for (const [key, header] of await readHeaders(Object.keys(records))) {
      for (const chunkKey of listChunkKeys(key, header)) {
        entries[chunkKey] = '';
      }
    }
    for (const [key, { version, data }] of Object.entries(records)) {
      const chunks = splitIntoChunks(JSON.stringify(data));
      const header: RecordHeader = { version, chunkCount: chunks.length };
      entries[key] = JSON.stringify(header);
      chunks.forEach((chunk, index) => {
        entries[getChunkKey(key, index)] = chunk;
      });
    }
    await storage.setMany(entries);
  }

  async function removeRecords(keys: string[]) {
    const headers = await readHeaders(keys);
    // Headers go first, so an interruption leaves no incomplete record.
    await removeValues(keys);
    await removeValues(
      headers.flatMap(([key, header]) => listChunkKeys(key, header)),
    );
  }

  async function listKeys(prefix: string) {
    const keys = await storage.getAllKeys();
    return keys.filter(
      key => key.startsWith(prefix) && !key.includes(CHUNK_SEPARATOR),
    );
  }

  return {
    readRecords: keys => enqueue(() => readRecords(keys)),
    writeRecords: records => enqueue(() => writeRecords(records)),
    removeRecords: keys => enqueue(() => removeRecords(keys)),
    listKeys: prefix => enqueue(() => listKeys(prefix)),
  };
}
