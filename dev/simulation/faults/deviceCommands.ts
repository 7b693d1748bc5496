import assert from 'node:assert/strict';

import { isNull } from 'drizzle-orm';
import { compact, sortBy, uniqBy } from 'es-toolkit';

import { countPendingNodes, getAllNodes } from '@/database/files/syncNodes';
import { type Item, items } from '@/database/schema/items';
import { downloadBlob } from '@/lib/api/generated';
import { createSelection } from '@/lib/jobs/selection';
import { isLive } from '@/lib/sync/syncNode';
import type { AppServices } from '@/services/appServices';
import { refreshUsage } from '@/services/devices/accountUsage';
import { type FileVersion, addFile, saveFile } from '@/services/files/writeFiles';
import { openFile } from '@/services/files/readFiles';
import { createFolder, deleteNodes, renameNode } from '@/services/files/treeOperations';
import type { ManualJobRequest } from '@/services/jobs/jobRunner';
import { createBytesSource } from '@/services/transfer/contentSource';
import { deleteMedia } from '@/services/trash/mediaTrash';

import { getAccountServices, signInDevice, signUpDevice } from '../../accountSetup';
import { DEMO_LOGIN } from '../../logins';
import { computeSha256 } from '../../node/sha256';
import { runJob } from '../../runJob';

async function completeJob(app: AppServices, request: ManualJobRequest): Promise<void> {
  const { state, errorCode, failedCount } = await runJob(getAccountServices(app), request);
  if (state === 'done' && failedCount === 0) return;
  throw new Error(`The job has state=${state}, errorCode=${errorCode}, failedCount=${failedCount}`);
}

function listLiveItems(app: AppServices): Promise<Item[]> {
  return getAccountServices(app).context.database.select().from(items).where(isNull(items.deletedAtMs));
}

/** What the simulation can ask of a device's process. Arguments and results cross a process boundary. */
export const DEVICE_COMMANDS = {
  async link(app: AppServices, method: 'signUp' | 'signIn', serverUrl: string): Promise<void> {
    await app.session.setServerUrl(serverUrl);
    await (method === 'signUp' ? signUpDevice : signInDevice)(app, DEMO_LOGIN);
  },
  backUp: (app: AppServices): Promise<void> =>
    completeJob(app, { type: 'backup', selection: createSelection() }),
  restore: (app: AppServices): Promise<void> =>
    completeJob(app, { type: 'restore', sourceDeviceId: null, selection: createSelection() }),
  verify: (app: AppServices): Promise<void> => completeJob(app, { type: 'verify', depth: 'full' }),
  listLiveItems,

  async deleteMedia(app: AppServices, itemId: string): Promise<void> {
    const { context, feed } = getAccountServices(app);
    await deleteMedia(context, feed, [itemId]);
  },

  async sync(app: AppServices): Promise<void> {
    const { context, fileSync } = getAccountServices(app);
    await fileSync.syncAll();
    assert.deepEqual(fileSync.state.getState().failures, {});
    assert.equal(await countPendingNodes(context.database), 0, 'The device has pending changes');
  },

  async addFolder(app: AppServices, name: string, contents: Uint8Array[]): Promise<void> {
    const { context } = getAccountServices(app);
    const parentId = await createFolder(context, null, name);
    for (const [index, bytes] of contents.entries()) {
      await addFile(
        context,
        { parentId, name: `${index}.bin`, source: createBytesSource(bytes) },
        'keepBoth',
      );
    }
  },
  saveFile: (app: AppServices, file: FileVersion, bytes: Uint8Array): Promise<FileVersion> =>
    saveFile(getAccountServices(app).context, file, bytes),
  renameFile: (app: AppServices, id: string, name: string): Promise<void> =>
    renameNode(getAccountServices(app).context, id, name),
  deleteFile: (app: AppServices, id: string): Promise<void> =>
    deleteNodes(getAccountServices(app).context, [id]),

  /** Ordered by `sha256`, because ids differ between runs. */
  async listFiles(app: AppServices): Promise<FileVersion[]> {
    const nodes = (await getAllNodes(getAccountServices(app).context.database)).filter(isLive);
    const files = nodes.flatMap(({ id, local: { parentId, name, content } }) =>
      content ? { id, parentId, name, sha256: content.sha256 } : [],
    );
    return sortBy(files, ['sha256']);
  },

  async hashFile(app: AppServices, id: string): Promise<string> {
    const { context, fileSync } = getAccountServices(app);
    const { source } = await openFile(context, id, { signal: context.signal, store: fileSync.state });
    return computeSha256(await source.read(0, source.sizeBytes));
  },

  /** `servedBytes` is the size of everything that can be downloaded, each content counted once. */
  async measureUsage(app: AppServices): Promise<{ usedBytes: number; servedBytes: number }> {
    const { context } = getAccountServices(app);
    let servedBytes = 0;
    for (const { blobId, hasThumbnail, hasPreview } of uniqBy(
      await listLiveItems(app),
      (item) => item.contentHash,
    )) {
      for (const variant of compact([
        'content',
        hasThumbnail && 'thumbnail',
        hasPreview && 'preview',
      ] as const)) {
        const body: unknown = await downloadBlob({
          client: context.api,
          path: { id: blobId, variant },
          parseAs: 'arrayBuffer',
        });
        servedBytes += (body as Uint8Array).length;
      }
    }
    return { usedBytes: (await refreshUsage(context)).usedBytes, servedBytes };
  },
};
