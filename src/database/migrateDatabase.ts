import { AppError } from '@/lib/errors/appError';
import type { SqliteConnection } from '@/platform/sqlite';

import MIGRATIONS from './migrations/statements.json';

/** Applies each migration after `PRAGMA user_version` in a transaction of its own. */
export async function migrateDatabase(connection: SqliteConnection): Promise<void> {
  const rows = await connection.query('PRAGMA user_version', []);
  const storedVersion = Number(rows[0]?.[0]);
  if (storedVersion > MIGRATIONS.length) {
    throw new AppError(
      'unsupported_format',
      `Index version ${storedVersion} is above the supported version ${MIGRATIONS.length}`,
    );
  }
  for (const [index, statements] of MIGRATIONS.entries()) {
    if (index < storedVersion) continue;
    await connection.query('BEGIN', []);
    for (const statement of statements) await connection.query(statement, []);
    await connection.query(`PRAGMA user_version = ${index + 1}`, []);
    await connection.query('COMMIT', []);
  }
}
