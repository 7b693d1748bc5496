import { decodeUtf8 } from '@/lib/bytes/encoding';
import { AppError } from '@/lib/errors/appError';
import type { ErrorCode } from '@/lib/errors/errorCodes';

import type { RequestOptions } from './generated/client';
import { zErrorBody } from './generated/zod.gen';
import type { HttpResponse } from './sendRequest';

function hasContentType({ headers }: HttpResponse, mediaType: string): boolean {
  return headers.get('Content-Type')?.toLowerCase().startsWith(mediaType) ?? false;
}

function parseJsonBody({ body }: HttpResponse): unknown {
  try {
    return JSON.parse(decodeUtf8(body));
  } catch {
    // The SyntaxError is not kept as the cause, because it quotes the body.
    throw new AppError('response_truncated', `The ${body.length}-byte body is not complete JSON`);
  }
}

/** Retry-After holds seconds or an HTTP date. */
function parseRetryAfterMs(headers: Headers, nowMs: number): number | undefined {
  const value = headers.get('Retry-After')?.trim() ?? '';
  const delayMs = /^\d+$/.test(value) ? Number(value) * 1_000 : Date.parse(value) - nowMs;
  return Number.isNaN(delayMs) ? undefined : Math.max(0, delayMs);
}

/** No result is a server code, so a proxy's response cannot sign out, erase or pause anything. */
function getProxyErrorCode(status: number): ErrorCode {
  if (status === 413) return 'proxy_body_limit';
  return status >= 500 || status === 408 || status === 429 ? 'server_unavailable' : 'unexpected_response';
}

export function parseErrorResponse(response: HttpResponse, nowMs: number): AppError {
  const retryAfterMs = parseRetryAfterMs(response.headers, nowMs);
  const hasJsonBody = hasContentType(response, 'application/json') && response.body.length > 0;
  const { data: body } = zErrorBody.safeParse(hasJsonBody ? parseJsonBody(response) : null);
  if (body === undefined) {
    const message = `Status ${response.status} without a known error code`;
    return new AppError(getProxyErrorCode(response.status), message, { retryAfterMs });
  }
  return new AppError(body.code, body.message, {
    retryAfterMs,
    missingBytes: body.missingBytes ?? undefined,
  });
}

/** Returns the validated data. A 2xx response of another type, such as a captive portal's page, is an error. */
export async function parseSuccessResponse(
  response: HttpResponse,
  { parseAs, responseValidator }: Pick<RequestOptions, 'parseAs' | 'responseValidator'>,
): Promise<unknown> {
  const isBinary = parseAs === 'arrayBuffer';
  if (isBinary && hasContentType(response, 'application/octet-stream')) return response.body;
  const isEmpty = response.status === 204;
  if (isBinary || !(isEmpty || hasContentType(response, 'application/json'))) {
    const contentType = response.headers.get('Content-Type');
    throw new AppError('unexpected_response', `Status ${response.status} with Content-Type ${contentType}`);
  }
  const data = isEmpty ? undefined : parseJsonBody(response);
  await responseValidator?.(data).catch((error: unknown) => {
    throw new AppError('unexpected_response', 'The body does not match the API schema', { cause: error });
  });
  return data;
}
