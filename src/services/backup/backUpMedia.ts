import { Mutex } from 'async-mutex';
import { sumBy } from 'es-toolkit';

import { hasErrorCode } from '@/lib/errors/appError';
import { EXIF_SEARCH_BYTES, readExifDate } from '@/lib/media/exifDate';
import type { MediaKind } from '@/platform/mediaLibrary';
import type { AccountContext } from '@/services/account/accountContext';
import type { BackupItem, BackupRun } from '@/services/jobs/categoryHandler';
import { createCrashGuard } from '@/services/jobs/crashGuard';
import { runWorkers } from '@/services/jobs/runWorkers';
import { isInterruption } from '@/services/transfer/transferOptions';

import { toMediaAsset } from './mediaScanner';
import { getSizeBytes, type PreparedAsset } from './mediaUploads';
import { readAsset } from './readAsset';
import { createAssetUploader, toErrorOutcome } from './uploadAssets';

/** While some batches upload, the next is read and hashed. */
const CONCURRENT_BATCH_COUNT = 3;
const MAX_BATCH_BYTES = 50_000_000;
/** Batches start small and double, so that the first photos are stored within moments. */
const FIRST_BATCH_ASSET_COUNT = 4;
const MAX_BATCH_ASSET_COUNT = 100;
/** Assets that are ready do not wait longer for slow ones, such as iCloud originals. */
const MAX_BATCH_FILL_MS = 3_000;
const ITEMS_PER_TAKE = 10;

async function releaseAssets(assets: PreparedAsset[]): Promise<void> {
  await Promise.all(assets.map((asset) => asset.release()));
}

export async function backUpMedia(context: AccountContext, kind: MediaKind, run: BackupRun): Promise<void> {
  const guardAgainstCrash = await createCrashGuard(context.database);
  const uploadAssets = createAssetUploader(context, run, guardAgainstCrash);
  const readMutex = new Mutex();
  const takenItems: BackupItem[] = [];
  const activeUploads = new Set<Promise<void>>();
  let maxAssetCount = FIRST_BATCH_ASSET_COUNT;

  async function prepareAsset(item: BackupItem): Promise<PreparedAsset> {
    const asset = await readAsset(context, toMediaAsset(kind, item), run.transferOptions);
    try {
      const head = kind === 'photo' ? await asset.main.source.read(0, EXIF_SEARCH_BYTES) : null;
      return { ...asset, kind, item, exifDate: head && readExifDate(head) };
    } catch (error) {
      await asset.release();
      throw error;
    }
  }

  /** On iOS each opened asset is a copy on disk, so the batches together stay within half the free space. */
  async function fillBatch(batch: PreparedAsset[]): Promise<void> {
    const { clock, fileSystem } = context.platform;
    const deadlineMs = clock.getMonotonicTimeMs() + MAX_BATCH_FILL_MS;
    const freeBytes = await fileSystem.getFreeBytes();
    const maxBytes = Math.min(MAX_BATCH_BYTES, freeBytes / (2 * CONCURRENT_BATCH_COUNT));
    while (batch.length < maxAssetCount && sumBy(batch, getSizeBytes) <= maxBytes) {
      if (batch.length > 0 && clock.getMonotonicTimeMs() > deadlineMs) return;
      if (takenItems.length === 0) takenItems.push(...(await run.takeBatch(ITEMS_PER_TAKE)));
      const item = takenItems.shift();
      if (!item) return;
      try {
        batch.push(await guardAgainstCrash(item.localId, 'read', () => prepareAsset(item)));
      } catch (error) {
        const isDiskFull = hasErrorCode(error, 'device_storage_full');
        if (isDiskFull && batch.length + activeUploads.size > 0) {
          // The asset may fit once the other copies are gone.
          takenItems.unshift(item);
          if (batch.length > 0) return;
          await Promise.allSettled([...activeUploads]);
        } else if (isInterruption(error) && !isDiskFull) throw error;
        else await run.report([toErrorOutcome(item.localId, error)]);
      }
    }
  }

  async function startNextBatch(): Promise<{ upload: Promise<void> } | null> {
    const batch: PreparedAsset[] = [];
    try {
      await fillBatch(batch);
    } catch (error) {
      await releaseAssets(batch);
      throw error;
    }
    if (batch.length === 0) return null;
    maxAssetCount = Math.min(2 * maxAssetCount, MAX_BATCH_ASSET_COUNT);
    for (const asset of batch) run.setItemSize(asset.item.localId, getSizeBytes(asset));
    const upload: Promise<void> = uploadAssets(batch)
      .finally(() => releaseAssets(batch))
      .finally(() => activeUploads.delete(upload));
    activeUploads.add(upload);
    return { upload };
  }

  await runWorkers(CONCURRENT_BATCH_COUNT, async () => {
    const started = await readMutex.runExclusive(startNextBatch);
    await started?.upload;
    return started !== null;
  });
}
