import { changePassphrase, changePassword, getAccount } from '@/lib/api/generated';
import { encodeBase64 } from '@/lib/bytes/encoding';
import { unlockMasterKey, wrapMasterKeyWithPassphrase } from '@/lib/crypto/masterKey';
import { AppError, hasErrorCode } from '@/lib/errors/appError';
import type { AccountContext } from '@/services/account/accountContext';

import { assertPassphraseDiffers, deriveDeviceAuthKey } from './pendingSignIn';

export interface PasswordChange {
  password: string;
  newPassword: string;
}

export interface PassphraseChange {
  password: string;
  passphrase: string;
  newPassphrase: string;
}

async function unlockCurrentKey({ api, platform }: AccountContext, passphrase: string): Promise<Uint8Array> {
  const { keys } = await getAccount({ client: api });
  return unlockMasterKey(platform.cipher, passphrase, keys);
}

async function isCurrentPassphrase(context: AccountContext, text: string): Promise<boolean> {
  try {
    await unlockCurrentKey(context, text);
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'key_mismatch')) return false;
    throw error;
  }
}

export async function changeAccountPassword(context: AccountContext, change: PasswordChange): Promise<void> {
  // Checked before the request, which would reveal the passphrase to the server.
  if (await isCurrentPassphrase(context, change.newPassword)) {
    throw new AppError('password_equals_passphrase', 'newPassword equals the passphrase');
  }
  await changePassword({ client: context.api, body: change });
}

/** Wraps the unchanged master key under the new passphrase, so nothing is uploaded and devices stay linked. */
export async function changeKeyPassphrase(context: AccountContext, change: PassphraseChange): Promise<void> {
  const { cipher } = context.platform;
  const { password, passphrase, newPassphrase } = change;
  assertPassphraseDiffers(newPassphrase, password);
  const masterKey = await unlockCurrentKey(context, passphrase);
  const deviceAuthKey = await deriveDeviceAuthKey(cipher, masterKey);
  if (deviceAuthKey !== encodeBase64(context.keys.deviceAuthKey)) {
    throw new AppError(
      'key_mismatch',
      "The server's key parameters yield another key than this device holds",
    );
  }
  const { kdfSalt, kdfParams, wrappedMasterKey } = await wrapMasterKeyWithPassphrase(
    cipher,
    masterKey,
    newPassphrase,
  );
  await changePassphrase({
    client: context.api,
    body: { password, deviceAuthKey, kdfSalt, kdfParams, wrappedMasterKey },
  });
}
