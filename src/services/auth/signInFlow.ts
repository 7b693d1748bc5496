import { AppError, hasErrorCode } from '@/lib/errors/appError';

import { deviceLinkSecret, loadLinkedAccount, storeLinkedAccount, type LinkedAccount } from './deviceLink';
import {
  beginSignIn,
  registerThisDevice,
  setUpKey,
  verifyKey,
  type PendingSignIn,
  type VerifiedKey,
} from './pendingSignIn';
import type { SessionLifecycle } from './sessionLifecycle';
import type { Credentials } from './sessionState';

export interface SignInFlow {
  /** Leads to `keySetup`. */
  signUp(credentials: Credentials): Promise<void>;
  /** Leads to `keySetup` or `keyUnlock`, or to `signedIn` if the device still holds the account's key. */
  signIn(credentials: Credentials): Promise<void>;
  createKey(passphrase: string): Promise<void>;
  /** Rejects with `key_mismatch` for a wrong passphrase, and can be called again. */
  unlockKey(passphrase: string): Promise<void>;
  cancelSignIn(): Promise<void>;
}

export function createSignInFlow(lifecycle: SessionLifecycle): SignInFlow {
  const { platform, settings, state, mutex } = lifecycle;
  let pendingSignIn: PendingSignIn | null = null;

  // The password stays in memory only while a key screen shows.
  state.subscribe(({ status }) => {
    if (status !== 'keySetup' && status !== 'keyUnlock') pendingSignIn = null;
  });

  function requestKey(status: 'keySetup' | 'keyUnlock', pending: PendingSignIn): void {
    pendingSignIn = pending;
    state.setState({ status, email: pending.email }, true);
  }

  /** Keeps the device id, the index and the queue. Returns false if the device was unlinked meanwhile. */
  async function renewLink(pending: PendingSignIn, { link, masterKey }: LinkedAccount): Promise<boolean> {
    try {
      const key = { masterKey, keyCheck: link.keyCheck };
      const registration = await registerThisDevice(platform, { ...pending, deviceId: link.deviceId }, key);
      await lifecycle.runStoreTransition(async () => {
        await lifecycle.disconnect();
        await deviceLinkSecret.set(platform.secureStore, registration.link);
        await lifecycle.connect(registration, registration.accessToken);
      });
      return true;
    } catch (error) {
      if (!hasErrorCode(error, 'device_revoked')) throw error;
      await lifecycle.runStoreTransition(() => lifecycle.erase('deviceRevoked'));
      return false;
    }
  }

  async function submitCredentials(credentials: Credentials, isNewAccount: boolean): Promise<void> {
    const { serverUrl } = settings.getState();
    if (serverUrl === null) throw new AppError('invalid_server_url', 'No server address is set');
    const pending = await beginSignIn(platform, serverUrl, credentials, isNewAccount);
    const stored = await loadLinkedAccount(platform);
    const hasKey =
      stored?.link.accountId === pending.accountId && stored.link.keyCheck === pending.keys?.keyCheck;
    if (hasKey && (await renewLink(pending, stored))) return;
    await lifecycle.disconnect();
    requestKey(pending.keys === null ? 'keySetup' : 'keyUnlock', pending);
  }

  /** A previous account is erased only now, so that abandoning a sign-in loses nothing. */
  async function createLink(pending: PendingSignIn, key: VerifiedKey): Promise<void> {
    const registration = await registerThisDevice(platform, pending, key);
    await lifecycle.runStoreTransition(async () => {
      await lifecycle.erase(null);
      await storeLinkedAccount(platform, registration);
      await lifecycle.connect(registration, registration.accessToken);
    });
  }

  async function unlockKey(pending: PendingSignIn, passphrase: string): Promise<void> {
    await createLink(pending, await verifyKey(platform, pending, passphrase));
  }

  async function createKey(pending: PendingSignIn, passphrase: string): Promise<void> {
    try {
      await createLink(pending, await setUpKey(platform, pending, passphrase));
    } catch (error) {
      if (!hasErrorCode(error, 'keys_already_set')) throw error;
      // An earlier attempt lost its response, or another device was faster.
      requestKey('keyUnlock', pending);
      await unlockKey(pending, passphrase);
    }
  }

  function getPendingSignIn(): PendingSignIn {
    if (pendingSignIn === null) throw new AppError('invalid_session', 'No sign-in is in progress');
    return pendingSignIn;
  }

  return {
    signUp: (credentials) => mutex.runExclusive(() => submitCredentials(credentials, true)),
    signIn: (credentials) => mutex.runExclusive(() => submitCredentials(credentials, false)),
    createKey: (passphrase) => mutex.runExclusive(() => createKey(getPendingSignIn(), passphrase)),
    unlockKey: (passphrase) => mutex.runExclusive(() => unlockKey(getPendingSignIn(), passphrase)),
    cancelSignIn: () =>
      mutex.runExclusive(() => (pendingSignIn === null ? undefined : lifecycle.publishSignedOut())),
  };
}
