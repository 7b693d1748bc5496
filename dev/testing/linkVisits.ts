import { invariant } from 'es-toolkit';

import type { ShareOptions } from '@/lib/sharing/shareOptions';
import type { ShareTarget } from '@/lib/sharing/shareTarget';
import { parseShareUrl } from '@/lib/sharing/shareUrl';
import type { AccountServices } from '@/services/account/accountServices';
import { createShareLink } from '@/services/sharing/createShareLink';
import type { LinkPlatform, OpenedLink } from '@/services/sharing/linkContents';
import { createLinkVisit, type LinkVisit } from '@/services/sharing/linkVisit';
import type { ShareLink } from '@/services/sharing/shareLinks';
import { createMemoryVisitStorage } from '@/services/sharing/visitStorage';

import { createTree, storeTree } from './storedFiles';

export function shareTarget(
  { context, feed }: AccountServices,
  target: ShareTarget,
  options: Partial<ShareOptions> = {},
): Promise<ShareLink> {
  return createShareLink(context, feed, target, {
    expiresInDays: 7,
    maxViews: null,
    password: null,
    ...options,
  });
}

/** Stores `entries`, and returns a link to all of them. */
export async function shareFiles(
  services: AccountServices,
  entries: Parameters<typeof createTree>[0],
  options?: Partial<ShareOptions>,
): Promise<ShareLink & { target: ShareTarget }> {
  const target = await storeTree(services.context, createTree(entries));
  return { ...(await shareTarget(services, target, options)), target };
}

export async function visitLink(
  platform: LinkPlatform,
  url: string,
  storage = createMemoryVisitStorage(),
): Promise<LinkVisit> {
  const address = parseShareUrl(url);
  invariant(address, 'url is not a share link');
  const visit = createLinkVisit(platform, address, storage);
  await visit.load();
  return visit;
}

export function requireOpenedLink(visit: LinkVisit): OpenedLink {
  const state = visit.state.getState();
  invariant(state.status === 'open', `The visit has status ${state.status}`);
  return state.link;
}
