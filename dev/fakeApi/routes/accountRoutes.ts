import { isEqual } from 'es-toolkit';

import type { Account, KeyParams } from '@/lib/api/generated';
import {
  zChangePassphraseRequest,
  zChangePasswordRequest,
  zPasswordRequest,
  zSetKeysRequest,
} from '@/lib/api/generated/zod.gen';

import { getBlobSize } from '../blobStore';
import { ApiError } from '../errors';
import { defineRoute, parseBody } from '../route';
import type { AccountRow } from '../state';
import { authenticateDevice, authenticateSession, checkPassword, removeTokens } from '../tokens';

function requireKeys(account: AccountRow): KeyParams {
  if (!account.keys) throw new ApiError('keys_not_set');
  return account.keys;
}

export function checkDeviceAuthKey(account: AccountRow, deviceAuthKey: string): void {
  requireKeys(account);
  if (deviceAuthKey !== account.deviceAuthKey) throw new ApiError('invalid_device_auth_key');
}

export const accountRoutes = {
  getAccount: defineRoute('GET', '/account', (request): Account => {
    const { account } = authenticateDevice(request);
    const { id, email, createdAt, quotaBytes, usedBytes } = account;
    const usedBytesByKind = { contact: 0, photo: 0, video: 0, calendarEvent: 0, file: 0 };
    for (const blob of account.blobs.values()) usedBytesByKind[blob.kind] += getBlobSize(blob);
    return { id, email, createdAt, quotaBytes, usedBytes, usedBytesByKind, keys: requireKeys(account) };
  }),

  getKeys: defineRoute('GET', '/account/keys', (request): KeyParams =>
    requireKeys(authenticateSession(request)),
  ),

  setKeys: defineRoute('PUT', '/account/keys', (request) => {
    const account = authenticateSession(request);
    const { deviceAuthKey, ...parameters } = parseBody(request, zSetKeysRequest);
    const keys = { ...parameters, wrappedMasterKey: null };
    if (account.keys && !isEqual(account.keys, keys)) throw new ApiError('keys_already_set');
    Object.assign(account, { keys, deviceAuthKey });
  }),

  changePassword: defineRoute('POST', '/account/password', (request) => {
    const { server, account } = authenticateDevice(request);
    const { password, newPassword } = parseBody(request, zChangePasswordRequest);
    checkPassword(account, password);
    account.password = newPassword;
    removeTokens(server, (row) => row.type === 'session' && row.accountId === account.id);
  }),

  changePassphrase: defineRoute('POST', '/account/passphrase', (request) => {
    const { account } = authenticateDevice(request);
    const { password, deviceAuthKey, ...parameters } = parseBody(request, zChangePassphraseRequest);
    checkPassword(account, password);
    checkDeviceAuthKey(account, deviceAuthKey);
    account.keys = { ...requireKeys(account), ...parameters };
  }),

  deleteAccount: defineRoute('POST', '/account/delete', (request) => {
    const { server, account } = authenticateDevice(request);
    checkPassword(account, parseBody(request, zPasswordRequest).password);
    server.state.accounts.delete(account.id);
  }),
};
