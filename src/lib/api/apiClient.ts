import { hasErrorCode, type AppError } from '@/lib/errors/appError';
import { raceAbort } from '@/lib/time/timeouts';

import { createClient, mergeHeaders, type Client, type RequestOptions } from './generated/client';
import { parseErrorResponse, parseSuccessResponse } from './parseResponse';
import { sendRequest, type HttpRequest, type TransportPlatform } from './sendRequest';
import type { TokenCache } from './tokenCache';
import { createUploadAllowance } from './uploadAllowance';

/**
 * The `client` of the generated operations. They resolve to validated data, or reject with an AppError.
 * With `parseAs: 'arrayBuffer'` the data is a Uint8Array, inside `meta.responseBuffer` if it fits there.
 */
export type ApiClient = Client;

type OperationOptions = RequestOptions & { meta?: Pick<HttpRequest, 'responseBuffer'> };

interface ApiClientOptions {
  platform: TransportPlatform;
  baseUrl: string;
  /** Supplies the bearer token of each operation that is called without `auth`. */
  authentication?: TokenCache;
  /** Aborts every request. */
  signal?: AbortSignal;
  /** Called with each error response, before its request rejects. */
  onErrorResponse?: (error: AppError) => void;
}

function serializeBody(body: unknown): HttpRequest['body'] {
  if (body === undefined || body instanceof Uint8Array) return body;
  return body instanceof ArrayBuffer ? new Uint8Array(body) : JSON.stringify(body);
}

/**
 * Replaces the request path of the generated client, which wraps every body in a `Request`.
 * React Native's `Request` copies binary bodies, and cannot return a text body as bytes.
 */
export function createApiClient(clientOptions: ApiClientOptions): ApiClient {
  const { platform, baseUrl, authentication, onErrorResponse } = clientOptions;
  const generatedClient = createClient({ baseUrl });
  const uploadAllowance = createUploadAllowance();

  function getSignals(options: RequestOptions): AbortSignal[] {
    return [clientOptions.signal, options.signal].filter((signal) => signal !== undefined && signal !== null);
  }

  async function sendOperation(method: string, options: OperationOptions, token?: string): Promise<unknown> {
    const body = serializeBody(options.body);
    const bodyBytes = body?.length ?? 0;
    const response = await sendRequest(platform, {
      method,
      url: generatedClient.buildUrl({ url: options.url, path: options.path, query: options.query }),
      headers: mergeHeaders(options.headers, { Authorization: token && `Bearer ${token}` }),
      body,
      responseBuffer: options.meta?.responseBuffer,
      uploadAllowanceMs: uploadAllowance.getAllowanceMs(bodyBytes),
      signals: getSignals(options),
    }).catch((error: unknown) => {
      if (hasErrorCode(error, 'request_timeout')) uploadAllowance.recordTimeout(bodyBytes);
      throw error;
    });
    if (response.status >= 200 && response.status < 300) return parseSuccessResponse(response, options);
    const error = parseErrorResponse(response, platform.clock.getTimeMs());
    onErrorResponse?.(error);
    throw error;
  }

  async function runOperation(method: string, options: RequestOptions): Promise<unknown> {
    if (typeof options.auth === 'string') return sendOperation(method, options, options.auth);
    if (authentication === undefined) return sendOperation(method, options);
    const getToken = (): Promise<string> =>
      getSignals(options).reduce(raceAbort<string>, authentication.getToken());
    const token = await getToken();
    try {
      return await sendOperation(method, options, token);
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_access_token', 'invalid_session')) throw error;
      authentication.invalidateToken(token);
      return sendOperation(method, options, await getToken());
    }
  }

  function bindMethod(method: string): Client['get'] {
    return ((options: RequestOptions) => runOperation(method, options)) as Client['get'];
  }

  return {
    ...generatedClient,
    delete: bindMethod('DELETE'),
    get: bindMethod('GET'),
    patch: bindMethod('PATCH'),
    post: bindMethod('POST'),
    put: bindMethod('PUT'),
  };
}
