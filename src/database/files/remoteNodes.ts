import { and, gt, sql } from 'drizzle-orm';

import { fromRemoteFile, fromRemoteFolder } from '@/lib/sync/remoteMapping';
import type { RemoteNode } from '@/lib/sync/syncNode';

import type { QueryExecutor } from '../database';
import { defineProperty } from '../properties';
import { readInPages } from '../readInPages';
import { folders, items, tombstones } from '../schema/items';

/** How much of the feed mirror has been merged into the local tree. */
export const mergePosition = defineProperty<{ generation: number; revision: number }>('fileMergePosition');

export interface RemoteChanges {
  nodes: RemoteNode[];
  /** Also holds the ids of other kinds of item. */
  purgedIds: string[];
  /** The highest revision among the changes, or `sinceRevision` if there are none. */
  revision: number;
}

export async function getRemoteChanges(
  executor: QueryExecutor,
  sinceRevision: number,
): Promise<RemoteChanges> {
  const { id, version, revision, parentFolderId, name, metadata, isDamaged, deletedAtMs, deletionId } = items;
  const isChangedFile = and(sql`kind = 'file'`, gt(revision, sinceRevision));
  const files = await readInPages(executor, items, isChangedFile, async (reader, where, limit) => {
    const rows = await reader
      .select({ id, version, revision, parentFolderId, name, metadata, isDamaged, deletedAtMs, deletionId })
      .from(items)
      .where(where)
      .limit(limit);
    return rows.map((row) => ({ node: fromRemoteFile(row), revision: row.revision }));
  });
  const folderRows = await executor.select().from(folders).where(gt(folders.revision, sinceRevision));
  const tombstoneRows = await executor
    .select()
    .from(tombstones)
    .where(gt(tombstones.revision, sinceRevision));
  return {
    nodes: [...folderRows.map(fromRemoteFolder), ...files.map(({ node }) => node)],
    purgedIds: tombstoneRows.map((row) => row.id),
    revision: [...files, ...folderRows, ...tombstoneRows].reduce(
      (highest, row) => Math.max(highest, row.revision),
      sinceRevision,
    ),
  };
}
