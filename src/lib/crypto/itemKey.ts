import type { Cipher } from '@/platform/cipher';

import type { AccountKeys } from './accountKeys';
import { decryptFromBase64, encryptToBase64, KEY_BYTES, type MessageContext } from './message';

interface BlobBinding {
  blobId: string;
  contentHash: string;
}

function getContext(keys: AccountKeys, { blobId, contentHash }: BlobBinding): MessageContext {
  return { key: keys.wrappingKey, purpose: 'item-key', boundFields: [blobId, contentHash] };
}

export function createItemKey(cipher: Cipher): Uint8Array {
  return cipher.getRandomBytes(KEY_BYTES);
}

export function wrapItemKey(
  cipher: Cipher,
  keys: AccountKeys,
  binding: BlobBinding,
  itemKey: Uint8Array,
): Promise<string> {
  return encryptToBase64(cipher, getContext(keys, binding), itemKey);
}

export function unwrapItemKey(
  cipher: Cipher,
  keys: AccountKeys,
  binding: BlobBinding,
  wrappedKey: string,
): Promise<Uint8Array> {
  return decryptFromBase64(cipher, getContext(keys, binding), wrappedKey);
}
