import { sumBy } from 'es-toolkit';

import type { JobItem } from '@/database/jobs/jobItemQueries';
import { isMediaCategory, type Category } from '@/lib/jobs/categories';
import { isBackupJob } from '@/lib/jobs/jobPolicy';
import type { Job } from '@/lib/jobs/jobTypes';
import { createRateEstimator } from '@/lib/jobs/rateEstimator';
import type { CurrentJob, JobProgress, JobThumbnail } from '@/lib/jobs/viewTypes';
import type { Clock } from '@/platform/clock';

const PUBLISH_INTERVAL_MS = 250;
const THUMBNAIL_COUNT = 7;
const DONE_THUMBNAIL_COUNT = 4;

export interface ProgressTracker {
  startItems(items: JobItem[]): void;
  addTransferredBytes(itemKey: string, byteCount: number): void;
  /** `job` already counts the items. `doneKeys` are those of `itemKeys` that succeeded. */
  finishItems(job: Job, itemKeys: string[], doneKeys: string[]): void;
  setJob(job: Job): void;
  getCurrentJob(): CurrentJob;
}

/** Returns the progress of a job that is not running. */
export function getStoredProgress(job: Job): JobProgress {
  return {
    category: null,
    fraction: job.estimatedBytesTotal > 0 ? job.estimatedBytesDone / job.estimatedBytesTotal : 0,
    finishedCount: job.done + job.skippedCount + job.failedCount,
    bytesDone: job.bytesDone,
    remainingMs: null,
    thumbnails: [],
  };
}

/** Adds what is in transit to a running job's stored counts, and calls `publish` a few times a second. */
export function createProgressTracker(clock: Clock, startedJob: Job, publish: () => void): ProgressTracker {
  const activeItems = new Map<string, { item: JobItem; transferredBytes: number }>();
  const rateEstimator = createRateEstimator();
  let job = startedJob;
  let category: Category | null = null;
  let recentKeys: string[] = [];
  let publishedAtMs = -Infinity;

  function getEstimatedBytesDone(): number {
    const inTransitBytes = sumBy([...activeItems.values()], (active) =>
      Math.min(active.transferredBytes, active.item.estimatedBytes),
    );
    return job.estimatedBytesDone + inTransitBytes;
  }

  function publishSample(): void {
    publishedAtMs = clock.getMonotonicTimeMs();
    rateEstimator.addSample(publishedAtMs, getEstimatedBytesDone());
    publish();
  }

  function publishSampleIfDue(): void {
    if (clock.getMonotonicTimeMs() - publishedAtMs >= PUBLISH_INTERVAL_MS) publishSample();
  }

  function toThumbnail(key: string, isDone: boolean): JobThumbnail {
    return isBackupJob(job.type)
      ? { key, isDone, source: 'library', localId: key }
      : { key, isDone, source: 'account', itemId: key };
  }

  function getThumbnails(): JobThumbnail[] {
    if (category === null || !isMediaCategory(category)) return [];
    const activeKeys = [...activeItems.keys()];
    const doneCount = Math.max(DONE_THUMBNAIL_COUNT, THUMBNAIL_COUNT - activeKeys.length);
    return [
      ...recentKeys.slice(-doneCount).map((key) => toThumbnail(key, true)),
      ...activeKeys.slice(0, THUMBNAIL_COUNT).map((key) => toThumbnail(key, false)),
    ].slice(0, THUMBNAIL_COUNT);
  }

  return {
    startItems(items) {
      for (const item of items) activeItems.set(item.itemKey, { item, transferredBytes: 0 });
      const itemCategory = items[0]?.category;
      if (itemCategory) category = itemCategory === 'file' ? null : itemCategory;
      publishSampleIfDue();
    },
    addTransferredBytes(itemKey, byteCount) {
      const active = activeItems.get(itemKey);
      if (active) active.transferredBytes += byteCount;
      publishSampleIfDue();
    },
    finishItems(updatedJob, itemKeys, doneKeys) {
      job = updatedJob;
      for (const key of itemKeys) activeItems.delete(key);
      if (category !== null && isMediaCategory(category))
        recentKeys = [...recentKeys, ...doneKeys].slice(-THUMBNAIL_COUNT);
      publishSample();
    },
    setJob(updatedJob) {
      job = updatedJob;
      publish();
    },
    getCurrentJob() {
      const doneBytes = getEstimatedBytesDone();
      const progress: JobProgress = {
        ...getStoredProgress(job),
        category,
        fraction: job.estimatedBytesTotal > 0 ? doneBytes / job.estimatedBytesTotal : 0,
        bytesDone: job.bytesDone + sumBy([...activeItems.values()], (active) => active.transferredBytes),
        remainingMs: rateEstimator.estimateRemainingMs(job.estimatedBytesTotal - doneBytes),
        thumbnails: getThumbnails(),
      };
      return { ...job, progress };
    },
  };
}
