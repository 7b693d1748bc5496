import { replaceRows } from '@/database/bulkQueries';
import {
  getRestoredRecordsById,
  listRecordHashes,
  removeUnusedRecords,
} from '@/database/records/recordContents';
import { records, restoredRecords, type RecordRow, type RestoredRecord } from '@/database/schema/records';
import { encodeUtf8 } from '@/lib/bytes/encoding';
import { parseEventTime } from '@/lib/calendars/eventTime';
import { throwIfAborted } from '@/lib/errors/appError';
import type { ErrorCode } from '@/lib/errors/errorCodes';
import { createTimeSlicer } from '@/lib/time/timers';
import { i18n } from '@/locales';
import type { AccountContext } from '@/services/account/accountContext';
import type { ScannedItem } from '@/services/jobs/categoryHandler';
import { hashBytes, type HashedContent } from '@/services/transfer/hashContent';

import { createRecordRow, type RecordType } from './recordType';

const ERROR_FINGERPRINT_PREFIX = 'error:';
const MAX_BUFFERED_CHARACTERS = 200_000;

/** A record's fingerprint is its content hash, or else names the reason why it could not be read. */
export function getScanErrorCode(fingerprint: string): ErrorCode | undefined {
  if (!fingerprint.startsWith(ERROR_FINGERPRINT_PREFIX)) return undefined;
  return fingerprint.slice(ERROR_FINGERPRINT_PREFIX.length) as ErrorCode;
}

export function hashRecordJson(context: AccountContext, json: string): Promise<HashedContent> {
  return hashBytes(context, encodeUtf8(json));
}

/** Lists the phone's records, and puts each new content into the index, from which a backup uploads it. */
export async function scanRecords<Content>(
  context: AccountContext,
  type: RecordType<Content>,
  signal: AbortSignal,
): Promise<ScannedItem[]> {
  const { database, platform } = context;
  const indexedHashes = await listRecordHashes(database, type.kind);
  const restoredById = await getRestoredRecordsById(database, type.kind);
  const yieldIfDue = createTimeSlicer(platform.clock);
  const scannedItems: ScannedItem[] = [];
  const bufferedRows: RecordRow[] = [];
  let bufferedCharacters = 0;

  await type.readAll(platform, signal, async (record) => {
    await yieldIfDue();
    throwIfAborted(signal);
    const { localId } = record;
    if ('error' in record) {
      const name = record.name || i18n.t('records.unreadableName');
      scannedItems.push({ localId, name, fingerprint: ERROR_FINGERPRINT_PREFIX + record.error.code });
      return;
    }

    const json = JSON.stringify(record.content);
    const { contentHash, sizeBytes } = await hashRecordJson(context, json);
    const restored = restoredById.get(localId);
    const fingerprint = restored?.readBackHash === contentHash ? restored.originalHash : contentHash;
    const { title, detail, start } = type.summarize(record.content);
    scannedItems.push({
      localId,
      fingerprint,
      name: title,
      detail,
      sizeBytes,
      dateMs: start ? parseEventTime(start) : null,
    });

    if (fingerprint !== contentHash || indexedHashes.has(contentHash)) return;
    bufferedRows.push(createRecordRow(type, contentHash, record.content, json));
    bufferedCharacters += json.length;
    if (bufferedCharacters < MAX_BUFFERED_CHARACTERS) return;
    bufferedCharacters = 0;
    await replaceRows(database, records, bufferedRows.splice(0));
  });

  await replaceRows(database, records, bufferedRows);
  await removeUnusedRecords(
    database,
    type.kind,
    scannedItems.map(({ fingerprint }) => fingerprint),
  );
  return scannedItems;
}

/** Records how the phone returns the records that a restore has just created. See `restoredRecords`. */
export async function rememberRestoredRecords<Content>(
  context: AccountContext,
  type: RecordType<Content>,
  restore: { originalHashesById: Map<string, string>; previousIds?: Set<string>; signal: AbortSignal },
): Promise<void> {
  const { originalHashesById, signal } = restore;
  if (originalHashesById.size === 0) return;
  const unseenIds = new Set(restore.previousIds);
  const yieldIfDue = createTimeSlicer(context.platform.clock);
  const rows: RestoredRecord[] = [];
  await type.readAll(context.platform, signal, async (record) => {
    await yieldIfDue();
    throwIfAborted(signal);
    const { localId } = record;
    const originalHash = originalHashesById.get(localId);
    if (unseenIds.delete(localId) || originalHash === undefined || !('content' in record)) return;
    const { contentHash } = await hashRecordJson(context, JSON.stringify(record.content));
    if (contentHash !== originalHash)
      rows.push({ kind: type.kind, localId, readBackHash: contentHash, originalHash });
  });
  // Android merges similar contacts. A vanished one may now be part of a restored one, which then needs a backup of its own.
  if (unseenIds.size === 0) await replaceRows(context.database, restoredRecords, rows);
}
