import { encodeBatchFrame } from '@/lib/api/batchFraming';
import type { BlobConfirmation, BlobVariant, DownloadEntry, DownloadManifest } from '@/lib/api/generated';
import {
  zBlobIdsRequest,
  zBlobVariant,
  zDownloadRequest,
  zRenditionVariant,
} from '@/lib/api/generated/zod.gen';
import { ENCRYPTED_PART_BYTES } from '@/lib/crypto/contentLayout';

import {
  checkQuota,
  createRangeResponse,
  findCompleteBlob,
  readObject,
  reviseItemsOfBlob,
  setObject,
} from '../blobStore';
import { ApiError, requireFound, runEntry } from '../errors';
import {
  createBinaryResponse,
  defineRoute,
  getParameter,
  MAX_BATCH_BYTES,
  parseBody,
  readChecksummedBody,
} from '../route';
import type { AccountRow, BlobRow } from '../state';
import { authenticateDevice, type Caller } from '../tokens';

export function encodeDownloadBatch(
  account: AccountRow,
  entries: DownloadEntry[],
  maxBytes = MAX_BATCH_BYTES,
): Uint8Array {
  const payloads: Uint8Array[] = [];
  let remainingBytes = maxBytes;
  const manifest: DownloadManifest = { entries: [] };
  for (const { blobId, variant } of entries) {
    const { value, error } = runEntry(() => {
      const bytes = readObject(account, blobId, variant);
      if (bytes.length > Math.min(remainingBytes, ENCRYPTED_PART_BYTES))
        throw new ApiError('payload_too_large');
      return bytes;
    });
    manifest.entries.push({ size: value?.length ?? 0, error: error?.code ?? null });
    if (value) payloads.push(value);
    remainingBytes -= value?.length ?? 0;
  }
  return encodeBatchFrame(manifest, payloads);
}

function markDamaged({ server, account }: Caller, blob: BlobRow): void {
  if (blob.damaged) return;
  blob.damaged = true;
  reviseItemsOfBlob(server, account, blob.id);
}

function isObjectFaulty(blob: BlobRow, variant: BlobVariant): boolean {
  return (blob.objects[variant]?.length ?? 0) !== blob.sizes[variant];
}

function confirmBlob(caller: Caller, blob: BlobRow): void {
  if (isObjectFaulty(blob, 'content')) markDamaged(caller, blob);
  for (const variant of zRenditionVariant.options.filter((option) => isObjectFaulty(blob, option))) {
    setObject(caller.account, blob, variant, null);
    reviseItemsOfBlob(caller.server, caller.account, blob.id);
  }
}

export const blobRoutes = {
  downloadBlob: defineRoute('GET', '/blobs/{id}/{variant}', (request) => {
    const { account } = authenticateDevice(request);
    const variant = zBlobVariant.parse(getParameter(request, 'variant'));
    return createRangeResponse(readObject(account, getParameter(request, 'id'), variant), request.headers);
  }),

  downloadBlobs: defineRoute('POST', '/blobs/download', (request) => {
    const { account } = authenticateDevice(request);
    return createBinaryResponse(encodeDownloadBatch(account, parseBody(request, zDownloadRequest).entries));
  }),

  uploadRendition: defineRoute('PUT', '/blobs/{id}/{variant}', (request) => {
    const { server, account } = authenticateDevice(request);
    const blob = requireFound(findCompleteBlob(account, getParameter(request, 'id')));
    const variant = zRenditionVariant.parse(getParameter(request, 'variant'));
    const bytes = readChecksummedBody(request);
    checkQuota(account, bytes.length - (blob.sizes[variant] ?? 0));
    setObject(account, blob, variant, bytes);
    reviseItemsOfBlob(server, account, blob.id);
  }),

  confirmBlobs: defineRoute('POST', '/blobs/confirm', (request): BlobConfirmation => {
    const caller = authenticateDevice(request);
    const confirmation: BlobConfirmation = { damagedBlobIds: [], unknownBlobIds: [] };
    for (const blobId of parseBody(request, zBlobIdsRequest).blobIds) {
      const blob = findCompleteBlob(caller.account, blobId);
      if (blob) confirmBlob(caller, blob);
      else confirmation.unknownBlobIds.push(blobId);
      if (blob?.damaged) confirmation.damagedBlobIds.push(blobId);
    }
    return confirmation;
  }),

  reportDamagedBlobs: defineRoute('POST', '/blobs/damaged', (request) => {
    const caller = authenticateDevice(request);
    for (const blobId of parseBody(request, zBlobIdsRequest).blobIds) {
      const blob = findCompleteBlob(caller.account, blobId);
      if (blob) markDamaged(caller, blob);
    }
  }),
};
