import { chunk, memoize } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';

import { writeFolders } from '@/lib/api/generated';
import { encodeUtf8 } from '@/lib/bytes/encoding';
import { encryptFolderName } from '@/lib/crypto/accountMessages';
import { getMimeType } from '@/lib/files/fileTypes';
import type { ShareTarget } from '@/lib/sharing/shareTarget';
import type { AccountContext } from '@/services/account/accountContext';
import { type ContentSource, createBytesSource } from '@/services/transfer/contentSource';
import { hashContent } from '@/services/transfer/hashContent';
import { uploadItems } from '@/services/transfer/uploadItems';
import type { ItemUpload } from '@/services/transfer/uploadTypes';

/** The limit of one call of `uploadItems`. */
const MAX_UPLOAD_COUNT = 5_000;

type FileContent = ContentSource | Uint8Array | string;

/** Keys are names, and are stored unchecked, as another client could store them. A Map is a folder. */
type FileTree = Map<string, FileTree | FileContent>;

export function createTree(entries: Record<string, FileTree | FileContent>): FileTree {
  return new Map(Object.entries(entries));
}

function toSource(content: FileContent): ContentSource {
  if (typeof content === 'string') return createBytesSource(encodeUtf8(content));
  return 'read' in content ? content : createBytesSource(content);
}

async function storeFolder(
  { api, keys, platform }: AccountContext,
  name: string,
  parentId: string | null,
): Promise<string> {
  const id = createUuid();
  const encNameCipher = await encryptFolderName(platform.cipher, keys, { id, version: 1, parentId }, name);
  await writeFolders({ client: api, body: { entries: [{ id, baseVersion: 0, parentId, encNameCipher }] } });
  return id;
}

/** Stores `tree` on the server without file sync, and returns the ids of its top level. */
export async function storeTree(
  context: AccountContext,
  tree: FileTree,
  parentFolderId: string | null = null,
): Promise<ShareTarget> {
  const folderIds: string[] = [];
  const uploads: ItemUpload[] = [];
  const hashOnce = memoize((content: FileContent) => hashContent(context, toSource(content)));
  for (const [name, node] of tree) {
    if (node instanceof Map) {
      const folderId = await storeFolder(context, name, parentFolderId);
      await storeTree(context, node, folderId);
      folderIds.push(folderId);
    } else {
      const metadata = { mimeType: getMimeType(name), modifiedAtMs: context.platform.clock.getTimeMs() };
      const content = await hashOnce(node);
      uploads.push({
        id: createUuid(),
        kind: 'file',
        baseVersion: 0,
        parentFolderId,
        name,
        metadata,
        content,
      });
    }
  }
  for (const batch of chunk(uploads, MAX_UPLOAD_COUNT)) {
    for (const result of await uploadItems(context, batch, { signal: context.signal })) {
      if (result.status === 'failed') throw result.error;
    }
  }
  return { itemIds: uploads.map((upload) => upload.id), folderIds };
}
