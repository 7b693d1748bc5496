import { chunk, zip } from 'es-toolkit';

import { getFolderMap } from '@/database/files/syncNodes';
import { writeFolders } from '@/lib/api/generated';
import { encryptFolderName } from '@/lib/crypto/accountMessages';
import { planFolderWrites } from '@/lib/sync/planPush';
import { runWithRetry } from '@/services/transfer/retry';
import { MAX_BATCH_ENTRY_COUNT } from '@/services/transfer/splitIntoBatches';

import { claimNodes, type PushRun, recordFailure } from './pushRun';

/** Creates, renames and moves folders on the server. */
export async function pushFolders(run: PushRun): Promise<void> {
  const { context, signal } = run;
  const { nodes } = await claimNodes(run, 'write', async (candidates, transaction) =>
    planFolderWrites(candidates, await getFolderMap(transaction)),
  );
  for (const folders of chunk(nodes, MAX_BATCH_ENTRY_COUNT)) {
    const entries = await Promise.all(
      folders.map(async ({ id, local: { parentId, name }, base }) => {
        const baseVersion = base?.version ?? 0;
        const binding = { id, version: baseVersion + 1, parentId };
        const encNameCipher = await encryptFolderName(context.platform.cipher, context.keys, binding, name);
        return { id, baseVersion, parentId, encNameCipher };
      }),
    );
    const { results } = await runWithRetry(context, { signal }, () =>
      writeFolders({ client: context.api, body: { entries }, signal }),
    );
    for (const [{ id }, { error }] of zip(folders, results)) {
      if (error) recordFailure(run, id, error.code);
    }
  }
}
