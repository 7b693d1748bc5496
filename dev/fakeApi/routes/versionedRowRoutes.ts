import type {
  FaceClusterResults,
  FaceClusterWrite,
  Folder,
  FolderResults,
  FolderWrite,
} from '@/lib/api/generated';
import { zWriteFaceClustersRequest, zWriteFoldersRequest } from '@/lib/api/generated/zod.gen';

import { ApiError, runEntry } from '../errors';
import { checkBaseVersion, checkParentFolder } from '../itemWrite';
import { defineRoute, parseBody } from '../route';
import { type AccountRow, advanceRevision, getTimestamp } from '../state';
import { authenticateDevice, type Caller } from '../tokens';
import { LIVE_FIELDS } from '../trash';

function isWithinFolder(account: AccountRow, folderId: string | null, ancestorId: string): boolean {
  if (folderId === null) return false;
  return (
    folderId === ancestorId ||
    isWithinFolder(account, account.folders.get(folderId)?.parentId ?? null, ancestorId)
  );
}

function writeFolder({ server, account }: Caller, { baseVersion, ...fields }: FolderWrite): Folder {
  if (account.purgedFolders.has(fields.id)) throw new ApiError('target_purged');
  const previous = account.folders.get(fields.id);
  const version = baseVersion + 1;
  if (previous?.version === version && previous.encNameCipher === fields.encNameCipher) return previous;
  checkBaseVersion(previous, baseVersion);
  checkParentFolder(account, fields.parentId);
  if (isWithinFolder(account, fields.parentId, fields.id)) throw new ApiError('folder_cycle');
  const folder = {
    ...fields,
    ...LIVE_FIELDS,
    version,
    revision: advanceRevision(server, account),
    modifiedAt: getTimestamp(server),
  };
  account.folders.set(folder.id, folder);
  return folder;
}

function writeFaceCluster({ server, account }: Caller, { baseVersion, ...fields }: FaceClusterWrite): number {
  const previous = account.faceClusters.get(fields.id);
  const version = baseVersion + 1;
  if (previous?.version === version && previous.encClusterCipher === fields.encClusterCipher)
    return previous.revision;
  checkBaseVersion(previous, baseVersion);
  const revision = advanceRevision(server, account);
  account.faceClusters.set(fields.id, { ...fields, version, revision });
  return revision;
}

export const versionedRowRoutes = {
  writeFolders: defineRoute('POST', '/folders', (request): FolderResults => {
    const caller = authenticateDevice(request);
    const results = parseBody(request, zWriteFoldersRequest).entries.map((entry) =>
      runEntry(() => writeFolder(caller, entry)),
    );
    return { results: results.map(({ value, error }) => ({ folder: value, error })) };
  }),

  writeFaceClusters: defineRoute('POST', '/face-clusters', (request): FaceClusterResults => {
    const caller = authenticateDevice(request);
    const { entries } = parseBody(request, zWriteFaceClustersRequest);
    const results = entries.map((entry) => runEntry(() => writeFaceCluster(caller, entry)));
    return { results: results.map(({ value, error }) => ({ revision: value, error })) };
  }),
};
