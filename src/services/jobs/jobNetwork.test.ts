import {
  BATCH_WRITE,
  interruptRequest,
  listAttention,
  listStoredItems,
  PART_UPLOAD,
  startBackup,
  waitForJobState,
} from '@dev/testing/backupState';
import { createTestDevice } from '@dev/testing/createTestDevice';
import type { TestDevice } from '@dev/testing/testDevice';

import { PART_BYTES } from '@/lib/crypto/contentLayout';

function recordRequestTimes(device: TestDevice, match: RegExp): number[] {
  const timesMs: number[] = [];
  device.phone.network.addInterceptor((request, send) => {
    if (match.test(request.line)) timesMs.push(device.clock.getMonotonicTimeMs());
    return send();
  });
  return timesMs;
}

function getGapsMs(timesMs: number[]): number[] {
  return timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]!);
}

test('without a network the job waits, and runs when one appears', async () => {
  const device = await createTestDevice({ photoCount: 2, isStarted: true });
  device.phone.network.setConnectionType('none');
  expect(await device.runBackup()).toMatchObject({
    state: 'waitingNetwork',
    errorCode: 'network_unavailable',
  });

  device.phone.network.setConnectionType('wifi');

  expect(await waitForJobState(device, 'done')).toMatchObject({ done: 2 });
});

test('a failed part is retried after 2, 4 and 8 s, and then the job waits', async () => {
  const device = await createTestDevice();
  device.phone.mediaLibrary.addAsset({ kind: 'video', sizeBytes: PART_BYTES + 1 });
  const lastPart = /^PUT .*\/parts\/1$/;
  const timesMs = recordRequestTimes(device, lastPart);
  device.phone.network.injectFault('connectionFailure', { match: lastPart, count: Infinity });

  expect(await device.runBackup()).toMatchObject({ state: 'waitingNetwork' });
  expect(getGapsMs(timesMs)).toEqual([2_000, 4_000, 8_000]);
});

test.each([
  ['a 502 from a proxy', { proxyStatus: 502 }],
  ['an HTML 403', { proxyStatus: 403 }],
  ['an HTML 200', { proxyStatus: 200 }],
  ['a request that never settles', 'hang'],
] as const)('after %s the job waits, then finishes by itself', async (_name, fault) => {
  const device = await createTestDevice({ photoCount: 2 });
  device.phone.network.injectFault(fault, { match: BATCH_WRITE, count: 4 });

  expect(await device.runBackup()).toMatchObject({ state: 'waitingNetwork', failedCount: 0 });
  expect(await waitForJobState(device, 'done')).toMatchObject({ done: 2 });
});

test("a proxy's 413 is named as such, and is not Storage full", async () => {
  const device = await createTestDevice({ photoCount: 1 });
  device.phone.network.injectFault({ proxyStatus: 413 }, { match: BATCH_WRITE, count: Infinity });

  expect(await device.runBackup()).toMatchObject({ state: 'done', failedCount: 1 });
  expect(await listAttention(device)).toMatchObject([{ errorCode: 'proxy_body_limit' }]);
});

test('obeys Retry-After, also when the user returns to the app', async () => {
  const device = await createTestDevice({ photoCount: 1, isStarted: true });
  const timesMs = recordRequestTimes(device, BATCH_WRITE);
  const fault = { proxyStatus: 503, headers: { 'Retry-After': '120' } };
  device.phone.network.injectFault(fault, { match: BATCH_WRITE, count: 4 });
  await device.runBackup();

  await device.services.jobs.retryWaitingJobs();

  await waitForJobState(device, 'done');
  expect(getGapsMs(timesMs)).toEqual([120_000, 120_000, 120_000, 120_000]);
});

test('a response lost after the server committed duplicates nothing', async () => {
  const device = await createTestDevice({ photoCount: 3 });
  device.phone.network.injectFault('lostResponse', { match: BATCH_WRITE });

  expect(await device.runBackup()).toMatchObject({ state: 'done', done: 3 });
  expect(await listStoredItems(device)).toHaveLength(3);
});

describe('a manual job on cellular', () => {
  async function createCellularDevice(): Promise<TestDevice> {
    const device = await createTestDevice({ photoCount: 1, isStarted: true });
    device.phone.network.setConnectionType('cellular');
    return device;
  }

  test('waits until the user confirms', async () => {
    const device = await createCellularDevice();
    expect(await device.runBackup()).toMatchObject({ state: 'waitingNetwork', errorCode: 'wifi_required' });

    await device.services.jobs.confirmCellular();

    expect(await waitForJobState(device, 'done')).toMatchObject({ done: 1 });
  });

  test('asks once per session', async () => {
    const device = await createCellularDevice();
    await device.services.jobs.confirmCellular();
    expect(await device.services.jobs.needsCellularConfirmation()).toBe(false);

    await device.restart();

    expect(await device.services.jobs.needsCellularConfirmation()).toBe(true);
  });
});

test.each([
  ['with', true],
  ['without', false],
])('no part starts after a move to cellular mid-video, %s a network event', async (_name, isStarted) => {
  const device = await createTestDevice({ isStarted });
  const { network, mediaLibrary } = device.phone;
  mediaLibrary.addAsset({ kind: 'video', sizeBytes: 8 * PART_BYTES });
  void interruptRequest(device, { match: PART_UPLOAD, skipCount: 2 }, () =>
    network.setConnectionType('cellular'),
  );
  await startBackup(device);

  expect(await waitForJobState(device, 'waitingNetwork')).toMatchObject({ errorCode: 'wifi_required' });
  expect(
    network.requests.filter(
      (request) => PART_UPLOAD.test(request.line) && request.connectionType === 'cellular',
    ),
  ).toEqual([]);
});
