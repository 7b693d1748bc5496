import { and, asc, count, desc, eq, or, type SQL, sql } from 'drizzle-orm';

import type { Breadcrumb, EntryQuery, FileEntry, SortOrder } from '@/lib/files/fileEntry';
import { normalizeName } from '@/lib/files/fileNames';
import { getSearchTerms } from '@/lib/search/searchKey';
import { type FolderMap, getFolderChain } from '@/lib/sync/folderTree';
import { isLive } from '@/lib/sync/syncNode';

import { isInList } from '../bulkQueries';
import type { QueryExecutor } from '../database';
import { defineProperty } from '../properties';
import { storedContents, syncNodes } from '../schema/files';
import { getFolderMap, hasParent, isLiveRow, isPendingRow } from './syncNodes';

export const fileSortOrder = defineProperty<SortOrder>('fileSortOrder');

const ORDER_TERMS: Record<SortOrder, SQL[]> = {
  name: [],
  newest: [desc(syncNodes.modifiedAtMs)],
  oldest: [asc(syncNodes.modifiedAtMs)],
  largest: [desc(syncNodes.sizeBytes)],
};

/** Returns one page of entries, folders first. */
export async function listEntries(
  executor: QueryExecutor,
  query: EntryQuery,
  page: { offset: number; limit: number },
): Promise<FileEntry[]> {
  const { id, kind, local, sizeBytes, modifiedAtMs, isPending, isConflict } = syncNodes;
  const rows = await executor
    .select({ id, kind, local, sizeBytes, modifiedAtMs, isPending, isConflict, contentId: storedContents.id })
    .from(syncNodes)
    .leftJoin(storedContents, eq(storedContents.sha256, syncNodes.sha256))
    .where(getQueryCondition(query))
    .orderBy(desc(kind), ...ORDER_TERMS[query.sortOrder], syncNodes.sortKey, id)
    .limit(page.limit)
    .offset(page.offset);

  const folderIds = rows.filter((row) => row.kind === 'folder').map((row) => row.id);
  const folders: FolderMap =
    folderIds.length > 0 || query.searchText !== '' ? await getFolderMap(executor) : new Map();
  const childCounts = await countChildren(executor, folderIds);
  const markedFolders = await findMarkedFolders(executor, folders);

  return rows.map(({ local: { name, parentId }, isConflict: isConflictCopy, contentId, ...row }) => {
    const hasPendingChange = row.isPending || markedFolders.pendingIds.has(row.id);
    const hasConflict = isConflictCopy || markedFolders.conflictIds.has(row.id);
    return {
      ...row,
      name,
      parentId,
      parentName: getFolderChain(folders, parentId)[0]?.local.name ?? null,
      childCount: childCounts.get(row.id) ?? 0,
      status: hasConflict ? 'conflict' : hasPendingChange ? 'pending' : 'synced',
      isPending: hasPendingChange,
      isConflictCopy,
      isStored: contentId !== null,
    };
  });
}

export async function listEntryIds(executor: QueryExecutor, query: EntryQuery): Promise<string[]> {
  const rows = await executor.select({ id: syncNodes.id }).from(syncNodes).where(getQueryCondition(query));
  return rows.map(({ id }) => id);
}

/** Returns the folders from the top level down to `folderId`, or null unless that folder is live. */
export async function getBreadcrumbs(
  executor: QueryExecutor,
  folderId: string | null,
): Promise<Breadcrumb[] | null> {
  if (folderId === null) return [];
  const chain = getFolderChain(await getFolderMap(executor), folderId);
  if (chain.length === 0 || !chain.every(isLive)) return null;
  return chain.reverse().map(({ id, local }) => ({ id, name: local.name }));
}

function getQueryCondition({ folderId, searchText, kind }: EntryQuery): SQL | undefined {
  const terms = getSearchTerms(normalizeName(searchText));
  const matchesTerms = terms.map((term) => sql`instr(${syncNodes.searchKey}, ${term}) > 0`);
  return and(
    isLiveRow,
    kind && eq(syncNodes.kind, kind),
    terms.length > 0 ? and(...matchesTerms) : hasParent(folderId),
  );
}

async function countChildren(
  executor: QueryExecutor,
  folderIds: string[],
): Promise<Map<string | null, number>> {
  const rows = await executor
    .select({ parentId: syncNodes.parentId, childCount: count() })
    .from(syncNodes)
    .where(and(isInList(syncNodes.parentId, folderIds), isLiveRow))
    .groupBy(syncNodes.parentId);
  return new Map(rows.map(({ parentId, childCount }) => [parentId, childCount]));
}

/** Finds those of `folders` that hold a pending or conflicting node at any depth. */
async function findMarkedFolders(
  executor: QueryExecutor,
  folders: FolderMap,
): Promise<{ pendingIds: Set<string>; conflictIds: Set<string> }> {
  const marked = { pendingIds: new Set<string>(), conflictIds: new Set<string>() };
  if (folders.size === 0) return marked;
  const { parentId, isPending, isConflict } = syncNodes;
  const rows = await executor
    .selectDistinct({ parentId, isPending, isConflict })
    .from(syncNodes)
    .where(and(isLiveRow, or(isPendingRow, eq(isConflict, true))));
  for (const row of rows) {
    for (const { id } of getFolderChain(folders, row.parentId)) {
      if (row.isPending) marked.pendingIds.add(id);
      if (row.isConflict) marked.conflictIds.add(id);
    }
  }
  return marked;
}
