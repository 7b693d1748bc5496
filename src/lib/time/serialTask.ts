import { Mutex } from 'async-mutex';

export interface SerialTask {
  /** Settles with a run that starts after this call. The calls made during one run share the next. */
  run(): Promise<void>;
  waitUntilIdle(): Promise<void>;
}

export function createSerialTask(runTask: () => Promise<void>): SerialTask {
  const mutex = new Mutex();
  let queuedRun: Promise<void> | null = null;
  return {
    run() {
      queuedRun ??= mutex.runExclusive(() => {
        queuedRun = null;
        return runTask();
      });
      return queuedRun;
    },
    waitUntilIdle: () => mutex.waitForUnlock(),
  };
}
