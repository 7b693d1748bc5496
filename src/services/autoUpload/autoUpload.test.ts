import { millisecondsInDay } from 'date-fns/constants';
import {
  BATCH_WRITE,
  findLatestJob,
  getOverview,
  listStoredItems,
  startBackup,
  waitForJobState,
} from '@dev/testing/backupState';
import { createTestDevice } from '@dev/testing/createTestDevice';
import type { TestDevice, TestDeviceOptions } from '@dev/testing/testDevice';

import { listRecentJobs } from '@/database/jobs/jobQueries';

import { runBackgroundTask } from './backgroundTask';

async function createAutoUploadDevice(
  options: TestDeviceOptions = {},
  includesExisting = false,
): Promise<TestDevice> {
  const device = await createTestDevice({ isStarted: true, ...options });
  await device.waitFor(device.services.autoUpload.setEnabled({ isEnabled: true, includesExisting }));
  return device;
}

test('is off by default', async () => {
  const device = await createTestDevice({ isStarted: true });
  device.phone.mediaLibrary.addAsset();

  await device.clock.advance(60_000);

  expect(await findLatestJob(device)).toBeUndefined();
});

test('uploads a new photo within 30 s, and leaves the existing ones out', async () => {
  const device = await createAutoUploadDevice({ photoCount: 3 });
  device.phone.mediaLibrary.addAsset({ fileName: 'new.jpg', createdAtMs: 0 });

  await device.clock.advance(30_000);

  expect(await listStoredItems(device)).toMatchObject([{ name: 'new.jpg' }]);
});

test('includes the existing photos on request', async () => {
  const device = await createAutoUploadDevice({ photoCount: 3 }, true);

  expect(await waitForJobState(device, 'done')).toMatchObject({ type: 'autoUpload', done: 3 });
});

test('a steady stream of photos does not postpone the upload', async () => {
  const device = await createAutoUploadDevice();

  for (let second = 0; second < 10; second += 1) {
    device.phone.mediaLibrary.addAsset();
    await device.clock.advance(1_000);
  }

  expect(await listStoredItems(device)).not.toEqual([]);
});

test('cannot be turned on without access to the library', async () => {
  await expect(createAutoUploadDevice({ permission: 'denied' })).rejects.toMatchObject({
    code: 'permission_denied',
  });
});

test('does not start job after job for a photo that fails', async () => {
  const device = await createAutoUploadDevice();
  device.phone.mediaLibrary.addAsset({ fault: 'throw' });

  await device.clock.advance(3_600_000);

  expect(await listRecentJobs(device.context.database)).toHaveLength(1);
});

test('a week without new photos causes no warning', async () => {
  const device = await createAutoUploadDevice({ photoCount: 1 }, true);
  await waitForJobState(device, 'done');

  await device.clock.jump(8 * millisecondsInDay);

  expect((await getOverview(device)).status).toBe('backedUp');
});

describe('with Wi-Fi only, on cellular', () => {
  async function takeCloudPhoto(): Promise<TestDevice> {
    const device = await createAutoUploadDevice();
    device.phone.network.setConnectionType('cellular');
    device.phone.mediaLibrary.addAsset({ isInCloud: true });
    await device.clock.advance(30_000);
    return device;
  }

  test('the job waits, and downloads no iCloud original', async () => {
    const device = await takeCloudPhoto();

    expect(await findLatestJob(device)).toMatchObject({
      state: 'waitingNetwork',
      errorCode: 'wifi_required',
      total: 1,
    });
    expect(device.phone.mediaLibrary.openedLocalIds).toEqual([]);
  });

  test('later photos join the waiting job, which uploads on Wi-Fi', async () => {
    const device = await takeCloudPhoto();
    device.phone.mediaLibrary.addAsset();
    await device.clock.advance(30_000);

    device.phone.network.setConnectionType('wifi');

    expect(await waitForJobState(device, 'done')).toMatchObject({ total: 2, done: 2 });
  });

  test('allowing cellular in Settings releases it', async () => {
    const device = await takeCloudPhoto();

    await device.app.settings.update({ network: 'any' });

    expect(await waitForJobState(device, 'done')).toMatchObject({ done: 1 });
  });

  test('confirming cellular for a manual job does not release it', async () => {
    const device = await takeCloudPhoto();

    await device.services.jobs.confirmCellular();

    expect(await findLatestJob(device)).toMatchObject({ state: 'waitingNetwork' });
  });

  test('turning auto-upload off cancels it', async () => {
    const device = await takeCloudPhoto();

    await device.waitFor(device.services.autoUpload.setEnabled({ isEnabled: false }));

    expect(await findLatestJob(device)).toMatchObject({ state: 'cancelled' });
  });
});

test('a manual backup during auto-upload sends each item once', async () => {
  const device = await createTestDevice({ isStarted: true });
  device.phone.mediaLibrary.addAssets(400, { sizeBytes: 50_000 });
  const manualJobIds: Promise<string>[] = [];
  device.server.intercept((request, proceed) => {
    if (request.operation === 'writeItems' && manualJobIds.length === 0)
      manualJobIds.push(startBackup(device));
    return proceed();
  });

  await device.waitFor(device.services.autoUpload.setEnabled({ isEnabled: true, includesExisting: true }));
  await device.waitFor(device.services.jobs.waitUntilIdle());

  expect(await listRecentJobs(device.context.database)).toMatchObject([{ state: 'done' }, { state: 'done' }]);
  expect(await listStoredItems(device)).toHaveLength(400);
  const sentBytes = device.phone.network.requests.reduce((total, request) => total + request.bodyBytes, 0);
  expect(sentBytes).toBeLessThan(400 * 52_000);
});

describe('the background task', () => {
  /** Leaves a fresh process in the background, in which nothing was started. */
  async function createSleepingDevice(): Promise<TestDevice> {
    const device = await createAutoUploadDevice({ isStarted: false });
    device.phone.appLifecycle.setState('background');
    await device.restart();
    return device;
  }

  test('uploads new photos', async () => {
    const device = await createSleepingDevice();
    device.phone.mediaLibrary.addAssets(2);

    await device.waitFor(runBackgroundTask(device.app));

    expect(await listStoredItems(device)).toHaveLength(2);
    expect(device.phone.reportedErrors).toEqual([]);
  });

  test('returns at its deadline, and the next run finishes the job', async () => {
    const device = await createSleepingDevice();
    device.phone.mediaLibrary.addAsset();
    const removeFault = device.phone.network.injectFault('hang', { match: BATCH_WRITE, count: Infinity });
    const startMs = device.clock.getMonotonicTimeMs();

    await device.waitFor(runBackgroundTask(device.app));

    expect(device.clock.getMonotonicTimeMs() - startMs).toBe(4 * 60_000);
    removeFault();
    await device.waitFor(runBackgroundTask(device.app));
    expect(await findLatestJob(device)).toMatchObject({ state: 'done', done: 1 });
  });

  test('is deferred while the secure store is locked, and deletes nothing', async () => {
    const device = await createSleepingDevice();
    device.phone.mediaLibrary.addAsset();
    device.phone.secureStore.isLocked = true;
    await device.restart();
    await device.waitFor(runBackgroundTask(device.app));
    expect(device.phone.mediaLibrary.openedLocalIds).toEqual([]);

    device.phone.secureStore.isLocked = false;
    await device.waitFor(runBackgroundTask(device.app));

    expect(await listStoredItems(device)).toHaveLength(1);
  });
});
