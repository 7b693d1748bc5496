import { decodeBase64, decodeUtf8, encodeBase64, encodeUtf8 } from '@/lib/bytes/encoding';
import { AppError } from '@/lib/errors/appError';
import type { AesGcmParameters, Cipher } from '@/platform/cipher';

export const KEY_BYTES = 32;
export const TAG_BYTES = 16;

const FORMAT_VERSION = 1;
const NONCE_BYTES = 12;
const HEADER_BYTES = 1 + NONCE_BYTES;

export const MESSAGE_OVERHEAD_BYTES = HEADER_BYTES + TAG_BYTES;

type Purpose =
  | 'content'
  | 'thumbnail'
  | 'preview'
  | 'item-key'
  | 'item-name'
  | 'item-metadata'
  | 'folder-name'
  | 'face-cluster'
  | 'link-key'
  | 'share-metadata'
  | 'share-entry'
  | 'master-key'
  | 'device-master-key';

/** The key of a message and everything that its tag authenticates besides the ciphertext. */
export interface MessageContext {
  key: Uint8Array;
  purpose: Purpose;
  boundFields: readonly (string | number | boolean | null)[];
}

function getAesGcmParameters(context: MessageContext, nonce: Uint8Array): AesGcmParameters {
  const associatedData = encodeUtf8(
    JSON.stringify([FORMAT_VERSION, context.purpose, ...context.boundFields]),
  );
  return { key: context.key, nonce, associatedData };
}

/** Writes `version | nonce | ciphertext | tag` into `output`, which must have exactly that length. */
export async function encryptMessageInto(
  cipher: Cipher,
  context: MessageContext,
  plaintext: Uint8Array,
  output: Uint8Array,
): Promise<void> {
  const nonce = cipher.getRandomBytes(NONCE_BYTES);
  output[0] = FORMAT_VERSION;
  output.set(nonce, 1);
  await cipher.encryptAesGcm(getAesGcmParameters(context, nonce), plaintext, output.subarray(HEADER_BYTES));
}

export async function encryptMessage(
  cipher: Cipher,
  context: MessageContext,
  plaintext: Uint8Array,
): Promise<Uint8Array<ArrayBuffer>> {
  const message = new Uint8Array(plaintext.length + MESSAGE_OVERHEAD_BYTES);
  await encryptMessageInto(cipher, context, plaintext, message);
  return message;
}

export async function decryptMessage(
  cipher: Cipher,
  context: MessageContext,
  message: Uint8Array,
): Promise<Uint8Array> {
  if (message.length < MESSAGE_OVERHEAD_BYTES) {
    throw new AppError('integrity_failure', `${context.purpose} message has only ${message.length} bytes`);
  }
  if (message[0] !== FORMAT_VERSION) {
    throw new AppError('unsupported_format', `${context.purpose} message has format version ${message[0]}`);
  }
  const parameters = getAesGcmParameters(context, message.subarray(1, HEADER_BYTES));
  try {
    return await cipher.decryptAesGcm(parameters, message.subarray(HEADER_BYTES));
  } catch (cause) {
    throw new AppError('integrity_failure', `${context.purpose} message failed authentication`, { cause });
  }
}

export async function encryptToBase64(
  cipher: Cipher,
  context: MessageContext,
  plaintext: Uint8Array,
): Promise<string> {
  return encodeBase64(await encryptMessage(cipher, context, plaintext));
}

export function decryptFromBase64(
  cipher: Cipher,
  context: MessageContext,
  encodedMessage: string,
): Promise<Uint8Array> {
  return decryptMessage(cipher, context, decodeBase64(encodedMessage));
}

export function encryptText(cipher: Cipher, context: MessageContext, text: string): Promise<string> {
  return encryptToBase64(cipher, context, encodeUtf8(text));
}

export async function decryptText(cipher: Cipher, context: MessageContext, message: string): Promise<string> {
  return decodeUtf8(await decryptFromBase64(cipher, context, message));
}

export function encryptJson(cipher: Cipher, context: MessageContext, value: object): Promise<string> {
  return encryptText(cipher, context, JSON.stringify(value));
}

export async function decryptJson(
  cipher: Cipher,
  context: MessageContext,
  message: string,
): Promise<unknown> {
  const text = await decryptText(cipher, context, message);
  try {
    return JSON.parse(text);
  } catch {
    // The SyntaxError is not passed on as a cause, because it quotes plaintext.
    throw new AppError('unsupported_format', `${context.purpose} message is not JSON`);
  }
}
