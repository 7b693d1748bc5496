import {
  BATCH_WRITE,
  interruptRequest,
  listStoredItems,
  listTemporaryFiles,
  PART_UPLOAD,
  startBackup,
  waitForJobState,
} from '@dev/testing/backupState';
import { createTestDevice } from '@dev/testing/createTestDevice';

import { listRecentJobs } from '@/database/jobs/jobQueries';
import { PART_BYTES } from '@/lib/crypto/contentLayout';
import type { JobProgress } from '@/lib/jobs/jobProgress';
import { waitForDelay } from '@/lib/time/timers';
import { refreshUsage } from '@/services/devices/accountUsage';

async function stopVideoUpload(action: 'pause' | 'cancel') {
  const device = await createTestDevice({ isStarted: true });
  device.phone.mediaLibrary.addAsset({ kind: 'video', sizeBytes: 8 * PART_BYTES });
  const { jobs } = device.services;
  const jobId = await startBackup(device);
  await device.waitFor(
    interruptRequest(device, { match: PART_UPLOAD, skipCount: 4 }, () => jobs.control(jobId, action)),
  );
  await device.waitFor(jobs.waitUntilIdle());
  return { device, jobId };
}

test('a paused job sends nothing, also after a restart', async () => {
  const { device } = await stopVideoUpload('pause');
  const partCount = device.phone.network.countRequests(PART_UPLOAD);

  await device.restart();
  await device.clock.advance(10 * 60_000);

  expect(device.services.jobs.state.getState().currentJob?.state).toBe('paused');
  expect(device.phone.network.countRequests(PART_UPLOAD)).toBe(partCount);
});

test('a resumed job sends only the missing parts', async () => {
  const { device, jobId } = await stopVideoUpload('pause');

  await device.services.jobs.control(jobId, 'resume');

  await waitForJobState(device, 'done');
  expect(device.server.requests.filter((request) => request.operation === 'uploadPart')).toHaveLength(8);
});

test('a cancelled job releases its reserved quota and its temporary copy', async () => {
  const { device } = await stopVideoUpload('cancel');

  expect((await refreshUsage(device.context)).usedBytes).toBe(0);
  expect(listTemporaryFiles(device)).toEqual([]);
  expect(device.services.jobs.state.getState().currentJob).toBeNull();
});

test('a double tap starts one job', async () => {
  const device = await createTestDevice({ photoCount: 3 });

  const [firstId, secondId] = await Promise.all([startBackup(device), startBackup(device)]);

  expect(secondId).toBe(firstId);
});

describe('on a slow link', () => {
  async function recordProgress(): Promise<JobProgress[]> {
    const device = await createTestDevice({ photoCount: 250 });
    device.phone.network.addInterceptor(async (_request, send) => {
      await waitForDelay(device.clock, 1_000, device.context.signal);
      return send();
    });
    const samples: JobProgress[] = [];
    device.services.jobs.state.subscribe(({ currentJob }) => currentJob && samples.push(currentJob.progress));
    await device.runBackup();
    return samples;
  }

  test('progress only rises, to the whole job', async () => {
    const fractions = (await recordProgress()).map((progress) => progress.fraction);

    expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
    expect(fractions.at(-1)).toBe(1);
  });

  test('progress has the time left and the recent thumbnails', async () => {
    const samples = await recordProgress();

    expect(samples.some(({ remainingMs, thumbnails }) => remainingMs && thumbnails.length === 7)).toBe(true);
  });
});

test('the screen stays awake only while a manual job runs', async () => {
  const device = await createTestDevice({ photoCount: 1, isStarted: true });
  let wasAwakeDuringJob = false;
  device.phone.mediaLibrary.onOpen = () => void (wasAwakeDuringJob = device.phone.power.isKeptAwake);

  await device.runBackup();

  expect([wasAwakeDuringJob, device.phone.power.isKeptAwake]).toEqual([true, false]);
});

test.each([
  ['success', null],
  ['error', 'throw'],
] as const)('plays the %s haptic at the end', async (expectedHaptic, fault) => {
  const device = await createTestDevice();
  device.phone.mediaLibrary.addAsset({ fault });

  await device.runBackup();

  expect(device.phone.systemUi.haptics).toEqual([expectedHaptic]);
});

test('a job survives an expired session, and finishes after sign-in', async () => {
  const device = await createTestDevice({ photoCount: 3, isStarted: true });
  const expiry = interruptRequest(device, { match: BATCH_WRITE }, () => {
    device.server.expireTokens('access');
    device.server.expireTokens('refresh');
  });
  const jobId = await startBackup(device);
  await device.waitFor(expiry);
  await device.clock.advanceUntil(() => device.app.session.state.getState().status === 'signedOut');

  await device.signIn();

  expect(await waitForJobState(device, 'done', jobId)).toMatchObject({ done: 3 });
});

test('a second account on the phone inherits no job and no scan result', async () => {
  const device = await createTestDevice({ photoCount: 3 });
  await device.runBackup();
  await device.waitFor(device.app.session.signOut());
  await device.signUp({ ...device.login, email: 'other@example.com' });

  expect(await listRecentJobs(device.context.database)).toEqual([]);
  expect(await device.runBackup()).toMatchObject({ done: 3 });
});

test('keeps the 50 newest jobs', async () => {
  const device = await createTestDevice();

  for (let index = 0; index < 52; index += 1) await device.runBackup();

  expect(await device.context.database.values('select count(*) from jobs')).toEqual([[50]]);
});

describe('when the quota is exceeded', () => {
  async function fillQuota() {
    const device = await createTestDevice({
      quotaBytes: 25_000,
      operatingSystem: 'android',
      isStarted: true,
    });
    device.phone.mediaLibrary.addAssets(10, { sizeBytes: 10_000 });
    return { device, job: await device.runBackup() };
  }

  test('the job pauses and says how much more all of it needs', async () => {
    const { job } = await fillQuota();

    expect(job).toMatchObject({ state: 'paused', errorCode: 'quota_exceeded', done: 2, failedCount: 0 });
    expect(job.missingBytes).toBeGreaterThanOrEqual(75_000);
  });

  test('it sends nothing while the account stays full', async () => {
    const { device } = await fillQuota();
    const writeCount = device.phone.network.countRequests(BATCH_WRITE);

    await device.clock.advance(10 * 60_000);

    expect(device.phone.network.countRequests(BATCH_WRITE)).toBe(writeCount);
  });

  test('it resumes by itself once the account has free quota', async () => {
    const { device } = await fillQuota();

    device.server.setQuota(1_000_000);

    await waitForJobState(device, 'done');
    expect(await listStoredItems(device)).toHaveLength(10);
  });
});
