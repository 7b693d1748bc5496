import { v4 as createUuid } from 'uuid';

import { createApiClient, type ApiClient } from '@/lib/api/apiClient';
import { getKeys, logIn, registerDevice, setKeys, signUp, type Session } from '@/lib/api/generated';
import { createTokenCache } from '@/lib/api/tokenCache';
import { encodeBase64 } from '@/lib/bytes/encoding';
import { deriveAccountKeys } from '@/lib/crypto/accountKeys';
import { createMasterKey, unlockMasterKey } from '@/lib/crypto/masterKey';
import { arePassphrasesEqual } from '@/lib/crypto/passphrase';
import { AppError } from '@/lib/errors/appError';
import type { Cipher } from '@/platform/cipher';
import type { Platform } from '@/platform/platform';

import type { LinkedAccount } from './deviceLink';
import type { Credentials } from './sessionState';

/** The time between an accepted password and a registered device. It exists in memory only. */
export interface PendingSignIn extends Omit<Session, 'sessionToken'> {
  serverUrl: string;
  password: string;
  /** Fixed for the whole sign-in, so that a repeated registration adds no second device. */
  deviceId: string;
  api: ApiClient;
}

export interface VerifiedKey {
  masterKey: Uint8Array;
  keyCheck: string;
}

interface Registration extends LinkedAccount {
  accessToken: string;
}

export async function beginSignIn(
  platform: Platform,
  serverUrl: string,
  credentials: Credentials,
  isNewAccount: boolean,
): Promise<PendingSignIn> {
  const request = { client: createApiClient({ platform, baseUrl: serverUrl }), body: credentials };
  const { sessionToken, ...session } = await (isNewAccount ? signUp(request) : logIn(request));
  // The session can expire while the user looks for the passphrase.
  const authentication = createTokenCache(async () => (await logIn(request)).sessionToken, sessionToken);
  const api = createApiClient({ platform, baseUrl: serverUrl, authentication });
  return { ...session, serverUrl, password: credentials.password, deviceId: createUuid(), api };
}

export async function deriveDeviceAuthKey(cipher: Cipher, masterKey: Uint8Array): Promise<string> {
  return encodeBase64((await deriveAccountKeys(cipher, masterKey)).deviceAuthKey);
}

/** The server sees the password, and could otherwise derive the master key from it. */
export function assertPassphraseDiffers(passphrase: string, password: string): void {
  if (arePassphrasesEqual(passphrase, password)) {
    throw new AppError('passphrase_equals_password', 'The passphrase equals the account password');
  }
}

export async function setUpKey(
  { cipher }: Platform,
  pending: PendingSignIn,
  passphrase: string,
): Promise<VerifiedKey> {
  assertPassphraseDiffers(passphrase, pending.password);
  const { masterKey, keyParameters } = await createMasterKey(cipher, passphrase);
  const { kdfSalt, kdfParams, keyCheck } = keyParameters;
  const deviceAuthKey = await deriveDeviceAuthKey(cipher, masterKey);
  await setKeys({ client: pending.api, body: { kdfSalt, kdfParams, keyCheck, deviceAuthKey } });
  return { masterKey, keyCheck };
}

/** Reads the parameters again, because another device may have changed the passphrase since the sign-in. */
export async function verifyKey(
  { cipher }: Platform,
  pending: PendingSignIn,
  passphrase: string,
): Promise<VerifiedKey> {
  const keyParameters = await getKeys({ client: pending.api });
  return {
    masterKey: await unlockMasterKey(cipher, passphrase, keyParameters),
    keyCheck: keyParameters.keyCheck,
  };
}

export async function registerThisDevice(
  { cipher, deviceInfo }: Platform,
  { api, serverUrl, accountId, email, deviceId }: PendingSignIn,
  { masterKey, keyCheck }: VerifiedKey,
): Promise<Registration> {
  const { accessToken, refreshToken } = await registerDevice({
    client: api,
    body: {
      id: deviceId,
      name: deviceInfo.defaultName,
      platform: deviceInfo.operatingSystem,
      deviceAuthKey: await deriveDeviceAuthKey(cipher, masterKey),
    },
  });
  const link = { serverUrl, accountId, email, deviceId, keyCheck, refreshToken, isExpired: false };
  return { link, masterKey, accessToken };
}
