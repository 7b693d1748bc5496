import { union } from 'es-toolkit';
import { z } from 'zod';

function defineEditSchema<Value extends z.ZodType>(value: Value) {
  return z.object({ value, editedAtMs: z.number() });
}

/** A user's choice. Of two choices for one field, the later one wins. */
export interface Edit<Value> {
  value: Value;
  editedAtMs: number;
}

const faceSchema = z.object({
  /** In fractions of the photo's width and height. */
  box: z.object({ left: z.number(), top: z.number(), width: z.number(), height: z.number() }),
  embedding: z.string(),
  /** Null from "Not this person" until the indexer assigns the face again. */
  clusterId: z.string().nullable(),
});

/** What a device found in one photo. A scan without faces spares other devices the work too. */
const scanSchema = z.object({
  contentHash: z.string(),
  modelVersion: z.int(),
  /** How often a face has changed its cluster since the scan. */
  editCount: z.int(),
  faces: z.array(faceSchema),
});

/** The decisions about one cluster. A cluster without any has no record. */
const clusterRecordSchema = z.object({
  label: defineEditSchema(z.string().nullable()).nullable(),
  isHidden: defineEditSchema(z.boolean()).nullable(),
  /** By the other cluster's id: true after the user merged the two, false after an undo. */
  manualMerges: z.record(z.string(), defineEditSchema(z.boolean())),
  /** The clusters that the merge pass joined to this one. */
  similarIds: z.array(z.string()),
  /** The photos for which the user said "Not this person". */
  rejectedHashes: z.array(z.string()),
  /** Stands for the faces while the cluster has none, as when another device's scans replaced them. */
  centroid: defineEditSchema(z.object({ embedding: z.string(), modelVersion: z.int() })).nullable(),
});

/** The plaintext of `encClusterCipher`. The row's id is the batch's or the cluster's. */
export const facePayloadSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('scans'), scans: z.array(scanSchema) }),
  z.object({ type: z.literal('cluster'), record: clusterRecordSchema }),
]);

export type Face = z.infer<typeof faceSchema>;
export type Scan = z.infer<typeof scanSchema>;
export type BatchedScan = Scan & { batchId: string };
export type ClusterRecord = z.infer<typeof clusterRecordSchema>;
export type FacePayload = z.infer<typeof facePayloadSchema>;

export const EMPTY_CLUSTER_RECORD: ClusterRecord = {
  label: null,
  isHidden: null,
  manualMerges: {},
  similarIds: [],
  rejectedHashes: [],
  centroid: null,
};

/** Returns whether `scan` replaces `other`, a scan of the same photo. Every device decides alike. */
export function isPreferredScan(scan: BatchedScan, other: BatchedScan): boolean {
  if (scan.modelVersion !== other.modelVersion) return scan.modelVersion > other.modelVersion;
  if (scan.editCount !== other.editCount) return scan.editCount > other.editCount;
  return scan.batchId > other.batchId;
}

export function getLaterEdit<Value>(
  first: Edit<Value> | null,
  second: Edit<Value> | null,
): Edit<Value> | null {
  if (!first || !second) return first ?? second;
  if (first.editedAtMs !== second.editedAtMs) return first.editedAtMs > second.editedAtMs ? first : second;
  return JSON.stringify(first.value) > JSON.stringify(second.value) ? first : second;
}

/** The result does not depend on the order of merges, so all devices converge. */
export function mergeClusterRecords(first: ClusterRecord, second: ClusterRecord): ClusterRecord {
  const manualMerges = { ...first.manualMerges };
  for (const [id, edit] of Object.entries(second.manualMerges)) {
    manualMerges[id] = getLaterEdit(manualMerges[id] ?? null, edit) ?? edit;
  }
  return {
    label: getLaterEdit(first.label, second.label),
    isHidden: getLaterEdit(first.isHidden, second.isHidden),
    manualMerges,
    similarIds: union(first.similarIds, second.similarIds).sort(),
    rejectedHashes: union(first.rejectedHashes, second.rejectedHashes).sort(),
    centroid: getLaterEdit(first.centroid, second.centroid),
  };
}

/** Returns a time after every edit in `records`, even if this phone's clock is behind another's. */
export function getNextEditTimeMs(records: ClusterRecord[], nowMs: number): number {
  const edits = records.flatMap(({ label, isHidden, manualMerges }) => [
    label,
    isHidden,
    ...Object.values(manualMerges),
  ]);
  return Math.max(nowMs, ...edits.map((edit) => (edit?.editedAtMs ?? 0) + 1));
}
