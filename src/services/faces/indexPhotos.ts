import { chunk } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';

import {
  listPendingPhotos,
  markPhotoUnreadable,
  type PendingPhoto,
} from '@/database/faces/pendingPhotoQueries';
import type { AccountContext } from '@/services/account/accountContext';

import type { Clusterer } from './clusterer';
import { findFaces } from './findFaces';
import { importFaceRows } from './importFaceRows';
import { loadPreviews } from './loadPreviews';

/** The scans of one batch share a row on the server. */
const PHOTOS_PER_BATCH = 48;
const PHOTOS_PER_REQUEST = 8;

interface IndexingRun {
  context: AccountContext;
  clusterer: Clusterer;
  /** Called before each step. It rejects to stop the run, whose finished steps are already stored. */
  checkConditions: () => Promise<void>;
}

async function updateClusters({ context, clusterer, checkConditions }: IndexingRun): Promise<void> {
  let stepCount = 0;
  try {
    // Merges come first, so that a rejected face meets everything that belongs to the person who rejects it.
    while ((await clusterer.checkNextCluster()) || (await clusterer.reassignNextPhoto())) {
      stepCount += 1;
      await checkConditions();
    }
  } finally {
    if (stepCount > 0) context.changes.notify('people');
  }
}

async function scanPhotos(run: IndexingRun, photos: PendingPhoto[], batchId: string): Promise<void> {
  const { context, clusterer, checkConditions } = run;
  await checkConditions();
  let doneCount = 0;
  try {
    for (const { contentHash, decode } of await loadPreviews(context, photos)) {
      await checkConditions();
      const image = await decode();
      if (image) await clusterer.addScan({ contentHash, batchId }, await findFaces(context.platform, image));
      else await markPhotoUnreadable(context.database, contentHash);
      doneCount += 1;
    }
  } finally {
    if (doneCount > 0) context.changes.notify('people');
  }
}

/** Scans every photo that no device has scanned yet, newest first, and runs the merge pass after each batch. */
export async function indexPhotos(run: IndexingRun): Promise<void> {
  for (;;) {
    await run.checkConditions();
    if (!(await importFaceRows(run.context))) return;
    await updateClusters(run);
    const photos = await listPendingPhotos(run.context.database, PHOTOS_PER_BATCH);
    if (photos.length === 0) return;
    const batchId = createUuid();
    for (const group of chunk(photos, PHOTOS_PER_REQUEST)) await scanPhotos(run, group, batchId);
  }
}
