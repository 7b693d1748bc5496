import { Mutex } from 'async-mutex';
import { compact } from 'es-toolkit';

import { getLivePhotoVideoIds, listLiveItems } from '@/database/localItems/storedItemQueries';
import type { Item } from '@/database/schema/items';
import { PART_BYTES } from '@/lib/crypto/contentLayout';
import { getDiskName } from '@/lib/files/diskNames';
import type { MediaKind } from '@/platform/mediaLibrary';
import type { AccountContext } from '@/services/account/accountContext';
import type { RestoreRun } from '@/services/jobs/categoryHandler';
import { createCrashGuard } from '@/services/jobs/crashGuard';
import { runWorkers } from '@/services/jobs/runWorkers';
import { splitIntoBatches } from '@/services/transfer/splitIntoBatches';
import { isInterruption } from '@/services/transfer/transferOptions';

import { createBatchDownloader, type FileDownloader } from './batchDownloader';
import { createDuplicateFinder } from './duplicateFinder';
import { getRestoreDirectoryUri } from './restoreDirectory';
import { restoreEach } from './restoreEach';
import { saveToLibrary } from './saveToLibrary';

/** More batches than requests in flight, so that the link stays busy while some are saved. A video fills it alone. */
const WORKER_COUNTS: Record<MediaKind, number> = { photo: 6, video: 2 };
const ITEMS_PER_TAKE = 50;

export async function restoreMedia(context: AccountContext, kind: MediaKind, run: RestoreRun): Promise<void> {
  const { fileSystem } = context.platform;
  const guardAgainstCrash = await createCrashGuard(context.database);
  const isOnPhone = await createDuplicateFinder(context, run.transferOptions, guardAgainstCrash);
  const videoIdsByPhotoHash = await getLivePhotoVideoIds(context.database);
  const videoRestores = new Map<string, Promise<boolean>>();
  const takeMutex = new Mutex();
  const takenBatches: Item[][] = [];

  /** After an interruption the directory stays, so that the download resumes. */
  function getDirectoryUri(item: Item): string {
    return `${getRestoreDirectoryUri(fileSystem, run.jobId)}${encodeURIComponent(item.id)}/`;
  }

  /** `part` is `item` itself or its Live Photo video. Returns false for a duplicate. */
  async function restorePart(item: Item, part: Item, downloadFile: FileDownloader): Promise<boolean> {
    if (await isOnPhone(part)) return false;
    const fileUri = `${getDirectoryUri(item)}${part.kind}/${encodeURIComponent(getDiskName(part.name))}`;
    await downloadFile(part, fileUri, (byteCount) => run.addTransferredBytes(item.id, byteCount));
    await guardAgainstCrash(item.id, 'save', () => saveToLibrary(context, part, fileUri));
    return true;
  }

  /** A photo and its edits share one video, which only the first of them restores. */
  async function restoreVideoOnce(item: Item, video: Item, downloadFile: FileDownloader): Promise<boolean> {
    const earlierRestore = videoRestores.get(video.contentHash);
    if (earlierRestore) return earlierRestore.then(() => false);
    const restore = restorePart(item, video, downloadFile);
    videoRestores.set(video.contentHash, restore);
    return restore;
  }

  /** Returns false if the phone had both the item and its Live Photo video. */
  async function restoreItem(item: Item, downloadFile: FileDownloader): Promise<boolean> {
    const videoIds = compact([
      item.metadata.pairedItemId,
      ...(videoIdsByPhotoHash.get(item.contentHash) ?? []),
    ]);
    const videos = videoIds.length === 0 ? [] : await listLiveItems(context.database, videoIds);
    try {
      let hasRestored = await restorePart(item, item, downloadFile);
      for (const video of videos)
        hasRestored = (await restoreVideoOnce(item, video, downloadFile)) || hasRestored;
      await fileSystem.remove(getDirectoryUri(item));
      return hasRestored;
    } catch (error) {
      if (!isInterruption(error)) await fileSystem.remove(getDirectoryUri(item));
      throw error;
    }
  }

  async function takeBatch(): Promise<Item[] | undefined> {
    if (takenBatches.length === 0) {
      const items = await run.takeBatch(ITEMS_PER_TAKE);
      takenBatches.push(...splitIntoBatches(items, PART_BYTES, (item) => item.sizeBytes));
    }
    return takenBatches.shift();
  }

  async function restoreBatch(batch: Item[]): Promise<void> {
    const missingItems: Item[] = [];
    for (const item of batch) if (!(await isOnPhone(item))) missingItems.push(item);
    const downloadFile = await createBatchDownloader(context, missingItems, run.transferOptions);
    await restoreEach(context, run, batch, async (item) =>
      (await restoreItem(item, downloadFile)) ? [] : 'duplicate',
    );
  }

  await runWorkers(WORKER_COUNTS[kind], async () => {
    const batch = await takeMutex.runExclusive(takeBatch);
    if (batch) await restoreBatch(batch);
    return batch !== undefined;
  });
}
