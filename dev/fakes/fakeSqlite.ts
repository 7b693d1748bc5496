import type { Database, SqlJsStatic } from 'sql.js';

import type { Sqlite, SqliteConnection, SqlValue } from '@/platform/sqlite';

import { ListenerSet } from './listenerSet';

interface StoredDatabase {
  keyHex: string;
  bytes: Uint8Array;
}

interface OpenDatabase {
  keyHex: string;
  database: Database;
  /** Statements that configure the connection, which `export` resets. */
  pragmas: Set<string>;
}

const STORAGE_KEY = 'index';

/** SQLite in memory. Like SQLCipher, it opens only with the key that created it. */
export class FakeSqlite implements Sqlite {
  readonly writeListeners = new ListenerSet();
  private opened: OpenDatabase | null = null;
  private isInTransaction = false;
  private hasUnsavedWrites = false;

  constructor(
    private readonly sqlJs: SqlJsStatic,
    private readonly storage = new Map<string, StoredDatabase>(),
  ) {}

  get exists(): boolean {
    return this.opened !== null || this.storage.has(STORAGE_KEY);
  }

  async open(keyHex: string): Promise<SqliteConnection> {
    if (this.opened) throw new Error('the database is already open');
    const stored = this.storage.get(STORAGE_KEY);
    if (stored && stored.keyHex !== keyHex) throw new Error('file is not a database');
    const opened = {
      keyHex,
      database: new this.sqlJs.Database(stored?.bytes.slice()),
      pragmas: new Set<string>(),
    };
    this.opened = opened;
    return {
      query: async (sql, parameters) => {
        if (this.opened !== opened) throw new Error('the connection is closed');
        return this.query(sql, parameters);
      },
      close: async () => {
        if (this.opened === opened) this.closeConnection();
      },
    };
  }

  async remove(): Promise<void> {
    if (this.opened) throw new Error('cannot remove the database while it is open');
    this.storage.delete(STORAGE_KEY);
  }

  /** Runs one statement on the app's open connection. */
  query(sql: string, parameters: SqlValue[] = []): SqlValue[][] {
    if (!this.opened) throw new Error('the database is not open');
    // sql.js never frees the shared memory of a write-ahead log, and has no disk that would need one.
    const statementSql = sql.replace(/^(pragma journal_mode = )wal$/i, '$1MEMORY');
    const statement = this.opened.database.prepare(statementSql);
    const rows: SqlValue[][] = [];
    try {
      statement.bind(parameters);
      while (statement.step()) rows.push(statement.get());
    } finally {
      statement.free();
    }
    if (/^\s*pragma\s+(?!user_version)\w+\s*=/i.test(sql)) this.opened.pragmas.add(statementSql);
    if (/^\s*begin/i.test(sql)) this.isInTransaction = true;
    if (/^\s*(commit|rollback(?!\s+to))/i.test(sql)) this.isInTransaction = false;
    if (!/^\s*select/i.test(sql)) {
      this.hasUnsavedWrites = true;
      this.writeListeners.emit();
    }
    return rows;
  }

  /** Writes the committed state to `storage`. Does nothing within a transaction. */
  save(): void {
    if (!this.opened || this.isInTransaction || !this.hasUnsavedWrites) return;
    const { keyHex, database, pragmas } = this.opened;
    const bytes = database.export();
    for (const pragma of pragmas) database.run(pragma);
    this.storage.set(STORAGE_KEY, { keyHex, bytes });
    this.hasUnsavedWrites = false;
  }

  /** Rolls back an open transaction, as the end of the process does. */
  closeConnection(): void {
    if (this.isInTransaction) this.query('ROLLBACK');
    this.save();
    this.opened?.database.close();
    this.opened = null;
  }
}
