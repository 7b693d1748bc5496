import type { ErrorCode as ServerErrorCode } from '@/lib/api/generated';

/** Failures that the app detects itself. */
type ClientErrorCode =
  | 'aborted'
  | 'network_unavailable'
  | 'request_timeout'
  /** A 5xx response without one of the server's codes. */
  | 'server_unavailable'
  /** A response that did not come from the server, or that fails validation. */
  | 'unexpected_response'
  | 'response_truncated'
  | 'proxy_body_limit'
  | 'invalid_server_url'
  | 'secure_store_locked'
  | 'key_mismatch'
  | 'weak_kdf_params'
  | 'unsupported_format'
  /** A tag, length or hash does not match. */
  | 'integrity_failure'
  | 'permission_denied'
  | 'source_missing'
  | 'source_changed'
  | 'source_unreadable'
  | 'source_timeout'
  | 'crashed_repeatedly'
  | 'malformed_record'
  | 'save_failed'
  /** The system's photo library did not accept a verified file. */
  | 'library_refused'
  | 'device_storage_full'
  | 'wifi_required'
  | 'passphrase_equals_password'
  | 'not_copal_server'
  | 'name_taken'
  | 'invalid_name'
  | 'invalid_move'
  | 'file_missing'
  | 'content_unavailable'
  | 'not_text'
  | 'nothing_to_share'
  | 'too_many_share_entries'
  | 'different_server'
  | 'password_equals_passphrase'
  | 'not_confirmed'
  | 'download_too_large'
  | 'not_synced'
  | 'unknown';

export type ErrorCode = ServerErrorCode | ClientErrorCode;
