from typing import Annotated

from fastapi import Query, Response

from app.auth.dependencies import CurrentDevice
from app.context import Context
from app.feed import service
from app.feed.schemas import FeedPage
from app.http.routing import create_router
from app.limits import MAX_FEED_ROW_COUNT

router = create_router("feed")


@router.get("/items", response_model=FeedPage)
async def get_feed(
    context: Context,
    caller: CurrentDevice,
    since: Annotated[str | None, Query(max_length=128)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_FEED_ROW_COUNT)] = MAX_FEED_ROW_COUNT,
) -> Response:
    """Returns the current state of the rows that changed after `since`, in revision order.

    Omit `since` to start from the beginning. A row can arrive on an earlier page than its parent
    folder. `cursor_unknown` means that the server was restored from a backup.
    """
    page_json = await service.read_page_json(context, caller.account_id, since, limit)
    return Response(page_json, media_type="application/json")
