import { randomBytes, randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getAccountServices, signInDevice, signUpDevice } from '@dev/accountSetup';
import { createCliPlatform } from '@dev/cli/cliPlatform';
import { DEMO_LOGIN } from '@dev/logins';
import { hashFiles } from '@dev/node/sha256';
import { runJob } from '@dev/runJob';
import { listIntegrityProblems } from '@dev/serverControls';
import { CliDevice } from '@dev/testing/cliDevice';
import { startRealServer, type RealServer } from '@dev/testing/realServer';
import { startTcpProxy } from '@dev/testing/tcpProxy';

import { getJob } from '@/database/jobs/jobQueries';
import { items } from '@/database/schema/items';
import { PART_BYTES } from '@/lib/crypto/contentLayout';
import { createSelection } from '@/lib/jobs/selection';
import { createAppServices, type AppServices } from '@/services/appServices';

import type { ManualJobRequest } from './jobRunner';

jest.setTimeout(300_000);

const MAX_BACKOFF_MS = 30_000;

let server: RealServer;
let rootDirectory: string;

beforeAll(async () => {
  rootDirectory = mkdtempSync(path.join(tmpdir(), 'copal-jobs-'));
  server = await startRealServer();
});

afterAll(async () => {
  await server.stop();
  rmSync(rootDirectory, { recursive: true });
});

function createDevice(fileSizes: Record<string, number> = {}): CliDevice {
  const device = new CliDevice(path.join(rootDirectory, randomUUID()));
  for (const directory of [device.mediaDirectory, device.stateDirectory])
    mkdirSync(directory, { recursive: true });
  for (const [name, sizeBytes] of Object.entries(fileSizes)) {
    writeFileSync(path.join(device.mediaDirectory, name), randomBytes(sizeBytes));
  }
  return device;
}

/** Runs the device's services in this process, with one connection per request and short backoff delays. */
async function launchApp(device: CliDevice, serverUrl: string): Promise<AppServices> {
  const platform = createCliPlatform(device.stateDirectory, device.libraryDirectory);
  const startTimer = platform.clock.startTimer.bind(platform.clock);
  platform.clock.startTimer = (delayMs, callback) =>
    startTimer(delayMs <= MAX_BACKOFF_MS ? delayMs / 100 : delayMs, callback);
  const app = createAppServices({
    ...platform,
    fetch(url, init) {
      const headers = new Headers(init.headers);
      headers.set('Connection', 'close');
      return platform.fetch(url, { ...init, headers });
    },
  });
  await app.launch();
  await app.session.setServerUrl(serverUrl);
  return app;
}

async function runToEnd(app: AppServices, request: ManualJobRequest) {
  const services = getAccountServices(app);
  const { id } = await runJob(services, request);
  const { state } = services.jobs;
  await new Promise<void>((resolve) => {
    const resolveIfEnded = () => state.getState().currentJob === null && resolve();
    state.subscribe(resolveIfEnded);
    resolveIfEnded();
  });
  return getJob(services.context.database, id);
}

test('200 items are backed up and restored intact while one connection in five is dropped', async () => {
  const login = { ...DEMO_LOGIN, email: `${randomUUID()}@example.com` };
  const photos = Array.from(
    { length: 198 },
    (_, index) => [`IMG_${index}.jpg`, 5_000 + index * 5_000] as const,
  );
  const source = createDevice({
    ...Object.fromEntries(photos),
    'a.mp4': 5 * PART_BYTES + 1,
    'b.mp4': 2 * PART_BYTES,
  });
  const target = createDevice();
  // Drops fall within the headers, early in a body and late in a body.
  const dropOffsets = [100, 3_000, 400, 200_000, 700];
  let isDropping = false;
  const proxy = await startTcpProxy(server.url, {
    getDropOffset: (index) =>
      isDropping && index % 5 === 0 ? dropOffsets[(index / 5) % dropOffsets.length]! : null,
  });
  const [sourceApp, targetApp] = [await launchApp(source, proxy.url), await launchApp(target, proxy.url)];
  try {
    await signUpDevice(sourceApp, login);
    await signInDevice(targetApp, login);
    isDropping = true;

    const backup = await runToEnd(sourceApp, { type: 'backup', selection: createSelection() });
    const backupDropCount = proxy.statistics.dropCount;
    const restore = await runToEnd(targetApp, {
      type: 'restore',
      sourceDeviceId: null,
      selection: createSelection(),
    });

    expect([backup, restore]).toMatchObject(Array(2).fill({ state: 'done', done: 200, failedCount: 0 }));
    expect(hashFiles(target.mediaDirectory)).toEqual(hashFiles(source.mediaDirectory));
    expect(await getAccountServices(targetApp).context.database.$count(items)).toBe(200);
    expect(await listIntegrityProblems(server.url)).toEqual([]);
    expect(backupDropCount).toBeGreaterThanOrEqual(4);
    expect(proxy.statistics.dropCount - backupDropCount).toBeGreaterThanOrEqual(4);
  } finally {
    await Promise.all([sourceApp.close(), targetApp.close()]);
    await proxy.stop();
  }
});

test('verify names a corrupted and a removed object and exits non-zero, and the next backup repairs both', async () => {
  const device = createDevice({ 'corrupted.jpg': 100_000, 'removed.jpg': 200_000, 'intact.jpg': 300_000 });
  await device.link('signup', server.url, { ...DEMO_LOGIN, email: `${randomUUID()}@example.com` });
  const listObjects = () =>
    readdirSync(server.storageDirectory, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => path.join(entry.parentPath, entry.name));
  const earlierPaths = new Set(listObjects());
  await device.run('backup');
  const [corrupted, removed] = listObjects()
    .filter((objectPath) => !earlierPaths.has(objectPath))
    .map((objectPath) => ({ objectPath, bytes: readFileSync(objectPath) }))
    .sort((left, right) => left.bytes.length - right.bytes.length);
  writeFileSync(corrupted!.objectPath, corrupted!.bytes.fill(0, 50_000, 50_016));
  rmSync(removed!.objectPath);

  const { exitCode, output } = await device.run('verify');

  expect(exitCode).toBe(1);
  expect(new Set(output.failures as unknown[])).toEqual(
    new Set([
      { name: 'corrupted.jpg', errorCode: 'integrity_failure' },
      { name: 'removed.jpg', errorCode: 'blob_damaged' },
    ]),
  );
  expect(await device.run('backup')).toMatchObject({ exitCode: 0, output: { done: 2 } });
  expect(await device.run('verify')).toMatchObject({ exitCode: 0, output: { done: 3 } });
  expect(await listIntegrityProblems(server.url)).toEqual([]);
});
