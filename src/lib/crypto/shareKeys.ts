import { concatBytes } from '@/lib/bytes/concatBytes';
import { encodeUtf8 } from '@/lib/bytes/encoding';
import type { Cipher } from '@/platform/cipher';

import { deriveSubkey } from './accountKeys';
import { MIN_KDF_ITERATIONS } from './masterKey';
import { KEY_BYTES } from './message';
import { normalizePassphrase } from './passphrase';

interface ShareKeys {
  encryptionKey: Uint8Array;
  /** Presented to the server to open the link. It reveals nothing about `encryptionKey`. */
  accessKey: Uint8Array;
}

export function createLinkKey(cipher: Cipher): Uint8Array {
  return cipher.getRandomBytes(KEY_BYTES);
}

/** The salt comes from the link key, so the server can neither choose it nor guess passwords offline. */
async function stretchPassword(cipher: Cipher, linkKey: Uint8Array, password: string): Promise<Uint8Array> {
  const salt = await deriveSubkey(cipher, linkKey, 'share-password-salt');
  return cipher.derivePbkdf2Key(encodeUtf8(normalizePassphrase(password)), salt, MIN_KDF_ITERATIONS);
}

export async function deriveShareKeys(
  cipher: Cipher,
  linkKey: Uint8Array,
  password: string | null,
): Promise<ShareKeys> {
  const keyMaterial =
    password === null ? linkKey : concatBytes([linkKey, await stretchPassword(cipher, linkKey, password)]);
  return {
    encryptionKey: await deriveSubkey(cipher, keyMaterial, 'share-encryption'),
    accessKey: await deriveSubkey(cipher, keyMaterial, 'share-access'),
  };
}
