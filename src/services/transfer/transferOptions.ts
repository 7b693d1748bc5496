import { hasErrorCode } from '@/lib/errors/appError';

export interface TransferOptions {
  signal: AbortSignal;
  /** Reports how many more plaintext bytes of the item are done. */
  onProgress?(itemId: string, byteCount: number): void;
  /** Runs before each request that carries content. Rejecting stops the transfer with that error. */
  beforeRequest?(): Promise<void>;
  /** False makes the first failed request final. */
  retry?: boolean;
}

/** Returns whether the same request can succeed later without anyone's action. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(
    error,
    'network_unavailable',
    'request_timeout',
    'server_unavailable',
    'unexpected_response',
    'response_truncated',
    'rate_limited',
    'checksum_mismatch',
    'internal_error',
    'database_unavailable',
    'storage_unavailable',
  );
}

/** Returns whether `error` stops every transfer, as opposed to being the fault of one item. */
export function isInterruption(error: unknown): boolean {
  return (
    isTransientError(error) ||
    hasErrorCode(
      error,
      'aborted',
      'wifi_required',
      'quota_exceeded',
      'device_storage_full',
      'secure_store_locked',
      'invalid_access_token',
      'invalid_refresh_token',
      'device_revoked',
    )
  );
}
