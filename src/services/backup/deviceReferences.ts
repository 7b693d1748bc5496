import { chunk, keyBy, uniqBy } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';

import { listUnreferencedMedia } from '@/database/localItems/backupQueries';
import { listMediaItemsByContent } from '@/database/localItems/storedItemQueries';
import { pullFeed, type JobExecution } from '@/services/jobs/jobExecution';
import { isInterruption } from '@/services/transfer/transferOptions';
import { uploadItems } from '@/services/transfer/uploadItems';
import type { ItemUpload } from '@/services/transfer/uploadTypes';

const REFERENCES_PER_CALL = 500;

/**
 * Adds an item of this device for each restored photo and video, without reading it. Otherwise a
 * later restore from this device would leave out everything that it inherited from its predecessor.
 */
export async function addDeviceReferences(execution: JobExecution): Promise<void> {
  const { context, transferOptions } = execution;
  const rows = uniqBy(
    await listUnreferencedMedia(context.database, context.deviceId),
    (row) => row.contentHash,
  );
  for (const batch of chunk(rows, REFERENCES_PER_CALL)) {
    const storedItems = await listMediaItemsByContent(
      context.database,
      batch.map((row) => row.contentHash),
    );
    const itemsByHash = keyBy(
      storedItems.filter((item) => item.deletedAtMs === null),
      (item) => item.contentHash,
    );
    const uploads = batch.flatMap(({ contentHash, localId }): ItemUpload[] => {
      const item = itemsByHash[contentHash];
      if (!item) return [];
      const metadata = { ...item.metadata, sourceLocalId: localId };
      return [
        {
          id: createUuid(),
          kind: item.kind,
          baseVersion: 0,
          name: item.name,
          metadata,
          content: item,
          skipIfDeleted: true,
        },
      ];
    });
    // After any other failure the content is still stored, and the next backup tries again.
    for (const result of await uploadItems(context, uploads, transferOptions)) {
      if (result.status === 'failed' && isInterruption(result.error)) throw result.error;
    }
  }
  if (rows.length > 0) await pullFeed(execution);
}
