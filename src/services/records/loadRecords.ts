import { Mutex } from 'async-mutex';
import { chunk, partition, sumBy, uniqBy } from 'es-toolkit';

import { replaceRows } from '@/database/bulkQueries';
import { getRecordJsonByHash } from '@/database/records/recordContents';
import type { Item } from '@/database/schema/items';
import { records, type RecordRow } from '@/database/schema/records';
import { concatBytes } from '@/lib/bytes/concatBytes';
import { decodeUtf8 } from '@/lib/bytes/encoding';
import { PART_BYTES } from '@/lib/crypto/contentLayout';
import { AppError, toAppError } from '@/lib/errors/appError';
import { createTimeSlicer } from '@/lib/time/timers';
import type { AccountContext } from '@/services/account/accountContext';
import { downloadContent } from '@/services/transfer/downloadContent';
import { downloadSmallContents } from '@/services/transfer/downloadSmallContents';
import { isInterruption, type TransferOptions } from '@/services/transfer/transferOptions';

import { createRecordRow, type RecordType } from './recordType';

/** Bounds the records that are in memory at once, which matters when contacts have photos. */
const MAX_GROUP_BYTES = 2 * PART_BYTES;
const MAX_GROUP_COUNT = 5_000;
const ROWS_PER_WRITE = 500;

/** A restore and the indexer want the same content at the same time, and only the first downloads it. */
const mutexesByContext = new WeakMap<AccountContext, Mutex>();

/** Splits `entries` in order into groups that fit into memory, and into one call of `uploadItems`. */
export function splitIntoGroups<Entry extends { sizeBytes: number | null }>(entries: Entry[]): Entry[][] {
  const totalBytes = sumBy(entries, ({ sizeBytes }) => sizeBytes ?? 0);
  if (entries.length <= 1 || (entries.length <= MAX_GROUP_COUNT && totalBytes <= MAX_GROUP_BYTES)) {
    return entries.length === 0 ? [] : [entries];
  }
  return chunk(entries, Math.min(MAX_GROUP_COUNT, Math.ceil(entries.length / 2))).flatMap(splitIntoGroups);
}

async function downloadLargeContent(
  context: AccountContext,
  item: Item,
  options: TransferOptions,
): Promise<Uint8Array[] | AppError> {
  const segments: Uint8Array[] = [];
  try {
    await downloadContent(context, item, async ({ plaintext }) => void segments.push(plaintext), options);
    return segments;
  } catch (error) {
    if (isInterruption(error)) throw error;
    return toAppError(error);
  }
}

async function downloadAll(
  context: AccountContext,
  items: Item[],
  options: TransferOptions,
): Promise<[Item, Uint8Array[] | AppError][]> {
  const [largeItems, smallItems] = partition(items, ({ sizeBytes }) => sizeBytes > PART_BYTES);
  const smallResults = await downloadSmallContents(context, smallItems, options);
  const results = smallItems.map((item, index): [Item, Uint8Array[] | AppError] => [
    item,
    smallResults[index]!,
  ]);
  for (const item of largeItems) results.push([item, await downloadLargeContent(context, item, options)]);
  return results;
}

function decodeRecord<Content>(type: RecordType<Content>, json: string): Content | AppError {
  try {
    return type.decode(json);
  } catch (error) {
    // The error of JSON.parse quotes the content.
    return error instanceof AppError ? error : new AppError('malformed_record', 'The record is not JSON');
  }
}

/**
 * Returns the content of each item from the index, which first downloads what it lacks. An item that
 * cannot be read has an error in place of its content. Rejects on an interruption.
 */
export async function loadRecords<Content>(
  context: AccountContext,
  type: RecordType<Content>,
  items: Item[],
  options: TransferOptions,
): Promise<(item: Item) => Content | AppError> {
  const { database } = context;
  const contentsByHash = new Map<string, Content | AppError>();
  const yieldIfDue = createTimeSlicer(context.platform.clock);

  async function readIndex(): Promise<Item[]> {
    const listUnread = (): Item[] => items.filter(({ contentHash }) => !contentsByHash.has(contentHash));
    for (const batch of chunk(listUnread(), ROWS_PER_WRITE)) {
      for (const [contentHash, json] of await getRecordJsonByHash(
        database,
        batch.map((item) => item.contentHash),
      )) {
        await yieldIfDue();
        contentsByHash.set(contentHash, decodeRecord(type, json));
      }
    }
    return uniqBy(listUnread(), ({ contentHash }) => contentHash);
  }

  async function downloadMissing(): Promise<void> {
    for (const batch of chunk(await downloadAll(context, await readIndex(), options), ROWS_PER_WRITE)) {
      const rows: RecordRow[] = [];
      for (const [{ contentHash }, segments] of batch) {
        await yieldIfDue();
        const json = segments instanceof AppError ? '' : decodeUtf8(concatBytes(segments));
        const content = segments instanceof AppError ? segments : decodeRecord(type, json);
        contentsByHash.set(contentHash, content);
        if (!(content instanceof AppError)) rows.push(createRecordRow(type, contentHash, content, json));
      }
      await replaceRows(database, records, rows);
      if (rows.length > 0) context.changes.notify('records');
    }
  }

  if ((await readIndex()).length > 0) {
    const mutex = mutexesByContext.get(context) ?? new Mutex();
    mutexesByContext.set(context, mutex);
    await mutex.runExclusive(downloadMissing);
  }
  return ({ id, contentHash }) =>
    contentsByHash.get(contentHash) ?? new AppError('unknown', `Item ${id} was not loaded`);
}
