import { getJobProgress } from './jobProgress';
import type { Job } from './jobTypes';

test('counts an item that has arrived before its batch is reported', () => {
  const job = { total: 10, done: 4, skippedCount: 1, failedCount: 0 } as Job;
  const arrivedItem = { estimatedBytes: 100, sizeBytes: 100, transferredBytes: 100 };

  const progress = getJobProgress(job, [arrivedItem, { ...arrivedItem, transferredBytes: 99 }]);

  expect(progress.finishedCount).toBe(6);
});
