import { type BlobVariant, downloadLinkBlob, downloadLinkBlobs } from '@/lib/api/generated';
import { concatBytes } from '@/lib/bytes/concatBytes';
import { decryptSegments } from '@/lib/crypto/content';
import {
  formatRangeHeader,
  getCiphertextSize,
  getSegmentRange,
  SEGMENT_BYTES,
} from '@/lib/crypto/contentLayout';
import { decryptRendition } from '@/lib/crypto/rendition';
import { AppError } from '@/lib/errors/appError';
import { getMimeType } from '@/lib/files/fileTypes';
import type { SharedFile } from '@/lib/sharing/shareFormat';
import { decodeBlobBatch } from '@/services/transfer/fetchBlobBatch';
import { runWithRetry } from '@/services/transfer/retry';

import type { LinkAccess } from './linkContents';

/** Resolves to verified plaintext, in order. */
export type PlaintextReader = () => Promise<Uint8Array[]>;

interface SharedPicture {
  bytes: Uint8Array;
  mimeType: string;
}

async function fetchCiphertext(
  { client, token, grant }: LinkAccess,
  file: SharedFile,
  variant: BlobVariant,
  signal: AbortSignal,
  headers?: { Range: string },
): Promise<Uint8Array> {
  const path = { token, id: file.blobId, variant };
  const body = await downloadLinkBlob({ client, auth: grant, path, headers, parseAs: 'arrayBuffer', signal });
  return body as Uint8Array;
}

/**
 * Returns `length` bytes of plaintext from `offset`, in order, from one request. The segments that cover
 * them are verified first. An empty file's only segment is verified too.
 */
export async function readSharedRange(
  access: LinkAccess,
  file: SharedFile,
  offset: number,
  length: number,
  signal: AbortSignal,
): Promise<Uint8Array[]> {
  const firstSegmentIndex = Math.floor(offset / SEGMENT_BYTES);
  const segmentCount = Math.max(1, Math.ceil((offset + length) / SEGMENT_BYTES) - firstSegmentIndex);
  const range = getSegmentRange(file.sizeBytes, firstSegmentIndex, segmentCount);
  const ciphertext = await runWithRetry(access, { signal }, async () => {
    const bytes = await fetchCiphertext(access, file, 'content', signal, { Range: formatRangeHeader(range) });
    if (bytes.length === range.ciphertextLength) return bytes;
    throw new AppError(
      'response_truncated',
      `Got ${bytes.length} bytes of blob ${file.blobId}, expected ${range.ciphertextLength}`,
    );
  });
  const segments = await decryptSegments(
    access.platform,
    { ...file, plaintextSize: file.sizeBytes },
    firstSegmentIndex,
    ciphertext,
  );
  return segments.map((segment, index) => {
    const start = offset - (firstSegmentIndex + index) * SEGMENT_BYTES;
    return segment.subarray(Math.max(0, start), start + length);
  });
}

/** Fetches small files in one request. Each is decrypted when it is read, so that it can fail alone. */
export async function fetchSharedBatch(
  access: LinkAccess,
  files: SharedFile[],
  signal: AbortSignal,
): Promise<PlaintextReader[]> {
  const { client, token, grant, platform } = access;
  const body = { entries: files.map(({ blobId }) => ({ blobId, variant: 'content' as const })) };
  const payloads = await runWithRetry(access, { signal }, async () => {
    const frame = await downloadLinkBlobs({
      client,
      auth: grant,
      path: { token },
      body,
      parseAs: 'arrayBuffer',
      signal,
    });
    return decodeBlobBatch(frame as Uint8Array, files.length);
  });
  return files.map((file, index) => async () => {
    const payload = payloads[index]!;
    if (payload instanceof AppError) throw payload;
    if (payload.length !== getCiphertextSize(file.sizeBytes)) {
      throw new AppError(
        'integrity_failure',
        `Got ${payload.length} bytes of blob ${file.blobId}, whose plaintext has ${file.sizeBytes}`,
      );
    }
    return decryptSegments(platform, { ...file, plaintextSize: file.sizeBytes }, 0, payload);
  });
}

/** For files that fit in memory. */
export async function readSharedFile(
  access: LinkAccess,
  file: SharedFile,
  signal: AbortSignal,
): Promise<Uint8Array> {
  return concatBytes(await readSharedRange(access, file, 0, file.sizeBytes, signal));
}

/** Pass `content` only for the `image` category, which holds no format that can run scripts. */
export async function readSharedPicture(
  access: LinkAccess,
  file: SharedFile,
  variant: BlobVariant,
  signal: AbortSignal,
): Promise<SharedPicture> {
  if (variant === 'content')
    return { bytes: await readSharedFile(access, file, signal), mimeType: getMimeType(file.name) };
  const message = await runWithRetry(access, { signal }, () =>
    fetchCiphertext(access, file, variant, signal),
  );
  return {
    bytes: await decryptRendition(access.platform.cipher, file, variant, message),
    mimeType: 'image/jpeg',
  };
}
