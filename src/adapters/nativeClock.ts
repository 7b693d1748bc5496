import { delay } from 'es-toolkit';

import type { Clock } from '@/platform/clock';

/** Half a frame at 60 Hz. */
const TIME_SLICE_MS = 8;

let sliceStartMs = 0;

export const nativeClock: Clock = {
  getTimeMs: () => Date.now(),
  getMonotonicTimeMs: () => performance.now(),

  startTimer(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },

  // React Native's `setImmediate` is a microtask, and a timer can wait a whole frame: one per slice is enough.
  async yieldToEventLoop() {
    if (performance.now() - sliceStartMs < TIME_SLICE_MS) return;
    await delay(0);
    sliceStartMs = performance.now();
  },
};
