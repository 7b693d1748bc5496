import { concatBytes } from '@/lib/bytes/concatBytes';
import { AppError } from '@/lib/errors/appError';
import { getContentKind } from '@/lib/sharing/describeShare';
import type { SharedFile } from '@/lib/sharing/shareFormat';
import type { Platform } from '@/platform/platform';
import { openTemporaryMedia, shareDecryptedFile, writeDecryptedCopy } from '@/services/files/decryptedCopies';
import type { TemporaryFile } from '@/services/temporaryFiles/temporaryFile';
import type { ContentSource } from '@/services/transfer/contentSource';

import type { LinkAccess } from './linkContents';
import { readSharedRange } from './linkDownloads';

interface SharedTransfer {
  platform: Platform;
  access: LinkAccess;
  signal: AbortSignal;
  /** Reports how many more bytes are done. */
  onProgress(byteCount: number): void;
}

function createSharedSource({ access, signal, onProgress }: SharedTransfer, file: SharedFile): ContentSource {
  return {
    sizeBytes: file.sizeBytes,
    async read(offset, length) {
      const bytes = concatBytes(await readSharedRange(access, file, offset, length, signal));
      onProgress(bytes.length);
      return bytes;
    },
  };
}

/** Hands a decrypted copy to the system's share sheet. */
export function exportSharedFile(transfer: SharedTransfer, file: SharedFile): Promise<void> {
  return shareDecryptedFile(
    transfer.platform,
    createSharedSource(transfer, file),
    file.name,
    transfer.signal,
  );
}

/** Decrypts an image or video for a viewer, which removes it when it closes. */
export function openSharedMedia(transfer: SharedTransfer, file: SharedFile): Promise<TemporaryFile> {
  return openTemporaryMedia(
    transfer.platform,
    createSharedSource(transfer, file),
    file.name,
    transfer.signal,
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
  for (const file of files) {
    if (savedIds.has(file.id)) {
      transfer.onProgress(file.sizeBytes);
      continue;
    }
    const copy = await writeDecryptedCopy(platform, createSharedSource(transfer, file), file.name, signal);
    try {
      await platform.mediaLibrary.saveAsset(copy.uri, getContentKind(file) === 'video' ? 'video' : 'photo');
      savedIds.add(file.id);
    } finally {
      await copy.remove();
    }
  }
}
