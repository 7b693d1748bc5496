import { sortBy } from 'es-toolkit';

import { findNode, getPendingNodes } from '@/database/files/syncNodes';
import { AppError, hasErrorCode } from '@/lib/errors/appError';
import { getUploadBytes, isLargeUpload } from '@/lib/sync/planPush';
import { MAX_AUTOMATIC_TRANSFER_BYTES } from '@/lib/sync/syncLimits';
import type { SyncNode } from '@/lib/sync/syncNode';
import { cancelPendingUploads } from '@/services/transfer/uploadInParts';

import { assertNetworkAllowed } from './networkPolicy';
import { pushFiles } from './pushFiles';
import { claimNodes, type PushRun, recordFailure } from './pushRun';
import { type SyncStore, trackTransfer } from './syncState';

/** Uploads the pending files of several parts, smallest first. Returns false if any remains to be tried. */
export async function pushLargeFiles(
  run: PushRun,
  store: SyncStore,
  refreshTree: () => Promise<void>,
): Promise<boolean> {
  const findFiles = async (): Promise<SyncNode[]> =>
    (await getPendingNodes(run.context.database)).filter(
      (node) => isLargeUpload(node) && !run.failures.has(node.id),
    );

  for (const { id } of sortBy(await findFiles(), [getUploadBytes])) {
    await refreshTree();
    const { nodes } = await claimNodes(run, 'write', (candidates) => candidates.filter(isLargeUpload), [id]);
    for (const file of nodes) await pushLargeFile(run, store, file);
    await refreshTree();
  }
  const remainingFiles = await findFiles();
  // An upload whose file was deleted or replaced still reserves quota.
  if (remainingFiles.length === 0 && run.failures.size === 0)
    await cancelPendingUploads(run.context, ['file']);
  return remainingFiles.length === 0;
}

async function pushLargeFile(run: PushRun, store: SyncStore, file: SyncNode): Promise<void> {
  const { context } = run;
  const sizeBytes = getUploadBytes(file);

  async function assertUploadAllowed(): Promise<void> {
    if (sizeBytes > MAX_AUTOMATIC_TRANSFER_BYTES) await assertNetworkAllowed(context);
    const node = await findNode(context.database, file.id);
    if (!node || !isLargeUpload(node) || node.local.content?.sha256 !== file.local.content?.sha256) {
      throw new AppError('source_changed', `File ${file.id} was deleted or replaced during its upload`);
    }
  }

  try {
    await assertUploadAllowed();
    await trackTransfer(store, { id: file.id, direction: 'upload', sizeBytes }, (onProgress) =>
      pushFiles(run, [file], { onProgress, beforeRequest: assertUploadAllowed }),
    );
  } catch (error) {
    if (!hasErrorCode(error, 'wifi_required', 'source_changed')) throw error;
    recordFailure(run, file.id, error.code);
  }
}
