import { groupBy } from 'es-toolkit';

import type { QueryExecutor } from '@/database/database';
import {
  getClusterRecords,
  incrementClusterRevision,
  listPersonClusterIds,
  rebuildClusterPeople,
} from '@/database/faces/clusterQueries';
import { findPerson, listPersonFaces } from '@/database/faces/personQueries';
import { listClusterEmbeddings } from '@/database/faces/scanQueries';
import {
  addVector,
  decodeEmbedding,
  EMBEDDING_LENGTH,
  encodeEmbedding,
  FACE_MODEL_VERSION,
} from '@/lib/faces/embedding';
import { getNextEditTimeMs, type ClusterRecord, type Edit } from '@/lib/faces/faceRecords';
import { normalizePersonName } from '@/lib/faces/personName';
import type { AccountContext } from '@/services/account/accountContext';

import { updateClusterRecord } from './clusterWrites';
import { detachRejectedFaces } from './scanWrites';

const CENTROID_SAMPLE_COUNT = 32;

interface Editor {
  transaction: QueryExecutor;
  createEdit: <Value>(value: Value) => Edit<Value>;
  updateCluster: (clusterId: string, changes: Partial<ClusterRecord>) => Promise<void>;
}

async function computeCentroid(executor: QueryExecutor, clusterId: string): Promise<string | null> {
  const embeddings = await listClusterEmbeddings(executor, clusterId, CENTROID_SAMPLE_COUNT);
  const sum = new Float32Array(EMBEDDING_LENGTH);
  for (const embedding of embeddings) addVector(sum, decodeEmbedding(embedding));
  return embeddings.length > 0 ? encodeEmbedding(sum) : null;
}

/** Edits apply locally at once, also offline. The sync then sends them. */
async function runEdit(context: AccountContext, applyEdit: (editor: Editor) => Promise<void>): Promise<void> {
  await context.database.transaction(async (transaction) => {
    const records = await getClusterRecords(transaction);
    const editedAtMs = getNextEditTimeMs([...records.values()], context.platform.clock.getTimeMs());
    const createEdit: Editor['createEdit'] = (value) => ({ value, editedAtMs });
    const updateCluster: Editor['updateCluster'] = async (clusterId, changes) => {
      const embedding = await computeCentroid(transaction, clusterId);
      const centroid = embedding ? createEdit({ embedding, modelVersion: FACE_MODEL_VERSION }) : null;
      await updateClusterRecord(transaction, clusterId, { ...changes, centroid });
    };
    await applyEdit({ transaction, createEdit, updateCluster });
    await rebuildClusterPeople(transaction);
    await incrementClusterRevision(transaction);
  });
  context.changes.notify('people');
}

async function updatePerson(
  editor: Editor,
  personId: string,
  changes: Partial<ClusterRecord>,
): Promise<void> {
  for (const id of await listPersonClusterIds(editor.transaction, personId))
    await editor.updateCluster(id, changes);
}

/** A blank `name` removes the label. */
export function renamePerson(context: AccountContext, personId: string, name: string): Promise<void> {
  return runEdit(context, (editor) =>
    updatePerson(editor, personId, { label: editor.createEdit(normalizePersonName(name)) }),
  );
}

export function setPersonHidden(context: AccountContext, personId: string, isHidden: boolean): Promise<void> {
  return runEdit(context, (editor) =>
    updatePerson(editor, personId, { isHidden: editor.createEdit(isHidden) }),
  );
}

/** The merged person has the target's name, or the source's if the target has none. */
export function mergePeople(context: AccountContext, sourceId: string, targetId: string): Promise<void> {
  return runEdit(context, async (editor) => {
    const { transaction, createEdit, updateCluster } = editor;
    const source = await findPerson(transaction, sourceId);
    const target = await findPerson(transaction, targetId);
    // The later label wins. Renewing only its owner's records leaves the other's intact for an undo.
    const labelOwner = target?.label ? target : source;
    if (labelOwner?.label) await updatePerson(editor, labelOwner.id, { label: createEdit(labelOwner.label) });
    await updateCluster(targetId, { isHidden: createEdit(target?.isHidden ?? false) });
    await updateCluster(sourceId, { manualMerges: { [targetId]: createEdit(true) } });
  });
}

/** Also keeps the merge pass from joining the two. */
export function undoMerge(context: AccountContext, sourceId: string, targetId: string): Promise<void> {
  return runEdit(context, ({ createEdit, updateCluster }) =>
    updateCluster(sourceId, { manualMerges: { [targetId]: createEdit(false) } }),
  );
}

/** "Not this person": the photos leave the person, and neither indexing nor the merge pass returns them. */
export function rejectPhotos(context: AccountContext, personId: string, itemIds: string[]): Promise<void> {
  return runEdit(context, async ({ transaction, updateCluster }) => {
    const faces = await listPersonFaces(transaction, personId, itemIds);
    for (const [clusterId, clusterFaces] of Object.entries(groupBy(faces, (face) => face.clusterId))) {
      await updateCluster(clusterId, { rejectedHashes: clusterFaces.map(({ contentHash }) => contentHash) });
    }
    await detachRejectedFaces(transaction);
  });
}
