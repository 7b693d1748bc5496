import type { QueryExecutor } from '@/database/database';
import {
  getCacheableContents,
  getStoredContentIds,
  getUnsyncedCachedContents,
  removeUnreferencedContents,
  saveStoredContent,
} from '@/database/files/storedContents';
import { removeExpiredLeaves } from '@/database/files/syncNodes';
import type { StoredContent } from '@/database/schema/files';
import { TRASH_RETENTION_MS } from '@/lib/sync/syncLimits';
import type { Platform } from '@/platform/platform';
import type { AccountContext } from '@/services/account/accountContext';

import { getContentDirectoryUri, getContentUri } from './contentStore';

/** Removes the deleted nodes that the server lacks, and so cannot expire, once their 30 days are over. */
export async function removeExpiredNodes({ changes, database, platform }: AccountContext): Promise<void> {
  const cutoffMs = platform.clock.getTimeMs() - TRASH_RETENTION_MS;
  // Removing a leaf can make its folder a leaf.
  while ((await removeExpiredLeaves(database, cutoffMs)) > 0) changes.notify('files');
}

/** Removes the contents that no node refers to, and makes large uploaded ones clearable. */
export async function collectContents({ database, platform }: AccountContext): Promise<void> {
  for (const content of await removeUnreferencedContents(database)) {
    await platform.fileSystem.remove(getContentUri(platform, content));
  }
  await database.transaction(async (transaction) => {
    for (const content of await getCacheableContents(transaction)) {
      await setContentCached(platform, transaction, content, true);
    }
  });
}

/** Takes the contents that may now be the only copy out of the reach of "Clear cache". */
export function retainUnsyncedContents({ database, platform }: AccountContext): Promise<void> {
  return database.transaction(async (transaction) => {
    for (const content of await getUnsyncedCachedContents(transaction)) {
      await setContentCached(platform, transaction, content, false);
    }
  });
}

async function setContentCached(
  platform: Platform,
  transaction: QueryExecutor,
  content: StoredContent,
  isCached: boolean,
): Promise<void> {
  const movedContent = { ...content, isCached };
  await saveStoredContent(transaction, movedContent);
  const uri = getContentUri(platform, content);
  // A crash may have rolled back the row after the move.
  if ((await platform.fileSystem.getSize(uri)) === null) return;
  await platform.fileSystem.move(uri, getContentUri(platform, movedContent));
}

/** Removes the ciphertext files that a crash left without a row. The transaction excludes new commits. */
export function removeOrphanedFiles({ database, platform }: AccountContext): Promise<void> {
  return database.transaction(async (transaction) => {
    const contentIds = await getStoredContentIds(transaction);
    for (const isCached of [false, true]) {
      const entries = await platform.fileSystem.listDirectory(getContentDirectoryUri(platform, isCached));
      for (const entry of entries) {
        if (!contentIds.has(entry.name)) await platform.fileSystem.remove(entry.uri);
      }
    }
  });
}
