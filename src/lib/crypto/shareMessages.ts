import { concatBytes } from '@/lib/bytes/concatBytes';
import type { Cipher } from '@/platform/cipher';

import type { AccountKeys } from './accountKeys';
import {
  decryptFromBase64,
  decryptJson,
  encryptJson,
  encryptToBase64,
  KEY_BYTES,
  type MessageContext,
} from './message';

export interface ShareBinding {
  shareId: string;
  encryptionKey: Uint8Array;
}

/** The owner's copy. With `encryptionKey`, the owner reads a link's title without its password. */
interface OwnerShareKeys {
  linkKey: Uint8Array;
  encryptionKey: Uint8Array;
}

function getLinkKeyContext(keys: AccountKeys, shareId: string): MessageContext {
  return { key: keys.wrappingKey, purpose: 'link-key', boundFields: [shareId] };
}

function getMetadataContext(share: ShareBinding): MessageContext {
  return { key: share.encryptionKey, purpose: 'share-metadata', boundFields: [share.shareId] };
}

function getEntryContext(share: ShareBinding, blobId: string): MessageContext {
  return { key: share.encryptionKey, purpose: 'share-entry', boundFields: [share.shareId, blobId] };
}

export function wrapLinkKey(
  cipher: Cipher,
  keys: AccountKeys,
  shareId: string,
  { linkKey, encryptionKey }: OwnerShareKeys,
): Promise<string> {
  return encryptToBase64(cipher, getLinkKeyContext(keys, shareId), concatBytes([linkKey, encryptionKey]));
}

export async function unwrapLinkKey(
  cipher: Cipher,
  keys: AccountKeys,
  shareId: string,
  wrappedLinkKey: string,
): Promise<OwnerShareKeys> {
  const plaintext = await decryptFromBase64(cipher, getLinkKeyContext(keys, shareId), wrappedLinkKey);
  return { linkKey: plaintext.slice(0, KEY_BYTES), encryptionKey: plaintext.slice(KEY_BYTES) };
}

export function encryptShareMetadata(cipher: Cipher, share: ShareBinding, metadata: object): Promise<string> {
  return encryptJson(cipher, getMetadataContext(share), metadata);
}

export function decryptShareMetadata(cipher: Cipher, share: ShareBinding, message: string): Promise<unknown> {
  return decryptJson(cipher, getMetadataContext(share), message);
}

export function encryptShareEntry(
  cipher: Cipher,
  share: ShareBinding,
  blobId: string,
  entry: object,
): Promise<string> {
  return encryptJson(cipher, getEntryContext(share, blobId), entry);
}

export function decryptShareEntry(
  cipher: Cipher,
  share: ShareBinding,
  blobId: string,
  message: string,
): Promise<unknown> {
  return decryptJson(cipher, getEntryContext(share, blobId), message);
}
