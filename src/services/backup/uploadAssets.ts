import { getErrorCode, hasErrorCode } from '@/lib/errors/appError';
import { raceTimeout } from '@/lib/time/timeouts';
import type { Renditions } from '@/platform/renditionRenderer';
import type { AccountContext } from '@/services/account/accountContext';
import type { BackupOutcome, BackupRun } from '@/services/jobs/categoryHandler';
import type { CrashGuard } from '@/services/jobs/crashGuard';
import { isInterruption } from '@/services/transfer/transferOptions';
import { uploadItems } from '@/services/transfer/uploadItems';
import type { UploadResult } from '@/services/transfer/uploadTypes';

import { createMediaUploads, getSizeBytes, listContentHashes, type PreparedAsset } from './mediaUploads';
import { NATIVE_CALL_TIMEOUT_MS, type HashedFile } from './readAsset';

export function toErrorOutcome(localId: string, error: unknown): BackupOutcome {
  return hasErrorCode(error, 'source_missing')
    ? { localId, result: 'skipped', reason: 'missing' }
    : { localId, result: 'failed', errorCode: getErrorCode(error) };
}

function toOutcome(asset: PreparedAsset, main: UploadResult, video: UploadResult | undefined): BackupOutcome {
  const { localId } = asset.item;
  const { contentHash } = asset.main.content;
  if (main.status === 'deleted') return { localId, result: 'skipped', reason: 'deleted', contentHash };
  if (main.status === 'failed') return toErrorOutcome(localId, main.error);
  if (video?.status === 'failed') return toErrorOutcome(localId, video.error);
  const hasVideo = video?.status === 'stored';
  return {
    localId,
    result: 'stored',
    itemId: main.itemId,
    contentHash,
    pairedContentHash: hasVideo ? asset.livePhotoVideo?.content.contentHash : undefined,
    sizeBytes: getSizeBytes(asset),
    bytesUploaded: main.bytesUploaded + (hasVideo ? video.bytesUploaded : 0),
  };
}

/** Returns a function that uploads one batch and reports its outcomes. It rejects on an interruption. */
export function createAssetUploader(
  context: AccountContext,
  run: BackupRun,
  guardAgainstCrash: CrashGuard,
): (assets: PreparedAsset[]) => Promise<void> {
  const { clock, renditionRenderer } = context.platform;
  const activeBatches = new Map<Promise<void>, Set<string>>();

  function renderAsset({ kind, item, main }: PreparedAsset): Promise<Renditions> {
    return guardAgainstCrash(item.localId, 'render', () => {
      const rendering = renditionRenderer.render({ kind, fileUri: main.file.uri, localId: item.localId });
      return raceTimeout(rendering, { clock, signal: run.signal, timeoutMs: NATIVE_CALL_TIMEOUT_MS });
    });
  }

  async function uploadBatch(assets: PreparedAsset[]): Promise<void> {
    const uploads = await createMediaUploads(context, assets, renderAsset);
    const localIds = new Map(
      [...uploads.values()].map(({ id, metadata }) => [id, metadata.sourceLocalId ?? '']),
    );
    const results = await uploadItems(context, [...uploads.values()], {
      ...run.transferOptions,
      onProgress: (itemId, byteCount) => run.addTransferredBytes(localIds.get(itemId) ?? '', byteCount),
    });
    const resultsByHash = new Map([...uploads.keys()].map((hash, index) => [hash, results[index]]));

    function claimResult(part: HashedFile | null): UploadResult | undefined {
      const result = part ? resultsByHash.get(part.content.contentHash) : undefined;
      // Equal assets share one upload, whose bytes count once.
      if (part && result?.status === 'stored')
        resultsByHash.set(part.content.contentHash, { ...result, bytesUploaded: 0 });
      return result;
    }

    const isInterrupted = (result?: UploadResult): boolean =>
      result?.status === 'failed' && isInterruption(result.error);
    const outcomes = assets.flatMap((asset) => {
      const [main, video] = [claimResult(asset.main), claimResult(asset.livePhotoVideo)];
      return !main || isInterrupted(main) || isInterrupted(video) ? [] : [toOutcome(asset, main, video)];
    });
    await run.report(outcomes);
    const interruption = results.find(isInterrupted);
    if (interruption?.status === 'failed') throw interruption.error;
  }

  return (assets) => {
    const contentHashes = listContentHashes(assets);
    // A batch that shares content with one in progress waits for it, and then sends only a reference.
    const overlappingBatches = [...activeBatches]
      .filter(([, hashes]) => contentHashes.some((hash) => hashes.has(hash)))
      .map(([batch]) => batch);
    const batch: Promise<void> = Promise.all(overlappingBatches)
      .then(() => uploadBatch(assets))
      .finally(() => activeBatches.delete(batch));
    activeBatches.set(batch, new Set(contentHashes));
    return batch;
  };
}
