import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RecordStorage } from './recordStorage';
import { createTaskQueue } from './tasks';

export interface ValueFormat<Value> {
  key: string;
  version: number;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

export interface StoredValueState<Value> {
  /** The default until the stored value has been read. */
  value: Value;
  status: 'loading' | 'ready' | 'failed';
}

export interface StoredValue<Value> {
  store: StoreApi<StoredValueState<Value>>;
  /** Never rejects: a failure sets `status` to `failed`. */
  loadValue(): Promise<void>;
  /** Rejects, with the state unchanged, when the value cannot be stored. */
  updateValue(change: (current: Value) => Value): Promise<void>;
}

/**
 * Holds a value that the visitor created. The state changes only after a write
 * succeeds, and a record that cannot be read is never overwritten.
 */
export function createStoredValue<Value>(
  records: Pick<RecordStorage, 'readRecords' | 'writeRecords'>,
  { key, version, schema, defaultValue }: ValueFormat<Value>,
): StoredValue<Value> {
  const store = createStore<StoredValueState<Value>>(() => ({
    value: defaultValue,
    status: 'loading',
  }));
  const enqueue = createTaskQueue();

  async function readValue(): Promise<Value> {
    const state = store.getState();
    if (state.status === 'ready') {
      return state.value;
    }
    const record = (await records.readRecords([key])).get(key);
    if (record && record.version !== version) {
      throw new Error(
        `Stored record "${key}" has version ${record.version}; expected ${version}`,
      );
    }
    const value = record ? schema.parse(record.data) : defaultValue;
    store.setState({ value, status: 'ready' });
    return value;
  }

  return {
    store,
    async loadValue() {
      await enqueue(readValue).catch(() =>
        store.setState({ status: 'failed' }),
      );
    },
    updateValue: change =>
      enqueue(async () => {
        const value = change(await readValue());
        await records.writeRecords({ [key]: { version, data: value } });
        store.setState({ value });
      }),
  };
}
