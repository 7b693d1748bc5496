import { recordReadResults, upsertScannedRows } from '@/database/localItems/scanQueries';
import type { Item } from '@/database/schema/items';
import { toAppError } from '@/lib/errors/appError';
import { toMediaKind } from '@/lib/jobs/categories';
import type { AccountContext } from '@/services/account/accountContext';
import { toScannedItem } from '@/services/backup/mediaScanner';
import { toScannedRow } from '@/services/jobs/scanLibrary';

/** Adds a verified download to the library, and indexes the new asset so that no job transfers it again. */
export async function saveToLibrary(
  { platform, database }: AccountContext,
  item: Item,
  fileUri: string,
): Promise<void> {
  const kind = toMediaKind(item.kind);
  const asset = await platform.mediaLibrary.saveAsset(fileUri, kind).catch((error: unknown) => {
    throw toAppError(error, 'save_failed');
  });
  const row = toScannedRow(toScannedItem(asset));
  const { contentHash, sizeBytes } = item;
  await database.transaction(async (transaction) => {
    await upsertScannedRows(transaction, kind, [row]);
    await recordReadResults(transaction, kind, [
      { localId: row.localId, fingerprint: row.fingerprint, contentHash, sizeBytes },
    ]);
  });
}
