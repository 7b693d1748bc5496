import { getStoredVersions, writeMirrorRows, type MirrorRows } from '@/database/items/mirrorWrites';
import type { FeedPage } from '@/lib/api/generated';
import { hasErrorCode, throwIfAborted } from '@/lib/errors/appError';
import { createTimeSlicer } from '@/lib/time/timers';
import type { AccountContext } from '@/services/account/accountContext';

import { decryptCluster, decryptFolder, decryptItem } from './decryptRows';

async function decryptPage(context: AccountContext, page: FeedPage): Promise<MirrorRows> {
  const ids = [...page.items, ...page.folders, ...page.faceClusters].map((row) => row.id);
  const storedVersions = await getStoredVersions(context.database, ids);
  const yieldIfDue = createTimeSlicer(context.platform.clock);
  const rejectedRows: MirrorRows['rejectedRows'] = [];

  // One forged or unreadable row must not hide the rows after it.
  async function decryptRows<Encrypted extends { id: string; version: number }, Decrypted>(
    rows: Encrypted[],
    decryptRow: (context: AccountContext, row: Encrypted) => Promise<Decrypted>,
  ): Promise<Decrypted[]> {
    const decryptedRows: Decrypted[] = [];
    for (const row of rows) {
      await yieldIfDue();
      if (row.version < (storedVersions.get(row.id) ?? 0)) {
        rejectedRows.push({ id: row.id, errorCode: 'integrity_failure' });
        continue;
      }
      try {
        decryptedRows.push(await decryptRow(context, row));
      } catch (error) {
        if (!hasErrorCode(error, 'integrity_failure', 'unsupported_format')) throw error;
        rejectedRows.push({ id: row.id, errorCode: error.code });
      }
    }
    return decryptedRows;
  }

  return {
    items: await decryptRows(page.items, decryptItem),
    folders: await decryptRows(page.folders, decryptFolder),
    faceClusters: await decryptRows(page.faceClusters, decryptCluster),
    tombstones: [
      ...page.purgedItems,
      ...page.purgedFolders.map((row) => ({ ...row, kind: null, contentHash: null })),
    ],
    rejectedRows,
  };
}

/** Decrypts `page` into the mirror, and notifies the topics that it changes. */
export async function applyFeedPage(context: AccountContext, page: FeedPage): Promise<void> {
  const rows = await decryptPage(context, page);
  throwIfAborted(context.signal);
  await writeMirrorRows(context.database, rows, page);

  const itemRows = [...rows.items, ...rows.tombstones];
  if (itemRows.length > 0) context.changes.notify('items');
  if (rows.folders.length > 0 || itemRows.some(({ kind }) => kind === 'file' || kind === null)) {
    context.changes.notify('files');
  }
  if (rows.faceClusters.length > 0) context.changes.notify('people');
}
