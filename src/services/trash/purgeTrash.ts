import { getNodes, saveNodes } from '@/database/files/syncNodes';
import { purgeTargets, type TrashResult } from '@/lib/api/generated';
import { markExpired } from '@/lib/sync/planMerge';
import { isLive } from '@/lib/sync/syncNode';
import type { AccountContext } from '@/services/account/accountContext';
import { refreshUsage } from '@/services/devices/accountUsage';
import { editTree } from '@/services/files/editTree';
import { getSubtrees } from '@/services/files/treeOperations';
import type { FileSync } from '@/services/sync/fileSync';

import { getDeletedMediaTargets } from './mediaTrash';
import { sendTrashTargets } from './trashTargets';

/**
 * Removes deleted files, folders, photos and videos for good. The server leaves alone whatever
 * another device has undeleted meanwhile.
 */
export async function purgeTrash(
  context: AccountContext,
  fileSync: FileSync,
  ids: string[],
  password: string,
): Promise<void> {
  const { api, database } = context;
  // The server purges only what it knows to be deleted.
  await fileSync.syncTree();
  const roots = (await getNodes(database, ids)).filter((node) => !isLive(node));
  const nodes = await getSubtrees(database, roots);
  const targets = [
    ...nodes.filter(({ base }) => base !== null),
    ...(await getDeletedMediaTargets(context, ids)),
  ];

  const sendPurge = (targetIds: { itemIds: string[]; folderIds: string[] }): Promise<TrashResult> =>
    purgeTargets({ client: api, body: { ...targetIds, password } });
  // Files that never left this device need the password too.
  if (targets.length === 0) await sendPurge({ itemIds: [], folderIds: [] });
  await sendTrashTargets(targets, sendPurge);

  await editTree(context, async (transaction) => {
    const currentNodes = await getNodes(
      transaction,
      nodes.map(({ id }) => id),
    );
    await saveNodes(transaction, currentNodes.filter((node) => !isLive(node) && !node.base).map(markExpired));
  });
  await fileSync.syncTree();
  await refreshUsage(context);
}
