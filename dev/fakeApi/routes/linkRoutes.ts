import type { LinkContents, LinkInfo, LinkView } from '@/lib/api/generated';
import { zBlobVariant, zDownloadRequest, zOpenLinkRequest } from '@/lib/api/generated/zod.gen';

import { createRangeResponse, describeBlob, readObject } from '../blobStore';
import { ApiError, requireFound } from '../errors';
import { createBinaryResponse, defineRoute, getParameter, parseBody, type RouteRequest } from '../route';
import { hasShareEnded, isShareExhausted } from '../shareLifetime';
import { type AccountRow, DAY_MS, type ShareRow } from '../state';
import { getBearerToken } from '../tokens';
import { encodeDownloadBatch } from './blobRoutes';
import { getServedEntries } from './shareRoutes';

const GRANT_LIFETIME_MS = DAY_MS / 2;
const MAX_LINK_BATCH_BYTES = 2 * 1024 * 1024;

interface Link {
  account: AccountRow;
  share: ShareRow;
}

function requireLink(request: RouteRequest): Link {
  for (const account of request.server.state.accounts.values()) {
    const share = [...account.shares.values()].find(({ token }) => token === getParameter(request, 'token'));
    if (share && !hasShareEnded(request.server, share) && getServedEntries(account, share).length > 0)
      return { account, share };
  }
  throw new ApiError('link_unavailable');
}

function authenticateGrant(request: RouteRequest): Link {
  const link = requireLink(request);
  const nowMs = request.server.clock.getTimeMs();
  const grant = [...link.share.grants.values()].find(({ token }) => token === getBearerToken(request));
  if (!grant || grant.expiresAtMs <= nowMs) throw new ApiError('invalid_grant');
  grant.expiresAtMs = nowMs + GRANT_LIFETIME_MS;
  return link;
}

function getContents({ account, share }: Link): LinkContents {
  const entries = getServedEntries(account, share).map((entry) => ({
    ...entry,
    ...describeBlob(requireFound(account.blobs.get(entry.blobId))),
  }));
  return {
    shareId: share.id,
    expiresAt: share.expiresAt,
    encMetadataCipher: share.encMetadataCipher,
    entries,
  };
}

export const linkRoutes = {
  getLinkInfo: defineRoute('GET', '/s/{token}/info', (request): LinkInfo => {
    const { share } = requireLink(request);
    if (isShareExhausted(share)) throw new ApiError('link_unavailable');
    return { shareId: share.id, hasViewLimit: share.maxViews !== null, hasPassword: share.hasPassword };
  }),

  openLink: defineRoute('POST', '/s/{token}/views', (request): LinkView => {
    const { server } = request;
    const link = requireLink(request);
    const { viewId, accessKey } = parseBody(request, zOpenLinkRequest);
    const previousGrant = link.share.grants.get(viewId);
    if (!previousGrant && isShareExhausted(link.share)) throw new ApiError('link_unavailable');
    if (accessKey !== link.share.accessKey) throw new ApiError('invalid_access_key');
    const grant = previousGrant ?? {
      token: `grant-${server.createId()}`,
      expiresAtMs: server.clock.getTimeMs() + GRANT_LIFETIME_MS,
    };
    link.share.grants.set(viewId, grant);
    return { ...getContents(link), grant: grant.token };
  }),

  getLinkContents: defineRoute('GET', '/s/{token}/contents', (request): LinkContents =>
    getContents(authenticateGrant(request)),
  ),

  downloadLinkBlob: defineRoute('GET', '/s/{token}/blobs/{id}/{variant}', (request) => {
    const { account, share } = authenticateGrant(request);
    const entry = requireFound(
      getServedEntries(account, share).find(({ blobId }) => blobId === getParameter(request, 'id')),
    );
    const variant = zBlobVariant.parse(getParameter(request, 'variant'));
    return createRangeResponse(readObject(account, entry.blobId, variant), request.headers);
  }),

  downloadLinkBlobs: defineRoute('POST', '/s/{token}/blobs/download', (request) => {
    const { account, share } = authenticateGrant(request);
    const { entries } = parseBody(request, zDownloadRequest);
    const servedIds = new Set(getServedEntries(account, share).map(({ blobId }) => blobId));
    if (!entries.every(({ blobId }) => servedIds.has(blobId))) throw new ApiError('not_found');
    return createBinaryResponse(encodeDownloadBatch(account, entries, MAX_LINK_BATCH_BYTES));
  }),
};
