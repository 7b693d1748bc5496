"""A cursor is a revision and the random mark of the transaction that assigned it.

A database restored from a backup assigns the same revisions again, but under other marks.
"""

import re
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlmodel import col

from app.errors import ApiError, ErrorCode
from app.feed.models import RevisionMarkRow

INITIAL_CURSOR = "0"
CURSOR_PATTERN = re.compile(r"([0-9]{1,16})\.[0-9a-f]{32}")


async def find_cursor(session: AsyncSession, account_id: UUID, revision: int) -> str | None:
    """Returns None for a revision that the account has not reached."""
    if revision == 0:
        return INITIAL_CURSOR
    mark = await session.scalar(
        select(col(RevisionMarkRow.mark))
        .where(
            col(RevisionMarkRow.account_id) == account_id,
            col(RevisionMarkRow.last_revision) >= revision,
        )
        .order_by(col(RevisionMarkRow.last_revision))
        .limit(1)
    )
    return f"{revision}.{mark.hex}" if mark else None


async def resolve_cursor(session: AsyncSession, account_id: UUID, cursor: str) -> int:
    """Returns the cursor's revision."""
    match = CURSOR_PATTERN.fullmatch(cursor)
    revision = int(match[1]) if match else 0
    if cursor != await find_cursor(session, account_id, revision):
        raise ApiError(ErrorCode.CURSOR_UNKNOWN, "since is not part of this account's history")
    return revision
