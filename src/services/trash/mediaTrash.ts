import { compact, uniqBy } from 'es-toolkit';

import { getMediaReferences, getSharedPairIds, type MediaReference } from '@/database/files/trashEntries';
import { deleteTargets, type TrashFailure, undeleteTargets } from '@/lib/api/generated';
import { AppError } from '@/lib/errors/appError';
import type { AccountContext } from '@/services/account/accountContext';
import type { FeedReader } from '@/services/feed/feedReader';

import { sendTrashTargets } from './trashTargets';

/** Moves gallery tiles to "Recently deleted", on every device and with their Live Photo videos. */
export async function deleteMedia(
  context: AccountContext,
  feed: FeedReader,
  itemIds: string[],
): Promise<void> {
  const { tiles, pairedVideos } = await getTileReferences(context, itemIds);
  // An edited Live Photo is a second tile with the same video.
  const sharedIds = await getSharedPairIds(context.database, getIds(pairedVideos), getIds(tiles));
  const sharedHashes = new Set(
    pairedVideos.filter(({ id }) => sharedIds.has(id)).map((video) => video.contentHash),
  );
  const references = [...tiles, ...pairedVideos.filter(({ contentHash }) => !sharedHashes.has(contentHash))];
  const failures = await sendTrashTargets(selectTargets(references, 'live'), (body) =>
    deleteTargets({ client: context.api, body }),
  );
  await feed.pull();
  assertNoFailure(failures);
}

export async function undeleteMedia(
  context: AccountContext,
  feed: FeedReader,
  itemIds: string[],
): Promise<void> {
  const failures = await sendTrashTargets(await getDeletedMediaTargets(context, itemIds), (body) =>
    undeleteTargets({ client: context.api, body }),
  );
  await feed.pull();
  assertNoFailure(failures);
}

export async function getDeletedMediaTargets(
  context: AccountContext,
  itemIds: string[],
): Promise<MediaReference[]> {
  const { tiles, pairedVideos } = await getTileReferences(context, itemIds);
  return selectTargets([...tiles, ...pairedVideos], 'deleted');
}

async function getTileReferences(
  { database }: AccountContext,
  itemIds: string[],
): Promise<{ tiles: MediaReference[]; pairedVideos: MediaReference[] }> {
  const tiles = await getMediaReferences(database, itemIds);
  const pairedVideos = await getMediaReferences(database, compact(tiles.map((tile) => tile.pairedItemId)));
  return { tiles, pairedVideos };
}

/** The server applies a request to every photo and video with the target's content. */
function selectTargets(references: MediaReference[], state: 'live' | 'deleted'): MediaReference[] {
  const matches = references.filter(({ deletedAtMs }) => (deletedAtMs === null) === (state === 'live'));
  return uniqBy(matches, ({ contentHash }) => contentHash);
}

function getIds(references: MediaReference[]): string[] {
  return references.map(({ id }) => id);
}

function assertNoFailure([failure]: TrashFailure[]): void {
  if (failure) throw new AppError(failure.code, `The server refused item ${failure.id}`);
}
