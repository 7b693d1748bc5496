import { createApiClient } from '@/lib/api/apiClient';
import { logOut, refreshAccessToken } from '@/lib/api/generated';
import { createTokenCache, type TokenCache } from '@/lib/api/tokenCache';
import { deriveAccountKeys } from '@/lib/crypto/accountKeys';
import type { AppError } from '@/lib/errors/appError';
import type { Platform } from '@/platform/platform';
import { createAccountServices, type AccountServices } from '@/services/account/accountServices';
import { createChangeNotifier } from '@/services/account/changeNotifier';
import type { SettingsStore } from '@/services/settings/settingsStore';

import type { DeviceLink, LinkedAccount } from './deviceLink';
import { openIndex } from './openIndex';

/** The open index, API client and services of the linked account. */
export interface AccountConnection {
  services: AccountServices;
  accessTokens: TokenCache;
  /** Aborts all work, waits until it has stopped, and closes the index. */
  close(): Promise<void>;
}

interface ConnectionOptions {
  platform: Platform;
  settings: SettingsStore;
  account: LinkedAccount;
  accessToken?: string;
  onErrorResponse(error: AppError): void;
}

function createTokenRequest(platform: Platform, { serverUrl, refreshToken }: DeviceLink) {
  return { client: createApiClient({ platform, baseUrl: serverUrl }), body: { refreshToken } };
}

/** Rejects with `device_revoked` or `invalid_refresh_token` if the server refuses the link's token. */
export async function presentRefreshToken(platform: Platform, link: DeviceLink): Promise<void> {
  await refreshAccessToken(createTokenRequest(platform, link));
}

export async function revokeRefreshToken(platform: Platform, link: DeviceLink): Promise<void> {
  await logOut(createTokenRequest(platform, link));
}

/** Sends no request, so that the app opens offline. */
export async function openAccountConnection(options: ConnectionOptions): Promise<AccountConnection> {
  const { platform, settings, account, accessToken, onErrorResponse } = options;
  const { accountId, deviceId, refreshToken, serverUrl } = account.link;
  const controller = new AbortController();
  const { signal } = controller;

  const clientOptions = { platform, baseUrl: serverUrl, signal, onErrorResponse };
  const refreshRequest = { client: createApiClient(clientOptions), body: { refreshToken } };
  const accessTokens = createTokenCache(
    async () => (await refreshAccessToken(refreshRequest)).accessToken,
    accessToken,
  );
  const api = createApiClient({ ...clientOptions, authentication: accessTokens });

  const keys = await deriveAccountKeys(platform.cipher, account.masterKey);
  const database = await openIndex(platform);
  const changes = createChangeNotifier();
  const services = createAccountServices({
    accountId,
    deviceId,
    api,
    changes,
    database,
    keys,
    platform,
    settings,
    signal,
  });

  async function close(): Promise<void> {
    controller.abort();
    try {
      await services.stop();
    } finally {
      await database.close();
    }
  }

  return { services, accessTokens, close };
}
