import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { DatabaseSync } from '@photostructure/sqlite';

import type { Sqlite, SqlValue } from '@/platform/sqlite';

/** SQLite in a file, without encryption. It is native code as on a phone, but runs on the JavaScript thread. */
export function createNodeSqlite(directory: string): Sqlite {
  return {
    async open() {
      await mkdir(directory, { recursive: true });
      const database = new DatabaseSync(path.join(directory, 'index.db'), { returnArrays: true });
      // expo-sqlite is compiled with this setting.
      database.exec('PRAGMA temp_store = MEMORY');
      return {
        query: async (sql, parameters) => database.prepare(sql).all(...parameters) as SqlValue[][],
        close: async () => database.close(),
      };
    },
    remove: () => rm(directory, { recursive: true, force: true }),
  };
}
