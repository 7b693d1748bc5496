// A phone runs SQLite on a native thread. Here it blocks the JavaScript thread, so its time is counted apart.

import { createHistogram } from 'node:perf_hooks';
import { setImmediate } from 'node:timers/promises';

import type { Sqlite } from '@/platform/sqlite';

let totalSqliteMs = 0;

export function readSqliteMs(): number {
  return totalSqliteMs;
}

/** Counts the time of each query, and delivers its result in a later task, as the phone's module does. */
export function timeSqlite(sqlite: Sqlite): Sqlite {
  return {
    ...sqlite,
    async open(keyHex) {
      const connection = await sqlite.open(keyHex);
      return {
        ...connection,
        async query(sql, parameters) {
          const startMs = performance.now();
          const rows = connection.query(sql, parameters);
          totalSqliteMs += performance.now() - startMs;
          return setImmediate(await rows);
        },
      };
    },
  };
}

/** Returns a function that stops, and returns the p99 of the event loop's delay in ms, without SQLite's time. */
export function monitorStalls(): () => number {
  const histogram = createHistogram();
  const getTimeMs = (): number => performance.now() - totalSqliteMs;
  let previousMs = getTimeMs();
  const timer = setInterval(() => {
    const nowMs = getTimeMs();
    histogram.record(Math.ceil((nowMs - previousMs) * 1_000));
    previousMs = nowMs;
  }, 1).unref();
  return () => {
    clearInterval(timer);
    return histogram.percentile(99) / 1_000;
  };
}
