import { execFileSync } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sharp from 'sharp';

import { PART_BYTES } from '@/lib/crypto/contentLayout';

import { DEMO_LOGIN } from '../logins';
import { computeSha256, hashFiles } from '../node/sha256';
import { advanceServerClock, listIntegrityProblems } from '../serverControls';
import { CliDevice } from '../testing/cliDevice';
import { type RealServer, startRealServer } from '../testing/realServer';
import { startTcpProxy } from '../testing/tcpProxy';

jest.setTimeout(180_000);

const PHOTO_NAME = 'Zoë’s passport #1 100%.jpg';
const VIDEO_NAME = 'wedding-speech.mp4';

let server: RealServer;
let directory: string;

beforeAll(async () => {
  directory = mkdtempSync(path.join(tmpdir(), 'copal-cli-'));
  server = await startRealServer();
});

afterAll(async () => {
  await server.stop();
  rmSync(directory, { recursive: true });
});

function createDevice(files: Record<string, Uint8Array> = {}) {
  const device = new CliDevice(path.join(directory, randomUUID()));
  mkdirSync(device.mediaDirectory, { recursive: true });
  for (const [name, bytes] of Object.entries(files))
    writeFileSync(path.join(device.mediaDirectory, name), bytes);
  return device;
}

function createLogin() {
  return { ...DEMO_LOGIN, email: `${randomUUID()}@example.com` };
}

function readFiles(root: string) {
  const entries = readdirSync(root, { recursive: true, withFileTypes: true }).filter((entry) =>
    entry.isFile(),
  );
  return entries.map(({ name, parentPath }) => ({ name, bytes: readFileSync(path.join(parentPath, name)) }));
}

describe('after a backup of a photo, an empty file and a video of several parts', () => {
  const login = createLogin();
  let source: CliDevice;

  beforeAll(async () => {
    const photo = await sharp({ create: { width: 640, height: 480, channels: 3, background: 'teal' } })
      .withExif({ IFD2: { DateTimeOriginal: '2019:07:14 21:38:05', OffsetTimeOriginal: '+00:00' } })
      .jpeg()
      .toBuffer();
    source = createDevice({
      [PHOTO_NAME]: photo,
      'empty.jpg': new Uint8Array(),
      [VIDEO_NAME]: randomBytes(2 * PART_BYTES + 1),
    });
    await source.link('signup', server.url, login);
    expect(await source.run('backup')).toMatchObject({
      exitCode: 0,
      output: { state: 'done', total: 3, done: 3 },
    });
  });

  test('a second device restores every byte', async () => {
    const target = createDevice();
    await target.link('signin', server.url, login);

    const { exitCode } = await target.run('restore');

    expect(exitCode).toBe(0);
    expect(hashFiles(target.mediaDirectory)).toEqual(hashFiles(source.mediaDirectory));
  });

  test('a second backup uploads nothing', async () => {
    expect(await source.run('backup')).toMatchObject({ exitCode: 0, output: { bytesUploaded: 0 } });
  });

  test('verify checks every item', async () => {
    expect(await source.run('verify')).toMatchObject({ exitCode: 0, output: { done: 3, failedCount: 0 } });
  });

  test('the database, the objects and the log hold no name, date, hash, content or passphrase', () => {
    const files = readFiles(source.mediaDirectory).filter(({ bytes }) => bytes.length > 0);
    const texts = ['passport', 'wedding', '2019-07-14', '2019:07:14', '1563140285', login.passphrase];
    const secrets = [
      ...texts.map((text) => Buffer.from(text)),
      ...files.flatMap(({ bytes }) => [Buffer.from(computeSha256(bytes), 'hex'), bytes.subarray(0, 48)]),
    ];
    const serverData = Buffer.concat([
      execFileSync('pg_dump', [server.databaseUrl]),
      Buffer.from(server.getLog()),
      ...readFiles(server.storageDirectory).flatMap(({ name, bytes }) => [Buffer.from(name), bytes]),
    ]);

    const leaks = secrets
      .flatMap((secret) => [secret, secret.toString('hex'), secret.toString('base64').slice(0, -4)])
      .filter((encoding) => serverData.includes(encoding));

    expect(serverData.includes(login.email)).toBe(true);
    expect(leaks).toEqual([]);
  });

  test('a wrong passphrase exits with key_mismatch', async () => {
    const args = [`--server=${server.url}`, `--email=${login.email}`, `--password=${login.password}`];

    const result = await createDevice().run('signin', [...args, '--passphrase=not the right one']);

    expect(result).toMatchObject({ exitCode: 1, output: { errorCode: 'key_mismatch' } });
  });
});

test('a killed backup resumes without sending the stored parts again', async () => {
  const sizeBytes = 10 * PART_BYTES;
  const device = createDevice({ [VIDEO_NAME]: randomBytes(sizeBytes) });
  const proxy = await startTcpProxy(server.url, { bitsPerSecond: 400e6 });
  await device.link('signup', proxy.url, createLogin());
  const { child, result } = await device.start('backup');
  const watcher = setInterval(
    () => proxy.statistics.uploadedBytes > 7 * PART_BYTES && child.kill('SIGKILL'),
    5,
  );
  await result;
  clearInterval(watcher);
  const bytesBeforeResume = proxy.statistics.uploadedBytes;

  const resumed = await device.run('backup');
  await proxy.stop();

  expect(child.signalCode).toBe('SIGKILL');
  expect(resumed).toMatchObject({ exitCode: 0, output: { done: 1 } });
  expect(proxy.statistics.uploadedBytes - bytesBeforeResume).toBeLessThan(sizeBytes);
  expect(await listIntegrityProblems(server.url)).toEqual([]);
});

test('a backup after the session has expired names that cause', async () => {
  const device = createDevice({ [PHOTO_NAME]: randomBytes(100) });
  await device.link('signup', server.url, createLogin());
  await advanceServerClock(server.url, 181 * 24 * 60 * 60);

  const result = await device.run('backup');

  expect(result).toMatchObject({ exitCode: 1, output: { errorCode: 'invalid_refresh_token' } });
  expect(result.stderr).not.toContain('Failed query');
});

test('a missing option is named', async () => {
  const result = await createDevice().run('signup', [`--server=${server.url}`]);

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('--email is missing') });
});
