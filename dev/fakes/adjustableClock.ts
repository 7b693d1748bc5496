import type { Clock, Unsubscribe } from '@/platform/clock';

/** Real time, which `jump` can move forward. */
export class AdjustableClock implements Clock {
  private monotonicOffsetMs = 0;
  private readonly reschedulers = new Set<() => void>();

  constructor(
    readonly yieldToEventLoop: () => Promise<void>,
    private readonly state = new Map<string, number>(),
  ) {}

  getTimeMs(): number {
    return Date.now() + (this.state.get('offsetMs') ?? 0);
  }

  /** Sets the date, as a user can. Timers and monotonic time are not affected. */
  setTimeMs(timeMs: number): void {
    this.state.set('offsetMs', timeMs - Date.now());
  }

  getMonotonicTimeMs(): number {
    return performance.now() + this.monotonicOffsetMs;
  }

  startTimer(delayMs: number, callback: () => void): Unsubscribe {
    const dueMs = this.getMonotonicTimeMs() + delayMs;
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const cancel = (): void => {
      clearTimeout(timeout);
      this.reschedulers.delete(schedule);
    };
    const schedule = (): void => {
      clearTimeout(timeout);
      timeout = setTimeout(
        () => {
          cancel();
          callback();
        },
        Math.max(dueMs - this.getMonotonicTimeMs(), 0),
      );
    };
    this.reschedulers.add(schedule);
    schedule();
    return cancel;
  }

  /** Moves time forward at once. Overdue timers then fire. */
  jump(durationMs: number): void {
    this.setTimeMs(this.getTimeMs() + durationMs);
    this.monotonicOffsetMs += durationMs;
    for (const reschedule of this.reschedulers) reschedule();
  }
}
