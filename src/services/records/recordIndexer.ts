import { sumBy } from 'es-toolkit';

import { listUnindexedItems } from '@/database/records/recordItems';
import { AppError } from '@/lib/errors/appError';
import { createSerialTask } from '@/lib/time/serialTask';
import type { Unsubscribe } from '@/platform/clock';
import type { AccountContext } from '@/services/account/accountContext';
import { isInterruption } from '@/services/transfer/transferOptions';

import { contactType } from './contactType';
import { eventType } from './eventType';
import { loadRecords, splitIntoGroups } from './loadRecords';
import type { RecordType } from './recordType';

/** More than this, which means contact photos, is downloaded unasked only on Wi-Fi. */
const MAX_CELLULAR_BYTES = 5_000_000;

/** Downloads the account's contacts and events into the index, so that they can be read offline. */
export interface RecordIndexer {
  /** Downloads what the index lacks, on any network. */
  refresh(): Promise<void>;
  start(): void;
  stop(): Promise<void>;
}

export function createRecordIndexer(context: AccountContext): RecordIndexer {
  const { changes, database, platform, signal } = context;
  /** Content that is damaged or in a newer format. Only `refresh` tries it again. */
  const unreadableHashes = new Set<string>();
  let unsubscribers: Unsubscribe[] = [];

  async function indexRecords<Content>(type: RecordType<Content>, maxBytes: number): Promise<void> {
    const items = (await listUnindexedItems(database, type.kind)).filter(
      ({ contentHash }) => !unreadableHashes.has(contentHash),
    );
    if (sumBy(items, ({ sizeBytes }) => sizeBytes) > maxBytes) return;
    for (const group of splitIntoGroups(items)) {
      const getContent = await loadRecords(context, type, group, { signal, retry: false });
      for (const item of group)
        if (getContent(item) instanceof AppError) unreadableHashes.add(item.contentHash);
    }
  }

  async function indexAll(maxBytes: number): Promise<void> {
    await indexRecords(eventType, maxBytes);
    await indexRecords(contactType, maxBytes);
  }

  const refreshTask = createSerialTask(() => {
    unreadableHashes.clear();
    return indexAll(Infinity);
  });
  const automaticTask = createSerialTask(async () => {
    const connectionType = await platform.network.getConnectionType();
    if (connectionType === 'none' || signal.aborted) return;
    await indexAll(connectionType === 'wifi' ? Infinity : MAX_CELLULAR_BYTES);
  });

  function scheduleIndexing(): void {
    automaticTask.run().catch((error: unknown) => {
      // The next change of the feed or the network tries again.
      if (!isInterruption(error)) platform.reportError(error);
    });
  }

  return {
    refresh: refreshTask.run,
    start() {
      unsubscribers = [
        changes.subscribe((topic) => topic === 'items' && scheduleIndexing()),
        platform.network.addChangeListener(scheduleIndexing),
      ];
      scheduleIndexing();
    },
    async stop() {
      for (const unsubscribe of unsubscribers) unsubscribe();
      await Promise.all([refreshTask.waitUntilIdle(), automaticTask.waitUntilIdle()]);
    },
  };
}
