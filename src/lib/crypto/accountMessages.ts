import type { Cipher } from '@/platform/cipher';

import type { AccountKeys } from './accountKeys';
import { decryptJson, decryptText, encryptJson, encryptText, type MessageContext } from './message';

interface ItemBinding {
  id: string;
  kind: string;
  deviceId: string;
  version: number;
  parentFolderId: string | null;
  contentHash: string;
}

interface FolderBinding {
  id: string;
  version: number;
  parentId: string | null;
}

interface FaceClusterBinding {
  id: string;
  version: number;
}

function getItemContext(
  keys: AccountKeys,
  purpose: 'item-name' | 'item-metadata',
  item: ItemBinding,
): MessageContext {
  const boundFields = [
    item.id,
    item.kind,
    item.deviceId,
    item.version,
    item.parentFolderId,
    item.contentHash,
  ];
  return { key: keys.metadataKey, purpose, boundFields };
}

function getFolderContext(keys: AccountKeys, { id, version, parentId }: FolderBinding): MessageContext {
  return { key: keys.metadataKey, purpose: 'folder-name', boundFields: [id, version, parentId] };
}

function getFaceClusterContext(keys: AccountKeys, { id, version }: FaceClusterBinding): MessageContext {
  return { key: keys.metadataKey, purpose: 'face-cluster', boundFields: [id, version] };
}

export function encryptItemName(
  cipher: Cipher,
  keys: AccountKeys,
  item: ItemBinding,
  name: string,
): Promise<string> {
  return encryptText(cipher, getItemContext(keys, 'item-name', item), name);
}

export function decryptItemName(
  cipher: Cipher,
  keys: AccountKeys,
  item: ItemBinding,
  message: string,
): Promise<string> {
  return decryptText(cipher, getItemContext(keys, 'item-name', item), message);
}

export function encryptItemMetadata(
  cipher: Cipher,
  keys: AccountKeys,
  item: ItemBinding,
  metadata: object,
): Promise<string> {
  return encryptJson(cipher, getItemContext(keys, 'item-metadata', item), metadata);
}

export function decryptItemMetadata(
  cipher: Cipher,
  keys: AccountKeys,
  item: ItemBinding,
  message: string,
): Promise<unknown> {
  return decryptJson(cipher, getItemContext(keys, 'item-metadata', item), message);
}

export function encryptFolderName(
  cipher: Cipher,
  keys: AccountKeys,
  folder: FolderBinding,
  name: string,
): Promise<string> {
  return encryptText(cipher, getFolderContext(keys, folder), name);
}

export function decryptFolderName(
  cipher: Cipher,
  keys: AccountKeys,
  folder: FolderBinding,
  message: string,
): Promise<string> {
  return decryptText(cipher, getFolderContext(keys, folder), message);
}

export function encryptFaceCluster(
  cipher: Cipher,
  keys: AccountKeys,
  cluster: FaceClusterBinding,
  payload: object,
): Promise<string> {
  return encryptJson(cipher, getFaceClusterContext(keys, cluster), payload);
}

export function decryptFaceCluster(
  cipher: Cipher,
  keys: AccountKeys,
  cluster: FaceClusterBinding,
  message: string,
): Promise<unknown> {
  return decryptJson(cipher, getFaceClusterContext(keys, cluster), message);
}
