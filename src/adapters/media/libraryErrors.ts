import { AppError } from '@/lib/errors/appError';
import type { ErrorCode } from '@/lib/errors/errorCodes';

/** Expo derives each code from the name of the native exception class. */
const ERROR_CODES: Record<string, ErrorCode> = {
  ERR_ASSET_NOT_FOUND: 'source_missing',
  ERR_ASSET_PROPERTY_NOT_FOUND: 'source_missing',
  ERR_FAILED_TO_FIND_ASSET: 'source_missing',
  ERR_FAILED_TO_GRANT_PERMISSIONS: 'permission_denied',
  ERR_PERMISSION: 'permission_denied',
};

function getNativeCode(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}

/** The native message can hold a file name, so it stays in `cause`. */
export function toLibraryError(error: unknown, defaultCode: ErrorCode): AppError {
  if (error instanceof AppError) return error;
  const nativeCode = getNativeCode(error);
  const message = `media library call failed with nativeCode=${nativeCode}`;
  return new AppError(ERROR_CODES[nativeCode] ?? defaultCode, message, { cause: error });
}

/** On Android, the library's own check rejects a type with a `.` or `+`, such as `image/svg+xml`, without a code. */
export function isMimeTypeRejected(error: unknown): boolean {
  return String(error).includes('Invalid MIME type');
}

/** iOS passes on PhotoKit's `userCancelled` error, 3072, without a code of Expo's. */
export function isDeletionDeclined(error: unknown): boolean {
  return getNativeCode(error) === 'ERR_PERMISSIONS' || /PHPhotosErrorDomain\D+3072/.test(String(error));
}
