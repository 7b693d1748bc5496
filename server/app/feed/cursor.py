"""A cursor is a revision and the random mark of the transaction that assigned it.

A database restored from a backup assigns the same revisions again, but under other marks.
"""

import re
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ColumnElement, Select, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.accounts.models import AccountRow
from app.database.bulk import get_table
from app.errors import ApiError, ErrorCode
from app.feed.models import RevisionMarkRow

INITIAL_CURSOR = "0"
CURSOR_PATTERN = re.compile(r"([0-9]{1,16})\.[0-9a-f]{32}")

accounts = get_table(AccountRow)
marks = get_table(RevisionMarkRow)


def select_position(revision: ColumnElement[int]) -> Select[int, int, UUID]:
    mark = (
        select(marks.c.mark)
        .where(marks.c.account_id == accounts.c.id, marks.c.last_revision >= revision)
        .order_by(marks.c.last_revision)
        .limit(1)
        .scalar_subquery()
    )
    return select(revision, accounts.c.revision, mark).where(
        accounts.c.id == bindparam("account_id")
    )


SELECT_POSITION = select_position(bindparam("after_revision", type_=BigInteger))


@dataclass(frozen=True)
class FeedPosition:
    revision: int
    cursor: str
    account_revision: int

    @property
    def has_more(self) -> bool:
        return self.revision < self.account_revision


async def read_position(
    session: AsyncSession, statement: Select[int, int, UUID], parameters: dict[str, Any]
) -> FeedPosition:
    """`statement` comes from `select_position`."""
    row = (await session.execute(statement, parameters)).first()
    if row is None:
        raise ApiError(ErrorCode.DEVICE_REVOKED, "The account was deleted")
    revision, account_revision, mark = row
    cursor = f"{revision}.{mark.hex}" if revision and mark else INITIAL_CURSOR
    return FeedPosition(revision, cursor, account_revision)


async def resolve_cursor(session: AsyncSession, account_id: UUID, cursor: str) -> FeedPosition:
    match = CURSOR_PATTERN.fullmatch(cursor)
    parameters = {"account_id": account_id, "after_revision": int(match[1]) if match else 0}
    position = await read_position(session, SELECT_POSITION, parameters)
    if position.cursor != cursor:
        raise ApiError(ErrorCode.CURSOR_UNKNOWN, "since is not part of this account's history")
    return position
