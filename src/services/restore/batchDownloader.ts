import { zip } from 'es-toolkit';

import type { Item } from '@/database/schema/items';
import { AppError } from '@/lib/errors/appError';
import type { AccountContext } from '@/services/account/accountContext';
import { downloadSmallContents } from '@/services/transfer/downloadSmallContents';
import { assertFileSize, downloadToFile } from '@/services/transfer/downloadToFile';
import type { TransferOptions } from '@/services/transfer/transferOptions';

/** Writes the verified content of `item` to `fileUri`, replacing any file there. */
export type FileDownloader = (
  item: Item,
  fileUri: string,
  onProgress: (byteCount: number) => void,
) => Promise<void>;

/**
 * Downloads `batch` with one request, and returns a downloader that takes those items from memory and any
 * other from the server. A batch of several items holds at most one part; a single item is not prefetched.
 */
export async function createBatchDownloader(
  context: AccountContext,
  batch: Item[],
  options: TransferOptions,
): Promise<FileDownloader> {
  const { clock, fileSystem } = context.platform;
  const items = batch.length > 1 ? batch : [];
  const results = await downloadSmallContents(context, items, options);
  const resultsById = new Map(zip(items, results).map(([{ id }, result]) => [id, result]));

  return async (item, fileUri, onProgress) => {
    const result = resultsById.get(item.id);
    if (result instanceof AppError) throw result;
    if (!result) {
      return downloadToFile(context, item, fileUri, {
        ...options,
        onProgress: (_itemId, byteCount) => onProgress(byteCount),
      });
    }
    await fileSystem.remove(fileUri);
    for (const segment of result) {
      await clock.yieldToEventLoop();
      await fileSystem.append(fileUri, segment);
    }
    await assertFileSize(fileSystem, item, fileUri);
    onProgress(item.sizeBytes);
  };
}
