import { recordReadResults, type LocalItem } from '@/database/localItems/scanQueries';
import { toMediaKind } from '@/lib/jobs/categories';
import type { AccountContext } from '@/services/account/accountContext';
import { toMediaAsset } from '@/services/backup/mediaScanner';
import { readAsset } from '@/services/backup/readAsset';

import { isStoredInPart } from './freeSpaceCandidates';

/** Returns whether the asset on the phone still has exactly the content that the index records. */
export async function hasSameBytes(
  context: AccountContext,
  row: LocalItem,
  signal: AbortSignal,
): Promise<boolean> {
  const kind = toMediaKind(row.category);
  const [result] = await Promise.allSettled([readAsset(context, toMediaAsset(kind, row), { signal })]);
  if (result.status === 'rejected') return false;
  const { main, livePhotoVideo, details, release } = result.value;
  await release();
  const { contentHash } = main.content;
  const pairedContentHash = livePhotoVideo?.content.contentHash ?? null;
  if (contentHash === row.contentHash && pairedContentHash === row.pairedContentHash)
    return !isStoredInPart(row, details);
  // The bytes changed without a new fingerprint. With their hash in the index, the next backup uploads them.
  const { localId, fingerprint } = row;
  await recordReadResults(context.database, kind, [{ localId, fingerprint, contentHash, pairedContentHash }]);
  return false;
}
