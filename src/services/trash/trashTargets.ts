import { chunk } from 'es-toolkit';

import type { TrashFailure, TrashResult } from '@/lib/api/generated';

const MAX_TARGETS_PER_REQUEST = 2_000;

interface TrashTarget {
  id: string;
  kind: string;
}

/** Sends `targets` in as few requests as the server allows. Returns the targets that it refused. */
export async function sendTrashTargets(
  targets: readonly TrashTarget[],
  sendRequest: (ids: { itemIds: string[]; folderIds: string[] }) => Promise<TrashResult>,
): Promise<TrashFailure[]> {
  const failures: TrashFailure[] = [];
  for (const batch of chunk(targets, MAX_TARGETS_PER_REQUEST)) {
    const result = await sendRequest({
      itemIds: batch.filter(({ kind }) => kind !== 'folder').map(({ id }) => id),
      folderIds: batch.filter(({ kind }) => kind === 'folder').map(({ id }) => id),
    });
    failures.push(...result.failures);
  }
  return failures;
}
