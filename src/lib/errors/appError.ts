import type { ErrorCode } from './errorCodes';

interface AppErrorOptions {
  cause?: unknown;
  retryAfterMs?: number;
  missingBytes?: number;
}

/** Callers branch on `code`. `message` is for developers, and holds no user content. */
export class AppError extends Error {
  readonly code: ErrorCode;
  /** From the response's Retry-After header. */
  readonly retryAfterMs?: number;
  /** How much more storage the operation needs. */
  readonly missingBytes?: number;

  constructor(code: ErrorCode, message: string, options: AppErrorOptions = {}) {
    super(message, { cause: options.cause });
    this.name = 'AppError';
    this.code = code;
    this.retryAfterMs = options.retryAfterMs;
    this.missingBytes = options.missingBytes;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'unknown';
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is AppError {
  return error instanceof AppError && codes.includes(error.code);
}

/** Returns `error` if it is an AppError, and otherwise wraps it under `code`. */
export function toAppError(error: unknown, code: ErrorCode = 'unknown'): AppError {
  return error instanceof AppError ? error : new AppError(code, String(error), { cause: error });
}

/** React Native's AbortSignal has neither `throwIfAborted` nor `reason`. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new AppError('aborted', 'The operation was aborted');
}
