import { z } from 'zod';
import { BARCODE_FORMATS } from '../domain/passBarcode';
import type { Pass } from '../domain/passes';
import type { SecureStorage } from '../services/storage';
import type { RecordStorage, StoredRecord } from './recordStorage';
import {
  createStoredValue,
  type StoredValue,
  type ValueFormat,
} from './storedValue';

/** A change to the schema needs a new `version`, and a migration. */
const PASSES_FORMAT: ValueFormat<Pass[]> = {
  key: 'passes',
  version: 1,
  schema: z.array(
    z.object({
      id: z.string(),
      number: z.string(),
      holderLabel: z.string(),
      expiry: z.iso.date(),
      barcodeFormat: z.enum(BARCODE_FORMATS),
      barcodeValue: z.string(),
      createdAt: z.string(),
    }),
  ),
  defaultValue: [],
};

/** In ordinary storage, which an uninstall removes. The iOS keychain stays. */
const INSTALL_MARKER_KEY = 'walletInstallMarker';

/** Holds the passes as one keychain entry, so a write stores all or none. */
export function createWalletStorage(
  keychain: SecureStorage,
  records: RecordStorage,
): StoredValue<Pass[]> {
  const { key } = PASSES_FORMAT;

  /** A failed read of the marker rejects, and so never removes anything. */
  async function removePassesOfPreviousInstall() {
    const markers = await records.readRecords([INSTALL_MARKER_KEY]);
    if (!markers.has(INSTALL_MARKER_KEY)) {
      await keychain.removeItem(key);
      await records.writeRecords({
        [INSTALL_MARKER_KEY]: { version: 1, data: true },
      });
    }
  }

  // Every write follows a successful read, so the marker precedes any pass.
  return createStoredValue(
    {
      async readRecords() {
        await removePassesOfPreviousInstall();
        const text = await keychain.getItem(key);
        return new Map<string, StoredRecord>(
          text === null ? [] : [[key, parseRecord(text)]],
        );
      },
      writeRecords: changes =>
        keychain.setItem(key, JSON.stringify(changes[key])),
    },
    PASSES_FORMAT,
  );
}

function parseRecord(text: string): StoredRecord {
  return z
    .object({ version: z.number(), data: z.unknown() })
    .parse(JSON.parse(text));
}
