import { decodeBase64, encodeBase64Url } from '@/lib/bytes/encoding';

const APP_URL_PATTERN = /^copal:\/\/s\/?\?url=([^&#]+)[^#]*(#.*)?$/is;
const WEB_URL_PATTERN = /^(https?:\/\/[^\s?#@\\]+)\/s\/([\w-]+)\/?(?:\?[^#]*)?(?:#(.*))?$/is;
/** Messengers append punctuation and parameters to a link, so the key need not end the fragment. */
const LINK_KEY_PATTERN = /^[\w-]{43}(?![\w-])/;
const MAX_URL_LENGTH = 4_096;

export interface ShareAddress {
  serverUrl: string;
  token: string;
  /** Null when the fragment is absent or incomplete. */
  linkKey: Uint8Array | null;
}

function formatPageUrl({ serverUrl, token }: ShareAddress): string {
  return `${serverUrl}/s/${token}`;
}

function formatFragment({ linkKey }: ShareAddress): string {
  return linkKey ? `#${encodeBase64Url(linkKey)}` : '';
}

export function formatShareUrl(address: ShareAddress): string {
  return formatPageUrl(address) + formatFragment(address);
}

/** Universal links need domains that are fixed at build time, so the app is reached by its own scheme. */
export function formatAppUrl(address: ShareAddress): string {
  return `copal://s?url=${encodeURIComponent(formatPageUrl(address))}${formatFragment(address)}`;
}

function unwrapAppUrl(url: string): string {
  const [, encodedPageUrl, fragment = ''] = APP_URL_PATTERN.exec(url) ?? [];
  if (encodedPageUrl === undefined) return url;
  // Unlike decodeURIComponent, this does not throw on a malformed escape.
  return `${new URLSearchParams(`url=${encodedPageUrl}`).get('url')}${fragment}`;
}

/** Accepts the web form and the app form. Returns null for any other URL. */
export function parseShareUrl(url: string): ShareAddress | null {
  if (url.length > MAX_URL_LENGTH) return null;
  const [, serverUrl, token, fragment = ''] = WEB_URL_PATTERN.exec(unwrapAppUrl(url.trim())) ?? [];
  if (serverUrl === undefined || token === undefined) return null;
  const encodedKey = LINK_KEY_PATTERN.exec(fragment)?.[0];
  return { serverUrl, token, linkKey: encodedKey ? decodeBase64(encodedKey) : null };
}
