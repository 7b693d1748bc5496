from uuid import UUID

from fastapi import Response
from sqlalchemy import except_, select, union
from sqlmodel import col

from app.blobs.download import stream_blob
from app.blobs.models import BlobRow, BlobStatus
from app.blobs.schemas import BlobVariant
from app.context import AppContext
from app.database.bulk import is_in
from app.errors import ApiError, ErrorCode
from app.items.models import IS_MEDIA_ITEM, ItemRow, PurgedItemRow
from app.items.schemas import MEDIA_KINDS, CheckResult


async def check_content_hashes(
    context: AppContext, account_id: UUID, content_hashes: list[str]
) -> CheckResult:
    known_query = select(col(BlobRow.content_hash)).where(
        col(BlobRow.account_id) == account_id,
        is_in(BlobRow.content_hash, content_hashes),
        col(BlobRow.status) == BlobStatus.READY,
    )
    media_query = select(col(ItemRow.content_hash)).where(
        col(ItemRow.account_id) == account_id,
        is_in(ItemRow.content_hash, content_hashes),
        IS_MEDIA_ITEM,
    )
    purged_query = select(col(PurgedItemRow.content_hash)).where(
        col(PurgedItemRow.account_id) == account_id,
        is_in(PurgedItemRow.content_hash, content_hashes),
        is_in(PurgedItemRow.kind, MEDIA_KINDS),
    )
    deleted_query = except_(
        union(media_query.where(col(ItemRow.deleted_at).is_not(None)), purged_query),
        media_query.where(col(ItemRow.deleted_at).is_(None)),
    )
    async with context.database.connect() as session:
        return CheckResult(
            known=list(await session.scalars(known_query)),
            deleted=list(await session.scalars(deleted_query)),
        )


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
