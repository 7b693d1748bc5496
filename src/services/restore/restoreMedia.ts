import { compact } from 'es-toolkit';

import { getLivePhotoVideoIds, listLiveItems } from '@/database/localItems/storedItemQueries';
import type { Item } from '@/database/schema/items';
import { getErrorCode } from '@/lib/errors/appError';
import { getDiskName } from '@/lib/files/diskNames';
import type { MediaKind } from '@/platform/mediaLibrary';
import type { AccountContext } from '@/services/account/accountContext';
import type { RestoreOutcome, RestoreRun } from '@/services/jobs/categoryHandler';
import { createCrashGuard } from '@/services/jobs/crashGuard';
import { runWorkers } from '@/services/jobs/runWorkers';
import { downloadToFile } from '@/services/transfer/downloadToFile';
import { isInterruption } from '@/services/transfer/transferOptions';

import { createDuplicateFinder } from './duplicateFinder';
import { getRestoreDirectoryUri } from './restoreDirectory';
import { saveToLibrary } from './saveToLibrary';

/** More photos than requests in flight, so that the link stays busy while some are saved. A video fills it alone. */
const WORKER_COUNTS: Record<MediaKind, number> = { photo: 6, video: 2 };

export async function restoreMedia(context: AccountContext, kind: MediaKind, run: RestoreRun): Promise<void> {
  const { fileSystem } = context.platform;
  const guardAgainstCrash = await createCrashGuard(context.database);
  const isOnPhone = await createDuplicateFinder(context, run.transferOptions, guardAgainstCrash);
  const videoIdsByPhotoHash = await getLivePhotoVideoIds(context.database);
  const videoRestores = new Map<string, Promise<boolean>>();

  /** After an interruption the directory stays, so that the download resumes. */
  function getDirectoryUri(item: Item): string {
    return `${getRestoreDirectoryUri(fileSystem, run.jobId)}${encodeURIComponent(item.id)}/`;
  }

  /** `part` is `item` itself or its Live Photo video. Returns false for a duplicate. */
  async function restorePart(item: Item, part: Item): Promise<boolean> {
    if (await isOnPhone(part)) return false;
    const fileUri = `${getDirectoryUri(item)}${part.kind}/${encodeURIComponent(getDiskName(part.name))}`;
    const onProgress = (_: string, byteCount: number): void => run.addTransferredBytes(item.id, byteCount);
    await downloadToFile(context, part, fileUri, { ...run.transferOptions, onProgress });
    await guardAgainstCrash(item.id, 'save', () => saveToLibrary(context, part, fileUri));
    return true;
  }

  /** A photo and its edits share one video, which only the first of them restores. */
  async function restoreVideoOnce(item: Item, video: Item): Promise<boolean> {
    const earlierRestore = videoRestores.get(video.contentHash);
    if (earlierRestore) return earlierRestore.then(() => false);
    const restore = restorePart(item, video);
    videoRestores.set(video.contentHash, restore);
    return restore;
  }

  async function restoreItem(item: Item): Promise<RestoreOutcome> {
    const videoIds = compact([
      item.metadata.pairedItemId,
      ...(videoIdsByPhotoHash.get(item.contentHash) ?? []),
    ]);
    const videos = videoIds.length === 0 ? [] : await listLiveItems(context.database, videoIds);
    try {
      let hasRestored = await restorePart(item, item);
      for (const video of videos) hasRestored = (await restoreVideoOnce(item, video)) || hasRestored;
      return hasRestored
        ? { itemId: item.id, result: 'restored' }
        : { itemId: item.id, result: 'skipped', reason: 'duplicate' };
    } catch (error) {
      if (isInterruption(error)) throw error;
      return { itemId: item.id, result: 'failed', errorCode: getErrorCode(error) };
    }
  }

  await runWorkers(WORKER_COUNTS[kind], async () => {
    const [item] = await run.takeBatch(1);
    if (!item) return false;
    const outcome = await restoreItem(item);
    await fileSystem.remove(getDirectoryUri(item));
    await run.report([outcome]);
    return true;
  });
}
