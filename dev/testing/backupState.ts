import { getJob, listRecentJobs } from '@/database/jobs/jobQueries';
import { listAttentionItems } from '@/database/localItems/overviewQueries';
import { items, type Item } from '@/database/schema/items';
import type { AttentionItem, BackupOverview } from '@/lib/jobs/backupStatus';
import type { Job, JobState } from '@/lib/jobs/jobTypes';
import { createSelection, NO_ITEMS, type Selection } from '@/lib/jobs/selection';
import { getBackupOverview } from '@/services/backup/backupOverview';

import type { TestDevice } from './testDevice';

export const PART_UPLOAD = /^PUT \/uploads\/.*\/parts\//;
export const BATCH_WRITE = /^POST \/items\/batch/;
export const CONTENT_DOWNLOAD = /^(GET \/blobs\/.*\/content|POST \/blobs\/download)/;

export function getOverview(device: TestDevice): Promise<BackupOverview> {
  return getBackupOverview(device.context);
}

export function listStoredItems(device: TestDevice): Promise<Item[]> {
  return device.context.database.select().from(items).orderBy(items.name);
}

export function listAttention(device: TestDevice): Promise<AttentionItem[]> {
  return listAttentionItems(device.context.database);
}

export function listTemporaryFiles({ phone: { fileSystem } }: TestDevice): string[] {
  return fileSystem.listFileUris(fileSystem.cacheDirectoryUri);
}

export function selectPhotos(ids: string[]): Selection {
  return { ...createSelection([]), photo: { ...NO_ITEMS, includedIds: ids } };
}

export async function findLatestJob(device: TestDevice): Promise<Job | undefined> {
  return (await listRecentJobs(device.context.database))[0];
}

export function startBackup(device: TestDevice): Promise<string> {
  return device.services.jobs.enqueue({ type: 'backup', selection: createSelection() });
}

/** Advances the clock until the job, by default the newest, is in `state`. */
export async function waitForJobState(device: TestDevice, state: JobState, jobId?: string): Promise<Job> {
  let job: Job | undefined;
  await device.clock.advanceUntil(async () => {
    job = await (jobId ? getJob(device.context.database, jobId) : findLatestJob(device));
    return job?.state === state;
  });
  return job as Job;
}

/** Calls `action` in place of the request that matches after `skipCount` others did, and returns when it has. */
export function interruptRequest(
  device: TestDevice,
  { match, skipCount = 0 }: { match: RegExp; skipCount?: number },
  action: () => unknown,
): Promise<void> {
  let matchCount = 0;
  return new Promise((resolve) => {
    device.phone.network.addInterceptor(async (request, send) => {
      if (!match.test(request.line) || matchCount++ !== skipCount) return send();
      await action();
      resolve();
      throw new Error('connection reset');
    });
  });
}
