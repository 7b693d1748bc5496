import { v4 as createUuid } from 'uuid';

import type { QueryExecutor } from '@/database/database';
import { findNode, getLiveNodesByNameKey, getUsedNameKeys, saveNodes } from '@/database/files/syncNodes';
import { findFreeName, getImportedName, getNameKey } from '@/lib/files/fileNames';
import { createLocalNode, type FileContent, type SyncNode, updateLocalState } from '@/lib/sync/syncNode';
import type { AccountContext } from '@/services/account/accountContext';
import { type ContentSource, createBytesSource } from '@/services/transfer/contentSource';

import { commitContent, stageSource } from './contentStore';
import { editTree, getDeviceName, requireFreeName, requireParent } from './editTree';

export type DuplicateNamePolicy = 'replace' | 'keepBoth';

/** The version of a file that an editor read, and that its next save builds on. */
export interface FileVersion {
  id: string;
  parentId: string | null;
  name: string;
  sha256: string;
}

/** Copies `source` into the tree. A folder is never replaced. */
export function addFile(
  context: AccountContext,
  file: { parentId: string | null; name: string; source: ContentSource },
  policy: DuplicateNamePolicy,
): Promise<FileVersion> {
  const { parentId } = file;
  const name = getImportedName(file.name);
  return writeFile(context, file.source, async (transaction, content) => {
    await requireParent(transaction, parentId);
    const [sibling] = await getLiveNodesByNameKey(transaction, parentId, getNameKey(name));
    if (sibling?.kind === 'file' && policy === 'replace') return updateLocalState(sibling, { content });
    const freeName = sibling
      ? findFreeName(name, 'file', await getUsedNameKeys(transaction, parentId))
      : name;
    return createLocalNode(createUuid(), { parentId, name: freeName, content, deletion: null });
  });
}

export function createEmptyFile(
  context: AccountContext,
  parentId: string | null,
  name: string,
): Promise<FileVersion> {
  return writeFile(context, createBytesSource(new Uint8Array()), async (transaction, content) => {
    await requireParent(transaction, parentId);
    const freeName = await requireFreeName(transaction, parentId, name);
    return createLocalNode(createUuid(), { parentId, name: freeName, content, deletion: null });
  });
}

/**
 * Saves an edit of `openedVersion`. If another device's edit has arrived since, the bytes become a
 * sibling of the same name, which sync then treats like any other conflict.
 */
export function saveFile(
  context: AccountContext,
  openedVersion: FileVersion,
  bytes: Uint8Array,
): Promise<FileVersion> {
  return writeFile(context, createBytesSource(bytes), async (transaction, content) => {
    const node = await findNode(transaction, openedVersion.id);
    if (node?.local.content?.sha256 === openedVersion.sha256) {
      return updateLocalState(node, { content, deletion: null });
    }
    const { parentId, name } = node?.local ?? openedVersion;
    const parent = parentId === null ? undefined : await findNode(transaction, parentId);
    return createLocalNode(createUuid(), { parentId: parent?.id ?? null, name, content, deletion: null });
  });
}

async function writeFile(
  context: AccountContext,
  source: ContentSource,
  planNode: (transaction: QueryExecutor, content: FileContent) => Promise<SyncNode>,
): Promise<FileVersion> {
  const { platform } = context;
  const stagedContent = await stageSource(platform, source);
  const { sha256, sizeBytes } = stagedContent;
  const content = {
    sha256,
    sizeBytes,
    modifiedAtMs: platform.clock.getTimeMs(),
    modifiedBy: await getDeviceName(context, context.database),
    editId: createUuid(),
  };
  return editTree(context, async (transaction) => {
    const node = await planNode(transaction, content);
    await commitContent(platform, transaction, stagedContent);
    await saveNodes(transaction, [node]);
    return { id: node.id, parentId: node.local.parentId, name: node.local.name, sha256 };
  });
}
