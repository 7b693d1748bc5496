import { keyBy } from 'es-toolkit';

import type { JobItemOutcome } from '@/database/jobs/jobItemQueries';
import { listLocalItems } from '@/database/localItems/backupQueries';
import { recordReadResults, updateLocalItems, type LocalItemUpdate } from '@/database/localItems/scanQueries';
import type { Category } from '@/lib/jobs/categories';
import type { BackupItem, BackupOutcome, BackupRun } from '@/services/jobs/categoryHandler';
import type { JobExecution } from '@/services/jobs/jobExecution';
import type { JobItemQueue } from '@/services/jobs/jobItemQueue';

function toJobItemOutcome(outcome: BackupOutcome): JobItemOutcome {
  const itemKey = outcome.localId;
  if (outcome.result === 'skipped') return { itemKey, state: 'skipped', skipReason: outcome.reason };
  if (outcome.result === 'failed') return { itemKey, state: 'failed', errorCode: outcome.errorCode };
  return { itemKey, state: 'sent', sizeBytes: outcome.sizeBytes, bytesUploaded: outcome.bytesUploaded };
}

function isMissing(outcome: BackupOutcome): boolean {
  return outcome.result === 'skipped' && outcome.reason === 'missing';
}

export function createBackupRun(execution: JobExecution, category: Category, queue: JobItemQueue): BackupRun {
  const { context, job, signal, transferOptions, progress } = execution;
  const explicitIds = new Set(
    job.request.type === 'backup' ? job.request.selection[category].includedIds : [],
  );
  const takenFingerprints = new Map<string, string>();

  async function loadItems(localIds: string[]): Promise<BackupItem[]> {
    const rowsById = keyBy(await listLocalItems(context.database, category, localIds), (row) => row.localId);
    const items: BackupItem[] = [];
    const outcomes: JobItemOutcome[] = [];
    for (const itemKey of localIds) {
      const row = rowsById[itemKey];
      if (!row?.isPresent) outcomes.push({ itemKey, state: 'skipped', skipReason: 'missing' });
      else if (row.isBackedUp) outcomes.push({ itemKey, state: 'done' });
      else items.push({ ...row, isExplicit: explicitIds.has(itemKey) });
    }
    for (const item of items) takenFingerprints.set(item.localId, item.fingerprint);
    await queue.finish(outcomes);
    return items;
  }

  function toUpdate(outcome: BackupOutcome): LocalItemUpdate {
    const fingerprint = takenFingerprints.get(outcome.localId) ?? '';
    takenFingerprints.delete(outcome.localId);
    return { ...outcome, fingerprint };
  }

  return {
    jobId: job.id,
    signal,
    transferOptions,
    setItemSize: progress.setItemSize,
    addTransferredBytes: progress.addTransferredBytes,
    takeBatch: (maxItemCount) => queue.take(maxItemCount, loadItems),
    report: (outcomes) =>
      queue.finish(outcomes.map(toJobItemOutcome), async (transaction) => {
        await recordReadResults(transaction, category, outcomes.map(toUpdate));
        const missingIds = outcomes.filter(isMissing).map((outcome) => outcome.localId);
        await updateLocalItems(transaction, category, missingIds, { isPresent: false });
      }),
  };
}
