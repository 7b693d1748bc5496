// Answers /s/stream/ID with bytes that a page supplies, so that the browser can write them to disk or play
// them as they are decrypted. It holds no key and no state: a browser can stop it between two requests.

import type { StreamChunk, StreamCommand, StreamHead, StreamRequest } from './streamProtocol';

interface PageClient {
  postMessage(message: StreamRequest, transfer: Transferable[]): void;
}

/** TypeScript's worker library cannot be loaded beside the DOM library. */
declare const self: {
  registration: { scope: string };
  clients: { claim(): Promise<void>; matchAll(): Promise<PageClient[]> };
  skipWaiting(): Promise<void>;
  addEventListener(
    type: 'install' | 'message',
    listener: (event: { waitUntil(work: Promise<void>): void }) => void,
  ): void;
  addEventListener(
    type: 'fetch',
    listener: (event: { request: Request; respondWith(response: Promise<Response>): void }) => void,
  ): void;
};

function receiveMessage<Message>(port: MessagePort): Promise<Message> {
  return new Promise((resolve) => {
    port.onmessage = (event: MessageEvent<Message>) => resolve(event.data);
  });
}

function createBody(port: MessagePort): ReadableStream<Uint8Array> {
  const sendCommand = (command: StreamCommand): void => port.postMessage(command);
  return new ReadableStream({
    async pull(controller) {
      sendCommand('pull');
      const chunk = await receiveMessage<StreamChunk>(port);
      if (chunk === 'error') throw new Error('The page could not supply the next chunk');
      if (chunk === 'end') controller.close();
      else controller.enqueue(chunk);
    },
    cancel: () => sendCommand('cancel'),
  });
}

async function requestFromPage(page: PageClient, request: Request): Promise<Response> {
  const { port1, port2 } = new MessageChannel();
  page.postMessage({ url: request.url, rangeHeader: request.headers.get('Range') }, [port2]);
  const head = await receiveMessage<StreamHead>(port1);
  if (head === null) throw new Error('The stream belongs to another page');
  return new Response(createBody(port1), head);
}

async function relayRequest(request: Request): Promise<Response> {
  const pages = await self.clients.matchAll();
  return Promise.any(pages.map((page) => requestFromPage(page, request)));
}

self.addEventListener('install', (event) => event.waitUntil(self.skipWaiting()));
// A page is not controlled on its first visit, or after a forced reload, until it sends a message.
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('fetch', (event) => {
  if (event.request.url.startsWith(`${self.registration.scope}stream/`))
    event.respondWith(relayRequest(event.request));
});
