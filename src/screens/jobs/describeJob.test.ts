import type { CurrentJob } from '@/lib/jobs/jobProgress';
import { createSelection } from '@/lib/jobs/selection';

import { describeJob } from './describeJob';
import { describeOutcome } from './describeOutcome';

function createJob(overrides: Partial<CurrentJob>): CurrentJob {
  return {
    id: 'job',
    type: 'backup',
    request: { type: 'backup', selection: createSelection() },
    state: 'running',
    isPlanned: true,
    scannedCategories: [],
    scanErrorCode: null,
    estimatedBytesTotal: 0,
    estimatedBytesDone: 0,
    errorCode: null,
    missingBytes: null,
    total: 2_071,
    done: 1_284,
    skippedCount: 0,
    failedCount: 0,
    bytesDone: 0,
    bytesUploaded: 0,
    startedAtMs: 0,
    endedAtMs: null,
    progress: {
      category: 'photo',
      fraction: 0.62,
      finishedCount: 1_284,
      bytesDone: 0,
      remainingMs: 240_000,
      thumbnails: [],
    },
    ...overrides,
  };
}

test('a running job shows its category, counts and remaining time', () => {
  expect(describeJob(createJob({}))).toMatchObject({
    title: 'Backing up photos',
    detail: '1,284 of 2,071 · 4 min left',
  });
});

test('a job without a total shows indeterminate progress', () => {
  expect(describeJob(createJob({ isPlanned: false })).fraction).toBeNull();
});

test('a job over the quota states the missing size', () => {
  const description = describeJob(
    createJob({ state: 'paused', errorCode: 'quota_exceeded', missingBytes: 1.2e9 }),
  );

  expect(description).toMatchObject({ title: 'Storage full', detail: expect.stringContaining('1.2 GB') });
});

test('only a manual job that waits for Wi-Fi offers cellular', () => {
  const waiting = { state: 'waitingNetwork', errorCode: 'wifi_required' } as const;

  expect(describeJob(createJob(waiting)).action).toBe('allowCellular');
  expect(describeJob(createJob({ ...waiting, type: 'autoUpload' })).action).toBe('pause');
});

test('a server failure is not attributed to the network', () => {
  const description = describeJob(createJob({ state: 'waitingNetwork', errorCode: 'server_unavailable' }));

  expect(description.title).toBe('Waiting for your server');
});

test('a job that ended with a failed item is not shown as a success', () => {
  const outcome = describeOutcome(createJob({ state: 'done', total: 10, done: 9, failedCount: 1 }));

  expect(outcome).toMatchObject({ tone: 'danger', detail: '9 backed up · 1 failed' });
});

test('a cancelled job counts the items that it did not reach', () => {
  expect(describeOutcome(createJob({ state: 'cancelled', total: 10, done: 4 })).detail).toBe(
    '4 backed up · 6 not done',
  );
});
