export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/**
 * Keys match `[\w.-]+`, and values stay below 2 KB. Only null means absent: while the phone is
 * locked, calls reject with `secure_store_locked`. On iOS the entries outlive the installation.
 */
export type SecureStore = KeyValueStore;
