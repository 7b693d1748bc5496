import { zip } from 'es-toolkit';

import type { QueryExecutor } from '@/database/database';
import {
  clusterRevision,
  findChangedClusterId,
  getClusterRecords,
  markClusterChecked,
  rebuildClusterPeople,
} from '@/database/faces/clusterQueries';
import {
  findHashWithUnassignedFace,
  listScanPage,
  listScans,
  writeScans,
} from '@/database/faces/scanQueries';
import { throwIfAborted } from '@/lib/errors/appError';
import { ClusterIndex } from '@/lib/faces/clusterIndex';
import { decodeEmbedding, FACE_MODEL_VERSION } from '@/lib/faces/embedding';
import type { BatchedScan, Face } from '@/lib/faces/faceRecords';
import { isSameFace } from '@/lib/faces/geometry';
import { createTimeSlicer } from '@/lib/time/timers';
import type { AccountContext } from '@/services/account/accountContext';

import { updateClusterRecord } from './clusterWrites';
import type { FoundFace } from './findFaces';
import { markBatchesChanged } from './scanWrites';

const SCANS_PER_PAGE = 100;

type Write = (transaction: QueryExecutor) => Promise<void>;

/** Writes the indexer's results. Its calls must not overlap. */
export interface Clusterer {
  addScan(photo: { contentHash: string; batchId: string }, foundFaces: FoundFace[]): Promise<void>;
  /** Finds clusters for one photo's rejected faces. Returns false if there was none. */
  reassignNextPhoto(): Promise<boolean>;
  /** Runs the merge pass for one changed cluster. Returns false if there was none. */
  checkNextCluster(): Promise<boolean>;
}

async function loadClusterIndex({ database, platform, signal }: AccountContext): Promise<ClusterIndex> {
  const yieldIfDue = createTimeSlicer(platform.clock);
  const index = new ClusterIndex(await getClusterRecords(database), yieldIfDue);
  let scans = await listScanPage(database, '', SCANS_PER_PAGE);
  while (scans.length > 0) {
    throwIfAborted(signal);
    for (const { contentHash, modelVersion, faces } of scans) {
      await yieldIfDue();
      for (const { clusterId, embedding } of faces) {
        const vector = modelVersion === FACE_MODEL_VERSION ? decodeEmbedding(embedding) : null;
        if (clusterId) index.addFace(clusterId, contentHash, vector);
      }
    }
    scans = await listScanPage(database, scans.at(-1)!.contentHash, SCANS_PER_PAGE);
  }
  return index;
}

async function assignClusters(index: ClusterIndex, contentHash: string, faces: Face[]): Promise<Face[]> {
  const unassignedFaces = faces.filter(({ clusterId }) => clusterId === null);
  const embeddings = unassignedFaces.map(({ embedding }) => decodeEmbedding(embedding));
  const clusterIds = new Map(zip(unassignedFaces, await index.assignFaces(contentHash, embeddings)));
  return faces.map((face) => ({ ...face, clusterId: clusterIds.get(face) ?? face.clusterId }));
}

function createScanWrite(scan: BatchedScan, previousScan: BatchedScan | undefined): Write {
  return async (transaction) => {
    await writeScans(transaction, [scan]);
    await markBatchesChanged(transaction, previousScan ? [previousScan, scan] : [scan]);
  };
}

export function createClusterer(context: AccountContext): Clusterer {
  const { database } = context;
  let cache: { index: ClusterIndex; revision: number | undefined } | null = null;

  /** `plan` changes the index, and returns the matching write. It runs again if a user or an import came between. */
  async function commitWrite(plan: (index: ClusterIndex) => Promise<Write | null>): Promise<void> {
    for (;;) {
      const revision = await clusterRevision.get(database);
      const index = cache && cache.revision === revision ? cache.index : await loadClusterIndex(context);
      // After a failure, the index can hold a change that the tables lack.
      cache = null;
      const write = await plan(index);
      const isCommitted = await database.transaction(async (transaction) => {
        if ((await clusterRevision.get(transaction)) !== revision) return false;
        await write?.(transaction);
        return true;
      });
      if (isCommitted) {
        cache = { index, revision };
        return;
      }
    }
  }

  return {
    addScan: ({ contentHash, batchId }, foundFaces) =>
      commitWrite(async (index) => {
        const [previousScan] = await listScans(database, [contentHash]);
        if (previousScan && previousScan.modelVersion >= FACE_MODEL_VERSION) return null;
        // A face that an earlier model found keeps its cluster, and with it the name.
        const knownFaces = foundFaces.map((face) => {
          const clusterId =
            previousScan?.faces.find(({ box }) => isSameFace(box, face.box))?.clusterId ?? null;
          if (clusterId) index.addFace(clusterId, contentHash, decodeEmbedding(face.embedding));
          return { ...face, clusterId };
        });
        const faces = await assignClusters(index, contentHash, knownFaces);
        const scan = { contentHash, batchId, modelVersion: FACE_MODEL_VERSION, editCount: 0, faces };
        return createScanWrite(scan, previousScan);
      }),

    async reassignNextPhoto() {
      const contentHash = await findHashWithUnassignedFace(database);
      if (contentHash === undefined) return false;
      await commitWrite(async (index) => {
        const [scan] = await listScans(database, [contentHash]);
        if (!scan) return null;
        const faces = await assignClusters(index, contentHash, scan.faces);
        return createScanWrite({ ...scan, editCount: scan.editCount + 1, faces }, scan);
      });
      return true;
    },

    async checkNextCluster() {
      const clusterId = await findChangedClusterId(database);
      if (clusterId === undefined) return false;
      await commitWrite(async (index) => {
        const similarId = await index.mergeNearest(clusterId);
        return async (transaction) => {
          // A merge moves the centroid, so the cluster stays queued.
          if (similarId === null) return markClusterChecked(transaction, clusterId);
          await updateClusterRecord(transaction, clusterId, { similarIds: [similarId] });
          await rebuildClusterPeople(transaction);
        };
      });
      return true;
    },
  };
}
