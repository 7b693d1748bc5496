import { sumBy } from 'es-toolkit';

import type { Item, ItemWrite, NewBlob, WriteEntry } from '@/lib/api/generated';
import { concatBytes } from '@/lib/bytes/concatBytes';
import { ENCRYPTED_PART_BYTES } from '@/lib/crypto/contentLayout';

import {
  addBlob,
  checkQuota,
  findBlobByContentHash,
  removeBlob,
  reviseItemsOfBlob,
  setObject,
  toWireItem,
} from './blobStore';
import { ApiError, requireFound } from './errors';
import {
  type AccountRow,
  advanceRevision,
  type BlobRow,
  DAY_MS,
  getTimestamp,
  isMedia,
  type ItemRow,
} from './state';
import type { Caller } from './tokens';
import { collectBlobs, LIVE_FIELDS, RETENTION_DAYS, undeleteItem } from './trash';

export type EntryPayloads = Partial<Record<'content' | 'thumbnail' | 'preview', Uint8Array>>;

export function getPartCount(blob: BlobRow): number {
  return Math.ceil(blob.encSize / ENCRYPTED_PART_BYTES);
}

export function checkParentFolder(account: AccountRow, folderId: string | null): void {
  if (folderId === null) return;
  if (account.purgedFolders.has(folderId)) throw new ApiError('target_purged');
  if (requireFound(account.folders.get(folderId)).deleted) throw new ApiError('target_deleted');
}

/** The checks that items and folders share, for a write that is not a replay. */
export function checkBaseVersion(
  row: { version: number; deleted?: boolean } | undefined,
  baseVersion: number,
): void {
  if (!row && baseVersion > 0) throw new ApiError('not_found');
  if (row?.deleted) throw new ApiError('target_deleted');
  if (row && row.version !== baseVersion) throw new ApiError('version_conflict');
}

function isReplay(row: ItemRow, write: ItemWrite): boolean {
  const fieldNames = ['contentHash', 'encNameCipher', 'encMetadataCipher'] as const;
  return row.version === write.baseVersion + 1 && fieldNames.every((name) => row[name] === write[name]);
}

function checkUpdate(row: ItemRow, write: ItemWrite, deviceId: string): void {
  const changesMediaContent = isMedia(row) && row.contentHash !== write.contentHash;
  if (row.kind !== write.kind || changesMediaContent || (row.kind !== 'file' && row.deviceId !== deviceId)) {
    throw new ApiError('invalid_request');
  }
}

function requireFinishedUpload(account: AccountRow, uploadId: string, contentHash: string): BlobRow {
  const upload = requireFound(account.blobs.get(uploadId));
  if (upload.contentHash !== contentHash) throw new ApiError('invalid_request');
  if (upload.parts?.size !== getPartCount(upload)) throw new ApiError('upload_incomplete');
  const parts = [...upload.parts].sort(([first], [second]) => first - second).map(([, part]) => part);
  setObject(account, upload, 'content', concatBytes(parts));
  return upload;
}

function addInlineBlob(
  account: AccountRow,
  blob: NewBlob,
  item: ItemWrite,
  payloads: EntryPayloads,
): BlobRow {
  if (account.blobs.has(blob.id)) throw new ApiError('id_conflict');
  checkQuota(
    account,
    sumBy(Object.values(payloads), (payload) => payload?.length ?? 0),
    item.contentHash,
  );
  const row = addBlob(account, { ...blob, kind: item.kind, contentHash: item.contentHash, keepUntilMs: 0 });
  setObject(account, row, 'content', payloads.content ?? null);
  return row;
}

function storeBlob(
  account: AccountRow,
  { blob, uploadId, item }: WriteEntry,
  payloads: EntryPayloads,
): BlobRow {
  const row = blob
    ? addInlineBlob(account, blob, item, payloads)
    : requireFinishedUpload(account, uploadId ?? '', item.contentHash);
  const { thumbnail = null, preview = null } = payloads;
  // An inline blob's renditions were checked together with it.
  const fitsQuota =
    Boolean(blob) ||
    account.usedBytes + (thumbnail?.length ?? 0) + (preview?.length ?? 0) <= account.quotaBytes;
  setObject(account, row, 'thumbnail', fitsQuota ? thumbnail : null);
  setObject(account, row, 'preview', fitsQuota ? preview : null);
  account.blobIdsByContentHash.set(row.contentHash, row.id);
  return Object.assign(row, { parts: null, keepUntilMs: 0 });
}

/** Prefers the stored blob with the entry's `contentHash`, and replaces a damaged one in every item. */
function resolveBlob(
  { server, account }: Caller,
  entry: WriteEntry,
  payloads: EntryPayloads,
  row?: ItemRow,
): BlobRow {
  const stored = findBlobByContentHash(account, entry.item.contentHash);
  const isReference = !entry.blob && !entry.uploadId;
  const isOwnBlob = isReference
    ? row?.blobId === stored?.id
    : (entry.blob?.id ?? entry.uploadId) === stored?.id;
  if (stored && (!stored.damaged || isOwnBlob)) {
    const redundantUpload = account.blobs.get(entry.uploadId ?? '');
    if (redundantUpload?.parts) removeBlob(account, redundantUpload);
    return stored;
  }
  if (isReference) throw new ApiError('blob_missing');
  const blob = storeBlob(account, entry, payloads);
  if (stored) {
    reviseItemsOfBlob(server, account, stored.id, blob.id);
    collectBlobs(server, account, [stored]);
  }
  return blob;
}

function storeItem(
  { server, account, device }: Caller,
  { baseVersion, ...fields }: ItemWrite,
  blob: BlobRow,
): ItemRow {
  const previousBlob = account.blobs.get(account.items.get(fields.id)?.blobId ?? '');
  if (previousBlob && previousBlob !== blob)
    previousBlob.keepUntilMs = server.clock.getTimeMs() + RETENTION_DAYS * DAY_MS;
  const row = {
    ...fields,
    ...LIVE_FIELDS,
    deviceId: device.id,
    blobId: blob.id,
    version: baseVersion + 1,
    revision: advanceRevision(server, account),
    updatedAt: getTimestamp(server),
  };
  account.items.set(row.id, row);
  return row;
}

/** Follows "Writing an item" in docs/api.md. */
export function writeItem(caller: Caller, entry: WriteEntry, payloads: EntryPayloads): Item {
  const { server, account, device } = caller;
  const write = entry.item;
  if (account.purgedItems.has(write.id)) throw new ApiError('target_purged');
  const previous = account.items.get(write.id);
  if (previous && isReplay(previous, write)) {
    resolveBlob(caller, entry, payloads, previous);
    return toWireItem(account, previous);
  }
  checkBaseVersion(previous, write.baseVersion);
  if (previous) checkUpdate(previous, write, device.id);

  const mediaKey = isMedia(write) && !previous ? `${device.id}:${write.contentHash}` : null;
  const duplicate = mediaKey && account.items.get(account.mediaItemIdsByDeviceAndHash.get(mediaKey) ?? '');
  if (duplicate) {
    resolveBlob(caller, entry, payloads, duplicate);
    undeleteItem(server, account, duplicate);
    return toWireItem(account, duplicate);
  }

  checkParentFolder(account, write.parentFolderId);
  const row = storeItem(caller, write, resolveBlob(caller, entry, payloads, previous));
  if (mediaKey) account.mediaItemIdsByDeviceAndHash.set(mediaKey, row.id);
  return toWireItem(account, row);
}
