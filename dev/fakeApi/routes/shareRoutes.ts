import { pick, uniqBy } from 'es-toolkit';

import type { CreateShareRequest, Share, ShareEntryWrite, ShareList } from '@/lib/api/generated';
import { zCreateShareRequest } from '@/lib/api/generated/zod.gen';

import { ApiError, requireFound } from '../errors';
import { defineRoute, getParameter, parseBody } from '../route';
import { isShareLive } from '../shareLifetime';
import { type AccountRow, DAY_MS, getTimestamp, type ShareRow } from '../state';
import { authenticateDevice, type Caller } from '../tokens';

const TOKEN_LENGTH = 43;

export function getServedEntries(account: AccountRow, share: ShareRow): ShareEntryWrite[] {
  return share.entries.filter((entry) => account.items.get(entry.itemId)?.deleted === false);
}

function toWireShare(account: AccountRow, share: ShareRow): Share {
  return {
    ...pick(share, [
      'id',
      'token',
      'createdAt',
      'expiresAt',
      'maxViews',
      'hasPassword',
      'wrappedLinkKey',
      'encMetadataCipher',
    ]),
    views: share.grants.size,
    entryCount: getServedEntries(account, share).length,
  };
}

function addShare({ server, account }: Caller, body: CreateShareRequest): ShareRow {
  if (uniqBy(body.entries, (entry) => entry.itemId).length < body.entries.length)
    throw new ApiError('invalid_request');
  for (const { itemId, blobId } of body.entries) {
    const item = requireFound(account.items.get(itemId));
    if (item.deleted) throw new ApiError('target_deleted');
    if (item.blobId !== blobId) throw new ApiError('blob_missing');
  }
  const share = {
    ...body,
    token: server.createId().padStart(TOKEN_LENGTH, 'T'),
    createdAt: getTimestamp(server),
    expiresAt: body.expiresInDays && getTimestamp(server, body.expiresInDays * DAY_MS),
    isRevoked: false,
    grants: new Map(),
  };
  account.shares.set(share.id, share);
  return share;
}

export const shareRoutes = {
  createShare: defineRoute('POST', '/shares', (request): Share => {
    const caller = authenticateDevice(request);
    const body = parseBody(request, zCreateShareRequest);
    const share = caller.account.shares.get(body.id) ?? addShare(caller, body);
    if (share.wrappedLinkKey !== body.wrappedLinkKey) throw new ApiError('id_conflict');
    return toWireShare(caller.account, share);
  }),

  listShares: defineRoute('GET', '/shares', (request): ShareList => {
    const { server, account } = authenticateDevice(request);
    const liveShares = [...account.shares.values()].filter((share) => isShareLive(server, share));
    return { shares: liveShares.reverse().map((share) => toWireShare(account, share)) };
  }),

  revokeShare: defineRoute('DELETE', '/shares/{id}', (request) => {
    requireFound(authenticateDevice(request).account.shares.get(getParameter(request, 'id'))).isRevoked =
      true;
  }),
};
