import { getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { QueryExecutor } from './database';

// Both functions bind their rows as one JSON parameter. That avoids SQLite's limit on parameters,
// and Drizzle's work per value, which dominates a write of thousands of rows.

/** Like `inArray`, for a list of any length. */
export function isInList(column: SQLWrapper, values: readonly (string | number)[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/** Inserts rows or replaces them whole. `table` must have no BLOB column, and no table may cascade from it. */
export async function replaceRows<Table extends SQLiteTable>(
  executor: QueryExecutor,
  table: Table,
  rows: readonly Table['$inferSelect'][],
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.entries(getTableColumns(table));
  const tuples = rows.map((row: Record<string, unknown>) =>
    columns.map(([key, column]) => (row[key] === null ? null : column.mapToDriverValue(row[key]))),
  );
  const names = sql.join(
    columns.map(([, column]) => sql.identifier(column.name)),
    sql`, `,
  );
  const values = sql.raw(columns.map((_, index) => `value ->> ${index}`).join(', '));
  // As materialized JSONB, each tuple is parsed once and not once for each column.
  await executor.run(sql`
    with tuples as materialized (select jsonb(value) as value from json_each(${JSON.stringify(tuples)}))
    insert or replace into ${table} (${names}) select ${values} from tuples`);
}
