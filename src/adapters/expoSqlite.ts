import { Directory, Paths } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { Sqlite, SqlValue } from '@/platform/sqlite';

import { expoFileSystem } from './expoFileSystem';

const DATABASE_NAME = 'index.db';

async function runQuery(
  database: SQLiteDatabase,
  sql: string,
  parameters: SqlValue[],
): Promise<SqlValue[][]> {
  const statement = await database.prepareAsync(sql);
  try {
    // A copy, because a blob can be a Buffer or a view of a larger array.
    const values = parameters.map((value) => (value instanceof Uint8Array ? new Uint8Array(value) : value));
    const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(values);
    return await result.getAllAsync();
  } finally {
    await statement.finalizeAsync();
  }
}

export const expoSqlite: Sqlite = {
  async open(keyHex) {
    const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
    await database.execAsync(`PRAGMA key = "x'${keyHex}'"`);
    // Plain SQLite ignores the key, and would store the index unencrypted.
    if (!(await database.getFirstAsync('PRAGMA cipher_version'))) {
      await database.closeAsync();
      throw new Error('expo-sqlite was built without useSQLCipher');
    }
    return {
      query: (sql, parameters) => runQuery(database, sql, parameters),
      close: () => database.closeAsync(),
    };
  },

  // `deleteDatabaseAsync` would leave the write-ahead log behind.
  remove: () => expoFileSystem.remove(new Directory(Paths.document, 'SQLite').uri),
};
