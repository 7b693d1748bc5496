"""Object keys: `ACCOUNT_ID/DATE/UNIX_TIME-RANDOM`.

Every write gets a new key, so a late or repeated request cannot overwrite committed bytes.
"""

import re
from datetime import UTC, datetime, timedelta
from secrets import token_hex
from uuid import UUID

# An object without a row is removed at this age, and may get its row only before it.
ORPHAN_AGE = timedelta(days=1)
OBJECT_NAME_PATTERN = re.compile(r"/(\d{1,11})-[0-9a-f]{32}$")


def get_account_prefix(account_id: UUID) -> str:
    return f"{account_id}/"


def create_object_key(account_id: UUID, now: datetime) -> str:
    return f"{get_account_prefix(account_id)}{now:%Y-%m-%d}/{int(now.timestamp())}-{token_hex(16)}"


def is_older_than(key: str, age: timedelta, now: datetime) -> bool:
    """Returns False for a key that this server did not create."""
    match = OBJECT_NAME_PATTERN.search(key)
    return match is not None and now - datetime.fromtimestamp(int(match[1]), UTC) >= age
