import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';

import type { KeyValueStore } from '@/platform/keyValueStore';

/** Each write replaces the file atomically. Only its owner can read it. */
export function createJsonFileStore(filePath: string): KeyValueStore {
  const stored = existsSync(filePath)
    ? (JSON.parse(readFileSync(filePath, 'utf8')) as Record<string, string>)
    : {};
  const entries = new Map(Object.entries(stored));

  function writeEntries(): void {
    writeFileSync(`${filePath}.partial`, JSON.stringify(Object.fromEntries(entries)), { mode: 0o600 });
    renameSync(`${filePath}.partial`, filePath);
  }

  return {
    getItem: async (key) => entries.get(key) ?? null,
    async setItem(key, value) {
      entries.set(key, value);
      writeEntries();
    },
    async removeItem(key) {
      if (entries.delete(key)) writeEntries();
    },
  };
}
