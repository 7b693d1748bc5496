import { getResumeDelayMs } from '@/lib/jobs/jobPolicy';
import type { Clock, Unsubscribe } from '@/platform/clock';

interface Wait {
  failureCount: number;
  /** Both in monotonic time. */
  endMs: number;
  earliestEndMs: number;
  cancelTimer: Unsubscribe;
}

/** The waits of jobs whose run ended in a network or server error. */
interface JobRetries {
  startWait(jobId: string, failure: { hasProgressed: boolean; retryAfterMs?: number }): void;
  isWaiting(jobId: string): boolean;
  /** Shortens every wait to what the server's Retry-After demands. */
  endWaits(): void;
  stop(): void;
}

export function createJobRetries(clock: Clock, onWaitEnd: () => void): JobRetries {
  const waits = new Map<string, Wait>();

  function setWait(jobId: string, wait: Omit<Wait, 'cancelTimer'>): void {
    waits.get(jobId)?.cancelTimer();
    const cancelTimer = clock.startTimer(wait.endMs - clock.getMonotonicTimeMs(), () => {
      // A timer can fire a fraction of a millisecond early.
      waits.set(jobId, { ...wait, endMs: 0, earliestEndMs: 0, cancelTimer });
      onWaitEnd();
    });
    waits.set(jobId, { ...wait, cancelTimer });
  }

  function isWaiting(jobId: string): boolean {
    return (waits.get(jobId)?.endMs ?? 0) > clock.getMonotonicTimeMs();
  }

  return {
    isWaiting,
    startWait(jobId, { hasProgressed, retryAfterMs = 0 }) {
      const failureCount = hasProgressed ? 1 : (waits.get(jobId)?.failureCount ?? 0) + 1;
      const nowMs = clock.getMonotonicTimeMs();
      const endMs = nowMs + getResumeDelayMs(failureCount, retryAfterMs);
      setWait(jobId, { failureCount, endMs, earliestEndMs: nowMs + retryAfterMs });
    },
    endWaits() {
      for (const [jobId, wait] of waits) {
        if (isWaiting(jobId)) setWait(jobId, { ...wait, endMs: wait.earliestEndMs });
      }
    },
    stop() {
      for (const wait of waits.values()) wait.cancelTimer();
    },
  };
}
