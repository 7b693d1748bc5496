import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { Database } from 'node-sqlite3-wasm';

import type { Sqlite, SqlValue } from '@/platform/sqlite';

/** The library returns rows as objects. In a subquery, SQLite renames columns whose names would collide. */
function makeColumnNamesUnique(sql: string): string {
  return /^\s*select/i.test(sql) ? `select * from (${sql})` : sql;
}

/** SQLite in a file, without encryption. The caller ensures that only one process uses `directory`. */
export function createNodeSqlite(directory: string): Sqlite {
  const databasePath = path.join(directory, 'index.db');
  return {
    async open() {
      await mkdir(directory, { recursive: true });
      // A killed process leaves the library's lock behind.
      await rm(`${databasePath}.lock`, { recursive: true, force: true });
      const database = new Database(databasePath);
      // The library has no shared memory, without which the write-ahead log needs this mode.
      database.exec('PRAGMA locking_mode = EXCLUSIVE');
      // expo-sqlite is compiled with this setting.
      database.exec('PRAGMA temp_store = MEMORY');
      return {
        query: async (sql, parameters) =>
          database.all(makeColumnNamesUnique(sql), parameters).map((row) => Object.values(row) as SqlValue[]),
        close: async () => database.close(),
      };
    },
    remove: () => rm(directory, { recursive: true, force: true }),
  };
}
