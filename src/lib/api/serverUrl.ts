import { z } from 'zod';

import { AppError } from '@/lib/errors/appError';

const MAX_SERVER_URL_LENGTH = 500;
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\//i;
/** Whitespace, or a mistyped scheme, which would otherwise parse as the host name. */
const MALFORMED_PATTERN = /\s|^https?(?!:\/\/)[:/]/i;
const PRIVATE_IPV4_PATTERN = /^(10|127|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2,3}$/;
const LOCAL_NAME_PATTERN = /^(localhost|\[::1\]|.+\.local)$/;

const httpUrlSchema = z.url({ protocol: /^https?$/ }).max(MAX_SERVER_URL_LENGTH);

function isLocalHostname(hostname: string): boolean {
  return PRIVATE_IPV4_PATTERN.test(hostname) || LOCAL_NAME_PATTERN.test(hostname);
}

/**
 * Returns the base URL for `text`, without a trailing slash. An address without a scheme gets HTTPS,
 * unless it is on the local network, where a server rarely has a certificate.
 */
export function normalizeServerUrl(text: string): string {
  const address = text.normalize('NFKC').trim();
  const hasScheme = SCHEME_PATTERN.test(address);
  const result = httpUrlSchema.safeParse(hasScheme ? address : `https://${address}`);
  const url = result.success && !MALFORMED_PATTERN.test(address) ? new URL(result.data) : null;
  if (url === null || url.username !== '' || url.password !== '') {
    throw new AppError('invalid_server_url', 'The server address is not an HTTP URL without credentials');
  }
  if (!hasScheme && isLocalHostname(url.hostname)) return normalizeServerUrl(`http://${address}`);
  return url.origin + url.pathname.replace(/\/+$/, '');
}

/** Hides the scheme only when it is HTTPS, so that an unencrypted address is recognisable. */
export function formatServerUrl(serverUrl: string): string {
  return serverUrl.replace(/^https:\/\//, '');
}

/** Returns whether requests to `serverUrl` leave the local network without TLS. */
export function isUnencryptedRemoteUrl(serverUrl: string): boolean {
  const { protocol, hostname } = new URL(serverUrl);
  return protocol === 'http:' && !isLocalHostname(hostname);
}
