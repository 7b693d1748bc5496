import { partition, sumBy } from 'es-toolkit';

import { AppError, throwIfAborted } from '@/lib/errors/appError';
import { getContentKind } from '@/lib/sharing/describeShare';
import type { SharedFile } from '@/lib/sharing/shareFormat';
import type { Platform } from '@/platform/platform';
import { openTemporaryMedia, shareDecryptedFile, writeDecryptedCopy } from '@/services/files/decryptedCopies';
import type { TemporaryFile } from '@/services/temporaryFiles/temporaryFile';
import type { ContentSource } from '@/services/transfer/contentSource';

import type { LinkAccess } from './linkContents';
import { createRangeReader, splitIntoParts } from './rangeReader';

interface SharedTransfer {
  platform: Platform;
  access: LinkAccess;
  signal: AbortSignal;
  /** Reports how many more bytes are done. */
  onProgress(byteCount: number): void;
}

/**
 * Passes `readSources` a function that returns the source of each of `files`. Later parts and files download
 * ahead, so the sources must be read once, in order, one segment at a time.
 */
async function downloadInOrder<Result>(
  { access, signal, onProgress }: SharedTransfer,
  files: SharedFile[],
  readSources: (getSource: (file: SharedFile) => ContentSource) => Promise<Result>,
): Promise<Result> {
  throwIfAborted(signal);
  const controller = new AbortController();
  const abortRequests = (): void => controller.abort();
  const readNextPart = createRangeReader(access, files.flatMap(splitIntoParts), controller.signal);
  let segments: Uint8Array[] = [];

  async function readNextSegment(_offset: number, length: number): Promise<Uint8Array> {
    if (segments.length === 0) segments = await readNextPart();
    const segment = segments.shift();
    if (segment?.length !== length) throw new Error(`length ${length} is not that of the next segment`);
    onProgress(segment.length);
    return segment;
  }

  signal.addEventListener('abort', abortRequests);
  try {
    return await readSources(({ sizeBytes }) => ({ sizeBytes, read: readNextSegment }));
  } finally {
    signal.removeEventListener('abort', abortRequests);
    abortRequests();
  }
}

/** Hands a decrypted copy to the system's share sheet. */
export function exportSharedFile(transfer: SharedTransfer, file: SharedFile): Promise<void> {
  return downloadInOrder(transfer, [file], (getSource) =>
    shareDecryptedFile(transfer.platform, getSource(file), file.name, transfer.signal),
  );
}

/** Decrypts an image or video for a viewer, which removes it when it closes. */
export function openSharedMedia(transfer: SharedTransfer, file: SharedFile): Promise<TemporaryFile> {
  return downloadInOrder(transfer, [file], (getSource) =>
    openTemporaryMedia(transfer.platform, getSource(file), file.name, transfer.signal),
  );
}

/** Skips the files in `savedIds` and adds each saved one, so that a retry makes no duplicates. */
export async function saveSharedMedia(
  transfer: SharedTransfer,
  files: SharedFile[],
  savedIds: Set<string>,
): Promise<void> {
  const { platform, signal } = transfer;
  const permission = await platform.mediaLibrary.requestPermission();
  if (permission !== 'granted' && permission !== 'limited') {
    throw new AppError('permission_denied', `The media library permission is ${permission}`);
  }
  const [savedFiles, unsavedFiles] = partition(files, ({ id }) => savedIds.has(id));
  transfer.onProgress(sumBy(savedFiles, ({ sizeBytes }) => sizeBytes));
  await downloadInOrder(transfer, unsavedFiles, async (getSource) => {
    for (const file of unsavedFiles) {
      const copy = await writeDecryptedCopy(platform, getSource(file), file.name, signal);
      try {
        await platform.mediaLibrary.saveAsset(copy.uri, getContentKind(file) === 'video' ? 'video' : 'photo');
        savedIds.add(file.id);
      } finally {
        await copy.remove();
      }
    }
  });
}
