import type { AccessToken, Health, Session } from '@/lib/api/generated';
import { zLogInRequest, zRefreshTokenRequest, zSignUpRequest } from '@/lib/api/generated/zod.gen';

import { ApiError } from '../errors';
import { defineRoute, parseBody } from '../route';
import { type AccountRow, getTimestamp, type Server } from '../state';
import { issueAccessToken, issueToken, resolveDeviceToken } from '../tokens';

function normalizeEmail(email: string): string {
  return email.normalize('NFC').trim().toLowerCase();
}

function findAccount(server: Server, email: string): AccountRow | undefined {
  return [...server.state.accounts.values()].find((account) => account.email === normalizeEmail(email));
}

function addAccount(server: Server, email: string, password: string): AccountRow {
  const account: AccountRow = {
    id: server.createId(),
    email: normalizeEmail(email),
    password,
    createdAt: getTimestamp(server),
    keys: null,
    deviceAuthKey: null,
    quotaBytes: server.defaultQuotaBytes,
    usedBytes: 0,
    revisionIds: [server.createId()],
    devices: new Map(),
    pushTokens: new Map(),
    items: new Map(),
    folders: new Map(),
    faceClusters: new Map(),
    purgedItems: new Map(),
    purgedFolders: new Map(),
    blobs: new Map(),
    blobIdsByContentHash: new Map(),
    mediaItemIdsByDeviceAndHash: new Map(),
    shares: new Map(),
  };
  server.state.accounts.set(account.id, account);
  return account;
}

function startSession(server: Server, { id, email, keys }: AccountRow): Session {
  return { sessionToken: issueToken(server, 'session', id, null), accountId: id, email, keys };
}

export const authRoutes = {
  getHealth: defineRoute('GET', '/health', (): Health => ({ service: 'copal' })),
  getReadiness: defineRoute('GET', '/ready', (): Health => ({ service: 'copal' })),

  signUp: defineRoute('POST', '/auth/signup', (request): Session => {
    const { email, password } = parseBody(request, zSignUpRequest);
    const account = findAccount(request.server, email) ?? addAccount(request.server, email, password);
    if (account.keys || account.password !== password) throw new ApiError('email_taken');
    return startSession(request.server, account);
  }),

  logIn: defineRoute('POST', '/auth/login', (request): Session => {
    const { email, password } = parseBody(request, zLogInRequest);
    const account = findAccount(request.server, email);
    if (account?.password !== password) throw new ApiError('invalid_credentials');
    return startSession(request.server, account);
  }),

  refreshAccessToken: defineRoute('POST', '/auth/refresh', (request): AccessToken => {
    const { refreshToken } = parseBody(request, zRefreshTokenRequest);
    return issueAccessToken(resolveDeviceToken(request.server, 'refresh', refreshToken));
  }),

  logOut: defineRoute('POST', '/auth/logout', (request) => {
    const { tokens, accounts } = request.server.state;
    const row = tokens.get(parseBody(request, zRefreshTokenRequest).refreshToken);
    const device = row?.type === 'refresh' && accounts.get(row.accountId)?.devices.get(row.deviceId ?? '');
    if (device) device.status = 'unlinked';
  }),
};
