import { cloneDeep } from 'es-toolkit';

import type { BlobVariant } from '@/lib/api/generated';
import { encodeUtf8 } from '@/lib/bytes/encoding';
import type { Clock, Unsubscribe } from '@/platform/clock';
import type { Platform } from '@/platform/platform';

import { requireFound } from './errors';
import { findOperation, type Operation, routeRequest } from './router';
import type { BlobRow, Server, ServerState, TokenRow } from './state';
import { runMaintenance } from './trash';

const DEFAULT_QUOTA_BYTES = 100 * 1024 ** 3;

interface FakeApiRequest {
  /** Null when no route matches. */
  operation: Operation | null;
  method: string;
  url: URL;
  headers: Headers;
  body: Uint8Array;
}

interface LoggedRequest extends Omit<FakeApiRequest, 'body' | 'headers'> {
  bodyBytes: number;
  /** Null while the request is pending, and when an interceptor threw. */
  status: number | null;
}

/** Throwing before `proceed` loses the request. Throwing after it loses the response. */
export type Interceptor = (
  request: FakeApiRequest,
  proceed: () => Promise<Response>,
) => Promise<Response> | Response;

/** The server's routes in memory, without its rate limits and its viewer page. */
export interface FakeApi {
  fetch: Platform['fetch'];
  /** Every request, in order of arrival. */
  requests: LoggedRequest[];
  /** The live rows. */
  getState(): ServerState;
  intercept(interceptor: Interceptor): Unsubscribe;
  /** Applies to every account, present and future. */
  setQuota(quotaBytes: number): void;
  createSnapshot(): ServerState;
  restoreSnapshot(snapshot: ServerState): void;
  /** Flips a bit in the object's last byte. */
  corruptObject(blobId: string, variant?: BlobVariant): void;
  removeObject(blobId: string, variant?: BlobVariant): void;
  expireTokens(type: TokenRow['type']): void;
  /** Purges expired trash and removes expired uploads and unreferenced blobs, by the clock. */
  runMaintenance(): void;
}

function readRequestBody(body: RequestInit['body']): Uint8Array {
  return typeof body === 'string' ? encodeUtf8(body) : ((body ?? new Uint8Array()) as Uint8Array);
}

export function createFakeApi({
  clock,
  quotaBytes = DEFAULT_QUOTA_BYTES,
}: {
  clock: Clock;
  quotaBytes?: number;
}): FakeApi {
  let idCount = 0;
  const server: Server = {
    state: { accounts: new Map(), tokens: new Map() },
    clock,
    defaultQuotaBytes: quotaBytes,
    createId: () => `00000000-0000-4000-8000-${(++idCount).toString(16).padStart(12, '0')}`,
    changeListeners: new Set(),
  };
  const requests: LoggedRequest[] = [];
  const interceptors = new Set<Interceptor>();

  function notifyChange(): void {
    for (const listener of [...server.changeListeners]) listener();
  }

  function requireBlob(blobId: string): BlobRow {
    return requireFound(
      [...server.state.accounts.values()].find(({ blobs }) => blobs.has(blobId))?.blobs.get(blobId),
    );
  }

  async function dispatchRequest(
    request: FakeApiRequest,
    signal: AbortSignal | null,
    [first, ...rest]: Interceptor[],
  ): Promise<Response> {
    if (first) return first(request, () => dispatchRequest(request, signal, rest));
    const response = await routeRequest(request.operation, { ...request, server, signal });
    notifyChange();
    return response;
  }

  return {
    requests,
    getState: () => server.state,

    async fetch(address, { method = 'GET', headers, body, signal = null }) {
      signal?.throwIfAborted();
      const url = new URL(address);
      const operation = findOperation(method, url.pathname);
      const request = { operation, method, url, headers: new Headers(headers), body: readRequestBody(body) };
      const logEntry: LoggedRequest = {
        operation,
        method,
        url,
        bodyBytes: request.body.length,
        status: null,
      };
      requests.push(logEntry);
      const response = await dispatchRequest(request, signal, [...interceptors]);
      logEntry.status = response.status;
      signal?.throwIfAborted();
      return response;
    },

    intercept(interceptor) {
      interceptors.add(interceptor);
      return () => void interceptors.delete(interceptor);
    },

    setQuota(newQuotaBytes) {
      server.defaultQuotaBytes = newQuotaBytes;
      for (const account of server.state.accounts.values()) account.quotaBytes = newQuotaBytes;
    },

    createSnapshot: () => cloneDeep(server.state),

    restoreSnapshot(snapshot) {
      server.state = cloneDeep(snapshot);
      notifyChange();
    },

    corruptObject(blobId, variant = 'content') {
      const bytes = requireFound(requireBlob(blobId).objects[variant]);
      bytes[bytes.length - 1] = (bytes.at(-1) ?? 0) ^ 1;
    },

    removeObject(blobId, variant = 'content') {
      delete requireBlob(blobId).objects[variant];
    },

    expireTokens(type) {
      for (const row of server.state.tokens.values()) {
        if (row.type === type) row.expiresAtMs = -Infinity;
      }
    },

    runMaintenance() {
      runMaintenance(server);
      notifyChange();
    },
  };
}
