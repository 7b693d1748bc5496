import type { ItemWrite, WriteEntry } from '@/lib/api/generated';
import { encryptItemMetadata, encryptItemName } from '@/lib/crypto/accountMessages';
import type { BlobKey } from '@/lib/crypto/content';
import { getCiphertextSize } from '@/lib/crypto/contentLayout';
import type { AccountContext } from '@/services/account/accountContext';

import { createBlobKey } from './blobKeys';
import { encryptPart } from './encryptPart';
import type { HashedContent } from './hashContent';
import type { TransferOptions } from './transferOptions';
import { uploadInParts } from './uploadInParts';
import { renderEncryptedRenditions } from './uploadRenditions';
import { isReadable, type ItemUpload } from './uploadTypes';

/** One encrypted entry of a batch write. */
export interface PreparedEntry {
  upload: ItemUpload;
  entry: WriteEntry;
  payloads: Uint8Array[];
  /** The encrypted thumbnail among `payloads`. */
  thumbnail?: Uint8Array;
  /** What the entry's upload in parts has sent. */
  partBytesUploaded: number;
}

async function encryptItemWrite(
  { platform, keys, deviceId }: AccountContext,
  upload: ItemUpload,
): Promise<ItemWrite> {
  const { id, kind, baseVersion, content } = upload;
  const fields = {
    id,
    kind,
    parentFolderId: upload.parentFolderId ?? null,
    contentHash: content.contentHash,
  };
  const binding = { ...fields, deviceId, version: baseVersion + 1 };
  const sha256 = isReadable(content) ? content.sha256 : content.metadata.sha256;
  const metadata = { ...upload.metadata, sha256, sizeBytes: content.sizeBytes };
  return {
    ...fields,
    baseVersion,
    encNameCipher: await encryptItemName(platform.cipher, keys, binding, upload.name),
    encMetadataCipher: await encryptItemMetadata(platform.cipher, keys, binding, metadata),
  };
}

/** Prepares an item whose content the account already stores. */
export async function prepareReference(context: AccountContext, upload: ItemUpload): Promise<PreparedEntry> {
  return {
    upload,
    entry: { item: await encryptItemWrite(context, upload) },
    payloads: [],
    partBytesUploaded: 0,
  };
}

async function attachRenditions(
  context: AccountContext,
  prepared: PreparedEntry,
  blob: BlobKey,
): Promise<PreparedEntry> {
  const renditions = await renderEncryptedRenditions(context, prepared.upload, blob);
  if (!renditions) return prepared;
  const { thumbnail, preview } = renditions;
  return {
    ...prepared,
    entry: { ...prepared.entry, thumbnailSize: thumbnail.length, previewSize: preview.length },
    payloads: [...prepared.payloads, thumbnail, preview],
    thumbnail,
  };
}

/** Prepares an item that carries its content, which is at most one part. */
export async function prepareInlineContent(
  context: AccountContext,
  upload: ItemUpload,
  content: HashedContent,
): Promise<PreparedEntry> {
  const blob = await createBlobKey(context, content.contentHash);
  const ciphertext = new Uint8Array(getCiphertextSize(content.sizeBytes));
  await encryptPart(context.platform.cipher, blob, content, 0, ciphertext);
  const entry = {
    item: await encryptItemWrite(context, upload),
    blob: { id: blob.blobId, wrappedKey: blob.wrappedKey, encSize: ciphertext.length },
  };
  return attachRenditions(context, { upload, entry, payloads: [ciphertext], partBytesUploaded: 0 }, blob);
}

/** Sends the parts of `content`, and prepares the item that completes their upload. */
export async function prepareContentInParts(
  context: AccountContext,
  upload: ItemUpload,
  content: HashedContent,
  options: TransferOptions,
): Promise<PreparedEntry> {
  const { blob, bytesUploaded } = await uploadInParts(
    context,
    { id: upload.id, kind: upload.kind, content },
    options,
  );
  const entry = { item: await encryptItemWrite(context, upload), uploadId: blob.blobId };
  return attachRenditions(context, { upload, entry, payloads: [], partBytesUploaded: bytesUploaded }, blob);
}
