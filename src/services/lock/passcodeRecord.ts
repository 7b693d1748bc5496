import { z } from 'zod';

import { decodeBase64, encodeBase64, encodeUtf8 } from '@/lib/bytes/encoding';
import { MIN_KDF_ITERATIONS } from '@/lib/crypto/masterKey';
import type { Cipher } from '@/platform/cipher';
import { defineSecret } from '@/services/auth/secretStorage';

const SALT_BYTES = 16;

const passcodeRecordSchema = z.object({
  salt: z.string(),
  iterationCount: z.number(),
  hash: z.string(),
  isBiometricsEnabled: z.boolean(),
  /** Wrong entries since the last correct one or the end of the last block. */
  failureCount: z.number(),
});

export type PasscodeRecord = z.infer<typeof passcodeRecordSchema>;

type KdfInput = Pick<PasscodeRecord, 'salt' | 'iterationCount'>;

export const passcodeSecret = defineSecret('passcode', passcodeRecordSchema);

async function hashPasscode(
  cipher: Cipher,
  passcode: string,
  { salt, iterationCount }: KdfInput,
): Promise<string> {
  return encodeBase64(await cipher.derivePbkdf2Key(encodeUtf8(passcode), decodeBase64(salt), iterationCount));
}

export async function createPasscodeRecord(
  cipher: Cipher,
  passcode: string,
  isBiometricsEnabled: boolean,
): Promise<PasscodeRecord> {
  const kdfInput = {
    salt: encodeBase64(cipher.getRandomBytes(SALT_BYTES)),
    iterationCount: MIN_KDF_ITERATIONS,
  };
  return {
    ...kdfInput,
    hash: await hashPasscode(cipher, passcode, kdfInput),
    isBiometricsEnabled,
    failureCount: 0,
  };
}

export async function isPasscodeCorrect(
  cipher: Cipher,
  record: PasscodeRecord,
  passcode: string,
): Promise<boolean> {
  return (await hashPasscode(cipher, passcode, record)) === record.hash;
}
