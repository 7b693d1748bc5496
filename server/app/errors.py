from collections.abc import Mapping, Sequence
from enum import StrEnum
from typing import Any

from app.wire import WireModel


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalid_request"
    CHECKSUM_MISMATCH = "checksum_mismatch"
    INVALID_CREDENTIALS = "invalid_credentials"
    INVALID_ACCESS_TOKEN = "invalid_access_token"
    INVALID_REFRESH_TOKEN = "invalid_refresh_token"
    INVALID_SESSION = "invalid_session"
    INVALID_GRANT = "invalid_grant"
    WRONG_PASSWORD = "wrong_password"
    INVALID_DEVICE_AUTH_KEY = "invalid_device_auth_key"
    INVALID_PUSH_TOKEN = "invalid_push_token"
    INVALID_ACCESS_KEY = "invalid_access_key"
    DEVICE_REVOKED = "device_revoked"
    SIGNUP_CLOSED = "signup_closed"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    EMAIL_TAKEN = "email_taken"
    KEYS_ALREADY_SET = "keys_already_set"
    KEYS_NOT_SET = "keys_not_set"
    CANNOT_UNLINK_SELF = "cannot_unlink_self"
    ID_CONFLICT = "id_conflict"
    VERSION_CONFLICT = "version_conflict"
    TARGET_DELETED = "target_deleted"
    TARGET_PURGED = "target_purged"
    FOLDER_CYCLE = "folder_cycle"
    BLOB_MISSING = "blob_missing"
    BLOB_DAMAGED = "blob_damaged"
    UPLOAD_INCOMPLETE = "upload_incomplete"
    CURSOR_UNKNOWN = "cursor_unknown"
    LINK_UNAVAILABLE = "link_unavailable"
    QUOTA_EXCEEDED = "quota_exceeded"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    RANGE_NOT_SATISFIABLE = "range_not_satisfiable"
    RATE_LIMITED = "rate_limited"
    INTERNAL_ERROR = "internal_error"
    DATABASE_UNAVAILABLE = "database_unavailable"
    STORAGE_UNAVAILABLE = "storage_unavailable"


ERROR_CODES_BY_STATUS = {
    400: [ErrorCode.INVALID_REQUEST, ErrorCode.CHECKSUM_MISMATCH],
    401: [
        ErrorCode.INVALID_CREDENTIALS,
        ErrorCode.INVALID_ACCESS_TOKEN,
        ErrorCode.INVALID_REFRESH_TOKEN,
        ErrorCode.INVALID_SESSION,
        ErrorCode.INVALID_GRANT,
    ],
    403: [
        ErrorCode.WRONG_PASSWORD,
        ErrorCode.INVALID_DEVICE_AUTH_KEY,
        ErrorCode.INVALID_PUSH_TOKEN,
        ErrorCode.INVALID_ACCESS_KEY,
        ErrorCode.DEVICE_REVOKED,
        ErrorCode.SIGNUP_CLOSED,
    ],
    404: [ErrorCode.NOT_FOUND],
    405: [ErrorCode.METHOD_NOT_ALLOWED],
    409: [
        ErrorCode.EMAIL_TAKEN,
        ErrorCode.KEYS_ALREADY_SET,
        ErrorCode.KEYS_NOT_SET,
        ErrorCode.CANNOT_UNLINK_SELF,
        ErrorCode.ID_CONFLICT,
        ErrorCode.VERSION_CONFLICT,
        ErrorCode.TARGET_DELETED,
        ErrorCode.TARGET_PURGED,
        ErrorCode.FOLDER_CYCLE,
        ErrorCode.BLOB_MISSING,
        ErrorCode.BLOB_DAMAGED,
        ErrorCode.UPLOAD_INCOMPLETE,
        ErrorCode.CURSOR_UNKNOWN,
    ],
    410: [ErrorCode.LINK_UNAVAILABLE],
    413: [ErrorCode.QUOTA_EXCEEDED, ErrorCode.PAYLOAD_TOO_LARGE],
    416: [ErrorCode.RANGE_NOT_SATISFIABLE],
    429: [ErrorCode.RATE_LIMITED],
    500: [ErrorCode.INTERNAL_ERROR],
    503: [ErrorCode.DATABASE_UNAVAILABLE, ErrorCode.STORAGE_UNAVAILABLE],
}
STATUS_BY_ERROR_CODE = {
    code: status for status, codes in ERROR_CODES_BY_STATUS.items() for code in codes
}


class ErrorBody(WireModel):
    code: ErrorCode
    message: str
    """For developers. It never contains a value from the request."""
    missing_bytes: int | None = None
    """With `quota_exceeded`: how much more storage the write needs."""


class ApiError(Exception):
    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        missing_bytes: int | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.body = ErrorBody(code=code, message=message, missing_bytes=missing_bytes)
        self.headers = headers

    @property
    def status_code(self) -> int:
        return STATUS_BY_ERROR_CODE[self.code]


def describe_validation_errors(errors: Sequence[Mapping[str, Any]]) -> str:
    """Names the first invalid field. Its value is left out, because it can be a secret."""
    location = ".".join(map(str, errors[0]["loc"]))
    return f"{location or 'body'}: {errors[0]['msg']}"
