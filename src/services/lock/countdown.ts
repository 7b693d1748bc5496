import type { Clock, Unsubscribe } from '@/platform/clock';

const SECOND_MS = 1_000;

/** Reports the whole seconds left, at once and after each second, down to 0. Setting the clock has no effect. */
export function startCountdown(
  clock: Clock,
  durationMs: number,
  onTick: (secondsLeft: number) => void,
): Unsubscribe {
  const endTimeMs = clock.getMonotonicTimeMs() + durationMs;
  let cancelTimer: Unsubscribe | undefined;

  function reportTick(): void {
    const remainingMs = Math.max(0, endTimeMs - clock.getMonotonicTimeMs());
    if (remainingMs > 0) cancelTimer = clock.startTimer(remainingMs % SECOND_MS || SECOND_MS, reportTick);
    onTick(Math.ceil(remainingMs / SECOND_MS));
  }

  reportTick();
  return () => cancelTimer?.();
}
