import {
  getStoredVersions,
  writeMirrorRows,
  type MirrorRows,
  type RowVersion,
  type VersionedTable,
} from '@/database/items/mirrorWrites';
import { faceClusters, folders, items, type ItemKind } from '@/database/schema/items';
import type { FeedPage } from '@/lib/api/generated';
import { hasErrorCode, throwIfAborted } from '@/lib/errors/appError';
import { createTimeSlicer } from '@/lib/time/timers';
import type { AccountContext } from '@/services/account/accountContext';

import { decryptCluster, decryptFolder, decryptItem } from './decryptRows';

/** A write that lost a conflict is validly encrypted too, under the same version as the winner. */
function isRollback(row: RowVersion, stored: RowVersion | undefined): boolean {
  if (!stored) return false;
  return row.version === stored.version
    ? row.contentHash !== stored.contentHash
    : row.version < stored.version;
}

async function decryptPage(context: AccountContext, page: FeedPage): Promise<MirrorRows> {
  const yieldIfDue = createTimeSlicer(context.platform.clock);
  const rejectedRows: MirrorRows['rejectedRows'] = [];

  // One forged or unreadable row must not hide the rows after it.
  async function decryptRows<Encrypted extends RowVersion & { kind?: ItemKind }, Decrypted>(
    table: VersionedTable,
    rows: Encrypted[],
    decryptRow: (context: AccountContext, row: Encrypted) => Promise<Decrypted>,
  ): Promise<Decrypted[]> {
    const storedVersions = await getStoredVersions(context.database, table, rows);
    const decryptedRows: Decrypted[] = [];
    for (const row of rows) {
      await yieldIfDue();
      if (isRollback(row, storedVersions.get(row.id))) {
        rejectedRows.push({ id: row.id, kind: row.kind ?? null, errorCode: 'integrity_failure' });
        continue;
      }
      try {
        decryptedRows.push(await decryptRow(context, row));
        storedVersions.set(row.id, row);
      } catch (error) {
        if (!hasErrorCode(error, 'integrity_failure', 'unsupported_format')) throw error;
        rejectedRows.push({ id: row.id, kind: row.kind ?? null, errorCode: error.code });
      }
    }
    return decryptedRows;
  }

  return {
    items: await decryptRows(items, page.items, decryptItem),
    folders: await decryptRows(folders, page.folders, decryptFolder),
    faceClusters: await decryptRows(faceClusters, page.faceClusters, decryptCluster),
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
  if (itemRows.length > 0 || rows.rejectedRows.length > 0) context.changes.notify('items');
  if (rows.folders.length > 0 || itemRows.some(({ kind }) => kind === 'file' || kind === null)) {
    context.changes.notify('files');
  }
  if (rows.faceClusters.length > 0) context.changes.notify('people');
}
