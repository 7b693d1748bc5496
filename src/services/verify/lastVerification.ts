import { sumBy } from 'es-toolkit';

import type { Database } from '@/database/database';
import { countDamagedBlobs, findLastVerifyJob } from '@/database/jobs/verificationQueries';
import { countLocalItems } from '@/database/localItems/overviewQueries';
import { CATEGORIES } from '@/lib/jobs/categories';
import type { LastVerification } from '@/lib/jobs/verificationTypes';

export async function getLastVerification(database: Database): Promise<LastVerification | null> {
  const job = await findLastVerifyJob(database);
  if (job?.request.type !== 'verify') return null;
  const localCounts = await Promise.all(CATEGORIES.map((category) => countLocalItems(database, category)));
  const notBackedUpCount = sumBy(localCounts, (counts) => counts.notBackedUpCount);
  return { job, depth: job.request.depth, notBackedUpCount, ...(await countDamagedBlobs(database)) };
}
