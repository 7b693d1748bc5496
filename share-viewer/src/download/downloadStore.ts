import { throttle } from 'es-toolkit';
import { create } from 'zustand';

import { hasErrorCode } from '@/lib/errors/appError';
import { getDiskName } from '@/lib/files/diskNames';
import type { SharedFile } from '@/lib/sharing/shareFormat';
import type { LinkAccess } from '@/services/sharing/linkContents';

import { createArchiveDownload, createFileDownload, type Download } from './plaintextStream';
import { saveDownload } from './saveDownload';

const PROGRESS_INTERVAL_MS = 200;

export interface DownloadStatus {
  name: string;
  doneBytes: number;
  totalBytes: number;
  /** Set when the download has failed. */
  error?: unknown;
  /** Also dismisses a failure. */
  cancel(): void;
}

/** The running and failed downloads, by a key that identifies their content. */
export const useDownloadStore = create<ReadonlyMap<string, DownloadStatus>>(() => new Map());

function setStatus(key: string, status: DownloadStatus | null): void {
  const statuses = new Map(useDownloadStore.getState());
  if (status) statuses.set(key, status);
  else statuses.delete(key);
  useDownloadStore.setState(statuses, true);
}

async function runDownload(
  key: string,
  displayName: string,
  createDownload: (signal: AbortSignal) => Download,
): Promise<void> {
  const previous = useDownloadStore.getState().get(key);
  if (previous && previous.error === undefined) return;
  const controller = new AbortController();
  const { signal } = controller;
  const { sizeBytes, body } = createDownload(signal);
  const name = getDiskName(displayName);
  let status: DownloadStatus = { name, doneBytes: 0, totalBytes: sizeBytes, cancel: finishDownload };

  function finishDownload(): void {
    controller.abort();
    setStatus(key, null);
  }

  // A ZIP has several chunks per file, and rendering each would dominate a download of small files.
  const publishProgress = throttle(() => setStatus(key, status), PROGRESS_INTERVAL_MS, { signal });
  const progressCounter = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, output) {
      status = { ...status, doneBytes: status.doneBytes + chunk.length };
      publishProgress();
      output.enqueue(chunk);
    },
  });

  // The page decrypts the download, so leaving would end it.
  addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
  setStatus(key, status);
  try {
    await saveDownload(name, { sizeBytes, body: body.pipeThrough(progressCounter, { signal }) }, signal);
    finishDownload();
  } catch (error) {
    if (!signal.aborted) setStatus(key, hasErrorCode(error, 'aborted') ? null : { ...status, error });
    controller.abort();
  }
}

export function downloadFile(access: LinkAccess, file: SharedFile): void {
  void runDownload(file.id, file.name, (signal) => createFileDownload(access, file, signal));
}

/** `files` lie in or below `folderPath`, which becomes the archive's root. */
export function downloadArchive(
  access: LinkAccess,
  title: string,
  files: SharedFile[],
  folderPath: string[],
): void {
  const archivedFiles = files.map((file) => ({
    ...file,
    folderPath: file.folderPath.slice(folderPath.length),
  }));
  void runDownload(JSON.stringify(folderPath), `${title}.zip`, (signal) =>
    createArchiveDownload(access, archivedFiles, signal),
  );
}
