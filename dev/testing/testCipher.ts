import { pbkdf2Sync } from 'node:crypto';

import { encodeBase64 } from '@/lib/bytes/encoding';
import type { Cipher } from '@/platform/cipher';

import { nodeCipher } from '../node/nodeCipher';

const derivedKeys = new Map<string, Uint8Array>();

/** Node's cipher with PBKDF2 memoised, and synchronous so that the fake clock cannot overtake it. */
export const testCipher: Cipher = {
  ...nodeCipher,
  async derivePbkdf2Key(password, salt, iterationCount) {
    const cacheKey = [encodeBase64(password), encodeBase64(salt), iterationCount].join();
    const key = derivedKeys.get(cacheKey) ?? pbkdf2Sync(password, salt, iterationCount, 32, 'sha256');
    derivedKeys.set(cacheKey, key);
    return new Uint8Array(key);
  },
};
