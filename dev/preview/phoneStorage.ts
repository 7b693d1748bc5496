import { ListenerSet } from '../fakes/listenerSet';

const STORE_NAME = 'entries';
const FLUSH_DELAY_MS = 100;

type EntryKey = [mapName: string, key: string];

function waitForRequest<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(new Error('IndexedDB request failed', { cause: request.error }));
  });
}

class ObservedMap<Value> extends Map<string, Value> {
  onChange: (key: string) => void = () => undefined;

  override set(key: string, value: Value): this {
    this.onChange(key);
    return super.set(key, value);
  }

  override delete(key: string): boolean {
    this.onChange(key);
    return super.delete(key);
  }

  override clear(): void {
    for (const key of [...this.keys()]) this.delete(key);
  }
}

/** Keeps one device's maps in IndexedDB. Each flush is one transaction, so a reload sees one instant. */
export class PhoneStorage {
  readonly beforeFlushListeners = new ListenerSet();
  private readonly maps = new Map<string, ObservedMap<unknown>>();
  private readonly changedKeys = new Map<string, EntryKey>();
  private flushTimer: ReturnType<typeof setTimeout> | undefined;
  private isErased = false;

  private constructor(private readonly database: IDBDatabase) {}

  static async open(deviceName: string): Promise<PhoneStorage> {
    const request = indexedDB.open(`copal-device-${deviceName}`);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    const storage = new PhoneStorage(await waitForRequest(request));
    await storage.load();
    addEventListener('pagehide', () => void storage.flush().catch(reportError));
    return storage;
  }

  readonly getMap = <Value>(name: string): Map<string, Value> => {
    let map = this.maps.get(name);
    if (!map) {
      map = new ObservedMap();
      map.onChange = (key) => {
        this.changedKeys.set(`${name}/${key}`, [name, key]);
        this.scheduleFlush();
      };
      this.maps.set(name, map);
    }
    return map as Map<string, Value>;
  };

  scheduleFlush(): void {
    this.flushTimer ??= setTimeout(() => void this.flush().catch(reportError), FLUSH_DELAY_MS);
  }

  async flush(): Promise<void> {
    if (this.isErased) return;
    this.beforeFlushListeners.emit();
    clearTimeout(this.flushTimer);
    this.flushTimer = undefined;
    await this.runTransaction((store) => {
      for (const entryKey of this.changedKeys.values()) {
        const value = this.getMap(entryKey[0]).get(entryKey[1]);
        if (value === undefined) store.delete(entryKey);
        else store.put(value, entryKey);
      }
      this.changedKeys.clear();
    });
  }

  /** The page must reload afterwards. */
  async erase(): Promise<void> {
    this.isErased = true;
    await this.runTransaction((store) => store.clear());
  }

  private async load(): Promise<void> {
    const store = this.database.transaction(STORE_NAME).objectStore(STORE_NAME);
    const [keys, values] = await Promise.all([
      waitForRequest(store.getAllKeys()),
      waitForRequest(store.getAll()),
    ]);
    for (const [index, [name, key]] of (keys as EntryKey[]).entries())
      this.getMap(name).set(key, values[index]);
    this.changedKeys.clear();
  }

  private runTransaction(write: (store: IDBObjectStore) => void): Promise<void> {
    return new Promise((resolve, reject) => {
      const transaction = this.database.transaction(STORE_NAME, 'readwrite');
      transaction.oncomplete = () => resolve();
      transaction.onabort = () => reject(new Error('IndexedDB write failed', { cause: transaction.error }));
      write(transaction.objectStore(STORE_NAME));
      transaction.commit();
    });
  }
}
