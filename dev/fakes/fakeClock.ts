import { minBy } from 'es-toolkit';

import type { Clock, Unsubscribe } from '@/platform/clock';

const START_TIME_MS = Date.UTC(2026, 5, 15, 12);
const IDLE_TURN_COUNT = 5;
const DEFAULT_TIMEOUT_MS = 60 * 60_000;

interface Timer {
  dueMs: number;
  callback: () => void;
}

interface Timeline {
  elapsedMs: number;
  timers: Set<Timer>;
  activityCount: number;
}

function waitForNextTurn(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** A clock for tests, in which time passes only on request. */
export class FakeClock implements Clock {
  private originMs = START_TIME_MS;

  constructor(private readonly timeline: Timeline = { elapsedMs: 0, timers: new Set(), activityCount: 0 }) {}

  /** Returns a clock that advances with this one, and whose date can be set separately. */
  fork(): FakeClock {
    return new FakeClock(this.timeline);
  }

  getTimeMs(): number {
    return this.originMs + this.timeline.elapsedMs;
  }

  /** Sets the date, as a user can. Timers and monotonic time are not affected. */
  setTimeMs(timeMs: number): void {
    this.originMs = timeMs - this.timeline.elapsedMs;
  }

  getMonotonicTimeMs(): number {
    return this.timeline.elapsedMs;
  }

  startTimer(delayMs: number, callback: () => void): Unsubscribe {
    const timer = { dueMs: this.timeline.elapsedMs + Math.max(delayMs, 0), callback };
    this.timeline.timers.add(timer);
    return () => void this.timeline.timers.delete(timer);
  }

  yieldToEventLoop(): Promise<void> {
    this.recordActivity();
    return waitForNextTurn();
  }

  /** Postpones the end of `waitUntilIdle`. */
  recordActivity(): void {
    this.timeline.activityCount += 1;
  }

  /** Resolves once all work that needs no timer has run. No time passes. */
  async waitUntilIdle(): Promise<void> {
    for (let idleTurnCount = 0; idleTurnCount < IDLE_TURN_COUNT;) {
      const previousCount = this.timeline.activityCount;
      await waitForNextTurn();
      idleTurnCount = previousCount === this.timeline.activityCount ? idleTurnCount + 1 : 0;
    }
  }

  /** Fires each timer that falls due, in order, and lets the resulting work run. */
  async advance(durationMs: number): Promise<void> {
    const endMs = this.timeline.elapsedMs + durationMs;
    do await this.waitUntilIdle();
    while (this.fireNextTimer(endMs));
    this.timeline.elapsedMs = endMs;
  }

  /** Moves time forward at once, as for a suspended process: overdue timers fire late, and once. */
  async jump(durationMs: number): Promise<void> {
    this.timeline.elapsedMs += durationMs;
    await this.advance(0);
  }

  /** Advances from timer to timer until `condition` holds. `timeoutMs` is in this clock's time. */
  async advanceUntil(
    condition: () => boolean | Promise<boolean>,
    timeoutMs = DEFAULT_TIMEOUT_MS,
  ): Promise<void> {
    const endMs = this.timeline.elapsedMs + timeoutMs;
    do {
      await this.waitUntilIdle();
      if (await condition()) return;
    } while (this.fireNextTimer(endMs));
    throw new Error(`condition is still false, and no timer is due within timeoutMs=${timeoutMs}`);
  }

  /** Advances from timer to timer until `promise` settles, and returns its outcome. */
  async advanceUntilSettled<T>(promise: Promise<T>, timeoutMs = DEFAULT_TIMEOUT_MS): Promise<T> {
    let isSettled = false;
    void Promise.allSettled([promise]).then(() => (isSettled = true));
    await this.advanceUntil(() => isSettled, timeoutMs);
    return promise;
  }

  private fireNextTimer(endMs: number): boolean {
    const timer = minBy([...this.timeline.timers], ({ dueMs }) => dueMs);
    if (!timer || timer.dueMs > endMs) return false;
    this.timeline.timers.delete(timer);
    this.timeline.elapsedMs = Math.max(timer.dueMs, this.timeline.elapsedMs);
    timer.callback();
    return true;
  }
}
