"""Size limits and lifetimes. docs/limits.md and docs/api.md state the same values."""

from datetime import timedelta

KIB = 1024
MIB = 1024 * KIB
GIB = 1024 * MIB

# A segment adds a version byte, a 12-byte nonce and a 16-byte tag to 1 MiB of plaintext.
SEGMENT_OVERHEAD_BYTES = 29
PART_BYTES = 8 * (MIB + SEGMENT_OVERHEAD_BYTES)
MAX_PART_COUNT = 65_536
MAX_CONTENT_BYTES = MAX_PART_COUNT * PART_BYTES
MAX_RENDITION_BYTES = 4 * MIB
MAX_INLINE_BYTES = 64 * KIB

DEFAULT_BODY_BYTES = 64 * KIB
MAX_LIST_BODY_BYTES = 1 * MIB
MAX_BATCH_BYTES = 16 * MIB
# Lower, because the response is built in memory and its reader needs no account.
MAX_LINK_BATCH_BYTES = 2 * MIB
MAX_BATCH_ENTRY_COUNT = 500
MAX_CHECK_HASH_COUNT = 5_000
MAX_ID_COUNT = 2_000
MAX_FEED_ROW_COUNT = 2_000
MAX_SHARE_ENTRY_COUNT = 20_000
MAX_POLL_SECONDS = 25
BODY_IDLE_TIMEOUT_SECONDS = 120

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
SESSION_LIFETIME = timedelta(hours=1)
REFRESH_TOKEN_IDLE_LIFETIME = timedelta(days=180)
UPLOAD_IDLE_LIFETIME = timedelta(days=7)
GRANT_IDLE_LIFETIME = timedelta(hours=12)
RETENTION_PERIOD = timedelta(days=30)
