import { createPendingPromise } from '@dev/fakes/pendingPromise';
import {
  getOverview,
  interruptRequest,
  listAttention,
  listStoredItems,
  listTemporaryFiles,
  startBackup,
  waitForJobState,
} from '@dev/testing/backupState';
import { createTestDevice } from '@dev/testing/createTestDevice';
import type { TestDevice } from '@dev/testing/testDevice';

import { PART_BYTES } from '@/lib/crypto/contentLayout';

import { resolveAttention } from './attention';

async function backUpWithTwoBadAssets() {
  const device = await createTestDevice({ photoCount: 8 });
  const badAssets = [
    device.phone.mediaLibrary.addAsset({ fileName: 'throws.jpg', fault: 'throw' }),
    device.phone.mediaLibrary.addAsset({ fileName: 'hangs.jpg', fault: 'hang' }),
  ];
  return { device, badAssets, job: await device.runBackup() };
}

describe('when one read throws and one never returns', () => {
  test('stores the other eight and ends', async () => {
    const { job } = await backUpWithTwoBadAssets();

    expect(job).toMatchObject({ state: 'done', done: 8, failedCount: 2 });
  });

  test('lists both with name and reason, and does not claim success', async () => {
    const { device } = await backUpWithTwoBadAssets();

    expect((await listAttention(device)).map(({ name, errorCode }) => [name, errorCode]).sort()).toEqual([
      ['hangs.jpg', 'source_timeout'],
      ['throws.jpg', 'source_unreadable'],
    ]);
    expect((await getOverview(device)).status).toBe('needsAttention');
  });

  test('a retry stores them once they can be read', async () => {
    const { device, badAssets } = await backUpWithTwoBadAssets();
    for (const { localId } of badAssets) device.phone.mediaLibrary.updateAsset(localId, { fault: null });

    await resolveAttention(device.context, device.services.jobs, { action: 'retry', items: 'all' });

    expect(await waitForJobState(device, 'done')).toMatchObject({ total: 2, done: 2 });
    expect(await listAttention(device)).toEqual([]);
  });

  test('skipping them keeps them out of later backups', async () => {
    const { device } = await backUpWithTwoBadAssets();

    await resolveAttention(device.context, device.services.jobs, { action: 'skip', items: 'all' });

    expect(await device.runBackup()).toMatchObject({ total: 0 });
  });
});

test('skips an asset that disappears between scan and upload', async () => {
  const device = await createTestDevice({ photoCount: 2 });
  device.phone.mediaLibrary.addAsset({ fault: 'disappear' });

  expect(await device.runBackup()).toMatchObject({ state: 'done', done: 2, skippedCount: 1, failedCount: 0 });
  expect((await getOverview(device)).status).toBe('backedUp');
});

test('fails an asset larger than the free space, and stores the others', async () => {
  const device = await createTestDevice({ photoCount: 2 });
  device.phone.mediaLibrary.addAsset({ sizeBytes: 100_000 });
  device.phone.fileSystem.capacityBytes = 50_000;

  expect(await device.runBackup()).toMatchObject({ state: 'done', done: 2 });
  expect(await listAttention(device)).toMatchObject([{ errorCode: 'device_storage_full' }]);
});

test('fails an item that the server accepted and the feed does not show', async () => {
  const device = await createTestDevice({ photoCount: 1 });
  const emptyState = device.server.createSnapshot();
  device.server.intercept(async (request, proceed) => {
    const response = await proceed();
    if (request.operation === 'writeItems') device.server.restoreSnapshot(emptyState);
    return response;
  });

  expect(await device.runBackup()).toMatchObject({ done: 0, failedCount: 1 });
  expect(await listAttention(device)).toMatchObject([{ errorCode: 'not_confirmed' }]);
});

describe('when the process is killed twice on one asset', () => {
  async function launchThreeTimes(device: TestDevice): Promise<void> {
    await startBackup(device);
    for (let crashCount = 0; crashCount < 2; crashCount += 1) {
      await device.clock.waitUntilIdle();
      await device.restart();
    }
  }

  async function crashOnOpen() {
    const device = await createTestDevice({ photoCount: 5, isStarted: true });
    const { localId } = device.phone.mediaLibrary.addAsset({
      createdAtMs: device.clock.getTimeMs() - 90_000,
    });
    device.phone.mediaLibrary.onOpen = (asset) => (asset.localId === localId ? device.kill() : undefined);
    await launchThreeTimes(device);
    return { device, localId, job: await waitForJobState(device, 'done') };
  }

  test('the third launch defers it and finishes the rest', async () => {
    const { device, localId, job } = await crashOnOpen();

    expect(job).toMatchObject({ done: 5, failedCount: 1 });
    expect(await listAttention(device)).toMatchObject([{ localId, errorCode: 'crashed_repeatedly' }]);
  });

  test('a later backup does not open it', async () => {
    const { device } = await crashOnOpen();

    expect(await device.runBackup()).toMatchObject({ state: 'done', failedCount: 1 });
  });

  test('a retry opens it again', async () => {
    const { device } = await crashOnOpen();
    device.phone.mediaLibrary.onOpen = () => undefined;

    await resolveAttention(device.context, device.services.jobs, { action: 'retry', items: 'all' });

    expect(await waitForJobState(device, 'done')).toMatchObject({ done: 1, failedCount: 0 });
  });

  test('it is stored without renditions if rendering was the cause', async () => {
    const device = await createTestDevice({ photoCount: 1, isStarted: true });
    device.phone.renditionRenderer.render = () => {
      device.kill();
      return createPendingPromise();
    };
    await launchThreeTimes(device);

    await waitForJobState(device, 'done');

    expect(await listStoredItems(device)).toMatchObject([{ hasThumbnail: false }]);
  });
});

test('a video whose process is killed again and again resumes at the next part', async () => {
  const device = await createTestDevice({ isStarted: true });
  const { localId } = device.phone.mediaLibrary.addAsset({ kind: 'video', sizeBytes: 12 * PART_BYTES + 1 });
  const kills = [2, 6, 10].map((partIndex) =>
    interruptRequest(device, { match: new RegExp(`/parts/${partIndex}$`) }, () => device.kill()),
  );
  await startBackup(device);
  for (const kill of kills) {
    await device.waitFor(kill);
    await device.restart();
  }

  await waitForJobState(device, 'done');

  const storedParts = device.server.requests.filter((request) => request.operation === 'uploadPart');
  expect(storedParts).toHaveLength(13);
  expect(listTemporaryFiles(device)).toEqual([]);
  const otherDevice = await device.linkDevice();
  await otherDevice.runRestore();
  const [restored] = await otherDevice.phone.mediaLibrary.readAllAssets();
  expect(Buffer.compare(restored!.bytes, await device.phone.mediaLibrary.readAsset(localId))).toBe(0);
});
