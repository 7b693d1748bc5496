import { and, count, eq, gt, isNotNull, isNull, lt, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import { chunk } from 'es-toolkit';

import { isConflictName } from '@/lib/files/conflictNames';
import { getNameKey } from '@/lib/files/fileNames';
import { getSortKey } from '@/lib/files/sortKey';
import { getSearchKey } from '@/lib/search/searchKey';
import { indexById } from '@/lib/sync/folderTree';
import { isPending, type SyncNode } from '@/lib/sync/syncNode';

import { isInList, replaceRows } from '../bulkQueries';
import type { QueryExecutor } from '../database';
import { readInPages } from '../readInPages';
import { syncNodes } from '../schema/files';

/** Bounds the time for which one write holds the JavaScript thread. */
const WRITE_BATCH_SIZE = 250;

export const isLiveRow = isNull(syncNodes.deletedAtMs);
// SQLite uses a partial index only if the query repeats its condition without parameters.
const isFolderRow = sql`${syncNodes.kind} = 'folder'`;
export const isPendingRow = sql`${syncNodes.isPending} = 1`;

export function hasParent(parentId: string | null): SQL {
  return sql`${syncNodes.parentId} is ${parentId}`;
}

function selectNodes(executor: QueryExecutor, condition: SQL | undefined): Promise<SyncNode[]> {
  const { id, kind, local, base, sent } = syncNodes;
  return readInPages(executor, syncNodes, condition, (reader, where, limit) =>
    reader.select({ id, kind, local, base, sent }).from(syncNodes).where(where).limit(limit),
  );
}

export function getNodes(executor: QueryExecutor, ids: readonly string[]): Promise<SyncNode[]> {
  return selectNodes(executor, isInList(syncNodes.id, ids));
}

export async function findNode(executor: QueryExecutor, id: string): Promise<SyncNode | undefined> {
  return (await getNodes(executor, [id]))[0];
}

export function getAllNodes(executor: QueryExecutor): Promise<SyncNode[]> {
  return selectNodes(executor, undefined);
}

/** Includes deleted folders. */
export async function getFolderMap(executor: QueryExecutor): Promise<Map<string, SyncNode>> {
  return indexById(await selectNodes(executor, isFolderRow));
}

/** Includes deleted children. */
export function getChildren(executor: QueryExecutor, folderIds: readonly string[]): Promise<SyncNode[]> {
  return selectNodes(executor, isInList(syncNodes.parentId, folderIds));
}

export function getPendingNodes(executor: QueryExecutor): Promise<SyncNode[]> {
  return selectNodes(executor, isPendingRow);
}

/** Returns the number of files and folders with a change that the server lacks. */
export async function countPendingNodes(executor: QueryExecutor): Promise<number> {
  const row = await executor.select({ nodeCount: count() }).from(syncNodes).where(isPendingRow).get();
  return row?.nodeCount ?? 0;
}

export function getLiveNodesByNameKey(
  executor: QueryExecutor,
  parentId: string | null,
  nameKey: string,
): Promise<SyncNode[]> {
  return selectNodes(executor, and(hasParent(parentId), isLiveRow, eq(syncNodes.nameKey, nameKey)));
}

export function getLiveNodesByPrefix(
  executor: QueryExecutor,
  parentId: string | null,
  namePrefix: string,
): Promise<SyncNode[]> {
  const hasPrefix = sql`instr(${syncNodes.nameKey}, ${getNameKey(namePrefix)}) = 1`;
  return selectNodes(executor, and(hasParent(parentId), isLiveRow, hasPrefix));
}

export async function getUsedNameKeys(
  executor: QueryExecutor,
  parentId: string | null,
): Promise<Set<string>> {
  const rows = await executor
    .select({ nameKey: syncNodes.nameKey })
    .from(syncNodes)
    .where(and(hasParent(parentId), isLiveRow));
  return new Set(rows.map(({ nameKey }) => nameKey));
}

/** Returns each name that several live nodes of one folder share. */
export function findNameCollisions(
  executor: QueryExecutor,
): Promise<{ parentId: string | null; nameKey: string }[]> {
  return executor
    .select({ parentId: syncNodes.parentId, nameKey: syncNodes.nameKey })
    .from(syncNodes)
    .where(isLiveRow)
    .groupBy(syncNodes.parentId, syncNodes.nameKey)
    .having(gt(count(), 1));
}

export async function findDeletedFolderIdsWithLiveChildren(executor: QueryExecutor): Promise<string[]> {
  const children = alias(syncNodes, 'children');
  const liveChildren = executor
    .select({ id: children.id })
    .from(children)
    .where(and(eq(children.parentId, syncNodes.id), isNull(children.deletedAtMs)));
  const rows = await executor
    .select({ id: syncNodes.id })
    .from(syncNodes)
    .where(and(isFolderRow, isNotNull(syncNodes.deletedAtMs), sql`exists ${liveChildren}`));
  return rows.map(({ id }) => id);
}

export async function saveNodes(executor: QueryExecutor, nodes: readonly SyncNode[]): Promise<void> {
  for (const batch of chunk(nodes, WRITE_BATCH_SIZE))
    await replaceRows(executor, syncNodes, batch.map(toRow));
}

export async function removeNodes(executor: QueryExecutor, ids: readonly string[]): Promise<void> {
  await executor.delete(syncNodes).where(isInList(syncNodes.id, ids));
}

/** Removes the childless nodes that the server lacks and that were deleted before `cutoffMs`. */
export async function removeExpiredLeaves(executor: QueryExecutor, cutoffMs: number): Promise<number> {
  const children = alias(syncNodes, 'children');
  const childRows = executor
    .select({ id: children.id })
    .from(children)
    .where(eq(children.parentId, syncNodes.id));
  const removedRows = await executor
    .delete(syncNodes)
    .where(and(lt(syncNodes.deletedAtMs, cutoffMs), isNull(syncNodes.base), sql`not exists ${childRows}`))
    .returning({ id: syncNodes.id });
  return removedRows.length;
}

function toRow(node: SyncNode): typeof syncNodes.$inferSelect {
  const { parentId, name, content, deletion } = node.local;
  return {
    ...node,
    parentId,
    nameKey: getNameKey(name),
    searchKey: getSearchKey(name),
    sortKey: getSortKey(name),
    sha256: content?.sha256 ?? null,
    sizeBytes: content?.sizeBytes ?? 0,
    modifiedAtMs: content?.modifiedAtMs ?? 0,
    deletedAtMs: deletion?.deletedAtMs ?? null,
    deletionId: deletion?.id ?? null,
    isPending: isPending(node),
    isConflict: isConflictName(name, node.kind),
  };
}
