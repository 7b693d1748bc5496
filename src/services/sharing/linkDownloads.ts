import { type BlobVariant, downloadLinkBlob } from '@/lib/api/generated';
import { concatBytes } from '@/lib/bytes/concatBytes';
import { decryptSegments } from '@/lib/crypto/content';
import { formatRangeHeader, getSegmentRange, SEGMENT_BYTES } from '@/lib/crypto/contentLayout';
import { decryptRendition } from '@/lib/crypto/rendition';
import { AppError } from '@/lib/errors/appError';
import { getMimeType } from '@/lib/files/fileTypes';
import type { SharedFile } from '@/lib/sharing/shareFormat';
import { runWithRetry } from '@/services/transfer/retry';

import type { LinkAccess } from './linkContents';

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
  return new Uint8Array(
    await downloadLinkBlob({ client, auth: grant, path, headers, parseAs: 'arrayBuffer', signal }),
  );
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
