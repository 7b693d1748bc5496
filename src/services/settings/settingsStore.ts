import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '@/platform/keyValueStore';

const STORAGE_KEY = 'settings';

/** These outlive a sign-out. */
const deviceSettingsSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  /** Null until the user chooses a server, if the build names none. */
  serverUrl: z.string().nullable().catch(null),
});

/** These are erased with the account's other data. */
const accountSettingsSchema = z.object({
  autoUpload: z.boolean().catch(false),
  network: z.enum(['wifi', 'any']).catch('wifi'),
});

const settingsSchema = deviceSettingsSchema.extend(accountSettingsSchema.shape);

export type Settings = z.infer<typeof settingsSchema>;

export interface SettingsStore extends Omit<StoreApi<Settings>, 'setState'> {
  load(): Promise<void>;
  /** Stores `changes`, then publishes them, so that subscribers never see an unsaved value. */
  update(changes: Partial<Settings>): Promise<void>;
  resetAccountSettings(): Promise<void>;
}

export function createSettingsStore(
  preferences: KeyValueStore,
  defaultServerUrl: string | null,
): SettingsStore {
  const defaults = settingsSchema.parse({ serverUrl: defaultServerUrl });
  const { setState, ...store } = createStore<Settings>(() => defaults);
  const mutex = new Mutex();

  async function load(): Promise<void> {
    const json = await preferences.getItem(STORAGE_KEY);
    if (json === null) return;
    const stored = settingsSchema.parse(JSON.parse(json));
    setState({ ...stored, serverUrl: stored.serverUrl ?? defaultServerUrl });
  }

  function update(changes: Partial<Settings>): Promise<void> {
    return mutex.runExclusive(async () => {
      await preferences.setItem(STORAGE_KEY, JSON.stringify({ ...store.getState(), ...changes }));
      setState(changes);
    });
  }

  return { ...store, load, update, resetAccountSettings: () => update(accountSettingsSchema.parse({})) };
}
