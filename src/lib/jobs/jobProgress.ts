import { sumBy } from 'es-toolkit';

import type { Category } from './categories';
import type { Job } from './jobTypes';

/** A photo or video of the running job: from the phone's library, or from the account. */
export type JobThumbnail = { key: string; isDone: boolean } & (
  { source: 'library'; localId: string } | { source: 'account'; itemId: string }
);

export interface JobProgress {
  /** Null while the job scans. */
  category: Category | null;
  /** From 0 to 1. */
  fraction: number;
  /** Done, skipped and failed items, and those that have arrived while their batch is still in transit. */
  finishedCount: number;
  /** Includes the items in transit. */
  bytesDone: number;
  /** Null until the transfer rate is known. */
  remainingMs: number | null;
  /** At most seven, finished ones first. */
  thumbnails: JobThumbnail[];
}

export interface CurrentJob extends Job {
  progress: JobProgress;
}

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
  const reportedCount = job.done + job.skippedCount + job.failedCount;
  const arrivedCount = itemsInTransit.filter((item) => getItemFraction(item) === 1).length;
  const itemFraction = (reportedCount + sumBy(itemsInTransit, getItemFraction)) / job.total;
  const byteFraction = getEstimatedBytesDone(job, itemsInTransit) / job.estimatedBytesTotal;
  return {
    category: null,
    fraction: job.total > 0 ? (itemFraction + byteFraction) / 2 : 0,
    finishedCount: reportedCount + arrivedCount,
    bytesDone: job.bytesDone + sumBy(itemsInTransit, (item) => item.transferredBytes),
    remainingMs: null,
    thumbnails: [],
  };
}
