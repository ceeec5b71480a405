/** Unencrypted storage that is removed with the app. */
export interface KeyValueStorage {
  /** Resolves to null for a key that has no value. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Stores every entry or none. Values must be under 1 MB. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/** The keychain. On iOS its entries outlive an uninstall. */
export interface SecureStorage {
  /** Resolves to null only when the key has no value; a read failure rejects. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
