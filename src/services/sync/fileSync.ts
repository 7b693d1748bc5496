import { isEqual } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import { mergePosition } from '@/database/files/remoteNodes';
import { getErrorCode, hasErrorCode, throwIfAborted } from '@/lib/errors/appError';
import type { ErrorCode } from '@/lib/errors/errorCodes';
import { createSerialTask, type SerialTask } from '@/lib/time/serialTask';
import type { Unsubscribe } from '@/platform/clock';
import type { AccountContext } from '@/services/account/accountContext';
import type { FeedReader } from '@/services/feed/feedReader';
import {
  collectContents,
  removeExpiredNodes,
  removeOrphanedFiles,
  retainUnsyncedContents,
} from '@/services/files/collectContents';
import { isInterruption } from '@/services/transfer/transferOptions';

import { downloadMissingFiles } from './downloadFiles';
import { mergeRemoteChanges } from './mergeRemoteChanges';
import { pushChanges } from './pushChanges';
import { pushLargeFiles } from './pushLargeFiles';
import type { PushRun } from './pushRun';
import { createRetryTimer } from './retryTimer';
import type { SyncState, SyncStore } from './syncState';

export interface FileSync {
  state: SyncStore;
  /** Reads the feed, and sends every change except large uploads. */
  syncTree(): Promise<void>;
  /** Like `syncTree`, and also waits for large uploads and automatic downloads. */
  syncAll(): Promise<void>;
  start(): void;
  stop(): Promise<void>;
}

export function createFileSync(context: AccountContext, { feed }: { feed: FeedReader }): FileSync {
  const { platform, signal } = context;
  const state = createStore<SyncState>(() => ({
    hasLoaded: false,
    errorCode: null,
    failures: {},
    transfers: {},
  }));
  const failuresByTask = new Map<SerialTask, Map<string, ErrorCode>>();
  const overQuotaHashes = new Set<string>();
  const retryTimer = createRetryTimer(platform.clock, requestSync);
  let subscriptions: Unsubscribe[] = [];

  // The four tasks run independently, so that a long transfer delays no change in either direction.
  const mergeTask = createSerialTask(async () => {
    throwIfAborted(signal);
    await mergeRemoteChanges(context);
    await retainUnsyncedContents(context);
    const hasLoaded = (await mergePosition.get(context.database)) !== undefined;
    state.setState({ hasLoaded });
  });
  const changeTask = createTransferTask(async (run) => {
    const isDone = await pushChanges(run, refreshTree);
    await removeExpiredNodes(context);
    await collectContents(context);
    return isDone;
  });
  const largeUploadTask = createTransferTask((run) => pushLargeFiles(run, state, refreshTree));
  const downloadTask = createTransferTask(async (run) => {
    await downloadMissingFiles(context, state, run.failures).catch((error: unknown) => {
      if (!hasErrorCode(error, 'wifi_required')) throw error;
    });
    return true;
  });

  /** `runTransfers` returns false if it left work that only needs another attempt. */
  function createTransferTask(runTransfers: (run: PushRun) => Promise<boolean>): SerialTask {
    const task = createSerialTask(async () => {
      throwIfAborted(signal);
      const failures = new Map<string, ErrorCode>();
      const isDone = await runTransfers({ context, signal, failures, overQuotaHashes });
      publishFailures(task, failures);
      if ((!isDone || failures.size > 0) && subscriptions.length > 0) retryTimer.schedule();
    });
    return task;
  }

  function publishFailures(task: SerialTask, taskFailures: Map<string, ErrorCode>): void {
    failuresByTask.set(task, taskFailures);
    const failures = Object.fromEntries([...failuresByTask.values()].flatMap((entries) => [...entries]));
    if (!isEqual(failures, state.getState().failures)) state.setState({ failures });
  }

  async function refreshTree(): Promise<void> {
    await feed.pull();
    await mergeTask.run();
  }

  async function syncTree(): Promise<void> {
    await refreshTree();
    await changeTask.run();
  }

  async function runTransfers(): Promise<void> {
    await Promise.all([changeTask.run().then(largeUploadTask.run), downloadTask.run()]);
  }

  async function syncInBackground(): Promise<void> {
    await mergeTask.run();
    if ((await platform.network.getConnectionType()) !== 'none') await runTransfers();
  }

  function requestSync(): void {
    syncInBackground().then(() => state.setState({ errorCode: null }), handleError);
  }

  function handleError(error: unknown): void {
    if (signal.aborted) return;
    if (!isInterruption(error)) platform.reportError(error);
    state.setState({ errorCode: getErrorCode(error) });
    retryTimer.schedule();
  }

  return {
    state,
    syncTree,
    async syncAll() {
      await refreshTree();
      await runTransfers();
    },
    start() {
      subscriptions = [
        context.changes.subscribe((topic) => topic === 'files' && requestSync()),
        // The last page of a pull may hold no file, although an earlier page did.
        feed.state.subscribe(({ isPulling }) => !isPulling && void mergeTask.run().catch(handleError)),
        context.settings.subscribe((next, previous) => next.network !== previous.network && requestSync()),
        platform.network.addChangeListener(requestSync),
        platform.appLifecycle.addChangeListener((appState) => appState === 'active' && requestSync()),
        retryTimer.cancel,
      ];
      removeOrphanedFiles(context).then(requestSync, handleError);
    },
    async stop() {
      for (const unsubscribe of subscriptions.splice(0)) unsubscribe();
      for (const task of [changeTask, largeUploadTask, downloadTask, mergeTask]) await task.waitUntilIdle();
    },
  };
}
