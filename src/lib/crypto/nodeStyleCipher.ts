import type { Cipher, Sha256Hasher } from '@/platform/cipher';

import { KEY_BYTES, TAG_BYTES } from './message';

const RANDOM_POOL_BYTES = 4_096;

interface Hash {
  update(bytes: Uint8Array): unknown;
  digest(): Uint8Array;
}

interface CopyableHash extends Hash {
  copy(): CopyableHash;
}

interface GcmTransform {
  setAAD(bytes: Uint8Array): unknown;
  update(bytes: Uint8Array): Uint8Array;
  final(): Uint8Array;
}

/** The subset of `node:crypto` that react-native-quick-crypto also implements. */
interface NodeStyleCrypto {
  randomBytes(length: number): Uint8Array;
  createCipheriv(
    algorithm: 'aes-256-gcm',
    key: Uint8Array,
    nonce: Uint8Array,
  ): GcmTransform & { getAuthTag(): Uint8Array };
  createDecipheriv(
    algorithm: 'aes-256-gcm',
    key: Uint8Array,
    nonce: Uint8Array,
  ): GcmTransform & { setAuthTag(tag: Uint8Array): unknown };
  createHash(algorithm: 'sha256'): CopyableHash;
  createHmac(algorithm: 'sha256', key: Uint8Array): Hash;
  hkdfSync(
    digest: 'sha256',
    key: Uint8Array,
    salt: Uint8Array,
    info: Uint8Array,
    length: number,
  ): ArrayBuffer | Uint8Array;
  pbkdf2(
    password: Uint8Array,
    salt: Uint8Array,
    iterationCount: number,
    length: number,
    digest: 'sha256',
    callback: (error: Error | null, key?: Uint8Array) => void,
  ): void;
}

/** A Buffer's `slice` and `toString` differ from a Uint8Array's, so none leaves this module. */
function toPlainBytes(buffer: Uint8Array): Uint8Array {
  return new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.length);
}

function computeDigest(hash: Hash, bytes: Uint8Array): Uint8Array {
  hash.update(bytes);
  return toPlainBytes(hash.digest());
}

function createHasher(hash: CopyableHash): Sha256Hasher {
  return {
    update: (bytes) => void hash.update(bytes),
    clone: () => createHasher(hash.copy()),
    digest: () => toPlainBytes(hash.digest()),
  };
}

/** One native call serves hundreds of nonces and keys. Each byte is handed out once, and erased from the pool. */
function createRandomPool(crypto: NodeStyleCrypto): Cipher['getRandomBytes'] {
  let pool: Uint8Array = new Uint8Array();
  return (length) => {
    if (pool.length < length) pool = toPlainBytes(crypto.randomBytes(Math.max(length, RANDOM_POOL_BYTES)));
    const bytes = pool.slice(0, length);
    pool = pool.fill(0, 0, length).subarray(length);
    return bytes;
  };
}

export function createNodeStyleCipher(crypto: NodeStyleCrypto): Cipher {
  return {
    getRandomBytes: createRandomPool(crypto),

    async encryptAesGcm({ key, nonce, associatedData }, plaintext, output) {
      const encryptor = crypto.createCipheriv('aes-256-gcm', key, nonce);
      encryptor.setAAD(associatedData);
      output.set(encryptor.update(plaintext));
      // GCM is a stream mode: `final` returns no bytes, and only computes the tag.
      encryptor.final();
      output.set(encryptor.getAuthTag(), plaintext.length);
    },

    async decryptAesGcm({ key, nonce, associatedData }, ciphertextWithTag) {
      const tagOffset = ciphertextWithTag.length - TAG_BYTES;
      // `setAuthTag` would accept a shorter tag, which is easier to forge.
      if (tagOffset < 0) throw new RangeError(`ciphertextWithTag has only ${ciphertextWithTag.length} bytes`);
      const decryptor = crypto.createDecipheriv('aes-256-gcm', key, nonce);
      decryptor.setAAD(associatedData);
      decryptor.setAuthTag(ciphertextWithTag.subarray(tagOffset));
      const plaintext = decryptor.update(ciphertextWithTag.subarray(0, tagOffset));
      decryptor.final();
      return toPlainBytes(plaintext);
    },

    computeSha256: async (bytes) => computeDigest(crypto.createHash('sha256'), bytes),

    createSha256Hasher: () => createHasher(crypto.createHash('sha256')),

    computeHmacSha256: async (key, bytes) => computeDigest(crypto.createHmac('sha256', key), bytes),

    // RFC 5869 defines an empty salt as 32 zero bytes.
    deriveHkdfKey: async (keyMaterial, info) =>
      new Uint8Array(crypto.hkdfSync('sha256', keyMaterial, new Uint8Array(KEY_BYTES), info, KEY_BYTES)),

    derivePbkdf2Key: (password, salt, iterationCount) =>
      new Promise((resolve, reject) => {
        crypto.pbkdf2(password, salt, iterationCount, KEY_BYTES, 'sha256', (error, key) =>
          key ? resolve(toPlainBytes(key)) : reject(new Error('PBKDF2 failed', { cause: error })),
        );
      }),
  };
}
