import { encryptSegment, type BlobKey } from '@/lib/crypto/content';
import type { Cipher } from '@/platform/cipher';

import type { HashedContent } from './hashContent';

/** Fills `output`, which has the part's ciphertext length. Only one segment's plaintext is in memory at a time. */
export async function encryptPart(
  cipher: Cipher,
  { blobId, itemKey }: BlobKey,
  content: HashedContent,
  partIndex: number,
  output: Uint8Array,
): Promise<void> {
  const blob = { blobId, itemKey, plaintextSize: content.sizeBytes };
  let offset = 0;
  await content.readPart(partIndex, async (segment) => {
    const ciphertext = await encryptSegment(cipher, blob, segment, output.subarray(offset));
    offset += ciphertext.length;
  });
}
