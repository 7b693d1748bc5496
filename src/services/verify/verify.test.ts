import {
  CONTENT_DOWNLOAD,
  getOverview,
  interruptRequest,
  listStoredItems,
  waitForJobState,
} from '@dev/testing/backupState';
import { createTestDevice } from '@dev/testing/createTestDevice';
import type { TestDevice } from '@dev/testing/testDevice';

import { listJobItemResults } from '@/database/jobs/jobSummaryQueries';

import { getLastVerification } from './lastVerification';

const QUICK = { type: 'verify', depth: 'quick' } as const;
const FULL = { type: 'verify', depth: 'full' } as const;

/** IMG_0001 is corrupt and IMG_0002 is removed. */
async function createDamagedAccount(sizeBytes = 2_000): Promise<TestDevice> {
  const device = await createTestDevice();
  device.phone.mediaLibrary.addAssets(5, { sizeBytes });
  await device.runBackup();
  const [firstItem, secondItem] = await listStoredItems(device);
  device.server.corruptObject(firstItem!.blobId);
  device.server.removeObject(secondItem!.blobId);
  return device;
}

async function listFailedNames(device: TestDevice, jobId: string): Promise<string[]> {
  const results = await listJobItemResults(device.context.database, jobId, 'failed', {
    offset: 0,
    limit: 10,
  });
  return results.map((result) => result.name).sort();
}

test('the quick check names a removed object without downloading content', async () => {
  const device = await createDamagedAccount();

  const job = await device.runJob(QUICK);

  expect(await listFailedNames(device, job.id)).toEqual(['IMG_0002.JPG']);
  expect(device.phone.network.countRequests(/\/blobs\/(download|.*\/content)/)).toBe(0);
});

test('the quick check counts what the phone has and the account lacks', async () => {
  const device = await createTestDevice({ photoCount: 2 });
  await device.runBackup();
  device.phone.mediaLibrary.addAssets(3);

  await device.runJob(QUICK);

  expect(await getLastVerification(device.context.database)).toMatchObject({
    notBackedUpCount: 3,
    damagedCount: 0,
  });
});

test.each([2_000, 200_000])(
  'the full check names a corrupt and a removed object of %i bytes',
  async (sizeBytes) => {
    const device = await createDamagedAccount(sizeBytes);

    const job = await device.runJob(FULL);

    expect(job).toMatchObject({ state: 'done', done: 3, failedCount: 2 });
    expect(await listFailedNames(device, job.id)).toEqual(['IMG_0001.JPG', 'IMG_0002.JPG']);
    expect(await getOverview(device)).toMatchObject({ notBackedUpCount: 2 });
  },
);

test('the next backup repairs the damaged items', async () => {
  const device = await createDamagedAccount();
  await device.runJob(FULL);

  expect(await device.runBackup()).toMatchObject({ total: 2, done: 2 });
  expect(await device.runJob(FULL)).toMatchObject({ done: 5, failedCount: 0 });
});

test('damage that another device found is repaired by the phone that has the photos', async () => {
  const device = await createDamagedAccount();
  const otherDevice = await device.linkDevice();
  await otherDevice.runJob(FULL);
  expect(await getLastVerification(otherDevice.context.database)).toMatchObject({
    damagedCount: 2,
    repairableCount: 0,
  });

  await device.runBackup();

  expect(await otherDevice.runJob(FULL)).toMatchObject({ failedCount: 0 });
});

test('a network fault is not reported as damage', async () => {
  const device = await createTestDevice();
  device.phone.mediaLibrary.addAsset({ sizeBytes: 200_000 });
  await device.runBackup();
  device.phone.network.injectFault('truncatedBody', { match: CONTENT_DOWNLOAD, count: 4 });
  await device.runJob(FULL);

  expect(await waitForJobState(device, 'done')).toMatchObject({ done: 1, failedCount: 0 });
});

test('the full check resumes after a kill', async () => {
  const device = await createTestDevice({ isStarted: true });
  device.phone.mediaLibrary.addAssets(60, { sizeBytes: 100_000 });
  await device.runBackup();
  await device.services.jobs.enqueue(FULL);
  await device.waitFor(
    interruptRequest(device, { match: CONTENT_DOWNLOAD, skipCount: 50 }, () => device.kill()),
  );

  await device.restart();

  expect(await waitForJobState(device, 'done')).toMatchObject({ done: 60 });
  expect(device.phone.network.countRequests(CONTENT_DOWNLOAD)).toBeLessThan(80);
});
