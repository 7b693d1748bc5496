import { omit } from 'es-toolkit';
import type { StoreApi } from 'zustand/vanilla';

import type { ErrorCode } from '@/lib/errors/errorCodes';

export interface Transfer {
  direction: 'upload' | 'download';
  fraction: number;
}

export interface SyncState {
  /** Whether the local tree has been merged with the whole feed at least once. */
  hasLoaded: boolean;
  /** Why the last attempt to send changes stopped. */
  errorCode: ErrorCode | null;
  /** By node id. */
  failures: Readonly<Record<string, ErrorCode>>;
  /** By node id. Only files of several parts report progress. */
  transfers: Readonly<Record<string, Transfer>>;
}

export type SyncStore = StoreApi<SyncState>;

/** Publishes the progress that `runTransfer` reports, for as long as it runs. */
export async function trackTransfer<Result>(
  store: SyncStore,
  { id, direction, sizeBytes }: { id: string; direction: Transfer['direction']; sizeBytes: number },
  runTransfer: (onProgress: (id: string, byteCount: number) => void) => Promise<Result>,
): Promise<Result> {
  let doneBytes = 0;
  function addProgress(_id: string, byteCount: number): void {
    doneBytes += byteCount;
    const transfer = { direction, fraction: Math.min(doneBytes / Math.max(sizeBytes, 1), 1) };
    store.setState(({ transfers }) => ({ transfers: { ...transfers, [id]: transfer } }));
  }
  addProgress(id, 0);
  try {
    return await runTransfer(addProgress);
  } finally {
    store.setState(({ transfers }) => ({ transfers: omit(transfers, [id]) }));
  }
}
