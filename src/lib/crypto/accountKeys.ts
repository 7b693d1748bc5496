import { encodeHex, encodeUtf8 } from '@/lib/bytes/encoding';
import type { Cipher } from '@/platform/cipher';

/** The subkeys of the master key, one per purpose. */
export interface AccountKeys {
  wrappingKey: Uint8Array;
  metadataKey: Uint8Array;
  contentHashKey: Uint8Array;
  /** Proves knowledge of the passphrase when a device registers. The only key that is sent. */
  deviceAuthKey: Uint8Array;
}

export function deriveSubkey(cipher: Cipher, keyMaterial: Uint8Array, label: string): Promise<Uint8Array> {
  return cipher.deriveHkdfKey(keyMaterial, encodeUtf8(`copal/v1/${label}`));
}

export async function deriveAccountKeys(cipher: Cipher, masterKey: Uint8Array): Promise<AccountKeys> {
  return {
    wrappingKey: await deriveSubkey(cipher, masterKey, 'wrapping'),
    metadataKey: await deriveSubkey(cipher, masterKey, 'metadata'),
    contentHashKey: await deriveSubkey(cipher, masterKey, 'content-hash'),
    deviceAuthKey: await deriveSubkey(cipher, masterKey, 'device-auth'),
  };
}

/** Returns the dedup hash in lowercase hex. It is keyed so that the server cannot confirm a known file. */
export async function computeContentHash(
  cipher: Cipher,
  keys: AccountKeys,
  plaintextSha256: Uint8Array,
): Promise<string> {
  return encodeHex(await cipher.computeHmacSha256(keys.contentHashKey, plaintextSha256));
}
