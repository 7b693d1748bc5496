import { v4 as createUuid } from 'uuid';

import type { BlobKey } from '@/lib/crypto/content';
import { createItemKey, unwrapItemKey, wrapItemKey } from '@/lib/crypto/itemKey';
import type { AccountContext } from '@/services/account/accountContext';

/** The fields of an item that identify its blob and hold the blob's key. */
export interface StoredBlob {
  blobId: string;
  contentHash: string;
  wrappedKey: string;
}

export async function createBlobKey(
  { platform, keys }: AccountContext,
  contentHash: string,
): Promise<StoredBlob & BlobKey> {
  const blobId = createUuid();
  const itemKey = createItemKey(platform.cipher);
  const wrappedKey = await wrapItemKey(platform.cipher, keys, { blobId, contentHash }, itemKey);
  return { blobId, contentHash, wrappedKey, itemKey };
}

export async function unwrapBlobKey({ platform, keys }: AccountContext, blob: StoredBlob): Promise<BlobKey> {
  return { blobId: blob.blobId, itemKey: await unwrapItemKey(platform.cipher, keys, blob, blob.wrappedKey) };
}
