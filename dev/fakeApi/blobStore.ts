import { sum } from 'es-toolkit';

import type { BlobVariant, Item } from '@/lib/api/generated';

import { ApiError, requireFound } from './errors';
import { createBinaryResponse } from './route';
import { type AccountRow, advanceRevision, type BlobRow, type ItemRow, type Server } from './state';

export function getBlobSize(blob: BlobRow): number {
  return sum(Object.values(blob.sizes));
}

/** A damaged blob with the same `contentHash` does not count, so that a full account can be repaired. */
export function checkQuota(account: AccountRow, additionalBytes: number, contentHash = ''): void {
  const stored = findBlobByContentHash(account, contentHash);
  const replacedBytes = stored?.damaged ? getBlobSize(stored) : 0;
  const missingBytes = account.usedBytes + additionalBytes - replacedBytes - account.quotaBytes;
  if (additionalBytes > 0 && missingBytes > 0) throw new ApiError('quota_exceeded', missingBytes);
}

/** Adds an unfinished blob, and reserves quota for its content. */
export function addBlob(
  account: AccountRow,
  fields: Pick<BlobRow, 'id' | 'kind' | 'contentHash' | 'wrappedKey' | 'encSize' | 'keepUntilMs'>,
): BlobRow {
  checkQuota(account, fields.encSize, fields.contentHash);
  const blob = {
    ...fields,
    sizes: { content: fields.encSize },
    objects: {},
    parts: new Map(),
    damaged: false,
  };
  account.blobs.set(blob.id, blob);
  account.usedBytes += blob.encSize;
  return blob;
}

export function removeBlob(account: AccountRow, blob: BlobRow): void {
  account.usedBytes -= getBlobSize(blob);
  account.blobs.delete(blob.id);
  if (account.blobIdsByContentHash.get(blob.contentHash) === blob.id)
    account.blobIdsByContentHash.delete(blob.contentHash);
}

/** Null removes the object. */
export function setObject(
  account: AccountRow,
  blob: BlobRow,
  variant: BlobVariant,
  bytes: Uint8Array | null,
): void {
  account.usedBytes += (bytes?.length ?? 0) - (blob.sizes[variant] ?? 0);
  blob.sizes[variant] = bytes?.length ?? 0;
  blob.objects[variant] = bytes ?? undefined;
}

export function findCompleteBlob(account: AccountRow, blobId: string | undefined): BlobRow | undefined {
  const blob = account.blobs.get(blobId ?? '');
  return blob?.parts === null ? blob : undefined;
}

export function findBlobByContentHash(account: AccountRow, contentHash: string): BlobRow | undefined {
  return findCompleteBlob(account, account.blobIdsByContentHash.get(contentHash));
}

/** Gives every item that references `blobId` a new revision, and optionally another blob. */
export function reviseItemsOfBlob(
  server: Server,
  account: AccountRow,
  blobId: string,
  newBlobId = blobId,
): void {
  for (const row of account.items.values()) {
    if (row.blobId === blobId)
      Object.assign(row, { blobId: newBlobId, revision: advanceRevision(server, account) });
  }
}

export function describeBlob(blob: BlobRow): Pick<Item, 'encSize' | 'hasThumbnail' | 'hasPreview'> {
  return {
    encSize: blob.encSize,
    hasThumbnail: Boolean(blob.sizes.thumbnail),
    hasPreview: Boolean(blob.sizes.preview),
  };
}

export function toWireItem(account: AccountRow, row: ItemRow): Item {
  const blob = requireFound(account.blobs.get(row.blobId));
  return { ...row, ...describeBlob(blob), wrappedKey: blob.wrappedKey, damaged: blob.damaged };
}

export function readObject(account: AccountRow, blobId: string, variant: BlobVariant): Uint8Array {
  const blob = requireFound(findCompleteBlob(account, blobId));
  const bytes = blob.objects[variant];
  if (!blob.sizes[variant]) throw new ApiError('not_found');
  if (bytes?.length !== blob.sizes[variant]) throw new ApiError('blob_damaged');
  return bytes;
}

export function createRangeResponse(bytes: Uint8Array, headers: Headers): Response {
  const match = /^bytes=(\d+)-(\d*)$/.exec(headers.get('Range') ?? '');
  if (!match) return createBinaryResponse(bytes);
  const first = Number(match[1]);
  const last = Math.min(match[2] ? Number(match[2]) : Infinity, bytes.length - 1);
  if (first > last) throw new ApiError('range_not_satisfiable');
  return createBinaryResponse(bytes.subarray(first, last + 1), 206, {
    'Content-Range': `bytes ${first}-${last}/${bytes.length}`,
  });
}
