import { Mutex } from 'async-mutex';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { drizzle, type RemoteCallback, type SqliteRemoteResult } from 'drizzle-orm/sqlite-proxy';

import type { Sqlite, SqlValue } from '@/platform/sqlite';

import { migrateDatabase } from './migrateDatabase';

/** The database, or a transaction on it. */
export type QueryExecutor = BaseSQLiteDatabase<'async', SqliteRemoteResult>;

/** Inside `transaction`, query through the callback's argument: the database itself waits for the commit. */
export type Database = QueryExecutor & { close(): Promise<void> };

export async function openDatabase(sqlite: Sqlite, keyHex: string): Promise<Database> {
  const connection = await sqlite.open(keyHex);
  try {
    await connection.query('PRAGMA journal_mode = WAL', []);
    await connection.query('PRAGMA foreign_keys = ON', []);
    await migrateDatabase(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }

  const executeQuery: RemoteCallback = async (sql, parameters, method) => {
    const rows = await connection.query(sql, parameters as SqlValue[]);
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
  };

  // All queries share one connection, so one that ran during a transaction would become part of it.
  const mutex = new Mutex();
  const unlockedDatabase = drizzle(executeQuery);
  const database = drizzle((...query) => mutex.runExclusive(() => executeQuery(...query)));
  database.transaction = (callback) => mutex.runExclusive(() => unlockedDatabase.transaction(callback));
  return Object.assign(database, { close: () => mutex.runExclusive(() => connection.close()) });
}
