import { uniq } from 'es-toolkit';

import { decodeBatchFrame } from '@/lib/api/batchFraming';
import type { CheckResult, WriteEntry, WriteResults } from '@/lib/api/generated';
import { zCheckRequest, zWriteManifest } from '@/lib/api/generated/zod.gen';

import { createRangeResponse, findBlobByContentHash, readObject } from '../blobStore';
import { ApiError, requireFound, runEntry } from '../errors';
import { type EntryPayloads, writeItem } from '../itemWrite';
import { defineRoute, getParameter, MAX_BATCH_BYTES, parseBody, readChecksummedBody } from '../route';
import { type AccountRow, isMedia } from '../state';
import { authenticateDevice } from '../tokens';

function getPayloadSizes(entry: WriteEntry): number[] {
  return [entry.blob?.encSize ?? 0, entry.thumbnailSize ?? 0, entry.previewSize ?? 0];
}

function decodeWriteBatch(frame: Uint8Array): { entry: WriteEntry; payloads: EntryPayloads }[] {
  if (frame.length > MAX_BATCH_BYTES) throw new ApiError('payload_too_large');
  try {
    const batch = decodeBatchFrame(frame, zWriteManifest, ({ entries }) => entries.flatMap(getPayloadSizes));
    const payloads = batch.payloads.map((payload) => (payload.length > 0 ? payload.slice() : undefined));
    return batch.manifest.entries.map((entry, index) => {
      const [content, thumbnail, preview] = payloads.slice(index * 3, index * 3 + 3);
      return { entry, payloads: { content, thumbnail, preview } };
    });
  } catch {
    throw new ApiError('invalid_request');
  }
}

function getDeletedMediaHashes(account: AccountRow): Set<string> {
  const mediaRows = [...account.items.values()].filter(isMedia);
  const hashes = new Set(
    [...mediaRows, ...account.purgedItems.values()].filter(isMedia).map((row) => row.contentHash),
  );
  for (const row of mediaRows) {
    if (!row.deleted) hashes.delete(row.contentHash);
  }
  return hashes;
}

export const itemRoutes = {
  checkItems: defineRoute('POST', '/items/check', (request): CheckResult => {
    const { account } = authenticateDevice(request);
    const hashes = uniq(parseBody(request, zCheckRequest).contentHashes);
    const deletedHashes = getDeletedMediaHashes(account);
    return {
      known: hashes.filter((hash) => findBlobByContentHash(account, hash)?.damaged === false),
      deleted: hashes.filter((hash) => deletedHashes.has(hash)),
    };
  }),

  writeItems: defineRoute('POST', '/items/batch', (request): WriteResults => {
    const caller = authenticateDevice(request);
    const results = decodeWriteBatch(readChecksummedBody(request)).map(({ entry, payloads }) => {
      const { value, error } = runEntry(() => writeItem(caller, entry, payloads));
      return { item: value, error };
    });
    return { results };
  }),

  downloadItemContent: defineRoute('GET', '/items/{id}/content', (request) => {
    const { account } = authenticateDevice(request);
    const { blobId } = requireFound(account.items.get(getParameter(request, 'id')));
    return createRangeResponse(readObject(account, blobId, 'content'), request.headers);
  }),
};
