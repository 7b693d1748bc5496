import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { chunk } from 'es-toolkit';

import { isInList } from './bulkQueries';
import type { QueryExecutor } from './database';

/** The rows of one query are converted without yielding. */
export const ROWS_PER_READ = 500;

/** Selects at most `limit` rows of one table. */
type RowSelector<Row> = (
  executor: QueryExecutor,
  condition: SQL | undefined,
  limit: number,
) => Promise<Row[]>;

/** Returns every row of `table` that matches `condition`, from one snapshot and in no particular order. */
export async function readInPages<Row>(
  executor: QueryExecutor,
  table: SQLiteTable,
  condition: SQL | undefined,
  selectRows: RowSelector<Row>,
): Promise<Row[]> {
  const firstRows = await selectRows(executor, condition, ROWS_PER_READ + 1);
  if (firstRows.length <= ROWS_PER_READ) return firstRows;
  return executor.transaction(async (transaction) => {
    const [matches] = await transaction
      .select({ json: sql<string>`json_group_array(rowid)` })
      .from(table)
      .where(condition);
    const pages: Row[][] = [];
    for (const rowIds of chunk(JSON.parse(matches!.json) as number[], ROWS_PER_READ))
      pages.push(await selectRows(transaction, isInList(sql`rowid`, rowIds), ROWS_PER_READ));
    return pages.flat();
  });
}
