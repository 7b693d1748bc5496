import { z } from 'zod';

import { unwrapMasterKeyOnDevice, wrapMasterKeyForDevice } from '@/lib/crypto/masterKey';
import type { Platform } from '@/platform/platform';

import { defineSecret } from './secretStorage';

const deviceLinkSchema = z.object({
  serverUrl: z.string(),
  accountId: z.string(),
  email: z.string(),
  deviceId: z.string(),
  /** Identifies the master key, which sign-in reuses only for an account with the same value. */
  keyCheck: z.string(),
  refreshToken: z.string(),
  /** The server refused `refreshToken`. The token is kept, because presenting it still reveals an unlink. */
  isExpired: z.boolean(),
});

export type DeviceLink = z.infer<typeof deviceLinkSchema>;

export interface LinkedAccount {
  link: DeviceLink;
  masterKey: Uint8Array;
}

/**
 * The link is written last and removed first. A launch that finds none erases every other store,
 * which completes an interrupted sign-in, sign-out or unlink.
 */
export const deviceLinkSecret = defineSecret('deviceLink', deviceLinkSchema);

const deviceKeySecret = defineSecret('deviceKey', z.string());
const wrappedMasterKeySecret = defineSecret('wrappedMasterKey', z.string());

export async function loadLinkedAccount({ cipher, secureStore }: Platform): Promise<LinkedAccount | null> {
  const [link, deviceKey, wrappedMasterKey] = await Promise.all([
    deviceLinkSecret.get(secureStore),
    deviceKeySecret.get(secureStore),
    wrappedMasterKeySecret.get(secureStore),
  ]);
  if (link === null || deviceKey === null || wrappedMasterKey === null) return null;
  return { link, masterKey: await unwrapMasterKeyOnDevice(cipher, { deviceKey, wrappedMasterKey }) };
}

export async function storeLinkedAccount(
  { cipher, secureStore }: Platform,
  account: LinkedAccount,
): Promise<void> {
  const { deviceKey, wrappedMasterKey } = await wrapMasterKeyForDevice(cipher, account.masterKey);
  await deviceKeySecret.set(secureStore, deviceKey);
  await wrappedMasterKeySecret.set(secureStore, wrappedMasterKey);
  await deviceLinkSecret.set(secureStore, account.link);
}
