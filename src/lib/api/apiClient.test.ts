import { createErrorResponse } from '@dev/fakeApi/errors';
import { FakeClock } from '@dev/fakes/fakeClock';
import { createPendingPromise } from '@dev/fakes/pendingPromise';

import { waitForDelay } from '@/lib/time/timers';

import { createApiClient } from './apiClient';
import { downloadBlob, getHealth, getLinkContents, uploadPart } from './generated';
import { createTokenCache } from './tokenCache';

const PART_BYTES = 8 * 1024 * 1024;
const BLOB_REQUEST = { path: { id: 'blob', variant: 'content' }, parseAs: 'arrayBuffer' } as const;
const BINARY_HEADERS = { 'Content-Type': 'application/octet-stream' };

type Responder = (
  request: { headers: Headers; body: unknown },
  clock: FakeClock,
) => Response | Promise<Response>;

function createHarness(respond: Responder, fetchToken = jest.fn(async () => 'renewed')) {
  const clock = new FakeClock();
  const fetch = async (_url: string, init: RequestInit) =>
    respond({ headers: new Headers(init.headers), body: init.body }, clock);
  const authentication = createTokenCache(fetchToken, 'initial');
  const client = createApiClient({
    platform: { clock, fetch },
    baseUrl: 'https://copal.test',
    authentication,
  });
  const sendPart = (body = new Uint8Array(PART_BYTES)) =>
    uploadPart({ client, path: { id: 'upload', index: 0 }, headers: { 'X-Checksum': '0' }, body });
  return { client, clock, fetchToken, sendPart };
}

function createHtmlResponse(status: number, headers = {}): Response {
  return new Response('<html>Proxy</html>', { status, headers: { 'Content-Type': 'text/html', ...headers } });
}

function createTrickleResponse(clock: FakeClock, chunkCount: number, intervalMs: number): Response {
  let sentCount = 0;
  const body = new ReadableStream<Uint8Array>({
    async pull(controller) {
      await waitForDelay(clock, intervalMs, new AbortController().signal);
      controller.enqueue(Uint8Array.of(sentCount++));
      if (sentCount === chunkCount) controller.close();
    },
  });
  return new Response(body, { headers: BINARY_HEADERS });
}

function respondAfter(delayMs: number): Responder {
  return async (_request, clock) => {
    await waitForDelay(clock, delayMs, new AbortController().signal);
    return new Response(null, { status: 204 });
  };
}

const acceptRenewedToken: Responder = ({ headers }) =>
  headers.get('Authorization') === 'Bearer renewed'
    ? Response.json({ service: 'copal' })
    : createErrorResponse({ code: 'invalid_access_token', message: 'expired' });

describe('tokens', () => {
  test('refreshes once for 8 requests that get 401 together', async () => {
    const { client, fetchToken } = createHarness(acceptRenewedToken);

    const results = await Promise.all(Array.from({ length: 8 }, () => getHealth({ client })));

    expect(results).toHaveLength(8);
    expect(fetchToken).toHaveBeenCalledTimes(1);
  });

  test('retries only once when the new token is refused too', async () => {
    const { client, fetchToken } = createHarness(() =>
      createErrorResponse({ code: 'invalid_access_token', message: '' }),
    );

    await expect(getHealth({ client })).rejects.toMatchObject({ code: 'invalid_access_token' });
    expect(fetchToken).toHaveBeenCalledTimes(1);
  });

  test('refreshes again after a refresh that failed', async () => {
    const fetchToken = jest.fn(async () => 'renewed').mockRejectedValueOnce(new Error('offline'));
    const { client } = createHarness(acceptRenewedToken, fetchToken);
    await expect(getHealth({ client })).rejects.toThrow('offline');

    await expect(getHealth({ client })).resolves.toEqual({ service: 'copal' });
  });

  test("does not refresh for a proxy's 401", async () => {
    const { client, fetchToken } = createHarness(() => createHtmlResponse(401));

    await expect(getHealth({ client })).rejects.toMatchObject({ code: 'unexpected_response' });
    expect(fetchToken).not.toHaveBeenCalled();
  });

  test("sends an operation's own token instead of the account's", async () => {
    const respond = jest.fn<Response, Parameters<Responder>>(() => createHtmlResponse(404));
    const { client } = createHarness(respond);

    await expect(getLinkContents({ client, path: { token: 'link' }, auth: 'grant' })).rejects.toThrow();

    expect(respond.mock.calls[0]?.[0].headers.get('Authorization')).toBe('Bearer grant');
  });
});

describe('responses', () => {
  test.each([
    [502, 'server_unavailable'],
    [429, 'server_unavailable'],
    [403, 'unexpected_response'],
    [200, 'unexpected_response'],
    [413, 'proxy_body_limit'],
  ])('maps an HTML page with status %d to %s', async (status, code) => {
    const { client, sendPart } = createHarness(() => createHtmlResponse(status));

    await expect(getHealth({ client })).rejects.toMatchObject({ code });
    await expect(sendPart(Uint8Array.of(1))).rejects.toMatchObject({ code });
    await expect(downloadBlob({ client, ...BLOB_REQUEST })).rejects.toMatchObject({ code });
  });

  test("does not take a gateway's JSON error for the server's", async () => {
    const { client } = createHarness(() =>
      Response.json({ code: 'forbidden', message: 'No' }, { status: 403 }),
    );

    await expect(getHealth({ client })).rejects.toMatchObject({ code: 'unexpected_response' });
  });

  test('rejects a body that does not match the schema', async () => {
    const { client } = createHarness(() => Response.json({ service: 'other' }));

    await expect(getHealth({ client })).rejects.toMatchObject({ code: 'unexpected_response' });
  });

  test('passes on the code and missingBytes of a server error', async () => {
    const { sendPart } = createHarness(() =>
      createErrorResponse({ code: 'quota_exceeded', message: '', missingBytes: 7 }),
    );

    await expect(sendPart()).rejects.toMatchObject({ code: 'quota_exceeded', missingBytes: 7 });
  });

  test.each([
    ['120', 120_000],
    [new Date(new FakeClock().getTimeMs() + 30_000).toUTCString(), 30_000],
    ['soon', undefined],
  ])('reads Retry-After %j', async (value, retryAfterMs) => {
    const { client } = createHarness(() => createHtmlResponse(503, { 'Retry-After': value }));

    await expect(getHealth({ client })).rejects.toMatchObject({ retryAfterMs });
  });

  test('detects a download that is shorter than its Content-Length', async () => {
    const headers = { ...BINARY_HEADERS, 'Content-Length': '10' };
    const { client } = createHarness(() => new Response(new Uint8Array(6), { headers }));

    await expect(downloadBlob({ client, ...BLOB_REQUEST })).rejects.toMatchObject({
      code: 'response_truncated',
    });
  });

  test('detects JSON that ends early', async () => {
    const { client } = createHarness(
      () => new Response('{"serv', { headers: { 'Content-Type': 'application/json' } }),
    );

    await expect(getHealth({ client })).rejects.toMatchObject({ code: 'response_truncated' });
  });

  test('hands a binary body to fetch without a copy', async () => {
    const respond = jest.fn<Response, Parameters<Responder>>(() => new Response(null, { status: 204 }));
    const part = Uint8Array.of(1, 2, 3);

    await createHarness(respond).sendPart(part);

    expect(respond.mock.calls[0]?.[0].body).toBe(part);
  });
});

describe('timeouts', () => {
  test('times out after 60 s without a response, although fetch ignores the abort', async () => {
    const { client, clock } = createHarness(() => createPendingPromise());

    await expect(clock.advanceUntilSettled(getHealth({ client }))).rejects.toMatchObject({
      code: 'request_timeout',
    });
    expect(clock.getMonotonicTimeMs()).toBe(60_000);
  });

  test('completes a download that takes 10 minutes but keeps moving', async () => {
    const { client, clock } = createHarness((_request, clock) => createTrickleResponse(clock, 12, 50_000));

    const content = await clock.advanceUntilSettled(downloadBlob({ client, ...BLOB_REQUEST }));

    expect(content.byteLength).toBe(12);
  });

  test('times out when a download stalls after its headers', async () => {
    const { client, clock } = createHarness((_request, clock) => createTrickleResponse(clock, 2, 61_000));

    const download = clock.advanceUntilSettled(downloadBlob({ client, ...BLOB_REQUEST }));

    await expect(download).rejects.toMatchObject({ code: 'request_timeout' });
  });

  test('leaves the response buffer alone after a timeout', async () => {
    const { client, clock } = createHarness((_request, clock) => createTrickleResponse(clock, 1, 61_000));
    const meta = { responseBuffer: Uint8Array.of(7) };
    const download = clock.advanceUntilSettled(downloadBlob({ client, ...BLOB_REQUEST, meta }));
    await expect(download).rejects.toMatchObject({ code: 'request_timeout' });

    await clock.advanceUntilSettled(waitForDelay(clock, 2_000, new AbortController().signal));

    expect(meta.responseBuffer).toEqual(Uint8Array.of(7));
  });

  test('completes a part that takes 8 minutes to send', async () => {
    const { clock, sendPart } = createHarness(respondAfter(8 * 60_000));

    await expect(clock.advanceUntilSettled(sendPart())).resolves.toBeUndefined();
  });

  test('allows more time after an upload timed out', async () => {
    const { clock, sendPart } = createHarness(respondAfter(15 * 60_000));
    await expect(clock.advanceUntilSettled(sendPart())).rejects.toMatchObject({ code: 'request_timeout' });

    await expect(clock.advanceUntilSettled(sendPart())).resolves.toBeUndefined();
  });

  test('aborts a request that is waiting for the shared refresh', async () => {
    const { client, clock } = createHarness(
      acceptRenewedToken,
      jest.fn<Promise<string>, []>(createPendingPromise),
    );
    const controller = new AbortController();
    const request = getHealth({ client, signal: controller.signal });
    await clock.waitUntilIdle();

    controller.abort();

    await expect(request).rejects.toMatchObject({ code: 'aborted' });
  });
});
