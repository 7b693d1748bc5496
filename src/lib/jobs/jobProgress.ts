import { sumBy } from 'es-toolkit';

import type { Job } from './jobTypes';
import type { JobProgress } from './viewTypes';

export interface ItemInTransit {
  /** The item's share of the job's `estimatedBytesTotal`. */
  estimatedBytes: number;
  sizeBytes: number;
  transferredBytes: number;
}

function getItemFraction({ sizeBytes, transferredBytes }: ItemInTransit): number {
  return sizeBytes > 0 ? Math.min(transferredBytes / sizeBytes, 1) : 0;
}

export function getEstimatedBytesDone(job: Job, itemsInTransit: ItemInTransit[]): number {
  return (
    job.estimatedBytesDone + sumBy(itemsInTransit, (item) => item.estimatedBytes * getItemFraction(item))
  );
}

/** Counts items and bytes equally, so that neither many contacts nor one long video stalls the fraction. */
export function getJobProgress(job: Job, itemsInTransit: ItemInTransit[] = []): JobProgress {
  const finishedCount = job.done + job.skippedCount + job.failedCount;
  const itemFraction = (finishedCount + sumBy(itemsInTransit, getItemFraction)) / job.total;
  const byteFraction = getEstimatedBytesDone(job, itemsInTransit) / job.estimatedBytesTotal;
  return {
    category: null,
    fraction: job.total > 0 ? (itemFraction + byteFraction) / 2 : 0,
    finishedCount,
    bytesDone: job.bytesDone + sumBy(itemsInTransit, (item) => item.transferredBytes),
    remainingMs: null,
    thumbnails: [],
  };
}
