import { chunk, omit, zip } from 'es-toolkit';

import type { QueryExecutor } from '@/database/database';
import { getClusterRecords } from '@/database/faces/clusterQueries';
import { listBatchScans } from '@/database/faces/scanQueries';
import { listChangedRows, markRowSynced, type FaceSyncRow } from '@/database/faces/syncRowQueries';
import { writeFaceClusters, type FaceClusterWrite } from '@/lib/api/generated';
import { encryptFaceCluster } from '@/lib/crypto/accountMessages';
import { AppError } from '@/lib/errors/appError';
import type { FacePayload } from '@/lib/faces/faceRecords';
import type { AccountContext } from '@/services/account/accountContext';

const ROWS_PER_REQUEST = 20;

async function readPayload(executor: QueryExecutor, id: string): Promise<FacePayload> {
  const record = (await getClusterRecords(executor, [id])).get(id);
  if (record) return { type: 'cluster', record };
  const scans = await listBatchScans(executor, id);
  return { type: 'scans', scans: scans.map((scan) => omit(scan, ['batchId'])) };
}

async function createEntry(
  context: AccountContext,
  { id, syncedVersion }: FaceSyncRow,
): Promise<FaceClusterWrite> {
  const payload = await context.database.transaction((transaction) => readPayload(transaction, id));
  const binding = { id, version: syncedVersion + 1 };
  const encClusterCipher = await encryptFaceCluster(context.platform.cipher, context.keys, binding, payload);
  return { id, baseVersion: syncedVersion, encClusterCipher };
}

/** Sends every changed row. If the server refuses any, rejects with its code after the others are sent. */
export async function pushFaceRows(context: AccountContext): Promise<void> {
  const { api, database, signal } = context;
  let refusal: AppError | null = null;
  for (const rows of chunk(await listChangedRows(database), ROWS_PER_REQUEST)) {
    const entries = [];
    for (const row of rows) entries.push(await createEntry(context, row));
    const { results } = await writeFaceClusters({ client: api, body: { entries }, signal });
    for (const [{ id, syncedVersion, pendingChangeCount }, { error }] of zip(rows, results)) {
      if (error) refusal = new AppError(error.code, `The server refused face row id=${id}`);
      else await markRowSynced(database, id, syncedVersion + 1, pendingChangeCount);
    }
  }
  if (refusal) throw refusal;
}
