import { findContentOnPhone, listUnreadLocalItems } from '@/database/localItems/restoreQueries';
import { recordReadResults, type LocalItem } from '@/database/localItems/scanQueries';
import type { Item } from '@/database/schema/items';
import { toMediaKind } from '@/lib/jobs/categories';
import { createCandidateSearch } from '@/lib/media/duplicateCandidates';
import type { MediaKind } from '@/platform/mediaLibrary';
import type { AccountContext } from '@/services/account/accountContext';
import { measureSizes } from '@/services/backup/measureSizes';
import { toMediaAsset } from '@/services/backup/mediaScanner';
import { readAsset } from '@/services/backup/readAsset';
import type { CrashGuard } from '@/services/jobs/crashGuard';
import { isInterruption, type TransferOptions } from '@/services/transfer/transferOptions';

/** Returns a test for whether the phone's library holds an item's bytes. It reads only likely matches, each once. */
export async function createDuplicateFinder(
  context: AccountContext,
  options: TransferOptions,
  guardAgainstCrash: CrashGuard,
): Promise<(item: Item) => Promise<boolean>> {
  const { database } = context;
  await measureSizes(context, options.signal);
  const findCandidates = {
    photo: createCandidateSearch(await listUnreadLocalItems(database, 'photo')),
    video: createCandidateSearch(await listUnreadLocalItems(database, 'video')),
  };
  const readsByLocalId = new Map<string, Promise<void>>();

  async function hashCandidate(kind: MediaKind, row: LocalItem): Promise<void> {
    try {
      const asset = await guardAgainstCrash(row.localId, 'read', () =>
        readAsset(context, toMediaAsset(kind, row), options),
      );
      await asset.release();
      const { contentHash, sizeBytes } = asset.main.content;
      const pairedContentHash = asset.livePhotoVideo?.content.contentHash;
      const { localId, fingerprint } = row;
      await recordReadResults(database, kind, [
        { localId, fingerprint, contentHash, pairedContentHash, sizeBytes },
      ]);
    } catch (error) {
      // An asset that cannot be read is no usable copy, so the restore goes ahead.
      if (isInterruption(error)) throw error;
    }
  }

  async function isKnownOnPhone({ contentHash }: Item): Promise<boolean> {
    return (await findContentOnPhone(database, [contentHash])).has(contentHash);
  }

  return async (item) => {
    if (await isKnownOnPhone(item)) return true;
    const kind = toMediaKind(item.kind);
    const traits = { name: item.name, sizeBytes: item.sizeBytes, dateMs: item.metadata.takenAtMs ?? null };
    for (const row of findCandidates[kind](traits)) {
      if (!readsByLocalId.has(row.localId)) readsByLocalId.set(row.localId, hashCandidate(kind, row));
      await readsByLocalId.get(row.localId);
      if (await isKnownOnPhone(item)) return true;
    }
    return false;
  };
}
