const WINDOW_MS = 30_000;
const MIN_MEASURED_MS = 2_000;

interface RateEstimator {
  addSample(timeMs: number, doneBytes: number): void;
  /** Returns null until the samples span enough time and show progress. */
  estimateRemainingMs(remainingBytes: number): number | null;
}

/** Measures over a sliding window, so that the estimate follows a change of network. */
export function createRateEstimator(): RateEstimator {
  const samples: { timeMs: number; doneBytes: number }[] = [];
  return {
    addSample(timeMs, doneBytes) {
      samples.push({ timeMs, doneBytes });
      while (samples[1] && timeMs - samples[1].timeMs > WINDOW_MS) samples.shift();
    },
    estimateRemainingMs(remainingBytes) {
      const first = samples[0];
      const last = samples.at(-1);
      if (!first || !last) return null;
      const elapsedMs = last.timeMs - first.timeMs;
      const byteCount = last.doneBytes - first.doneBytes;
      if (elapsedMs < MIN_MEASURED_MS || byteCount <= 0) return null;
      return Math.round((remainingBytes * elapsedMs) / byteCount);
    },
  };
}
