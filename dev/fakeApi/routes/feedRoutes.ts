import type { FeedPage, PollResult, PushRegistration } from '@/lib/api/generated';
import { zPollRequest } from '@/lib/api/generated/zod.gen';

import { toWireItem } from '../blobStore';
import { ApiError } from '../errors';
import { defineRoute, parseBody, type RouteRequest } from '../route';
import { type AccountRow, getRevision } from '../state';
import { authenticateDevice } from '../tokens';

const MAX_FEED_ROW_COUNT = 2_000;

function getCursor(account: AccountRow, revision: number): string {
  return `${revision}.${account.revisionIds[revision]}`;
}

function parseCursor(account: AccountRow, cursor: string | null): number {
  if (cursor === null) return 0;
  const revision = Number.parseInt(cursor);
  if (cursor !== getCursor(account, revision)) throw new ApiError('cursor_unknown');
  return revision;
}

function getRowsBetween<Row extends { revision: number }>(
  rows: Map<string, Row>,
  after: number,
  last: number,
): Row[] {
  return [...rows.values()]
    .filter((row) => row.revision > after && row.revision <= last)
    .sort((first, second) => first.revision - second.revision);
}

function readFeedPage(account: AccountRow, since: number, limit: number): FeedPage {
  const tables = [
    account.items,
    account.folders,
    account.faceClusters,
    account.purgedItems,
    account.purgedFolders,
  ];
  const revisions = tables
    .flatMap((rows) => getRowsBetween<{ revision: number }>(rows, since, Infinity).map((row) => row.revision))
    .sort((first, second) => first - second);
  const revision = revisions.slice(0, limit).at(-1) ?? since;
  return {
    items: getRowsBetween(account.items, since, revision).map((row) => toWireItem(account, row)),
    folders: getRowsBetween(account.folders, since, revision),
    faceClusters: getRowsBetween(account.faceClusters, since, revision),
    purgedItems: getRowsBetween(account.purgedItems, since, revision),
    purgedFolders: getRowsBetween(account.purgedFolders, since, revision),
    cursor: getCursor(account, revision),
    revision,
    hasMore: revisions.length > limit,
  };
}

/** Resolves when `isDone` holds after some request, at the timeout, or when the client aborts. */
function waitUntil(
  { server, signal }: RouteRequest,
  isDone: () => boolean,
  timeoutMs: number,
): Promise<void> {
  return new Promise((resolve) => {
    const cancelTimer = server.clock.startTimer(timeoutMs, finishWait);
    function finishWait(): void {
      cancelTimer();
      server.changeListeners.delete(checkCondition);
      resolve();
    }
    function checkCondition(): void {
      if (isDone()) finishWait();
    }
    server.changeListeners.add(checkCondition);
    signal?.addEventListener('abort', finishWait, { once: true });
    checkCondition();
  });
}

export const feedRoutes = {
  getFeed: defineRoute('GET', '/items', (request): FeedPage => {
    const { account } = authenticateDevice(request);
    const query = request.url.searchParams;
    return readFeedPage(
      account,
      parseCursor(account, query.get('since')),
      Number(query.get('limit') ?? MAX_FEED_ROW_COUNT),
    );
  }),

  registerPush: defineRoute('POST', '/push/register', (request): PushRegistration => {
    const { server, account, device } = authenticateDevice(request);
    const pushToken = account.pushTokens.get(device.id) ?? `push-${server.createId()}`;
    account.pushTokens.set(device.id, pushToken);
    return { pushToken };
  }),

  pollPush: defineRoute('POST', '/push/poll', async (request): Promise<PollResult> => {
    const { server, account, device } = authenticateDevice(request);
    const { pushToken, knownRevision, timeoutSeconds } = parseBody(request, zPollRequest);
    if (pushToken !== account.pushTokens.get(device.id)) throw new ApiError('invalid_push_token');
    const isDone = () =>
      timeoutSeconds === 0 ||
      getRevision(account) !== knownRevision ||
      device.status !== 'active' ||
      server.state.accounts.get(account.id) !== account;
    await waitUntil(request, isDone, timeoutSeconds * 1000);
    return { revision: getRevision(authenticateDevice(request).account) };
  }),
};
