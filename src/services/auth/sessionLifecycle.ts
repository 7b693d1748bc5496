import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getErrorCode, hasErrorCode } from '@/lib/errors/appError';
import type { Platform } from '@/platform/platform';
import type { LockService } from '@/services/lock/lockService';
import type { SettingsStore } from '@/services/settings/settingsStore';

import { openAccountConnection, type AccountConnection } from './accountConnection';
import { deviceLinkSecret, type DeviceLink, type LinkedAccount } from './deviceLink';
import { eraseStores } from './eraseStores';
import type { SessionState, SignOutReason } from './sessionState';

/** Stored because a background task can be the one that learns of the unlink. */
const UNLINK_NOTICE_KEY = 'unlinkNotice';

/** The transitions that the session's workflows are built from. Call the others inside `mutex`. */
export interface SessionLifecycle {
  platform: Platform;
  settings: SettingsStore;
  lock: LockService;
  state: StoreApi<SessionState>;
  mutex: Mutex;
  getConnection(): AccountConnection | null;
  connect(account: LinkedAccount, accessToken?: string): Promise<void>;
  disconnect(): Promise<void>;
  /** Disconnects and erases every store. */
  erase(reason: SignOutReason | null): Promise<void>;
  publishSignedOut(): Promise<void>;
  /** Ends the session if `error` says that the server refused the token of `link`. Takes `mutex` itself. */
  handleTokenError(link: DeviceLink, error: unknown): Promise<void>;
  /** Publishes `unavailable` if `transition` fails, because the stores are then in no known state. */
  runStoreTransition(transition: () => Promise<void>): Promise<void>;
}

export function createSessionLifecycle(
  platform: Platform,
  settings: SettingsStore,
  lock: LockService,
): SessionLifecycle {
  const { preferences, secureStore } = platform;
  const state = createStore<SessionState>(() => ({ status: 'loading' }));
  const mutex = new Mutex();
  let connection: AccountConnection | null = null;

  async function connect(account: LinkedAccount, accessToken?: string): Promise<void> {
    await preferences.removeItem(UNLINK_NOTICE_KEY);
    const onErrorResponse = (error: unknown): void => {
      handleTokenError(account.link, error).catch(platform.reportError);
    };
    connection = await openAccountConnection({ platform, settings, account, accessToken, onErrorResponse });
    state.setState({ status: 'signedIn', email: account.link.email, services: connection.services }, true);
  }

  async function disconnect(): Promise<void> {
    const closingConnection = connection;
    if (closingConnection === null) return;
    connection = null;
    state.setState({ status: 'loading' }, true);
    await closingConnection.close();
  }

  async function erase(reason: SignOutReason | null): Promise<void> {
    state.setState({ status: 'loading' }, true);
    try {
      if (reason === 'deviceRevoked') await preferences.setItem(UNLINK_NOTICE_KEY, 'true');
    } finally {
      await deviceLinkSecret.remove(secureStore).finally(disconnect);
    }
    await eraseStores(platform, settings);
    await lock.load();
  }

  async function publishSignedOut(): Promise<void> {
    const link = await deviceLinkSecret.get(secureStore);
    const wasUnlinked = (await preferences.getItem(UNLINK_NOTICE_KEY)) !== null;
    const reasonWithoutLink = wasUnlinked ? 'deviceRevoked' : null;
    const reason = link === null ? reasonWithoutLink : 'sessionExpired';
    state.setState({ status: 'signedOut', reason, email: link?.email ?? null }, true);
  }

  async function runStoreTransition(transition: () => Promise<void>): Promise<void> {
    try {
      await transition();
    } catch (error) {
      if (!hasErrorCode(error, 'secure_store_locked')) platform.reportError(error);
      await disconnect().catch(platform.reportError);
      state.setState({ status: 'unavailable', errorCode: getErrorCode(error) }, true);
    }
  }

  async function endSession(refusedLink: DeviceLink, isRevoked: boolean): Promise<void> {
    const link = await deviceLinkSecret.get(secureStore);
    // The response can arrive after a sign-out or a new sign-in.
    if (link?.refreshToken !== refusedLink.refreshToken || (link.isExpired && !isRevoked)) return;
    if (isRevoked) await erase('deviceRevoked');
    else await deviceLinkSecret.set(secureStore, { ...link, isExpired: true });
    await disconnect();
    await publishSignedOut();
  }

  async function handleTokenError(link: DeviceLink, error: unknown): Promise<void> {
    if (!hasErrorCode(error, 'device_revoked', 'invalid_refresh_token')) return;
    await mutex.runExclusive(() =>
      runStoreTransition(() => endSession(link, error.code === 'device_revoked')),
    );
  }

  return {
    platform,
    settings,
    lock,
    state,
    mutex,
    getConnection: () => connection,
    connect,
    disconnect,
    erase,
    publishSignedOut,
    handleTokenError,
    runStoreTransition,
  };
}
