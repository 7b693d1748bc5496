import { toAppError } from '@/lib/errors/appError';
import { raceTimeout } from '@/lib/time/timeouts';
import type { MediaAsset, MediaAssetDetails, OpenedMediaFile } from '@/platform/mediaLibrary';
import type { AccountContext } from '@/services/account/accountContext';
import type { ContentSource } from '@/services/transfer/contentSource';
import { hashContent, type HashedContent } from '@/services/transfer/hashContent';
import type { TransferOptions } from '@/services/transfer/transferOptions';

export const NATIVE_CALL_TIMEOUT_MS = 60_000;
/** iOS copies a video, and downloads an iCloud original, without reporting progress. */
const SLOW_OPEN_TIMEOUT_MS = 15 * 60_000;

export interface HashedFile {
  file: OpenedMediaFile;
  source: ContentSource;
  content: HashedContent;
}

export interface ReadAsset {
  details: MediaAssetDetails;
  main: HashedFile;
  livePhotoVideo: HashedFile | null;
  /** Removes the temporary copies. */
  release(): Promise<void>;
}

/** Opens and hashes an asset. Every native call has a timeout, because some never settle. */
export async function readAsset(
  context: AccountContext,
  asset: MediaAsset,
  options: TransferOptions,
): Promise<ReadAsset> {
  const { clock, fileSystem, mediaLibrary, reportError } = context.platform;
  const { signal } = options;
  const openedFiles: OpenedMediaFile[] = [];

  async function callNative<Result>(
    call: Promise<Result>,
    timeoutMs = NATIVE_CALL_TIMEOUT_MS,
  ): Promise<Result> {
    try {
      return await raceTimeout(call, { clock, signal, timeoutMs });
    } catch (error) {
      throw toAppError(error, 'source_unreadable');
    }
  }

  async function openFile<File extends OpenedMediaFile | null>(
    opening: Promise<File>,
    timeoutMs: number,
  ): Promise<File> {
    try {
      const file = await callNative(opening, timeoutMs);
      if (file) openedFiles.push(file);
      return file;
    } catch (error) {
      // The call cannot be cancelled, so a copy that arrives late must still be removed.
      Promise.allSettled([opening])
        .then(([result]) => (result.status === 'fulfilled' ? result.value?.release() : undefined))
        .catch(reportError);
      throw error;
    }
  }

  async function hashFile(file: OpenedMediaFile): Promise<HashedFile> {
    const source: ContentSource = {
      sizeBytes: file.sizeBytes,
      read: (offset, length) => callNative(fileSystem.readRange(file.uri, offset, length)),
    };
    return { file, source, content: await hashContent(context, source, signal) };
  }

  async function release(): Promise<void> {
    await Promise.all(openedFiles.splice(0).map((file) => file.release()));
  }

  try {
    const details = await callNative(mediaLibrary.getAssetDetails(asset.localId));
    if (details.isInCloud) await options.beforeRequest?.();
    const timeoutMs =
      details.isInCloud || asset.kind === 'video' ? SLOW_OPEN_TIMEOUT_MS : NATIVE_CALL_TIMEOUT_MS;
    const main = await hashFile(await openFile(mediaLibrary.openAsset(asset), timeoutMs));
    const videoFile = details.isLivePhoto
      ? await openFile(mediaLibrary.openLivePhotoVideo(asset), timeoutMs)
      : null;
    return { details, main, livePhotoVideo: videoFile && (await hashFile(videoFile)), release };
  } catch (error) {
    await release();
    throw error;
  }
}
