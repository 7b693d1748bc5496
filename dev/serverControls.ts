/** The routes that only the server's development entry has. */

async function callRoute<Result>(method: string, url: string, body?: object): Promise<Result> {
  const response = await fetch(url, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${url} returned status=${response.status}: ${text}`);
  return JSON.parse(text || 'null') as Result;
}

/** Also runs the server's maintenance. Returns the server's new time. */
export async function advanceServerClock(serverUrl: string, advanceSeconds: number): Promise<string> {
  return (await callRoute<{ now: string }>('POST', `${serverUrl}/dev/clock`, { advanceSeconds })).now;
}

export async function resetServerClock(serverUrl: string): Promise<void> {
  await callRoute('DELETE', `${serverUrl}/dev/clock`);
}

export async function setAccountQuota(serverUrl: string, email: string, quotaBytes: number): Promise<void> {
  await callRoute('POST', `${serverUrl}/dev/quota`, { email, quotaBytes });
}

export async function listIntegrityProblems(serverUrl: string): Promise<unknown[]> {
  return (await callRoute<{ problems: unknown[] }>('GET', `${serverUrl}/dev/integrity`)).problems;
}

/** Returns the absolute paths of the objects that hold a blob's content. */
export async function listBlobObjectPaths(serverUrl: string, blobId: string): Promise<string[]> {
  return (await callRoute<{ paths: string[] }>('GET', `${serverUrl}/dev/blobs/${blobId}/objects`)).paths;
}
