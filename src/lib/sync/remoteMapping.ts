import { uniq } from 'es-toolkit';
import { z } from 'zod';

import { getMimeType } from '@/lib/files/fileTypes';
import type { ItemMetadata } from '@/lib/items/itemMetadata';

import type { Deletion, FileContent, RemoteNode } from './syncNode';

/** A device that missed the response to an edit recognises it under this many later ones. */
const MAX_EDIT_ID_COUNT = 8;

const editIdsSchema = z.array(z.string()).catch([]);

interface RemoteRow {
  id: string;
  version: number;
  name: string;
  deletedAtMs: number | null;
  deletionId: string | null;
}

export function fromRemoteFolder(row: RemoteRow & { parentId: string | null }): RemoteNode {
  const { id, version, name, parentId } = row;
  const state = { version, parentId, name, content: null, deletion: getDeletion(row) };
  return { id, kind: 'folder', state, editIds: [] };
}

export function fromRemoteFile(
  row: RemoteRow & { parentFolderId: string | null; metadata: ItemMetadata; isDamaged: boolean },
): RemoteNode {
  const { id, version, name, isDamaged, parentFolderId: parentId } = row;
  const { sha256, sizeBytes, modifiedAtMs, modifiedBy = '' } = row.metadata;
  const editIds = editIdsSchema.parse(row.metadata.editIds);
  const content = { sha256, sizeBytes, modifiedAtMs, modifiedBy, editId: editIds[0] ?? sha256 };
  return {
    id,
    kind: 'file',
    state: { version, isDamaged, parentId, name, content, deletion: getDeletion(row) },
    editIds,
  };
}

/** `previous` is the metadata of the version that this write replaces. Its unknown fields are kept. */
export function toRemoteMetadata(
  name: string,
  { editId, ...content }: FileContent,
  previous: ItemMetadata | undefined,
): ItemMetadata {
  const editIds = uniq([editId, ...editIdsSchema.parse(previous?.editIds)]).slice(0, MAX_EDIT_ID_COUNT);
  return { ...previous, ...content, mimeType: getMimeType(name), editIds };
}

function getDeletion({ id, deletionId, deletedAtMs }: RemoteRow): Deletion | null {
  return deletedAtMs === null ? null : { id: deletionId ?? id, deletedAtMs };
}
