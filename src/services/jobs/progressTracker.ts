import type { JobItem } from '@/database/jobs/jobItemQueries';
import type { ItemKind } from '@/database/schema/items';
import { isMediaCategory } from '@/lib/jobs/categories';
import { isBackupJob } from '@/lib/jobs/jobPolicy';
import {
  getEstimatedBytesDone,
  getJobProgress,
  type ItemInTransit,
  type CurrentJob,
  type JobThumbnail,
} from '@/lib/jobs/jobProgress';
import type { Job } from '@/lib/jobs/jobTypes';
import { createRateEstimator } from '@/lib/jobs/rateEstimator';
import type { Clock, Unsubscribe } from '@/platform/clock';

const PUBLISH_INTERVAL_MS = 250;
const THUMBNAIL_COUNT = 7;
const DONE_THUMBNAIL_COUNT = 4;

export interface ProgressTracker {
  startItems(items: JobItem[]): void;
  /** Replaces the estimate with which the item was planned. */
  setItemSize(itemKey: string, sizeBytes: number): void;
  addTransferredBytes(itemKey: string, byteCount: number): void;
  /** `job` already counts the items. `doneKeys` are those of `itemKeys` that succeeded. */
  finishItems(job: Job, itemKeys: string[], doneKeys: string[]): void;
  setJob(job: Job): void;
  getCurrentJob(): CurrentJob;
  /** Cancels the pending call of `publish`. */
  stop(): void;
}

/** Adds what is in transit to a running job's stored counts, and calls `publish` a few times a second. */
export function createProgressTracker(clock: Clock, startedJob: Job, publish: () => void): ProgressTracker {
  const itemsInTransit = new Map<string, ItemInTransit>();
  let job = startedJob;
  let kind: ItemKind | null = null;
  let rateEstimator = createRateEstimator();
  let recentKeys: string[] = [];
  let cancelThrottle: Unsubscribe | null = null;
  let hasUnpublishedChange = false;

  function getBytesDone(): number {
    return getEstimatedBytesDone(job, [...itemsInTransit.values()]);
  }

  /** Publishes the first change at once, and those that follow it together after the interval. */
  function publishSample(): void {
    hasUnpublishedChange = cancelThrottle !== null;
    if (cancelThrottle) return;
    cancelThrottle = clock.startTimer(PUBLISH_INTERVAL_MS, () => {
      cancelThrottle = null;
      if (hasUnpublishedChange) publishSample();
    });
    rateEstimator.addSample(clock.getMonotonicTimeMs(), getBytesDone());
    publish();
  }

  function toThumbnail(key: string, isDone: boolean): JobThumbnail {
    return isBackupJob(job.type)
      ? { key, isDone, source: 'library', localId: key }
      : { key, isDone, source: 'account', itemId: key };
  }

  function getThumbnails(): JobThumbnail[] {
    const activeKeys = [...itemsInTransit.keys()];
    const doneCount = Math.max(DONE_THUMBNAIL_COUNT, THUMBNAIL_COUNT - activeKeys.length);
    return [
      ...recentKeys.slice(-doneCount).map((key) => toThumbnail(key, true)),
      ...activeKeys.slice(0, THUMBNAIL_COUNT).map((key) => toThumbnail(key, false)),
    ].slice(0, THUMBNAIL_COUNT);
  }

  function isTransferringMedia(): boolean {
    return kind !== null && isMediaCategory(kind);
  }

  return {
    startItems(items) {
      for (const { itemKey, estimatedBytes } of items) {
        itemsInTransit.set(itemKey, { estimatedBytes, sizeBytes: estimatedBytes, transferredBytes: 0 });
      }
      if (items[0] && items[0].category !== kind) {
        kind = items[0].category;
        rateEstimator = createRateEstimator();
      }
      publishSample();
    },
    setItemSize(itemKey, sizeBytes) {
      const item = itemsInTransit.get(itemKey);
      if (item) item.sizeBytes = sizeBytes;
    },
    addTransferredBytes(itemKey, byteCount) {
      const item = itemsInTransit.get(itemKey);
      if (item) item.transferredBytes += byteCount;
      publishSample();
    },
    finishItems(updatedJob, itemKeys, doneKeys) {
      job = updatedJob;
      for (const key of itemKeys) itemsInTransit.delete(key);
      if (isTransferringMedia()) recentKeys = [...recentKeys, ...doneKeys].slice(-THUMBNAIL_COUNT);
      publishSample();
    },
    setJob(updatedJob) {
      job = updatedJob;
      publish();
    },
    getCurrentJob() {
      const progress = getJobProgress(job, [...itemsInTransit.values()]);
      progress.category = kind === 'file' ? null : kind;
      // The rate of small records says nothing about the photos that follow them.
      if (isTransferringMedia()) {
        progress.remainingMs = rateEstimator.estimateRemainingMs(job.estimatedBytesTotal - getBytesDone());
        progress.thumbnails = getThumbnails();
      }
      return { ...job, progress };
    },
    stop: () => cancelThrottle?.(),
  };
}
