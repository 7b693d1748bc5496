import type { Folder } from '@/lib/api/generated';

import { removeBlob } from './blobStore';
import { isShareLive } from './shareLifetime';
import { type AccountRow, advanceRevision, DAY_MS, isMedia, type ItemRow, type Server } from './state';

export const RETENTION_DAYS = 30;
export const LIVE_FIELDS = { deleted: false, deletedAt: null, deletionId: null };

export type TrashRow = ItemRow | Folder;

function isItem(row: TrashRow): row is ItemRow {
  return 'kind' in row;
}

function getParentId(row: TrashRow): string | null {
  return isItem(row) ? row.parentFolderId : row.parentId;
}

/** Returns `row` with a folder's descendants, or with the other references to a photo or video. */
export function getRelatedRows(account: AccountRow, row: TrashRow): TrashRow[] {
  if (isItem(row)) {
    if (!isMedia(row)) return [row];
    return [...account.items.values()].filter(
      (other) => isMedia(other) && other.contentHash === row.contentHash,
    );
  }
  const children = [...account.folders.values(), ...account.items.values()].filter(
    (child) => getParentId(child) === row.id,
  );
  return [row, ...children.flatMap((child) => getRelatedRows(account, child))];
}

/** Undeletes `row` and its deleted ancestors. */
export function undeleteRow(server: Server, account: AccountRow, row: TrashRow): void {
  const parent = account.folders.get(getParentId(row) ?? '');
  if (parent) undeleteRow(server, account, parent);
  if (row.deleted) Object.assign(row, LIVE_FIELDS, { revision: advanceRevision(server, account) });
}

export function undeleteItem(server: Server, account: AccountRow, item: ItemRow): void {
  if (!item.deleted) return;
  for (const row of getRelatedRows(account, item)) undeleteRow(server, account, row);
}

export function purgeRow(server: Server, account: AccountRow, row: TrashRow): void {
  const { id } = row;
  const revision = advanceRevision(server, account);
  if (isItem(row)) {
    account.items.delete(id);
    account.purgedItems.set(id, { id, kind: row.kind, contentHash: row.contentHash, revision });
  } else {
    account.folders.delete(id);
    account.purgedFolders.set(id, { id, revision });
  }
}

/** Removes expired uploads, and the blobs that no item or live link references. */
export function collectBlobs(
  server: Server,
  account: AccountRow,
  candidates = [...account.blobs.values()],
): void {
  const liveEntries = [...account.shares.values()]
    .filter((share) => isShareLive(server, share))
    .flatMap((share) => share.entries.filter((entry) => account.items.has(entry.itemId)));
  const referencedIds = new Set([...account.items.values(), ...liveEntries].map((row) => row.blobId));
  for (const blob of candidates) {
    if (!referencedIds.has(blob.id) && blob.keepUntilMs <= server.clock.getTimeMs())
      removeBlob(account, blob);
  }
}

export function runMaintenance(server: Server): void {
  const cutoffMs = server.clock.getTimeMs() - RETENTION_DAYS * DAY_MS;
  for (const account of server.state.accounts.values()) {
    for (const row of [...account.items.values(), ...account.folders.values()]) {
      if (row.deletedAt !== null && Date.parse(row.deletedAt) <= cutoffMs) purgeRow(server, account, row);
    }
    collectBlobs(server, account);
  }
}
