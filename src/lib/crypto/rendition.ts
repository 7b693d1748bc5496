import type { Cipher } from '@/platform/cipher';

import type { BlobKey } from './content';
import { decryptMessage, encryptMessage, type MessageContext } from './message';

type RenditionPurpose = 'thumbnail' | 'preview';

function getContext(blob: BlobKey, purpose: RenditionPurpose): MessageContext {
  return { key: blob.itemKey, purpose, boundFields: [blob.blobId] };
}

export function encryptRendition(
  cipher: Cipher,
  blob: BlobKey,
  purpose: RenditionPurpose,
  jpeg: Uint8Array,
): Promise<Uint8Array<ArrayBuffer>> {
  return encryptMessage(cipher, getContext(blob, purpose), jpeg);
}

export function decryptRendition(
  cipher: Cipher,
  blob: BlobKey,
  purpose: RenditionPurpose,
  message: Uint8Array,
): Promise<Uint8Array> {
  return decryptMessage(cipher, getContext(blob, purpose), message);
}
