export interface AesGcmParameters {
  /** 32 bytes. */
  key: Uint8Array;
  /** 12 bytes. */
  nonce: Uint8Array;
  associatedData: Uint8Array;
}

export interface Sha256Hasher {
  update(bytes: Uint8Array): void;
  /** Returns an independent hasher with the same state. */
  clone(): Sha256Hasher;
  /** Ends the computation. */
  digest(): Uint8Array;
}

/** The primitives under the ciphertext format. Digests and derived keys are 32 bytes, tags 16. */
export interface Cipher {
  /** `length` is at most 65,536. */
  getRandomBytes(length: number): Uint8Array;
  /** Writes `ciphertext | tag` into `output`, so that a part is assembled without another copy. */
  encryptAesGcm(parameters: AesGcmParameters, plaintext: Uint8Array, output: Uint8Array): Promise<void>;
  /** Rejects when the tag does not match. The error's type depends on the implementation. */
  decryptAesGcm(parameters: AesGcmParameters, ciphertextWithTag: Uint8Array): Promise<Uint8Array>;
  computeSha256(bytes: Uint8Array): Promise<Uint8Array>;
  createSha256Hasher(): Sha256Hasher;
  computeHmacSha256(key: Uint8Array, bytes: Uint8Array): Promise<Uint8Array>;
  /** HKDF-SHA256 with an empty salt. */
  deriveHkdfKey(keyMaterial: Uint8Array, info: Uint8Array): Promise<Uint8Array>;
  /** PBKDF2-SHA256, off the JavaScript thread. */
  derivePbkdf2Key(password: Uint8Array, salt: Uint8Array, iterationCount: number): Promise<Uint8Array>;
}
