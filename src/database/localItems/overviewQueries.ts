import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';

import type { ErrorCode } from '@/lib/errors/errorCodes';
import type { AttentionItem } from '@/lib/jobs/backupStatus';
import type { Category } from '@/lib/jobs/categories';

import type { QueryExecutor } from '../database';
import type { Page } from '../jobs/jobSummaryQueries';
import { categoryBackups, localItems } from '../schema/jobs';
import { NEEDS_BACKUP } from './localItemStatus';

const NEEDS_ATTENTION = and(eq(localItems.isPresent, true), isNotNull(localItems.errorCode), NEEDS_BACKUP);

interface LocalCounts {
  localItemCount: number;
  notBackedUpCount: number;
  attentionCount: number;
}

export async function countLocalItems(executor: QueryExecutor, category: Category): Promise<LocalCounts> {
  // This index covers the rows that are backed up, and has the order of the index in which each is looked up.
  const [row] = await executor.values<[number, number, number]>(sql`
    select count(*), count(*) filter (where ${NEEDS_BACKUP}), count(*) filter (where ${NEEDS_ATTENTION})
    from localItems indexed by local_items_by_content where category = ${category} and isPresent`);
  const [localItemCount = 0, notBackedUpCount = 0, attentionCount = 0] = row ?? [];
  return { localItemCount, notBackedUpCount, attentionCount };
}

export async function getLastBackupTimes(executor: QueryExecutor): Promise<Map<Category, number>> {
  const rows = await executor.select().from(categoryBackups);
  return new Map(rows.map((row) => [row.category, row.succeededAtMs]));
}

/** Without `page`, returns all of them. */
export function listAttentionItems(executor: QueryExecutor, page?: Page): Promise<AttentionItem[]> {
  const { category, localId, name } = localItems;
  return executor
    .select({ category, localId, name, errorCode: sql<ErrorCode>`${localItems.errorCode}` })
    .from(localItems)
    .where(NEEDS_ATTENTION)
    .orderBy(desc(localItems.dateMs), localItems.localId)
    .limit(page?.limit ?? Number.MAX_SAFE_INTEGER)
    .offset(page?.offset ?? 0);
}
