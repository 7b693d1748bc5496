import { range } from 'es-toolkit';

import type { Item, Upload } from '@/lib/api/generated';
import { zCompleteUploadRequest, zCreateUploadRequest } from '@/lib/api/generated/zod.gen';
import { ENCRYPTED_PART_BYTES } from '@/lib/crypto/contentLayout';

import { addBlob, removeBlob } from '../blobStore';
import { ApiError, requireFound } from '../errors';
import { getPartCount, writeItem } from '../itemWrite';
import { defineRoute, getParameter, parseBody, readChecksummedBody, type RouteRequest } from '../route';
import { type BlobRow, DAY_MS } from '../state';
import { authenticateDevice } from '../tokens';

const UPLOAD_LIFETIME_MS = 7 * DAY_MS;

function toWireUpload(blob: BlobRow): Upload {
  return {
    uploadId: blob.id,
    contentHash: blob.contentHash,
    wrappedKey: blob.wrappedKey,
    encSize: blob.encSize,
    partCount: getPartCount(blob),
    storedPartIndexes: range(getPartCount(blob)).filter((index) => blob.parts?.has(index) ?? true),
    expiresAt: blob.parts && new Date(blob.keepUntilMs).toISOString(),
  };
}

function requireUpload(request: RouteRequest): BlobRow {
  return requireFound(authenticateDevice(request).account.blobs.get(getParameter(request, 'id')));
}

export const uploadRoutes = {
  createUpload: defineRoute('POST', '/uploads', (request): Upload => {
    const { server, account } = authenticateDevice(request);
    const { blobId, ...fields } = parseBody(request, zCreateUploadRequest);
    const keepUntilMs = server.clock.getTimeMs() + UPLOAD_LIFETIME_MS;
    const blob = account.blobs.get(blobId) ?? addBlob(account, { ...fields, id: blobId, keepUntilMs });
    if (
      blob.contentHash !== fields.contentHash ||
      blob.wrappedKey !== fields.wrappedKey ||
      blob.encSize !== fields.encSize
    ) {
      throw new ApiError('id_conflict');
    }
    return toWireUpload(blob);
  }),

  getUpload: defineRoute('GET', '/uploads/{id}', (request): Upload => toWireUpload(requireUpload(request))),

  uploadPart: defineRoute('PUT', '/uploads/{id}/parts/{index}', (request) => {
    const blob = requireUpload(request);
    if (!blob.parts) return;
    const index = Number(getParameter(request, 'index'));
    const expectedSize = Math.min(ENCRYPTED_PART_BYTES, blob.encSize - index * ENCRYPTED_PART_BYTES);
    if (index >= getPartCount(blob) || request.body.length !== expectedSize)
      throw new ApiError('invalid_request');
    blob.parts.set(index, readChecksummedBody(request));
    blob.keepUntilMs = request.server.clock.getTimeMs() + UPLOAD_LIFETIME_MS;
  }),

  completeUpload: defineRoute('POST', '/uploads/{id}/complete', (request): Item => {
    const caller = authenticateDevice(request);
    const { item } = parseBody(request, zCompleteUploadRequest);
    return writeItem(caller, { item, uploadId: getParameter(request, 'id') }, {});
  }),

  cancelUpload: defineRoute('DELETE', '/uploads/{id}', (request) => {
    const { account } = authenticateDevice(request);
    const blob = account.blobs.get(getParameter(request, 'id'));
    if (blob?.parts) removeBlob(account, blob);
  }),
};
