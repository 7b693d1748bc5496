export interface BackoffPolicy {
  firstDelayMs: number;
  maxDelayMs: number;
}

/** Doubles with each consecutive failure, counted from 1. A longer `retryAfterMs` overrides the result. */
export function getBackoffDelayMs(
  { firstDelayMs, maxDelayMs }: BackoffPolicy,
  failureCount: number,
  retryAfterMs = 0,
): number {
  return Math.max(retryAfterMs, Math.min(firstDelayMs * 2 ** (failureCount - 1), maxDelayMs));
}
