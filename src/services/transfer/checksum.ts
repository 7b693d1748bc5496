import { encodeHex } from '@/lib/bytes/encoding';
import { updateHashInSegments, type CryptoRuntime } from '@/lib/crypto/content';

/** Returns the header with which the server verifies a binary request body. */
export async function createChecksumHeader(
  runtime: CryptoRuntime,
  body: Uint8Array,
): Promise<{ 'X-Checksum': string }> {
  const hasher = runtime.cipher.createSha256Hasher();
  await updateHashInSegments(runtime, hasher, body);
  return { 'X-Checksum': encodeHex(hasher.digest()) };
}
