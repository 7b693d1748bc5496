import { partition, uniqBy, zip } from 'es-toolkit';

import { findStoredContent, getMissingFiles, getRemoteFiles } from '@/database/files/storedContents';
import type { StoredContent } from '@/database/schema/files';
import type { Item } from '@/database/schema/items';
import { PART_BYTES } from '@/lib/crypto/contentLayout';
import { concatBytes } from '@/lib/bytes/concatBytes';
import { AppError, getErrorCode } from '@/lib/errors/appError';
import type { ErrorCode } from '@/lib/errors/errorCodes';
import { MAX_AUTOMATIC_TRANSFER_BYTES, MAX_BATCH_BYTES } from '@/lib/sync/syncLimits';
import type { AccountContext } from '@/services/account/accountContext';
import { commitContent, stageContent, stageSource } from '@/services/files/contentStore';
import { createBytesSource } from '@/services/transfer/contentSource';
import { downloadContent } from '@/services/transfer/downloadContent';
import { downloadSmallContents } from '@/services/transfer/downloadSmallContents';
import { splitIntoBatches } from '@/services/transfer/splitIntoBatches';
import { isInterruption, type TransferOptions } from '@/services/transfer/transferOptions';

import { assertNetworkAllowed } from './networkPolicy';
import { type SyncStore, trackTransfer } from './syncState';

/** Downloads each missing file up to the automatic limit. Adds the files that fail to `failures`. */
export async function downloadMissingFiles(
  context: AccountContext,
  store: SyncStore,
  failures: Map<string, ErrorCode>,
): Promise<void> {
  const options = { signal: context.signal, beforeRequest: () => assertNetworkAllowed(context) };
  const missingFiles = await getMissingFiles(context.database);
  for (const batch of splitIntoBatches(missingFiles, MAX_BATCH_BYTES, ({ sizeBytes }) => sizeBytes)) {
    const remoteFiles = await getRemoteFiles(
      context.database,
      batch.map(({ id }) => id),
    );
    const [smallFiles, largeFiles] = partition(
      uniqBy(remoteFiles, ({ contentHash }) => contentHash),
      ({ sizeBytes }) => sizeBytes <= PART_BYTES,
    );
    await downloadSmallFiles(context, smallFiles, options, failures);
    for (const file of largeFiles) {
      // The user may have opened it since the list was made.
      if (await findStoredContent(context.database, file.metadata.sha256)) continue;
      await downloadFile(context, store, file, options).catch((error: unknown) => {
        if (isInterruption(error)) throw error;
        failures.set(file.id, getErrorCode(error));
      });
    }
  }
}

/** Stores the verified content of `file` on this device. */
export async function downloadFile(
  context: AccountContext,
  store: SyncStore,
  file: Item,
  options: TransferOptions,
): Promise<void> {
  const { id, sizeBytes } = file;
  const content = await trackTransfer(store, { id, direction: 'download', sizeBytes }, (onProgress) =>
    stageContent(context.platform, sizeBytes, (writeSegment) =>
      downloadContent(context, file, writeSegment, { ...options, onProgress }),
    ),
  );
  await commitContents(context, [{ ...content, isCached: sizeBytes > MAX_AUTOMATIC_TRANSFER_BYTES }]);
}

async function downloadSmallFiles(
  context: AccountContext,
  files: Item[],
  options: TransferOptions,
  failures: Map<string, ErrorCode>,
): Promise<void> {
  if (files.length === 0) return;
  const contents: StoredContent[] = [];
  for (const [{ id }, result] of zip(files, await downloadSmallContents(context, files, options))) {
    if (result instanceof AppError) failures.set(id, result.code);
    else contents.push(await stageSource(context.platform, createBytesSource(concatBytes(result))));
  }
  if (contents.length > 0) await commitContents(context, contents);
}

async function commitContents(context: AccountContext, contents: StoredContent[]): Promise<void> {
  await context.database.transaction(async (transaction) => {
    for (const content of contents) await commitContent(context.platform, transaction, content);
  });
  context.changes.notify('files');
}
