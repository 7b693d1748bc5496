import { compact, groupBy, sumBy } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';

import { listMediaItemsByContent } from '@/database/localItems/storedItemQueries';
import type { Item } from '@/database/schema/items';
import { getErrorCode, hasErrorCode } from '@/lib/errors/appError';
import { raceTimeout } from '@/lib/time/timeouts';
import type { Renditions } from '@/platform/renditionRenderer';
import type { AccountContext } from '@/services/account/accountContext';
import type { BackupOutcome, BackupRun } from '@/services/jobs/categoryHandler';
import type { CrashGuard } from '@/services/jobs/crashGuard';
import { isInterruption } from '@/services/transfer/transferOptions';
import { uploadItems } from '@/services/transfer/uploadItems';
import type { ItemUpload, UploadResult } from '@/services/transfer/uploadTypes';

import { createMediaMetadata, type PreparedAsset } from './mediaUploads';
import { NATIVE_CALL_TIMEOUT_MS, type HashedFile } from './readAsset';

export function toErrorOutcome(localId: string, error: unknown): BackupOutcome {
  return hasErrorCode(error, 'source_missing')
    ? { localId, result: 'skipped', reason: 'missing' }
    : { localId, result: 'failed', errorCode: getErrorCode(error) };
}

function getParts(asset: PreparedAsset): HashedFile[] {
  return compact([asset.main, asset.livePhotoVideo]);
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
    sizeBytes: sumBy(getParts(asset), (part) => part.content.sizeBytes),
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

  /** Returns one upload per distinct content of the batch. */
  function createUploads(assets: PreparedAsset[], storedItems: Item[]): Map<string, ItemUpload> {
    const itemsByHash = groupBy(storedItems, (item) => item.contentHash);
    const findItems = (part: HashedFile): Item[] => itemsByHash[part.content.contentHash] ?? [];
    const uploads = new Map<string, ItemUpload>();
    for (const asset of assets) {
      const parts = getParts(asset);
      // The server keeps one item per device and content, so a pair must name the id that exists.
      const ids = parts.map(
        (part) =>
          uploads.get(part.content.contentHash)?.id ??
          findItems(part).find((item) => item.deviceId === context.deviceId)?.id ??
          createUuid(),
      );
      parts.forEach((part, index) => {
        const isMain = part === asset.main;
        const equalItem = findItems(part)[0];
        uploads.set(part.content.contentHash, {
          id: ids[index] ?? createUuid(),
          kind: isMain ? asset.kind : 'video',
          baseVersion: 0,
          name: part.file.fileName,
          metadata: createMediaMetadata(context.platform, {
            asset,
            part,
            pairedItemId: ids[1 - index],
            equalItem,
          }),
          content: part.content,
          getRenditions: isMain ? () => renderAsset(asset) : undefined,
          skipIfDeleted:
            !asset.item.isExplicit && uploads.get(part.content.contentHash)?.skipIfDeleted !== false,
        });
      });
    }
    return uploads;
  }

  async function uploadBatch(assets: PreparedAsset[], contentHashes: string[]): Promise<void> {
    const uploads = createUploads(assets, await listMediaItemsByContent(context.database, contentHashes));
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
    const contentHashes = assets.flatMap(getParts).map((part) => part.content.contentHash);
    // A batch that shares content with one in progress waits for it, and then sends only a reference.
    const overlappingBatches = [...activeBatches]
      .filter(([, hashes]) => contentHashes.some((hash) => hashes.has(hash)))
      .map(([batch]) => batch);
    const batch: Promise<void> = Promise.all(overlappingBatches)
      .then(() => uploadBatch(assets, contentHashes))
      .finally(() => activeBatches.delete(batch));
    activeBatches.set(batch, new Set(contentHashes));
    return batch;
  };
}
