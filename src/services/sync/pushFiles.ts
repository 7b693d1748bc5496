import { partition, zip } from 'es-toolkit';

import { getRemoteFiles } from '@/database/files/storedContents';
import type { Item } from '@/database/schema/items';
import { getCiphertextSize } from '@/lib/crypto/contentLayout';
import { AppError, getErrorCode, throwIfAborted } from '@/lib/errors/appError';
import { indexById } from '@/lib/sync/folderTree';
import { getUploadBytes } from '@/lib/sync/planPush';
import { toRemoteMetadata } from '@/lib/sync/remoteMapping';
import { needsContentUpload, type SyncNode } from '@/lib/sync/syncNode';
import { refreshUsage } from '@/services/devices/accountUsage';
import { openStoredContent } from '@/services/files/contentStore';
import { hashContent } from '@/services/transfer/hashContent';
import { isInterruption, type TransferOptions } from '@/services/transfer/transferOptions';
import { uploadItems } from '@/services/transfer/uploadItems';
import type { ItemUpload } from '@/services/transfer/uploadTypes';

import { type PushRun, recordFailure } from './pushRun';

/** Writes claimed files to the server. Rejects on an interruption, except for a full quota. */
export async function pushFiles(
  run: PushRun,
  files: SyncNode[],
  options: Omit<TransferOptions, 'signal'> = {},
): Promise<void> {
  const remoteFiles = indexById(
    await getRemoteFiles(
      run.context.database,
      files.map(({ id }) => id),
    ),
  );
  const uploads: ItemUpload[] = [];
  for (const file of await excludeOverQuota(run, files)) {
    try {
      uploads.push(await createUpload(run, file, remoteFiles.get(file.id)));
    } catch (error) {
      throwIfAborted(run.signal);
      recordFailure(run, file.id, getErrorCode(error));
    }
  }
  if (uploads.length === 0) return;

  const results = await uploadItems(run.context, uploads, { ...options, signal: run.signal });
  for (const [{ id, metadata }, result] of zip(uploads, results)) {
    if (result.status !== 'failed') continue;
    // Deletes, renames and smaller files must still go through when one file does not fit.
    if (result.error.code === 'quota_exceeded') run.overQuotaHashes.add(metadata.sha256 ?? '');
    else if (isInterruption(result.error)) throw result.error;
    recordFailure(run, id, result.error.code);
  }
}

/** Content that the server refused for its size is not read and sent again until the free quota covers it. */
async function excludeOverQuota(run: PushRun, files: SyncNode[]): Promise<SyncNode[]> {
  const getHash = (file: SyncNode): string => file.local.content?.sha256 ?? '';
  const [refusedFiles, otherFiles] = partition(
    files,
    (file) => needsContentUpload(file) && run.overQuotaHashes.has(getHash(file)),
  );
  if (refusedFiles.length === 0) return files;
  const { quotaBytes, usedBytes } = await refreshUsage(run.context);
  const [fittingFiles, oversizedFiles] = partition(
    refusedFiles,
    (file) => getCiphertextSize(getUploadBytes(file)) <= quotaBytes - usedBytes,
  );
  for (const file of fittingFiles) run.overQuotaHashes.delete(getHash(file));
  for (const { id } of oversizedFiles) recordFailure(run, id, 'quota_exceeded');
  return [...otherFiles, ...fittingFiles];
}

async function createUpload(run: PushRun, file: SyncNode, remoteFile: Item | undefined): Promise<ItemUpload> {
  const { name, parentId, content } = file.local;
  if (!content) throw new Error(`Node ${file.id} is not a file`);
  const isOnServer = remoteFile?.metadata.sha256 === content.sha256 && !remoteFile.isDamaged;
  return {
    id: file.id,
    kind: 'file',
    baseVersion: file.base?.version ?? 0,
    parentFolderId: parentId,
    name,
    metadata: toRemoteMetadata(name, content, remoteFile?.metadata),
    content: isOnServer ? remoteFile : await hashStoredContent(run, content.sha256),
  };
}

async function hashStoredContent(
  { context, signal }: PushRun,
  sha256: string,
): Promise<ItemUpload['content']> {
  const source = await openStoredContent(context.platform, context.database, sha256);
  if (!source) throw new AppError('content_unavailable', 'This device does not hold the content of the file');
  return hashContent(context, source, signal);
}
