import type { CategoryRun } from '@/services/jobs/categoryHandler';

/** The rows of one take are converted without yielding. */
const TAKE_COUNT = 1_000;

/** Records are planned as a whole, because whether one is a duplicate depends on the others. */
export async function takeAllItems<Input>(
  run: Pick<CategoryRun<Input, never>, 'takeBatch'>,
): Promise<Input[]> {
  const batches: Input[][] = [];
  do batches.push(await run.takeBatch(TAKE_COUNT));
  while (batches.at(-1)?.length);
  return batches.flat();
}
