export type SqlValue = string | number | Uint8Array | null;

export interface SqliteConnection {
  /** Runs one statement, and returns each result row as an array in column order. */
  query(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

/** The device's one index database. */
export interface Sqlite {
  /** Creates the database when it is missing. `keyHex` is the 32-byte SQLCipher key. */
  open(keyHex: string): Promise<SqliteConnection>;
  /** Removes the database and its journal files. It must be closed. A missing database is not an error. */
  remove(): Promise<void>;
}
