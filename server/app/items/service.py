from uuid import UUID

from fastapi import Response
from sqlalchemy import Select, Table, bindparam, except_, func, select, union
from sqlmodel import col

from app.blobs.download import stream_blob
from app.blobs.models import BlobRow, BlobStatus
from app.blobs.schemas import BlobVariant
from app.context import AppContext
from app.database.account_index import has_account_id
from app.database.bulk import get_table, is_in_parameter
from app.errors import ApiError, ErrorCode
from app.items.models import IS_MEDIA_ITEM, ItemRow, PurgedItemRow
from app.items.schemas import CheckResult


def select_requested_hashes(table: Table) -> Select[str]:
    return select(table.c.content_hash).where(
        has_account_id(table, bindparam("account_id")),
        is_in_parameter(table.c.content_hash, "content_hashes"),
    )


def build_check_query() -> Select[list[str], list[str]]:
    blobs, items = get_table(BlobRow), get_table(ItemRow)
    known = select_requested_hashes(blobs).where(blobs.c.status == BlobStatus.READY)
    media = select_requested_hashes(items).where(IS_MEDIA_ITEM)
    purged_media = select_requested_hashes(get_table(PurgedItemRow)).where(IS_MEDIA_ITEM)
    deleted = except_(
        union(media.where(items.c.deleted_at.is_not(None)), purged_media),
        media.where(items.c.deleted_at.is_(None)),
    )
    return select(func.array(known.scalar_subquery()), func.array(deleted.scalar_subquery()))


CHECK_QUERY = build_check_query()


async def check_content_hashes(
    context: AppContext, account_id: UUID, content_hashes: list[str]
) -> CheckResult:
    async with context.database.connect() as session:
        result = await session.execute(
            CHECK_QUERY, {"account_id": account_id, "content_hashes": content_hashes}
        )
    known, deleted = result.one()
    return CheckResult(known=known, deleted=deleted)


async def stream_item_content(
    context: AppContext, account_id: UUID, item_id: UUID, range_header: str | None
) -> Response:
    async with context.database.connect() as session:
        blob_id = await session.scalar(
            select(col(ItemRow.blob_id)).where(
                col(ItemRow.account_id) == account_id, col(ItemRow.id) == item_id
            )
        )
    if blob_id is None:
        raise ApiError(ErrorCode.NOT_FOUND, "The item does not exist")
    return await stream_blob(context, account_id, blob_id, BlobVariant.CONTENT, range_header)
