export const PASSCODE_LENGTH = 6;
export const MAX_FAILURE_COUNT = 5;
export const BLOCK_DURATION_MS = 60_000;

const LOCK_DELAY_MS = 60_000;

export interface ClockReading {
  wallTimeMs: number;
  monotonicTimeMs: number;
}

/**
 * Uses both clocks: the monotonic one stops while the phone sleeps, and the user can set the other.
 * A wall clock that went back leaves the real duration unknown, so it locks too.
 */
export function hasLockDelayElapsed(start: ClockReading, end: ClockReading): boolean {
  const wallDurationMs = end.wallTimeMs - start.wallTimeMs;
  const monotonicDurationMs = end.monotonicTimeMs - start.monotonicTimeMs;
  return wallDurationMs < 0 || Math.max(wallDurationMs, monotonicDurationMs) >= LOCK_DELAY_MS;
}
