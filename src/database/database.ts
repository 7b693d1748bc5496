import { Mutex } from 'async-mutex';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { drizzle, type RemoteCallback, type SqliteRemoteResult } from 'drizzle-orm/sqlite-proxy';

import type { Sqlite, SqlValue } from '@/platform/sqlite';

import { migrateDatabase } from './migrateDatabase';

/** Holds the indexes on id and content hash of 100,000 items, which each feed page touches all over. */
const PAGE_CACHE_KIB = 32 * 1024;
/** One feed page can change more than the default of 1,000 pages, so that each commit would be written twice. */
const CHECKPOINT_PAGE_COUNT = 8_000;

/** The database, or a transaction on it. */
export type QueryExecutor = BaseSQLiteDatabase<'async', SqliteRemoteResult>;

/** Inside `transaction`, query through the callback's argument: the database itself waits for the commit. */
export type Database = QueryExecutor & {
  /** For bookkeeping that must survive a kill but not a power loss. It saves the fsync of a commit. */
  writeWithoutSync(write: (executor: QueryExecutor) => Promise<void>): Promise<void>;
  close(): Promise<void>;
};

export async function openDatabase(sqlite: Sqlite, keyHex: string): Promise<Database> {
  const connection = await sqlite.open(keyHex);
  try {
    await connection.query('PRAGMA journal_mode = WAL', []);
    await connection.query('PRAGMA foreign_keys = ON', []);
    await connection.query('PRAGMA synchronous = FULL', []);
    await connection.query(`PRAGMA cache_size = -${PAGE_CACHE_KIB}`, []);
    await connection.query(`PRAGMA wal_autocheckpoint = ${CHECKPOINT_PAGE_COUNT}`, []);
    await migrateDatabase(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }

  const executeQuery: RemoteCallback = async (sql, parameters, method) => {
    try {
      const rows = await connection.query(sql, parameters as SqlValue[]);
      return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
    } catch (error) {
      // Drizzle puts this array into its error, from where names and keys would reach a log.
      parameters.fill('?');
      throw error;
    }
  };

  // All queries share one connection, so one that ran during a transaction would become part of it.
  const mutex = new Mutex();
  const unlockedDatabase = drizzle(executeQuery);
  const database = drizzle((...query) => mutex.runExclusive(() => executeQuery(...query)));
  database.transaction = (callback) => mutex.runExclusive(() => unlockedDatabase.transaction(callback));
  const writeWithoutSync: Database['writeWithoutSync'] = (write) =>
    mutex.runExclusive(async () => {
      await connection.query('PRAGMA synchronous = NORMAL', []);
      try {
        await write(unlockedDatabase);
      } finally {
        await connection.query('PRAGMA synchronous = FULL', []);
      }
    });
  return Object.assign(database, {
    writeWithoutSync,
    close: () => mutex.runExclusive(() => connection.close()),
  });
}
