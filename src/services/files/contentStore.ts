import { v4 as createUuid } from 'uuid';

import type { QueryExecutor } from '@/database/database';
import { findStoredContent, removeStoredContent, saveStoredContent } from '@/database/files/storedContents';
import type { StoredContent } from '@/database/schema/files';
import { concatBytes } from '@/lib/bytes/concatBytes';
import { decodeBase64, encodeBase64, encodeHex } from '@/lib/bytes/encoding';
import { decryptSegments, encryptSegment, type SegmentHandler } from '@/lib/crypto/content';
import {
  getCiphertextSize,
  getSegmentCount,
  getSegmentRange,
  PART_BYTES,
  SEGMENT_BYTES,
} from '@/lib/crypto/contentLayout';
import { createItemKey } from '@/lib/crypto/itemKey';
import { AppError } from '@/lib/errors/appError';
import type { Platform } from '@/platform/platform';
import { assertFreeSpace } from '@/services/deviceResources/assertFreeSpace';
import { readSegments, type ContentSource } from '@/services/transfer/contentSource';

export function getContentDirectoryUri({ fileSystem }: Platform, isCached: boolean): string {
  return `${fileSystem.documentDirectoryUri}${isCached ? 'cache/' : ''}files/`;
}

export function getContentUri(platform: Platform, content: StoredContent): string {
  return getContentDirectoryUri(platform, content.isCached) + content.id;
}

/** The cache directory is emptied at launch, so an interrupted write leaves nothing behind. */
function getStagingUri({ fileSystem }: Platform, contentId: string): string {
  return `${fileSystem.cacheDirectoryUri}staging/${contentId}`;
}

/** Encrypts the segments that `writeSegments` produces into a temporary file, for `commitContent`. */
export async function stageContent(
  platform: Platform,
  sizeBytes: number,
  writeSegments: (writeSegment: SegmentHandler) => Promise<void>,
): Promise<StoredContent> {
  await assertContentFits(platform, sizeBytes);
  const blob = { blobId: createUuid(), itemKey: createItemKey(platform.cipher), plaintextSize: sizeBytes };
  const stagingUri = getStagingUri(platform, blob.blobId);
  const hasher = platform.cipher.createSha256Hasher();
  try {
    await writeSegments(async (segment) => {
      hasher.update(segment.plaintext);
      await platform.fileSystem.append(stagingUri, await encryptSegment(platform.cipher, blob, segment));
    });
  } catch (error) {
    await platform.fileSystem.remove(stagingUri);
    throw error;
  }
  const sha256 = encodeHex(hasher.digest());
  return { sha256, id: blob.blobId, keyBase64: encodeBase64(blob.itemKey), sizeBytes, isCached: false };
}

export function stageSource(platform: Platform, source: ContentSource): Promise<StoredContent> {
  return stageContent(platform, source.sizeBytes, (writeSegment) =>
    readSegments(platform.clock, source, writeSegment),
  );
}

/** Call it in the transaction that saves the referring node: unreferenced content is collected. */
export async function commitContent(
  platform: Platform,
  transaction: QueryExecutor,
  content: StoredContent,
): Promise<void> {
  const stagingUri = getStagingUri(platform, content.id);
  const existing = await findStoredContent(transaction, content.sha256);
  // The user can clear a cached copy, so it cannot stand in for content that is not uploaded yet.
  if (existing && !existing.isCached && (await isIntact(platform, existing))) {
    await platform.fileSystem.remove(stagingUri);
    return;
  }
  await platform.fileSystem.move(stagingUri, getContentUri(platform, content));
  await saveStoredContent(transaction, content);
}

/** Returns null unless this device holds the content. Each read verifies its tags. */
export async function openStoredContent(
  platform: Platform,
  executor: QueryExecutor,
  sha256: string,
): Promise<ContentSource | null> {
  const content = await findStoredContent(executor, sha256);
  if (!content) return null;
  if (!(await isIntact(platform, content))) {
    await removeStoredContent(executor, content.id);
    return null;
  }
  return {
    sizeBytes: content.sizeBytes,
    read: (offset, length) => readRange(platform, content, offset, length),
  };
}

export async function assertContentFits(platform: Platform, sizeBytes: number): Promise<void> {
  // Asking for the free space costs more than writing a small file.
  if (sizeBytes >= PART_BYTES) await assertFreeSpace(platform, getCiphertextSize(sizeBytes));
}

async function isIntact(platform: Platform, content: StoredContent): Promise<boolean> {
  const sizeOnDisk = await platform.fileSystem.getSize(getContentUri(platform, content));
  return sizeOnDisk === getCiphertextSize(content.sizeBytes);
}

async function readRange(
  platform: Platform,
  content: StoredContent,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  const blob = {
    blobId: content.id,
    itemKey: decodeBase64(content.keyBase64),
    plaintextSize: content.sizeBytes,
  };
  const firstSegmentIndex = offset / SEGMENT_BYTES;
  const range = getSegmentRange(content.sizeBytes, firstSegmentIndex, getSegmentCount(length));
  const uri = getContentUri(platform, content);
  const ciphertext = await platform.fileSystem.readRange(uri, range.ciphertextOffset, range.ciphertextLength);
  if (ciphertext.length !== range.ciphertextLength) {
    throw new AppError(
      'integrity_failure',
      `Read ${ciphertext.length} bytes, expected ${range.ciphertextLength}`,
    );
  }
  return concatBytes(await decryptSegments(platform, blob, firstSegmentIndex, ciphertext)).subarray(
    0,
    length,
  );
}
