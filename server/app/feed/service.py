import json
from uuid import UUID

from app.context import AppContext
from app.feed.cursor import INITIAL_CURSOR, FeedPosition, read_position, resolve_cursor
from app.feed.queries import QUERIES_BY_ARRAY_NAME, SELECT_END_POSITION, SELECT_PAGE_OBJECTS


def format_page(position: FeedPosition, arrays: dict[str, list[bytes]]) -> bytes:
    # One join, because each concatenation would copy the whole page.
    pieces = [f'{{"cursor":"{position.cursor}","revision":{position.revision}'.encode()]
    for name, objects in arrays.items():
        first_object, *other_objects = objects or [b""]
        pieces += [f'"{name}":['.encode() + first_object, *other_objects]
        pieces[-1] += b"]"
    pieces.append(f'"hasMore":{json.dumps(position.has_more)}}}'.encode())
    return b",".join(pieces)


async def read_page_json(
    context: AppContext, account_id: UUID, since: str | None, row_count: int
) -> bytes:
    """Returns a serialized `FeedPage`.

    It needs no snapshot: every revision up to the account's is committed, and a row that changes
    between the statements moves past that revision, into a later page.
    """
    arrays: dict[str, list[bytes]] = {name: [] for name in QUERIES_BY_ARRAY_NAME}
    async with context.database.connect() as session:
        start = end = await resolve_cursor(session, account_id, since or INITIAL_CURSOR)
        if start.has_more:
            bounds = {"account_id": account_id, "after_revision": start.revision}
            limits = {"account_revision": start.account_revision, "row_count": row_count}
            end = await read_position(session, SELECT_END_POSITION, bounds | limits)
            result = await session.execute(
                SELECT_PAGE_OBJECTS, bounds | {"last_revision": end.revision}
            )
            for json_object, name in result.all():
                arrays[name].append(json_object)
    return format_page(end, arrays)
