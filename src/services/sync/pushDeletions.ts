import { getFolderMap } from '@/database/files/syncNodes';
import { deleteTargets, undeleteTargets } from '@/lib/api/generated';
import { getDeletionRoots, planDeletes, planUndeletes } from '@/lib/sync/planPush';
import { sendTrashTargets } from '@/services/trash/trashTargets';

import { claimNodes, type PushRun, recordFailure } from './pushRun';

// These requests name no version, so they are repeated only after the feed has been read again.

export async function pushDeletes(run: PushRun): Promise<void> {
  const { nodes, knownRevision } = await claimNodes(run, 'delete', async (candidates, transaction) =>
    planDeletes(candidates, await getFolderMap(transaction)),
  );
  // With `knownRevision` the server refuses to delete anything that changed after this plan was made.
  const failures = await sendTrashTargets(getDeletionRoots(nodes), (ids) =>
    deleteTargets({ client: run.context.api, body: { ...ids, knownRevision }, signal: run.signal }),
  );
  for (const { id, code } of failures) recordFailure(run, id, code);
}

export async function pushUndeletes(run: PushRun): Promise<void> {
  const { nodes } = await claimNodes(run, 'undelete', planUndeletes);
  const failures = await sendTrashTargets(nodes, (ids) =>
    undeleteTargets({
      client: run.context.api,
      body: { ...ids, includeDescendants: false },
      signal: run.signal,
    }),
  );
  for (const { id, code } of failures) recordFailure(run, id, code);
}
