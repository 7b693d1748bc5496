import { sha256 } from '@noble/hashes/sha2.js';

import type { AesGcmParameters, Cipher } from '@/platform/cipher';

import { KEY_BYTES } from './message';

/** WebCrypto's types exclude views on a SharedArrayBuffer, which nothing here creates. */
function asBufferSource(bytes: Uint8Array): BufferSource {
  return bytes as Uint8Array<ArrayBuffer>;
}

function importKey(
  key: Uint8Array,
  algorithm: string | HmacImportParams,
  usage: KeyUsage,
): Promise<CryptoKey> {
  return crypto.subtle.importKey('raw', asBufferSource(key), algorithm, false, [usage]);
}

async function runAesGcm(
  operation: 'encrypt' | 'decrypt',
  { key, nonce, associatedData }: AesGcmParameters,
  input: Uint8Array,
): Promise<Uint8Array> {
  const algorithm = {
    name: 'AES-GCM',
    iv: asBufferSource(nonce),
    additionalData: asBufferSource(associatedData),
  };
  const cryptoKey = await importKey(key, 'AES-GCM', operation);
  return new Uint8Array(await crypto.subtle[operation](algorithm, cryptoKey, asBufferSource(input)));
}

async function deriveKey(keyMaterial: Uint8Array, algorithm: HkdfParams | Pbkdf2Params): Promise<Uint8Array> {
  const cryptoKey = await importKey(keyMaterial, algorithm.name, 'deriveBits');
  return new Uint8Array(await crypto.subtle.deriveBits(algorithm, cryptoKey, KEY_BYTES * 8));
}

/** The cipher for browsers. It needs a secure context: HTTPS or localhost. */
export const webCipher: Cipher = {
  getRandomBytes: (length) => crypto.getRandomValues(new Uint8Array(length)),

  async encryptAesGcm(parameters, plaintext, output) {
    output.set(await runAesGcm('encrypt', parameters, plaintext));
  },

  decryptAesGcm: (parameters, ciphertextWithTag) => runAesGcm('decrypt', parameters, ciphertextWithTag),

  computeSha256: async (bytes) =>
    new Uint8Array(await crypto.subtle.digest('SHA-256', asBufferSource(bytes))),

  // WebCrypto has no incremental digest.
  createSha256Hasher: () => sha256.create(),

  async computeHmacSha256(key, bytes) {
    const cryptoKey = await importKey(key, { name: 'HMAC', hash: 'SHA-256' }, 'sign');
    return new Uint8Array(await crypto.subtle.sign('HMAC', cryptoKey, asBufferSource(bytes)));
  },

  deriveHkdfKey: (keyMaterial, info) =>
    deriveKey(keyMaterial, {
      name: 'HKDF',
      hash: 'SHA-256',
      salt: new Uint8Array(),
      info: asBufferSource(info),
    }),

  derivePbkdf2Key: (password, salt, iterations) =>
    deriveKey(password, { name: 'PBKDF2', hash: 'SHA-256', salt: asBufferSource(salt), iterations }),
};
