import json
from uuid import UUID

from app.context import AppContext
from app.feed.cursor import INITIAL_CURSOR, read_position, resolve_cursor
from app.feed.queries import SELECT_PAGE_ARRAYS, SELECT_PAGE_END

EMPTY_ARRAYS = dict.fromkeys(SELECT_PAGE_ARRAYS.selected_columns.keys(), "[]")


async def read_page_json(
    context: AppContext, account_id: UUID, since: str | None, row_count: int
) -> str:
    """Returns a serialized `FeedPage`.

    It needs no snapshot: every revision up to the account's is committed, and a row that changes
    between the statements moves past that revision, into a later page.
    """
    arrays = EMPTY_ARRAYS
    async with context.database.connect() as session:
        position = await resolve_cursor(session, account_id, since or INITIAL_CURSOR)
        if position.has_more:
            bounds = {
                "account_id": account_id,
                "after_revision": position.revision,
                "last_revision": position.account_revision,
            }
            page_end = await session.scalar(SELECT_PAGE_END, bounds | {"row_count": row_count})
            page_end = page_end or position.account_revision
            result = await session.execute(SELECT_PAGE_ARRAYS, bounds | {"last_revision": page_end})
            arrays = dict(result.mappings().one())
            position = await read_position(session, account_id, page_end)

    members = arrays | {
        "cursor": json.dumps(position.cursor),
        "revision": json.dumps(position.revision),
        "hasMore": json.dumps(position.has_more),
    }
    return "{" + ",".join(f'"{name}":{value}' for name, value in members.items()) + "}"
