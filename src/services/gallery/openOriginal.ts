import type { Item } from '@/database/schema/items';
import type { AccountContext } from '@/services/account/accountContext';
import { allocateTemporaryFile } from '@/services/temporaryFiles/temporaryFile';
import { downloadToFile } from '@/services/transfer/downloadToFile';

const SAFE_EXTENSION = /\.[a-z0-9]{1,8}$/i;

/** The decrypted copy of a photo or video, which exists only while it is on screen. */
export interface OriginalFile {
  /** Returns the URI to display. After a failure, another call resumes the download. */
  download(onProgress: (fraction: number) => void): Promise<string>;
  /** Stops the download and removes the plaintext. */
  release(): Promise<void>;
}

export function openOriginal(context: AccountContext, item: Item): OriginalFile {
  const { fileSystem } = context.platform;
  // Players choose the decoder by the extension.
  const file = allocateTemporaryFile(fileSystem, `original${SAFE_EXTENSION.exec(item.name)?.[0] ?? ''}`);
  const abortController = new AbortController();
  let lastDownload: Promise<void> = Promise.resolve();

  return {
    async download(onProgress) {
      let bytesDone = 0;
      lastDownload = downloadToFile(context, item, file.uri, {
        signal: abortController.signal,
        onProgress(_itemId, byteCount) {
          bytesDone += byteCount;
          onProgress(bytesDone / Math.max(1, item.sizeBytes));
        },
      });
      await lastDownload;
      return fileSystem.getDisplayUri(file.uri);
    },
    async release() {
      abortController.abort();
      await Promise.allSettled([lastDownload]);
      await file.remove();
    },
  };
}
