import { encodeHex } from '@/lib/bytes/encoding';
import { updateHashInSegments, type CryptoRuntime } from '@/lib/crypto/content';

export async function computeSha256Hex(runtime: CryptoRuntime, bytes: Uint8Array): Promise<string> {
  const hasher = runtime.cipher.createSha256Hasher();
  await updateHashInSegments(runtime, hasher, bytes);
  return encodeHex(hasher.digest());
}

/** Returns the header with which the server verifies a binary request body. */
export async function createChecksumHeader(
  runtime: CryptoRuntime,
  body: Uint8Array,
): Promise<{ 'X-Checksum': string }> {
  return { 'X-Checksum': await computeSha256Hex(runtime, body) };
}
