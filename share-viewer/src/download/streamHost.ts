import { once, withTimeout } from 'es-toolkit';

import type { StreamChunk, StreamCommand, StreamHead, StreamRequest } from './streamProtocol';

const REGISTRATION_TIMEOUT_MS = 10_000;
/** Firefox stops a worker after 30 s without an event, even while it streams. */
const KEEP_ALIVE_INTERVAL_MS = 10_000;

export interface StreamResponse {
  status: number;
  headers: Record<string, string>;
  body: ReadableStream<Uint8Array>;
}

type StreamHandler = (rangeHeader: string | null) => StreamResponse;

const handlersByUrl = new Map<string, StreamHandler>();

function relayBody(port: MessagePort, body: ReadableStream<Uint8Array>): void {
  const reader = body.getReader();
  const sendChunk = (chunk: StreamChunk): void => port.postMessage(chunk);
  const sendError = (): void => sendChunk('error');
  // Without this, the browser would wait forever for the rest of a download.
  addEventListener('pagehide', sendError, { once: true });
  port.onmessage = ({ data: command }: MessageEvent<StreamCommand>) => {
    if (command === 'cancel') reader.cancel().catch(sendError);
    else reader.read().then(({ value }) => sendChunk(value ?? 'end'), sendError);
  };
}

function handleWorkerMessage({ data, ports: [port] }: MessageEvent<StreamRequest>): void {
  const response = handlersByUrl.get(data.url)?.(data.rangeHeader);
  // Shared content is never rendered as a document of this origin.
  const safetyHeaders = {
    'Content-Security-Policy': "default-src 'none'",
    'X-Content-Type-Options': 'nosniff',
  };
  const head: StreamHead = response
    ? { status: response.status, headers: { ...response.headers, ...safetyHeaders } }
    : null;
  port?.postMessage(head);
  if (port && response) relayBody(port, response.body);
}

async function registerWorker(): Promise<void> {
  const container = navigator.serviceWorker;
  container.onmessage = handleWorkerMessage;
  await container.register('downloadWorker.js');
  const { active } = await container.ready;
  if (!container.controller) {
    active?.postMessage('claim');
    await new Promise((resolve) => container.addEventListener('controllerchange', resolve, { once: true }));
  }
  setInterval(
    () => handlersByUrl.size > 0 && container.controller?.postMessage('keepAlive'),
    KEEP_ALIVE_INTERVAL_MS,
  );
}

/** Resolves to false where there are no service workers, as in private windows and in-app browsers. */
export const enableStreaming: () => Promise<boolean> = once(() =>
  withTimeout(registerWorker, REGISTRATION_TIMEOUT_MS).then(
    () => true,
    () => false,
  ),
);

/** Returns a URL that `handler` answers until `release` is called. Streaming must be enabled. */
export function serveStream(handler: StreamHandler): { url: string; release: () => void } {
  const url = new URL(`stream/${crypto.randomUUID()}`, location.href).href;
  handlersByUrl.set(url, handler);
  return { url, release: () => void handlersByUrl.delete(url) };
}
