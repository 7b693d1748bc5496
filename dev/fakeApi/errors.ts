import type { ErrorBody, ErrorCode } from '@/lib/api/generated';

const STATUS_BY_CODE: Record<ErrorCode, number> = {
  invalid_request: 400,
  checksum_mismatch: 400,
  invalid_credentials: 401,
  invalid_access_token: 401,
  invalid_refresh_token: 401,
  invalid_session: 401,
  invalid_grant: 401,
  wrong_password: 403,
  invalid_device_auth_key: 403,
  invalid_push_token: 403,
  invalid_access_key: 403,
  device_revoked: 403,
  signup_closed: 403,
  not_found: 404,
  method_not_allowed: 405,
  email_taken: 409,
  keys_already_set: 409,
  keys_not_set: 409,
  cannot_unlink_self: 409,
  id_conflict: 409,
  version_conflict: 409,
  target_deleted: 409,
  target_purged: 409,
  folder_cycle: 409,
  blob_missing: 409,
  blob_damaged: 409,
  upload_incomplete: 409,
  cursor_unknown: 409,
  link_unavailable: 410,
  quota_exceeded: 413,
  payload_too_large: 413,
  range_not_satisfiable: 416,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
  storage_unavailable: 503,
};

export class ApiError extends Error {
  readonly body: ErrorBody;

  constructor(code: ErrorCode, missingBytes: number | null = null) {
    super(code);
    this.body = { code, message: code, missingBytes };
  }
}

export function createErrorResponse(body: ErrorBody): Response {
  return Response.json(body, { status: STATUS_BY_CODE[body.code] });
}

export function requireFound<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new ApiError('not_found');
  return value;
}

/** Runs one entry of a batch, which succeeds or fails alone. */
export function runEntry<Value>(
  action: () => Value,
): { value: Value; error: null } | { value: null; error: ErrorBody } {
  try {
    return { value: action(), error: null };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { value: null, error: error.body };
  }
}
