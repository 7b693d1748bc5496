import type { AccessToken, Device } from '@/lib/api/generated';

import { ApiError } from './errors';
import type { RouteRequest } from './route';
import { type AccountRow, DAY_MS, getTimestamp, type Server, type TokenRow } from './state';

const TOKEN_LIFETIMES_MS = { session: 60 * 60_000, access: 15 * 60_000, refresh: 180 * DAY_MS };

const INVALID_TOKEN_CODES = {
  session: 'invalid_session',
  access: 'invalid_access_token',
  refresh: 'invalid_refresh_token',
} as const;

export interface Caller {
  server: Server;
  account: AccountRow;
  device: Device;
}

export function issueToken(
  server: Server,
  type: TokenRow['type'],
  accountId: string,
  deviceId: string | null,
): string {
  const token = `${type}-${server.createId()}`;
  const expiresAtMs = server.clock.getTimeMs() + TOKEN_LIFETIMES_MS[type];
  server.state.tokens.set(token, { type, accountId, deviceId, expiresAtMs });
  return token;
}

export function issueAccessToken({ server, account, device }: Caller): AccessToken {
  return {
    accessToken: issueToken(server, 'access', account.id, device.id),
    expiresInSeconds: TOKEN_LIFETIMES_MS.access / 1000,
  };
}

export function removeTokens(server: Server, predicate: (row: TokenRow) => boolean): void {
  for (const [token, row] of server.state.tokens) {
    if (predicate(row)) server.state.tokens.delete(token);
  }
}

export function getBearerToken(request: RouteRequest): string {
  return request.headers.get('Authorization')?.replace('Bearer ', '') ?? '';
}

/** Revocation is reported before expiry. */
export function resolveDeviceToken(server: Server, type: 'access' | 'refresh', token: string): Caller {
  const row = server.state.tokens.get(token);
  if (row?.type !== type) throw new ApiError(INVALID_TOKEN_CODES[type]);
  const account = server.state.accounts.get(row.accountId);
  const device = account?.devices.get(row.deviceId ?? '');
  if (!account || device?.status !== 'active') throw new ApiError('device_revoked');
  if (row.expiresAtMs <= server.clock.getTimeMs()) throw new ApiError(INVALID_TOKEN_CODES[type]);
  if (type === 'refresh') row.expiresAtMs = server.clock.getTimeMs() + TOKEN_LIFETIMES_MS.refresh;
  device.lastSeenAt = getTimestamp(server);
  return { server, account, device };
}

export function authenticateDevice(request: RouteRequest): Caller {
  return resolveDeviceToken(request.server, 'access', getBearerToken(request));
}

export function authenticateSession(request: RouteRequest): AccountRow {
  const { state, clock } = request.server;
  const row = state.tokens.get(getBearerToken(request));
  const account =
    row?.type === 'session' && row.expiresAtMs > clock.getTimeMs() && state.accounts.get(row.accountId);
  if (!account) throw new ApiError(INVALID_TOKEN_CODES.session);
  return account;
}

export function checkPassword(account: AccountRow, password: string): void {
  if (password !== account.password) throw new ApiError('wrong_password');
}
