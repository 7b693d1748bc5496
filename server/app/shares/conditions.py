"""SQL conditions on `ShareRow` and its entries."""

from datetime import datetime

from sqlalchemy import ColumnElement, and_, exists, literal_column, or_, select, true
from sqlmodel import col

from app.items.models import ItemRow
from app.shares.models import ShareEntryRow, ShareGrantRow, ShareRow

HAS_VIEWS_LEFT = or_(col(ShareRow.max_views).is_(None), col(ShareRow.views) < ShareRow.max_views)

# Scalar subqueries, because as joins stale statistics can make them read every entry of a link.
HAS_LIVE_ITEM = (
    select(col(ItemRow.deleted_at).is_(None))
    .where(
        col(ItemRow.account_id) == ShareEntryRow.account_id,
        col(ItemRow.id) == ShareEntryRow.item_id,
    )
    .correlate(ShareEntryRow)
    .scalar_subquery()
)
IS_SERVED_ENTRY = and_(
    col(ShareEntryRow.account_id) == ShareRow.account_id,
    col(ShareEntryRow.share_id) == ShareRow.id,
    HAS_LIVE_ITEM,
)
HAS_SERVED_ENTRY = (
    select(true())
    .where(IS_SERVED_ENTRY)
    .correlate(ShareRow)
    .limit(literal_column("1"))
    .scalar_subquery()
)


def is_live(now: datetime) -> ColumnElement[bool]:
    """A live link can be opened, or is exhausted but has a visit in progress."""
    has_grant = exists().where(
        col(ShareGrantRow.account_id) == ShareRow.account_id,
        col(ShareGrantRow.share_id) == ShareRow.id,
        col(ShareGrantRow.expires_at) > now,
    )
    return and_(
        ~col(ShareRow.revoked),
        or_(col(ShareRow.expires_at).is_(None), col(ShareRow.expires_at) > now),
        or_(HAS_VIEWS_LEFT, has_grant),
    )
