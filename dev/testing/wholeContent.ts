import { range } from 'es-toolkit';

import { concatBytes } from '@/lib/bytes/concatBytes';
import { decryptSegments, encryptSegment, type BlobKey, type CryptoRuntime } from '@/lib/crypto/content';
import { getPlaintextSize, getSegmentCount, SEGMENT_BYTES } from '@/lib/crypto/contentLayout';

export async function encryptContent(
  { cipher }: CryptoRuntime,
  blobKey: BlobKey,
  bytes: Uint8Array,
): Promise<Uint8Array> {
  const blob = { ...blobKey, plaintextSize: bytes.length };
  const messages: Uint8Array[] = [];
  for (const index of range(getSegmentCount(bytes.length))) {
    const plaintext = bytes.subarray(index * SEGMENT_BYTES, (index + 1) * SEGMENT_BYTES);
    messages.push(await encryptSegment(cipher, blob, { index, plaintext }));
  }
  return concatBytes(messages);
}

export async function decryptContent(
  runtime: CryptoRuntime,
  blobKey: BlobKey,
  ciphertext: Uint8Array,
): Promise<Uint8Array> {
  const blob = { ...blobKey, plaintextSize: getPlaintextSize(ciphertext.length) };
  return concatBytes(await decryptSegments(runtime, blob, 0, ciphertext));
}
