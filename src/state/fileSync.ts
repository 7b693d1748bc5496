import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { ErrorCode } from '@/lib/errors/errorCodes';
import type { SyncState } from '@/services/sync/syncState';

import { useAccountServices } from './services';

export function useSyncState<Value>(selectValue: (state: SyncState) => Value): Value {
  return useStore(useAccountServices().fileSync.state, selectValue);
}

/** Returns why the last read of the feed, or else the last attempt to send changes, failed. */
export function useSyncErrorCode(): ErrorCode | null {
  const feedErrorCode = useStore(useAccountServices().feed.state, ({ errorCode }) => errorCode);
  const syncErrorCode = useSyncState(({ errorCode }) => errorCode);
  return feedErrorCode ?? syncErrorCode;
}

export function useSyncNow(): UseMutationResult<void, Error, void> {
  const { context, fileSync } = useAccountServices();
  return useMutation({
    mutationFn: fileSync.syncTree,
    // The notification restarts large uploads and downloads, which the refresh does not wait for.
    onSuccess: () => context.changes.notify('files'),
  });
}
