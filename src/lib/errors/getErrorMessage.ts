import { i18n } from '@/locales';

import { getErrorCode } from './appError';
import type { ErrorCode } from './errorCodes';

/** Returns the text that users see for `code`. */
export function getErrorCodeMessage(code: ErrorCode): string {
  return i18n.t(`errors.${code}`);
}

export function getErrorMessage(error: unknown): string {
  return getErrorCodeMessage(getErrorCode(error));
}
