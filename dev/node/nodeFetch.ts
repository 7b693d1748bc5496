import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { ReadableStream } from 'node:stream/web';

import type { Platform } from '@/platform/platform';

const STATUSES_WITHOUT_BODY = [204, 205, 304];

/**
 * `fetch` over `node:http`. Node's own copies each request body twice, which a phone's does not,
 * and so would distort the memory and CPU time that benchmarks measure.
 */
export const nodeFetch: Platform['fetch'] = async (url, { method, headers, body, signal }) => {
  const request = (url.startsWith('https:') ? https : http).request(url, {
    method,
    headers: Object.fromEntries(new Headers(headers)),
    signal: signal ?? undefined,
  });
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    request
      .on('response', resolve)
      .on('error', reject)
      .end(body ?? undefined);
  });
  const status = response.statusCode ?? 0;
  const init = { status, headers: response.headers as Record<string, string> };
  if (!STATUSES_WITHOUT_BODY.includes(status))
    return new Response(ReadableStream.from(response) as BodyInit, init);
  response.resume();
  return new Response(null, init);
};
