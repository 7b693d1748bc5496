import json
from uuid import UUID

from sqlalchemy import select
from sqlmodel import col

from app.accounts.models import AccountRow
from app.context import AppContext
from app.feed.cursor import INITIAL_CURSOR, find_cursor, resolve_cursor
from app.feed.queries import SELECT_PAGE_ARRAYS, SELECT_PAGE_END

EMPTY_ARRAYS = dict.fromkeys(SELECT_PAGE_ARRAYS.selected_columns.keys(), "[]")


async def read_page_json(
    context: AppContext, account_id: UUID, since: str | None, row_count: int
) -> str:
    """Returns a serialized `FeedPage`.

    It needs no snapshot: every revision up to the account's is committed, and a row that changes
    between the statements moves past that revision, into a later page.
    """
    async with context.database.connect() as session:
        cursor: str | None = since or INITIAL_CURSOR
        revision = await resolve_cursor(session, account_id, since or INITIAL_CURSOR)
        account_revision = (
            await session.scalar(
                select(col(AccountRow.revision)).where(col(AccountRow.id) == account_id)
            )
            or 0
        )
        arrays = EMPTY_ARRAYS
        if revision < account_revision:
            bounds = {"account_id": account_id, "after_revision": revision}
            page_end = await session.scalar(
                SELECT_PAGE_END,
                bounds | {"last_revision": account_revision, "row_count": row_count},
            )
            revision = page_end or account_revision
            result = await session.execute(SELECT_PAGE_ARRAYS, bounds | {"last_revision": revision})
            arrays = dict(result.mappings().one())
            cursor = await find_cursor(session, account_id, revision)

    members = arrays | {
        "cursor": json.dumps(cursor),
        "revision": json.dumps(revision),
        "hasMore": json.dumps(revision < account_revision),
    }
    return "{" + ",".join(f'"{name}":{value}' for name, value in members.items()) + "}"
