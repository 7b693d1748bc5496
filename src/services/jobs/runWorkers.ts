/**
 * Runs `workerCount` loops that each call `runStep` until it returns false. After a rejection no new
 * step starts, and the steps in progress settle first, so that nothing writes after the job stops.
 */
export async function runWorkers(workerCount: number, runStep: () => Promise<boolean>): Promise<void> {
  const errors: unknown[] = [];

  async function runLoop(): Promise<void> {
    try {
      let hasMore = true;
      while (hasMore && errors.length === 0) hasMore = await runStep();
    } catch (error) {
      errors.push(error);
    }
  }

  await Promise.all(Array.from({ length: workerCount }, runLoop));
  if (errors.length > 0) throw errors[0];
}
