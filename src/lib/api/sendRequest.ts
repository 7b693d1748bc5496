import { clamp } from 'es-toolkit';

import { AppError, throwIfAborted, toAppError } from '@/lib/errors/appError';
import { raceAbort } from '@/lib/time/timeouts';
import type { Unsubscribe } from '@/platform/clock';
import type { Platform } from '@/platform/platform';

const IDLE_TIMEOUT_MS = 60_000;
/** Content-Length is only the server's claim. */
const MAX_PREALLOCATED_BYTES = 16 * 1024 * 1024;

export type TransportPlatform = Pick<Platform, 'clock' | 'fetch'>;

export interface HttpRequest {
  method: string;
  url: string;
  headers: Headers;
  body?: string | Uint8Array;
  /** Receives the response's body if it fits. Nothing writes to it after the request has settled. */
  responseBuffer?: Uint8Array;
  /** Added to the timeout for the response's headers, because `fetch` reports no upload progress. */
  uploadAllowanceMs: number;
  /** Any of them aborts the request. */
  signals: AbortSignal[];
}

export interface HttpResponse {
  status: number;
  headers: Headers;
  body: Uint8Array;
}

/** Copies each chunk as it arrives, so that the chunks die young and the body is in memory once. */
async function readBody(
  response: Response,
  responseBuffer: Uint8Array | undefined,
  onChunk: () => void,
): Promise<Uint8Array> {
  const expectedLength = Number(response.headers.get('Content-Length')) || 0;
  let buffer = responseBuffer ?? new Uint8Array(clamp(expectedLength, 0, MAX_PREALLOCATED_BYTES));
  let length = 0;
  const reader = response.body?.getReader();
  for (let chunk = await reader?.read(); chunk?.value; chunk = await reader?.read()) {
    onChunk();
    if (length + chunk.value.length > buffer.length) {
      const largerBuffer = new Uint8Array(2 * length + chunk.value.length);
      largerBuffer.set(buffer.subarray(0, length));
      buffer = largerBuffer;
    }
    buffer.set(chunk.value, length);
    length += chunk.value.length;
  }
  // Android reports a body that ended early as complete.
  if (length < expectedLength && !response.headers.has('Content-Encoding')) {
    throw new AppError('response_truncated', `Received ${length} of ${expectedLength} bytes`);
  }
  return buffer.subarray(0, length);
}

/**
 * Sends one request and reads its whole response. The timeout starts again with every received chunk.
 * Timeout and abort reject by themselves, because an aborted `fetch` can stay pending on iOS.
 */
export async function sendRequest(
  { clock, fetch }: TransportPlatform,
  request: HttpRequest,
): Promise<HttpResponse> {
  const { method, url, headers, body, signals } = request;
  const controller = new AbortController();
  let cancelTimer: Unsubscribe | undefined;
  let rejectWithTimeout: (error: AppError) => void;
  const timeout = new Promise<never>((_resolve, reject) => (rejectWithTimeout = reject));

  function restartTimer(timeoutMs = IDLE_TIMEOUT_MS): void {
    cancelTimer?.();
    if (controller.signal.aborted) return;
    cancelTimer = clock.startTimer(timeoutMs, () =>
      rejectWithTimeout(
        new AppError('request_timeout', `The ${method} request received nothing for ${timeoutMs} ms`),
      ),
    );
  }

  function handleChunk(): void {
    throwIfAborted(controller.signal);
    restartTimer();
  }

  async function fetchResponse(): Promise<HttpResponse> {
    restartTimer(IDLE_TIMEOUT_MS + request.uploadAllowanceMs);
    const response = await fetch(url, { method, headers, body: body as BodyInit, signal: controller.signal });
    restartTimer();
    return {
      status: response.status,
      headers: response.headers,
      body: await readBody(response, request.responseBuffer, handleChunk),
    };
  }

  try {
    signals.forEach(throwIfAborted);
    return await signals.reduce(raceAbort<HttpResponse>, Promise.race([fetchResponse(), timeout]));
  } catch (error) {
    controller.abort();
    throw toAppError(error, 'network_unavailable');
  } finally {
    cancelTimer?.();
  }
}
