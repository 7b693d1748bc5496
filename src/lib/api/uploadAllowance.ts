const INITIAL_BYTES_PER_SECOND = 16_384;
const MIN_BYTES_PER_SECOND = 1_024;
/** A smaller body is sent within the idle timeout even at the minimum rate. */
const LARGE_BODY_BYTES = 32_768;

interface UploadAllowance {
  getAllowanceMs(bodyBytes: number): number;
  recordTimeout(bodyBytes: number): void;
}

/**
 * Estimates the longest time that sending a body can take. It assumes a slow link from the start,
 * and halves the assumed rate after each upload that timed out, so that a slower link still finishes.
 */
export function createUploadAllowance(): UploadAllowance {
  let bytesPerSecond = INITIAL_BYTES_PER_SECOND;
  return {
    getAllowanceMs: (bodyBytes) => Math.floor(bodyBytes / bytesPerSecond) * 1_000,
    recordTimeout(bodyBytes) {
      if (bodyBytes >= LARGE_BODY_BYTES) bytesPerSecond = Math.max(MIN_BYTES_PER_SECOND, bytesPerSecond / 2);
    },
  };
}
