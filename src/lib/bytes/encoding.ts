import { fromUint8Array, toUint8Array } from 'js-base64';

const textEncoder = new TextEncoder();
const textDecoder = new TextDecoder();

export function encodeBase64(bytes: Uint8Array): string {
  return fromUint8Array(bytes);
}

export function encodeBase64Url(bytes: Uint8Array): string {
  return fromUint8Array(bytes, true);
}

/** Accepts the standard and the URL-safe alphabet. */
export function decodeBase64(text: string): Uint8Array {
  return toUint8Array(text);
}

/** For digests and keys only: it visits each byte in JavaScript. */
export function encodeHex(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export function encodeUtf8(text: string): Uint8Array {
  return textEncoder.encode(text);
}

export function decodeUtf8(bytes: Uint8Array): string {
  return textDecoder.decode(bytes);
}
