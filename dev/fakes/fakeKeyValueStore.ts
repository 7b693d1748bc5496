import { encodeUtf8 } from '@/lib/bytes/encoding';
import { AppError } from '@/lib/errors/appError';
import type { KeyValueStore } from '@/platform/keyValueStore';

const MAX_SECURE_VALUE_BYTES = 2_048;

export class FakeKeyValueStore implements KeyValueStore {
  constructor(readonly entries = new Map<string, string>()) {}

  async getItem(key: string): Promise<string | null> {
    return this.entries.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.entries.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.entries.delete(key);
  }
}

export class FakeSecureStore extends FakeKeyValueStore {
  /** The phone has not been unlocked since it started. */
  isLocked = false;

  override async getItem(key: string): Promise<string | null> {
    this.assertAccessible(key);
    return super.getItem(key);
  }

  override async setItem(key: string, value: string): Promise<void> {
    this.assertAccessible(key);
    if (encodeUtf8(value).length > MAX_SECURE_VALUE_BYTES) {
      throw new Error(`value of key=${key} exceeds ${MAX_SECURE_VALUE_BYTES} bytes`);
    }
    return super.setItem(key, value);
  }

  override async removeItem(key: string): Promise<void> {
    this.assertAccessible(key);
    return super.removeItem(key);
  }

  private assertAccessible(key: string): void {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`key=${key} does not match [\\w.-]+`);
    if (this.isLocked) throw new AppError('secure_store_locked', `cannot access key=${key} while locked`);
  }
}
