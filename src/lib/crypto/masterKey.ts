import { decodeBase64, encodeBase64, encodeUtf8 } from '@/lib/bytes/encoding';
import { AppError, hasErrorCode } from '@/lib/errors/appError';
import type { Cipher } from '@/platform/cipher';

import { decryptFromBase64, encryptToBase64, KEY_BYTES, type MessageContext } from './message';
import { normalizePassphrase } from './passphrase';

export const MIN_KDF_ITERATIONS = 310_000;

const MAX_KDF_ITERATIONS = 10_000_000;
const KDF_ALGORITHM = 'PBKDF2-SHA256';
const KDF_SALT_BYTES = 32;
const KEY_CHECK_INPUT = encodeUtf8('copal/v1/key-check');

/** What the server stores so that another device can derive the master key. Binary values are base64. */
interface KeyParameters<Algorithm extends string = string> {
  kdfSalt: string;
  kdfParams: { algorithm: Algorithm; iterations: number };
  keyCheck: string;
  /** Null until the first passphrase change. */
  wrappedMasterKey: string | null;
}

type NewKeyParameters = KeyParameters<typeof KDF_ALGORITHM>;
type KdfInput = Pick<KeyParameters, 'kdfSalt' | 'kdfParams'>;

function createKdfInput(cipher: Cipher): Pick<NewKeyParameters, keyof KdfInput> {
  return {
    kdfSalt: encodeBase64(cipher.getRandomBytes(KDF_SALT_BYTES)),
    kdfParams: { algorithm: KDF_ALGORITHM, iterations: MIN_KDF_ITERATIONS },
  };
}

/** The server supplies the parameters, so weak ones would let it guess the passphrase cheaply. */
function derivePassphraseKey(cipher: Cipher, passphrase: string, input: KdfInput): Promise<Uint8Array> {
  const { algorithm, iterations } = input.kdfParams;
  const salt = decodeBase64(input.kdfSalt);
  const isIterationCountValid =
    Number.isInteger(iterations) && iterations >= MIN_KDF_ITERATIONS && iterations <= MAX_KDF_ITERATIONS;
  if (algorithm !== KDF_ALGORITHM || !isIterationCountValid || salt.length !== KDF_SALT_BYTES) {
    throw new AppError(
      'weak_kdf_params',
      `Rejected algorithm ${algorithm} with ${iterations} iterations and a ${salt.length}-byte salt`,
    );
  }
  return cipher.derivePbkdf2Key(encodeUtf8(normalizePassphrase(passphrase)), salt, iterations);
}

async function computeKeyCheck(cipher: Cipher, masterKey: Uint8Array): Promise<string> {
  return encodeBase64(await cipher.computeHmacSha256(masterKey, KEY_CHECK_INPUT));
}

function getPassphraseWrapContext(passphraseKey: Uint8Array): MessageContext {
  return { key: passphraseKey, purpose: 'master-key', boundFields: [] };
}

function getDeviceWrapContext(deviceKey: Uint8Array): MessageContext {
  return { key: deviceKey, purpose: 'device-master-key', boundFields: [] };
}

export async function createMasterKey(
  cipher: Cipher,
  passphrase: string,
): Promise<{ masterKey: Uint8Array; keyParameters: NewKeyParameters }> {
  const kdfInput = createKdfInput(cipher);
  const masterKey = await derivePassphraseKey(cipher, passphrase, kdfInput);
  const keyCheck = await computeKeyCheck(cipher, masterKey);
  return { masterKey, keyParameters: { ...kdfInput, keyCheck, wrappedMasterKey: null } };
}

async function unwrapMasterKey(cipher: Cipher, passphraseKey: Uint8Array, wrappedMasterKey: string) {
  try {
    return await decryptFromBase64(cipher, getPassphraseWrapContext(passphraseKey), wrappedMasterKey);
  } catch (error) {
    if (!hasErrorCode(error, 'integrity_failure')) throw error;
    throw new AppError('key_mismatch', 'The passphrase does not decrypt wrappedMasterKey', { cause: error });
  }
}

/** Throws `key_mismatch` for a wrong passphrase, and `weak_kdf_params` before deriving anything. */
export async function unlockMasterKey(
  cipher: Cipher,
  passphrase: string,
  keyParameters: KeyParameters,
): Promise<Uint8Array> {
  const { wrappedMasterKey, keyCheck } = keyParameters;
  const passphraseKey = await derivePassphraseKey(cipher, passphrase, keyParameters);
  const masterKey =
    wrappedMasterKey === null
      ? passphraseKey
      : await unwrapMasterKey(cipher, passphraseKey, wrappedMasterKey);
  if ((await computeKeyCheck(cipher, masterKey)) !== keyCheck) {
    throw new AppError('key_mismatch', 'The derived master key does not match keyCheck');
  }
  return masterKey;
}

/** Returns the parameters under which `newPassphrase` unlocks the same `masterKey`. */
export async function wrapMasterKeyWithPassphrase(
  cipher: Cipher,
  masterKey: Uint8Array,
  newPassphrase: string,
): Promise<NewKeyParameters & { wrappedMasterKey: string }> {
  const kdfInput = createKdfInput(cipher);
  const passphraseKey = await derivePassphraseKey(cipher, newPassphrase, kdfInput);
  return {
    ...kdfInput,
    keyCheck: await computeKeyCheck(cipher, masterKey),
    wrappedMasterKey: await encryptToBase64(cipher, getPassphraseWrapContext(passphraseKey), masterKey),
  };
}

/** Both values are base64, for the secure store. */
interface DeviceWrappedMasterKey {
  deviceKey: string;
  wrappedMasterKey: string;
}

export async function wrapMasterKeyForDevice(
  cipher: Cipher,
  masterKey: Uint8Array,
): Promise<DeviceWrappedMasterKey> {
  const deviceKey = cipher.getRandomBytes(KEY_BYTES);
  const wrappedMasterKey = await encryptToBase64(cipher, getDeviceWrapContext(deviceKey), masterKey);
  return { deviceKey: encodeBase64(deviceKey), wrappedMasterKey };
}

export function unwrapMasterKeyOnDevice(cipher: Cipher, stored: DeviceWrappedMasterKey): Promise<Uint8Array> {
  const context = getDeviceWrapContext(decodeBase64(stored.deviceKey));
  return decryptFromBase64(cipher, context, stored.wrappedMasterKey);
}
