"""SQL conditions on `ShareRow` and its entries."""

from datetime import datetime

from sqlalchemy import ColumnElement, and_, exists, or_
from sqlmodel import col

from app.items.models import ItemRow
from app.shares.models import ShareEntryRow, ShareGrantRow, ShareRow

HAS_VIEWS_LEFT = or_(col(ShareRow.max_views).is_(None), col(ShareRow.views) < ShareRow.max_views)

IS_SERVED_ENTRY = and_(
    col(ShareEntryRow.account_id) == ShareRow.account_id,
    col(ShareEntryRow.share_id) == ShareRow.id,
    col(ItemRow.account_id) == ShareEntryRow.account_id,
    col(ItemRow.id) == ShareEntryRow.item_id,
    col(ItemRow.deleted_at).is_(None),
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
