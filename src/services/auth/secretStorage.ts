import type { z } from 'zod';

import type { SecureStore } from '@/platform/keyValueStore';

/** Every key that the app uses. The secure store cannot list its entries, so erasing relies on this list. */
const SECRET_KEYS = ['deviceLink', 'deviceKey', 'wrappedMasterKey', 'indexKey', 'passcode'] as const;

interface Secret<Value> {
  get(secureStore: SecureStore): Promise<Value | null>;
  set(secureStore: SecureStore, value: Value): Promise<void>;
  remove(secureStore: SecureStore): Promise<void>;
}

/** Returns typed access to the JSON value stored under `key`. */
export function defineSecret<Value>(
  key: (typeof SECRET_KEYS)[number],
  schema: z.ZodType<Value>,
): Secret<Value> {
  return {
    async get(secureStore) {
      const json = await secureStore.getItem(key);
      return json === null ? null : schema.parse(JSON.parse(json));
    },
    set: (secureStore, value) => secureStore.setItem(key, JSON.stringify(value)),
    remove: (secureStore) => secureStore.removeItem(key),
  };
}

export async function removeAllSecrets(secureStore: SecureStore): Promise<void> {
  for (const key of SECRET_KEYS) await secureStore.removeItem(key);
}
