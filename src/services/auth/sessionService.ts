import type { StoreApi } from 'zustand/vanilla';

import { deleteAccount } from '@/lib/api/generated';
import { AppError, hasErrorCode } from '@/lib/errors/appError';
import { isInterruption } from '@/services/transfer/transferOptions';

import { presentRefreshToken, revokeRefreshToken } from './accountConnection';
import { checkServer } from './checkServer';
import { deviceLinkSecret, loadLinkedAccount, type DeviceLink } from './deviceLink';
import type { SessionLifecycle } from './sessionLifecycle';
import type { SessionState } from './sessionState';
import { createSignInFlow, type SignInFlow } from './signInFlow';

export interface SessionService extends SignInFlow {
  state: StoreApi<SessionState>;
  /** Checks and stores the address. While signed in, the server there must know this device. */
  setServerUrl(addressText: string): Promise<void>;
  /** Presents the refresh token, and erases the device if it was unlinked. Offline it changes nothing. */
  checkDevice(): Promise<void>;
  /** Erases the device, also offline. If the server is unreachable, `checkDevice` tells it later in this process. */
  signOut(): Promise<void>;
  deleteAccount(password: string): Promise<void>;
  /** Resolves when no transition is in progress. */
  waitUntilIdle(): Promise<void>;
}

function rethrowUnlessInterruption(error: unknown): void {
  if (!isInterruption(error)) throw error;
}

export function createSessionService(lifecycle: SessionLifecycle): SessionService {
  const { platform, settings, state, mutex } = lifecycle;
  // In memory only, because an erased device must hold no token.
  const unrevokedLinks = new Set<DeviceLink>();

  async function revokeLink(link: DeviceLink): Promise<void> {
    unrevokedLinks.delete(link);
    try {
      await revokeRefreshToken(platform, link);
    } catch (error) {
      rethrowUnlessInterruption(error);
      unrevokedLinks.add(link);
    }
  }

  async function moveLink(serverUrl: string): Promise<void> {
    const account = await loadLinkedAccount(platform);
    if (account === null || account.link.serverUrl === serverUrl) return;
    const link = { ...account.link, serverUrl };
    await presentRefreshToken(platform, link).catch((error: unknown) => {
      if (!hasErrorCode(error, 'invalid_refresh_token', 'device_revoked')) throw error;
      throw new AppError('different_server', 'The server at the new address refused the token', {
        cause: error,
      });
    });
    await lifecycle.runStoreTransition(async () => {
      await lifecycle.disconnect();
      await deviceLinkSecret.set(platform.secureStore, link);
      await lifecycle.connect({ ...account, link });
    });
  }

  async function setServerUrl(addressText: string): Promise<void> {
    const serverUrl = await checkServer(platform, addressText);
    await mutex.runExclusive(async () => {
      if (lifecycle.getConnection() !== null) await moveLink(serverUrl);
      await settings.update({ serverUrl });
    });
  }

  async function checkDevice(): Promise<void> {
    for (const link of [...unrevokedLinks]) revokeLink(link).catch(platform.reportError);
    if (state.getState().status === 'unavailable') return;
    const link = await deviceLinkSecret.get(platform.secureStore);
    if (link === null) return;
    try {
      await (lifecycle.getConnection()?.accessTokens.renewToken() ?? presentRefreshToken(platform, link));
    } catch (error) {
      rethrowUnlessInterruption(error);
      await lifecycle.handleTokenError(link, error);
    }
  }

  async function signOut(): Promise<void> {
    let revocation: Promise<void> | undefined;
    await mutex.runExclusive(() =>
      lifecycle.runStoreTransition(async () => {
        // Signing out is the way out of an unreadable store, so a failed read does not stop it.
        const link = await deviceLinkSecret.get(platform.secureStore).catch(platform.reportError);
        await lifecycle.erase(null);
        await lifecycle.publishSignedOut();
        if (link) revocation = revokeLink(link);
      }),
    );
    await revocation;
  }

  async function deleteLinkedAccount(password: string): Promise<void> {
    const connection = lifecycle.getConnection();
    if (connection === null) throw new AppError('invalid_session', 'No account is signed in');
    await deleteAccount({ client: connection.services.context.api, body: { password } });
    await lifecycle.runStoreTransition(async () => {
      await lifecycle.erase('accountDeleted');
      state.setState({ status: 'signedOut', reason: 'accountDeleted', email: null }, true);
    });
  }

  return {
    ...createSignInFlow(lifecycle),
    state,
    setServerUrl,
    checkDevice,
    signOut,
    deleteAccount: (password) => mutex.runExclusive(() => deleteLinkedAccount(password)),
    waitUntilIdle: () => mutex.runExclusive(() => undefined),
  };
}
