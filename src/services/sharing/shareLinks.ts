import { compact, invariant, keyBy } from 'es-toolkit';

import type { Item } from '@/database/schema/items';
import { cachedShares, getLiveItems } from '@/database/sharing/shareQueries';
import { listShares, revokeShare, type Share } from '@/lib/api/generated';
import { decryptShareMetadata, unwrapLinkKey } from '@/lib/crypto/shareMessages';
import { hasErrorCode } from '@/lib/errors/appError';
import { parseShareMetadata, type ShareMetadata } from '@/lib/sharing/shareFormat';
import { formatShareUrl } from '@/lib/sharing/shareUrl';
import type { AccountContext } from '@/services/account/accountContext';

type ShareStatus = Pick<Share, 'id' | 'views' | 'maxViews' | 'hasPassword' | 'entryCount'> & {
  expiresAtMs: number | null;
};

export interface ShareLink extends ShareStatus {
  url: string;
  metadata: ShareMetadata;
}

/** A link that fails decryption has no URL and no metadata. It is listed so that it can be revoked. */
export type ListedShareLink = ShareStatus & Partial<ShareLink> & { coverItem?: Item };

function getShareStatus({ id, views, maxViews, hasPassword, entryCount, expiresAt }: Share): ShareStatus {
  return {
    id,
    views,
    maxViews,
    hasPassword,
    entryCount,
    expiresAtMs: expiresAt === null ? null : Date.parse(expiresAt),
  };
}

export async function decryptShareLink(
  { platform, keys, api }: AccountContext,
  share: Share,
): Promise<ShareLink> {
  const { linkKey, encryptionKey } = await unwrapLinkKey(
    platform.cipher,
    keys,
    share.id,
    share.wrappedLinkKey,
  );
  const metadata = await decryptShareMetadata(
    platform.cipher,
    { shareId: share.id, encryptionKey },
    share.encMetadataCipher,
  );
  const serverUrl = api.getConfig().baseUrl;
  invariant(serverUrl, 'context.api has no baseUrl');
  return {
    ...getShareStatus(share),
    url: formatShareUrl({ serverUrl, token: share.token, linkKey }),
    metadata: parseShareMetadata(metadata),
  };
}

async function decryptListedLink(context: AccountContext, share: Share): Promise<ListedShareLink> {
  try {
    return await decryptShareLink(context, share);
  } catch (error) {
    if (hasErrorCode(error, 'integrity_failure', 'unsupported_format')) return getShareStatus(share);
    throw error;
  }
}

/** Returns the links from the last refresh, newest first, or null before the first one. */
export async function getCachedShareLinks(context: AccountContext): Promise<ListedShareLink[] | null> {
  const shares = await cachedShares.get(context.database);
  if (!shares) return null;
  const links = await Promise.all(shares.map((share) => decryptListedLink(context, share)));
  const coverIds = compact(links.map((link) => link.metadata?.coverItemId));
  const covers = keyBy(await getLiveItems(context.database, coverIds, []), (item) => item.id);
  return links.map((link) => ({ ...link, coverItem: covers[link.metadata?.coverItemId ?? ''] }));
}

async function updateCachedShares(
  context: AccountContext,
  update: (shares: Share[]) => Share[],
): Promise<void> {
  await context.database.transaction(async (transaction) => {
    await cachedShares.set(transaction, update((await cachedShares.get(transaction)) ?? []));
  });
  context.changes.notify('shares');
}

export function addCachedShare(context: AccountContext, share: Share): Promise<void> {
  return updateCachedShares(context, (shares) => [share, ...shares.filter(({ id }) => id !== share.id)]);
}

export async function refreshShareLinks(context: AccountContext): Promise<void> {
  const { shares } = await listShares({ client: context.api });
  await updateCachedShares(context, () => shares);
}

export async function revokeShareLink(context: AccountContext, shareId: string): Promise<void> {
  await revokeShare({ client: context.api, path: { id: shareId } });
  await updateCachedShares(context, (shares) => shares.filter(({ id }) => id !== shareId));
}
