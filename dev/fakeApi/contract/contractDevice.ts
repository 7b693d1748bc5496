import { randomBytes, randomUUID } from 'node:crypto';

import { type ApiClient, createApiClient } from '@/lib/api/apiClient';
import { encodeBatchFrame } from '@/lib/api/batchFraming';
import * as api from '@/lib/api/generated';
import { createTokenCache } from '@/lib/api/tokenCache';

import { computeSha256 } from '../../node/sha256';

export const PASSWORD = 'contract password';

/** What the suite needs from a server, real or fake. */
export interface ContractServer {
  baseUrl: string;
  platform: Parameters<typeof createApiClient>[0]['platform'];
  /** Also runs maintenance. */
  advanceClock(days: number): Promise<void>;
  setQuota(email: string, quotaBytes: number): Promise<void>;
}

export interface ContractDevice {
  id: string;
  email: string;
  deviceAuthKey: string;
  refreshToken: string;
  client: ApiClient;
}

interface Write {
  entry: api.WriteEntry;
  payloads: Uint8Array[];
}

/** Stands for a key or for ciphertext, which the server never interprets. */
export function createOpaqueValue(): string {
  return randomBytes(32).toString('base64');
}

export function getChecksumHeader(body: Uint8Array): { 'X-Checksum': string } {
  return { 'X-Checksum': computeSha256(body) };
}

export function createPublicClient({ platform, baseUrl }: ContractServer): ApiClient {
  return createApiClient({ platform, baseUrl });
}

export async function linkDevice(
  server: ContractServer,
  { email, deviceAuthKey }: Pick<ContractDevice, 'email' | 'deviceAuthKey'>,
): Promise<ContractDevice> {
  const client = createPublicClient(server);
  const { sessionToken } = await api.logIn({ client, body: { email, password: PASSWORD } });
  const id = randomUUID();
  const body = { id, name: 'Phone', platform: 'ios', deviceAuthKey } as const;
  const { refreshToken } = await api.registerDevice({ client, auth: sessionToken, body });
  const authentication = createTokenCache(
    async () => (await api.refreshAccessToken({ client, body: { refreshToken } })).accessToken,
  );
  return { id, email, deviceAuthKey, refreshToken, client: createApiClient({ ...server, authentication }) };
}

export function createKeysRequest(): api.SetKeysRequest {
  return {
    kdfSalt: createOpaqueValue(),
    kdfParams: { algorithm: 'PBKDF2-SHA256', iterations: 310_000 },
    keyCheck: createOpaqueValue(),
    deviceAuthKey: createOpaqueValue(),
  };
}

export async function createAccountDevice(server: ContractServer): Promise<ContractDevice> {
  // Keeps the suite's sign-ups out of one rate-limit window.
  await server.advanceClock(0.02);
  const client = createPublicClient(server);
  const email = `${randomUUID()}@example.com`;
  const { sessionToken } = await api.signUp({ client, body: { email, password: PASSWORD } });
  const body = createKeysRequest();
  await api.setKeys({ client, auth: sessionToken, body });
  return linkDevice(server, { email, deviceAuthKey: body.deviceAuthKey });
}

export function createItemWrite(overrides: Partial<api.ItemWrite> = {}): api.ItemWrite {
  return {
    id: randomUUID(),
    kind: 'file',
    baseVersion: 0,
    parentFolderId: null,
    contentHash: randomBytes(32).toString('hex'),
    encNameCipher: createOpaqueValue(),
    encMetadataCipher: createOpaqueValue(),
    ...overrides,
  };
}

export function createBlobWrite(
  overrides: Partial<api.ItemWrite> = {},
  content: Uint8Array = randomBytes(100),
): Write {
  const blob = { id: randomUUID(), wrappedKey: createOpaqueValue(), encSize: content.length };
  return { entry: { item: createItemWrite(overrides), blob }, payloads: [content] };
}

export function createReferenceWrite(overrides: Partial<api.ItemWrite>): Write {
  return { entry: { item: createItemWrite(overrides) }, payloads: [] };
}

/** Returns each entry's item, or its error code. */
export async function sendWrites(
  { client }: ContractDevice,
  ...writes: Write[]
): Promise<(api.Item | api.ErrorCode | undefined)[]> {
  const body = encodeBatchFrame(
    { entries: writes.map((write) => write.entry) },
    writes.flatMap((write) => write.payloads),
  );
  const { results } = await api.writeItems({ client, body, headers: getChecksumHeader(body) });
  return results.map((result) => result.item ?? result.error?.code);
}

export async function storeItem(device: ContractDevice, write = createBlobWrite()): Promise<api.Item> {
  const [result] = await sendWrites(device, write);
  if (typeof result !== 'object') throw new Error(`The write failed with ${result}`);
  return result;
}

export async function writeFolder(
  { client }: ContractDevice,
  overrides: Partial<api.FolderWrite> = {},
): Promise<{ id: string; errorCode?: api.ErrorCode }> {
  const entry = {
    id: randomUUID(),
    baseVersion: 0,
    parentId: null,
    encNameCipher: createOpaqueValue(),
    ...overrides,
  };
  const { results } = await api.writeFolders({ client, body: { entries: [entry] } });
  return { id: entry.id, errorCode: results[0]?.error?.code };
}
