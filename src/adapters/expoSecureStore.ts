import * as Keychain from 'expo-secure-store';

import { AppError } from '@/lib/errors/appError';
import type { SecureStore } from '@/platform/keyValueStore';

/** The default accessibility would fail in the background task while the screen is locked. */
const OPTIONS: Keychain.SecureStoreOptions = {
  keychainAccessible: Keychain.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** The library gives a locked phone no code of its own, so every failure counts as temporary. */
function throwLockedError(cause: unknown): never {
  throw new AppError('secure_store_locked', 'secure store call failed', { cause });
}

export const expoSecureStore: SecureStore = {
  getItem: (key) => Keychain.getItemAsync(key, OPTIONS).catch(throwLockedError),
  setItem: (key, value) => Keychain.setItemAsync(key, value, OPTIONS).catch(throwLockedError),
  removeItem: (key) => Keychain.deleteItemAsync(key, OPTIONS).catch(throwLockedError),
};
