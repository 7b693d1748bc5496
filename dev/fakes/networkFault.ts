import { createPendingPromise } from './pendingPromise';

export type NetworkFault =
  /** The request never reaches the server. */
  | 'connectionFailure'
  /** The request never reaches the server, and never settles. */
  | 'hang'
  /** The server handles the request, and its response is lost. */
  | 'lostResponse'
  /** Half of the body arrives under the original status and headers, which Android reports as success. */
  | 'truncatedBody'
  /** A proxy answers in the server's stead, with an HTML page. */
  | { proxyStatus: number; headers?: Record<string, string> };

export async function applyNetworkFault(
  fault: NetworkFault,
  send: () => Promise<Response>,
): Promise<Response> {
  if (typeof fault === 'object') {
    return new Response(`<html><body><h1>${fault.proxyStatus}</h1></body></html>`, {
      status: fault.proxyStatus,
      headers: { 'Content-Type': 'text/html', ...fault.headers },
    });
  }
  if (fault === 'hang') return createPendingPromise();
  if (fault === 'connectionFailure') throw new Error('connection refused');
  const response = await send();
  if (fault === 'lostResponse') throw new Error('connection reset');
  const body = await response.arrayBuffer();
  if (body.byteLength === 0) return new Response(null, response);
  return new Response(body.slice(0, Math.floor(body.byteLength / 2)), response);
}
